"""The synced copy of a player's records. References are plain ids, because their targets may arrive later."""

from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User
from core.limits import MAX_BODY_LENGTH, MAX_NOTES_LENGTH, MAX_SAFE_INTEGER, MAX_TEXT_LENGTH, MAX_URL_LENGTH
from recruiting import choices
from recruiting.validators import (
    build_choice_constraint,
    build_range_constraint,
    build_range_validators,
    validate_email_address,
    validate_http_url,
)

AMOUNT_RANGE_USD = (Decimal(0), Decimal(100_000))
COST_RANGE_USD = (Decimal(0), Decimal(999_999_999))
GPA_RANGE = (Decimal(0), Decimal("5.0"))
SIXTY_YARD_RANGE_SECONDS = (Decimal("5.5"), Decimal("10.0"))
POP_TIME_RANGE_SECONDS = (Decimal(0), Decimal(10))
ELIGIBILITY_RANGE_YEARS = (0, 5)
# The app checks the moving five-year range on entry; a stored year must still sync after January 1.
GRAD_YEAR_RANGE = (2000, 2100)
MAX_SOCIAL_URLS = 20

# The last millisecond of the year 9999, the largest instant that converts to a datetime.
MAX_EPOCH_MILLISECONDS = 253_402_300_799_999
INSTANT_VALIDATORS = build_range_validators(0, MAX_EPOCH_MILLISECONDS)

# Every other field of a SyncedRecord is exchanged with the app.
SERVER_FIELD_NAMES = ("pk", "user", "version")


class VersionedRow(models.Model):
    # The primary key and the version index both start with this column.
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    id = models.UUIDField()
    updated_at = models.BigIntegerField(validators=INSTANT_VALIDATORS)
    version = models.PositiveBigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "version"], name="%(class)s_version")]

    def __str__(self) -> str:
        return str(self.id)


class Tombstone(VersionedRow):
    pk = models.CompositePrimaryKey("user_id", "id", "record_type")
    record_type = models.CharField(choices=choices.RecordType)


class SyncedRecord(VersionedRow):
    pk = models.CompositePrimaryKey("user_id", "id")

    class Meta(VersionedRow.Meta):
        abstract = True


class Profile(SyncedRecord):
    mode = models.CharField(choices=choices.Mode)
    first_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    last_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    grad_year = models.SmallIntegerField(null=True, validators=build_range_validators(*GRAD_YEAR_RANGE))
    high_school = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    city = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    state = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    phone = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    contact_email = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True, validators=[validate_email_address])

    positions = ArrayField(models.CharField(choices=choices.Position), size=len(choices.Position), blank=True)
    bats = models.CharField(choices=choices.Bats, null=True)
    throws = models.CharField(choices=choices.Throws, null=True)
    height_in = models.SmallIntegerField(null=True, validators=build_range_validators(0, 120))
    weight_lb = models.SmallIntegerField(null=True, validators=build_range_validators(0, 1_000))
    sixty_yard = models.DecimalField(
        max_digits=5, decimal_places=3, null=True, validators=build_range_validators(*SIXTY_YARD_RANGE_SECONDS)
    )
    exit_velo = models.SmallIntegerField(null=True, validators=build_range_validators(0, 150))
    fastball_mph = models.SmallIntegerField(null=True, validators=build_range_validators(0, 150))
    pop_time = models.DecimalField(
        max_digits=5, decimal_places=3, null=True, validators=build_range_validators(*POP_TIME_RANGE_SECONDS)
    )

    gpa = models.DecimalField(max_digits=5, decimal_places=3, null=True, validators=build_range_validators(*GPA_RANGE))
    sat_score = models.SmallIntegerField(null=True, validators=build_range_validators(400, 1_600))
    act_score = models.SmallIntegerField(null=True, validators=build_range_validators(1, 36))
    intended_major = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    video_url = models.CharField(max_length=MAX_URL_LENGTH, blank=True, validators=[validate_http_url])
    social_urls = ArrayField(
        models.CharField(max_length=MAX_URL_LENGTH, validators=[validate_http_url]), size=MAX_SOCIAL_URLS, blank=True
    )

    hs_coach_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    hs_coach_email = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True, validators=[validate_email_address])
    hs_coach_phone = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    travel_team = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    travel_coach_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    travel_coach_email = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True, validators=[validate_email_address])
    travel_coach_phone = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    portal_entry_date = models.DateField(null=True)
    portal_window_close = models.DateField(null=True)
    commitment_deadline = models.DateField(null=True)
    current_college = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    eligibility_years = models.SmallIntegerField(null=True, validators=build_range_validators(*ELIGIBILITY_RANGE_YEARS))

    class Meta(SyncedRecord.Meta):
        constraints = [
            build_choice_constraint("mode", choices.Mode),
            build_range_constraint("gpa", *GPA_RANGE),
            build_range_constraint("sixty_yard", *SIXTY_YARD_RANGE_SECONDS),
            build_range_constraint("eligibility_years", *ELIGIBILITY_RANGE_YEARS),
        ]


