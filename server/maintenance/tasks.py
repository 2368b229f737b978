from celery import shared_task

from maintenance.uploads import process_next_upload


@shared_task
def process_queued_uploads() -> None:
    """Run every queued upload. It also runs periodically, for uploads whose message the broker lost."""
    while process_next_upload():
        pass
