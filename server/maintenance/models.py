import uuid

from django.conf import settings
from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import models
from django.utils import timezone

from core.limits import MAX_IMPORT_FILE_BYTES, MEGABYTE


class UploadKind(models.TextChoices):
    STAFF = "staff"
    EVENTS = "events"
    PROGRAMS = "programs"
    STATS = "stats"


class UploadStatus(models.TextChoices):
    QUEUED = "queued", "In progress"
    CHECKED = "checked", "Ready to import"
    IMPORTED = "imported"
    FAILED = "failed"


def generate_storage_path(upload: "Upload", file_name: str) -> str:
    return f"uploads/{uuid.uuid4()}.csv"


def validate_file_size(file: "File[bytes]") -> None:
    if file.size > MAX_IMPORT_FILE_BYTES:
        raise ValidationError(f"The file exceeds the limit of {MAX_IMPORT_FILE_BYTES // MEGABYTE} MB.")


class Upload(models.Model):
    """A CSV file that a maintainer uploaded, with the result of its latest run."""

    kind = models.CharField("contents", max_length=8, choices=UploadKind)
    file = models.FileField("CSV file", upload_to=generate_storage_path, validators=[validate_file_size])
    file_name = models.CharField(max_length=255, editable=False)
    dry_run = models.BooleanField(
        default=True, help_text="Show what would change without saving it. You can import the file from the result."
    )
    uploaded_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, editable=False, on_delete=models.SET_NULL, related_name="+"
    )
    uploaded_at = models.DateTimeField(default=timezone.now, editable=False)
    status = models.CharField(max_length=8, choices=UploadStatus, default=UploadStatus.QUEUED, editable=False)
    summary = models.TextField(editable=False)
    details = models.JSONField(default=dict, editable=False, help_text="Either changes and notes, or issues.")

    class Meta:
        verbose_name = "CSV import"

    def __str__(self) -> str:
        return self.file_name
