import uuid

from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone

from accounts.models import Session
from core.limits import MAX_TEXT_LENGTH
from directory.models import Program, StaffMember

# With a 200-character program name, a push of this length stays under Expo's 4,096 bytes at 4 bytes a character.
MAX_MESSAGE_LENGTH = 500


class CoachChangeAlert(models.Model):
    """A staff change at one program. Players see it once `published_at` is set."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    program = models.ForeignKey(Program, on_delete=models.CASCADE, related_name="+")
    old_staff = models.ForeignKey(
        StaffMember, verbose_name="coach who left", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    new_staff = models.ForeignKey(
        StaffMember, verbose_name="coach who joined", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    title = models.CharField(max_length=MAX_TEXT_LENGTH, help_text="For example: New head coach")
    message = models.CharField(max_length=MAX_MESSAGE_LENGTH, help_text="One or two sentences that players will read.")
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    published_at = models.DateTimeField(null=True, editable=False)

    def __str__(self) -> str:
        return f"{self.program.short_name}: {self.title}"

    def clean(self) -> None:
        for member in filter(None, [self.old_staff, self.new_staff]):
            if member.program_id != self.program_id:
                raise ValidationError(f"{member.name} is on the staff list of {member.program}, not of this program.")


class Device(models.Model):
    """The push token of a signed-in phone. It is deleted with the session."""

    session = models.OneToOneField(Session, on_delete=models.CASCADE, related_name="+")
    push_token = models.CharField(max_length=MAX_TEXT_LENGTH, unique=True)
    registered_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.pk)


class Publication(models.Model):
    """An outbox row: one push to everyone who has `program` in the pipeline. It is deleted when all are sent."""

    program = models.ForeignKey(Program, on_delete=models.CASCADE, related_name="+")
    body = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    published_at = models.DateTimeField()
    are_sockets_notified = models.BooleanField(default=False)
    last_device_id = models.BigIntegerField(default=0, help_text="Devices up to this id have been sent the push.")
    failure_count = models.PositiveSmallIntegerField(default=0, help_text="Consecutive failures of the next batch.")
    due_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.pk)


class PushTicket(models.Model):
    """A push that the push service accepted and whose receipt has not been read."""

    id = models.TextField(primary_key=True)
    push_token = models.CharField(max_length=MAX_TEXT_LENGTH)
    sent_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.id
