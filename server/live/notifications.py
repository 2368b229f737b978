"""Tells open sockets that something changed. Delivery is best effort: the app also fetches on foreground."""

import asyncio
import logging
from collections.abc import Iterable
from functools import partial
from uuid import UUID

from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction
from redis import RedisError

from live.event_loop import run_on_event_loop

logger = logging.getLogger(__name__)

RECORDS_CHANGED = "recordsChanged"
ALERTS_CHANGED = "alertsChanged"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_records_changed(*, user_id: UUID) -> None:
    _send_on_commit([user_id], {"type": "forward.change", "change": RECORDS_CHANGED})


def notify_alerts_changed(*, user_ids: Iterable[UUID]) -> None:
    _send_on_commit(list(user_ids), {"type": "forward.change", "change": ALERTS_CHANGED})


def notify_sessions_revoked(*, user_id: UUID) -> None:
    _send_on_commit([user_id], {"type": "check.session"})


def _send_on_commit(user_ids: list[UUID], event: dict[str, str]) -> None:
    transaction.on_commit(lambda: run_on_event_loop(partial(_send_event, user_ids, event)))


async def _send_event(user_ids: list[UUID], event: dict[str, str]) -> None:
    channel_layer = channel_layers["default"]
    try:
        for user_id in user_ids:
            async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
                await channel_layer.group_send(get_group_name(user_id), event)
    except (RedisError, OSError) as error:
        logger.warning("Dropped a %s event because the channel layer is unreachable: %r", event["type"], error)
