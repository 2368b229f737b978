from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from maintenance.models import Upload
from maintenance.uploads import process_next_upload

UPLOAD_RETENTION = timedelta(days=90)


@shared_task
def process_queued_uploads() -> None:
    """Run every queued upload. It also runs periodically, for uploads whose message the broker lost."""
    while process_next_upload():
        pass


@shared_task
def delete_expired_uploads() -> None:
    for upload in Upload.objects.filter(uploaded_at__lte=timezone.now() - UPLOAD_RETENTION):
        upload.file.delete(save=False)
        upload.delete()
