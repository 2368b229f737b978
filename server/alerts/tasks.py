from celery import shared_task

from alerts.outbox import notify_open_sockets, send_due_publications
from alerts.receipts import process_receipts


@shared_task
def send_pending_pushes() -> None:
    """Runs after each publication, and periodically for retries and for messages that the broker lost."""
    notify_open_sockets()
    send_due_publications()


@shared_task
def check_push_receipts() -> None:
    process_receipts()
