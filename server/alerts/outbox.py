"""Delivers publications. Progress is stored after each batch, so any worker can resume at any time."""

import logging
from collections import Counter
from datetime import timedelta
from itertools import islice
from time import sleep

from django.db import transaction
from django.utils import timezone

from alerts.audience import get_recipient_devices, get_recipient_ids
from alerts.models import Device, Publication, PushTicket
from alerts.push_client import (
    DEVICE_NOT_REGISTERED,
    MAX_MESSAGES_PER_REQUEST,
    PushClient,
    PushMessage,
    PushServiceUnavailableError,
    SendResult,
    load_push_client,
)
from core.locks import try_acquire_transaction_lock
from live.notifications import notify_alerts_changed

logger = logging.getLogger(__name__)

# Expo accepts 600 a second. Any one second holds at most this many plus one full batch.
MESSAGES_PER_SECOND = 500
SOCKET_BATCH_SIZE = 500
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_FAILURE_COUNT = 30


def notify_open_sockets() -> None:
    for publication in Publication.objects.filter(are_sockets_notified=False):
        user_ids = get_recipient_ids(publication).iterator(chunk_size=SOCKET_BATCH_SIZE)
        while batch := list(islice(user_ids, SOCKET_BATCH_SIZE)):
            notify_alerts_changed(user_ids=batch)
        Publication.objects.filter(pk=publication.pk).update(are_sockets_notified=True)


def send_due_publications() -> None:
    """Send until nothing is due, or return at once if another worker is sending.

    With one sender no batch is sent twice, the rate limit holds, and the other workers stay free for sign-in emails.
    """
    client = load_push_client()
    while True:
        with transaction.atomic():
            if not try_acquire_transaction_lock("push-sender"):
                return
            due_publications = Publication.objects.filter(due_at__lte=timezone.now()).select_related("program")
            publication = due_publications.order_by("pk").first()
            if publication is None:
                return
            _send_next_batch(client, publication)


def _send_next_batch(client: PushClient, publication: Publication) -> None:
    unsent_devices = get_recipient_devices(publication).filter(pk__gt=publication.last_device_id).order_by("pk")
    tokens_by_device_id = dict(unsent_devices.values_list("pk", "push_token")[:MAX_MESSAGES_PER_REQUEST])
    if not tokens_by_device_id:
        publication.delete()
        return
    try:
        results = client.send_message(_build_message(publication), list(tokens_by_device_id.values()))
    except PushServiceUnavailableError as error:
        _schedule_retry(publication, error)
        return
    _store_results(results)
    Publication.objects.filter(pk=publication.pk).update(last_device_id=max(tokens_by_device_id), failure_count=0)
    sleep(len(results) / MESSAGES_PER_SECOND)


def _build_message(publication: Publication) -> PushMessage:
    return PushMessage(
        title=f"Coach change at {publication.program.short_name}",
        body=publication.body,
        data={"kind": "coachChange", "programId": publication.program_id},
    )


def _store_results(results: list[SendResult]) -> None:
    PushTicket.objects.bulk_create(
        PushTicket(id=result.ticket_id, push_token=result.push_token) for result in results if result.ticket_id
    )
    retired_tokens = [result.push_token for result in results if result.error_code == DEVICE_NOT_REGISTERED]
    Device.objects.filter(push_token__in=retired_tokens).delete()
    if error_counts := Counter(result.error_code for result in results if result.error_code):
        logger.warning("The push service refused messages: %s", dict(error_counts))


def _schedule_retry(publication: Publication, error: PushServiceUnavailableError) -> None:
    delay = min(FIRST_RETRY_DELAY * 2**publication.failure_count, MAX_RETRY_DELAY)
    publication.failure_count += 1
    if publication.failure_count >= MAX_FAILURE_COUNT:
        logger.error("Dropped the push for %s after %d failures: %s", publication.program_id, MAX_FAILURE_COUNT, error)
        publication.delete()
        return
    logger.warning("Retrying the push for %s in %s: %s", publication.program_id, delay, error)
    publication.due_at = timezone.now() + delay
    publication.save(update_fields=["failure_count", "due_at"])
