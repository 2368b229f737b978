import logging
from collections import Counter
from datetime import timedelta

from django.utils import timezone

from alerts.models import Device, PushTicket
from alerts.push_client import (
    DEVICE_NOT_REGISTERED,
    MAX_RECEIPTS_PER_REQUEST,
    PushServiceUnavailableError,
    load_push_client,
)

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)


def process_receipts() -> None:
    """Read the receipts that are due. A ticket without a receipt is kept for the next run until it expires."""
    now = timezone.now()
    PushTicket.objects.filter(sent_at__lt=now - RECEIPT_LIFETIME).delete()
    due_tickets = PushTicket.objects.filter(sent_at__lte=now - RECEIPT_DELAY).order_by("pk")
    client = load_push_client()
    last_ticket_id = ""
    while tickets := list(due_tickets.filter(pk__gt=last_ticket_id)[:MAX_RECEIPTS_PER_REQUEST]):
        try:
            error_codes = client.fetch_receipts([ticket.id for ticket in tickets])
        except PushServiceUnavailableError as error:
            logger.warning("Postponed push receipts to the next run: %s", error)
            return
        _apply_receipts(tickets, error_codes)
        last_ticket_id = tickets[-1].id


def _apply_receipts(tickets: list[PushTicket], error_codes: dict[str, str | None]) -> None:
    for ticket in tickets:
        if error_codes.get(ticket.id) == DEVICE_NOT_REGISTERED:
            # A token registered again after the push, as after a reinstall on iOS, is valid.
            Device.objects.filter(push_token=ticket.push_token, registered_at__lte=ticket.sent_at).delete()
    PushTicket.objects.filter(pk__in=list(error_codes)).delete()
    if error_counts := Counter(filter(None, error_codes.values())):
        logger.warning("Push receipts reported errors: %s", dict(error_counts))
