import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.utils import timezone

from accounts.models import Session
from accounts.sessions import authenticate_token
from core.errors import ApiError
from live.notifications import ALERTS_CHANGED, RECORDS_CHANGED, get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class ChangesConsumer(AsyncJsonWebsocketConsumer):
    """The client's first message is {"token": ...}; the server then sends {"type": ...} after each change."""

    session: Session | None = None
    is_awaiting_token = True

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        await self._unsubscribe()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        if not self.is_awaiting_token:
            return
        self.is_awaiting_token = False
        self.timeout_task.cancel()

        self.session = await _authenticate_message(text_data or "")
        if self.session is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        await self.channel_layer.group_add(get_group_name(self.session.user_id), self.channel_name)
        # Covers whatever changed between the client's last fetch and this subscription.
        await self.send_json({"type": RECORDS_CHANGED})
        await self.send_json({"type": ALERTS_CHANGED})

    async def forward_change(self, event: dict[str, str]) -> None:
        # Checked on every message, because the revocation event is lost if Redis is down.
        await self.check_session(event)
        if self.session is not None:
            await self.send_json({"type": event["change"]})

    async def check_session(self, event: dict[str, str]) -> None:
        if self.session is not None and not await _is_session_active(self.session):
            await self._unsubscribe()
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def _unsubscribe(self) -> None:
        if self.session is not None:
            await self.channel_layer.group_discard(get_group_name(self.session.user_id), self.channel_name)
            self.session = None

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        self.is_awaiting_token = False
        await self.close(UNAUTHORIZED_CLOSE_CODE)


@database_sync_to_async
def _authenticate_message(text: str) -> Session | None:
    try:
        match orjson.loads(text):
            case {"token": str(token)}:
                return authenticate_token(token)
            case _:
                return None
    except (orjson.JSONDecodeError, ApiError):
        return None


@database_sync_to_async
def _is_session_active(session: Session) -> bool:
    return Session.objects.filter(id=session.id, expires_at__gt=timezone.now()).exists()
