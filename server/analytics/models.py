from django.db import models
from django.utils import timezone


class AnalyticsEventName(models.TextChoices):
    APP_OPENED = "app_opened"
    SIGNED_IN = "signed_in"
    ONBOARDING_COMPLETED = "onboarding_completed"
    SCHOOL_ADDED = "school_added"
    CONTACT_LOGGED = "contact_logged"
    OFFER_ADDED = "offer_added"
    OFFERS_COMPARED = "offers_compared"
    COMMITMENT_MADE = "commitment_made"
    TEMPLATE_SAVED = "template_saved"
    DRAFT_GENERATED = "draft_generated"
    MESSAGE_SENT = "message_sent"
    STATS_VIEWED = "stats_viewed"
    ALERT_REVIEWED = "alert_reviewed"
    DATA_EXPORTED = "data_exported"


class AnalyticsEvent(models.Model):
    installation_id = models.UUIDField()
    name = models.CharField(choices=AnalyticsEventName)
    # The day only: a time could be matched with a record's updated_at, which would identify the account.
    received_on = models.DateField(default=timezone.localdate, db_index=True)

    def __str__(self) -> str:
        return self.name