class PipelineEntry(SyncedRecord):
    # Indexed for finding the recipients of a program's alert.
    program_id = models.CharField(max_length=MAX_TEXT_LENGTH, db_index=True)
    stage = models.CharField(choices=choices.Stage)
    priority = models.BigIntegerField(validators=build_range_validators(-MAX_SAFE_INTEGER, MAX_SAFE_INTEGER))
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    follow_up_date = models.DateField(null=True)
    created_at = models.BigIntegerField(validators=INSTANT_VALIDATORS)

    class Meta(SyncedRecord.Meta):
        constraints = [build_choice_constraint("stage", choices.Stage)]


class ContactLog(SyncedRecord):
    program_id = models.CharField(max_length=MAX_TEXT_LENGTH)
    staff_id = models.UUIDField(null=True)
    custom_staff_id = models.UUIDField(null=True)
    coach_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    type = models.CharField(choices=choices.ContactType)
    direction = models.CharField(choices=choices.ContactDirection)
    date = models.DateField()
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    draft_id = models.UUIDField(null=True)
    created_at = models.BigIntegerField(validators=INSTANT_VALIDATORS)

    class Meta(SyncedRecord.Meta):
        constraints = [
            build_choice_constraint("type", choices.ContactType),
            build_choice_constraint("direction", choices.ContactDirection),
        ]


class Offer(SyncedRecord):
    program_id = models.CharField(max_length=MAX_TEXT_LENGTH)
    scholarship_type = models.CharField(choices=choices.ScholarshipType)
    amount_per_year_usd = models.DecimalField(
        max_digits=12, decimal_places=2, validators=build_range_validators(*AMOUNT_RANGE_USD)
    )
    cost_of_attendance_usd = models.DecimalField(
        max_digits=12, decimal_places=2, null=True, validators=build_range_validators(*COST_RANGE_USD)
    )
    nil = models.BooleanField()
    nil_notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    roster_guarantee = models.BooleanField()
    deadline = models.DateField(null=True)
    status = models.CharField(choices=choices.OfferStatus)
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    is_written = models.BooleanField()
    guaranteed_years = models.SmallIntegerField(null=True, validators=build_range_validators(0, 10))
    created_at = models.BigIntegerField(validators=INSTANT_VALIDATORS)

    class Meta(SyncedRecord.Meta):
        constraints = [
            build_choice_constraint("scholarship_type", choices.ScholarshipType),
            build_choice_constraint("status", choices.OfferStatus),
            build_range_constraint("amount_per_year_usd", *AMOUNT_RANGE_USD),
            build_range_constraint("cost_of_attendance_usd", *COST_RANGE_USD),
        ]


class Template(SyncedRecord):
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    channel = models.CharField(choices=choices.Channel)
    subject = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    body = models.CharField(max_length=MAX_BODY_LENGTH, blank=True)

    class Meta(SyncedRecord.Meta):
        constraints = [build_choice_constraint("channel", choices.Channel)]


class Draft(SyncedRecord):
    program_id = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    staff_id = models.UUIDField(null=True)
    custom_staff_id = models.UUIDField(null=True)
    coach_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    # An email address, or the coach's social handle or link.
    recipient = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    template_id = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    channel = models.CharField(choices=choices.Channel)
    subject = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    body = models.CharField(max_length=MAX_BODY_LENGTH, blank=True)
    ai_generated = models.BooleanField()
    status = models.CharField(choices=choices.DraftStatus)
    sent_at = models.BigIntegerField(null=True, validators=INSTANT_VALIDATORS)

    class Meta(SyncedRecord.Meta):
        constraints = [
            build_choice_constraint("channel", choices.Channel),
            build_choice_constraint("status", choices.DraftStatus),
        ]


class CustomStaffMember(SyncedRecord):
    program_id = models.CharField(max_length=MAX_TEXT_LENGTH)
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    title = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    email = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True, validators=[validate_email_address])
    phone = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    social = models.CharField(max_length=MAX_URL_LENGTH, blank=True)


class AlertRead(SyncedRecord):
    alert_id = models.UUIDField()
    read_at = models.BigIntegerField(validators=INSTANT_VALIDATORS)
