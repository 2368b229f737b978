"""Who sees which alert: a player sees those published since the program joined his pipeline."""

from uuid import UUID

from django.db.models import BigIntegerField, Exists, OuterRef, QuerySet
from django.db.models.functions import Extract
from django.utils import timezone

from accounts.models import User
from alerts.models import CoachChangeAlert, Device, Publication
from core.serializers import convert_to_epoch_milliseconds
from recruiting.models import PipelineEntry

MAX_LISTED_ALERT_COUNT = 500


def list_visible_alerts(user: User) -> QuerySet[CoachChangeAlert]:
    earlier_entries = PipelineEntry.objects.filter(
        user=user, program_id=OuterRef("program_id"), created_at__lte=OuterRef("published_at_milliseconds")
    )
    published_at_milliseconds = Extract("published_at", "epoch", output_field=BigIntegerField()) * 1000
    return (
        CoachChangeAlert.objects.annotate(published_at_milliseconds=published_at_milliseconds)
        .filter(Exists(earlier_entries))
        .select_related("program")
        .order_by("-published_at", "created_at")[:MAX_LISTED_ALERT_COUNT]
    )


def get_recipient_ids(publication: Publication) -> QuerySet[PipelineEntry, UUID]:
    entries = PipelineEntry.objects.filter(
        program_id=publication.program_id, created_at__lte=convert_to_epoch_milliseconds(publication.published_at)
    )
    return entries.values_list("user_id", flat=True)


def get_recipient_devices(publication: Publication) -> QuerySet[Device]:
    return Device.objects.filter(
        session__user_id__in=get_recipient_ids(publication), session__expires_at__gt=timezone.now()
    )
