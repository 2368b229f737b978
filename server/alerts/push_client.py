from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 300
DEVICE_NOT_REGISTERED = "DeviceNotRegistered"


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    title: str
    body: str
    data: dict[str, str]


@dataclass(frozen=True, kw_only=True)
class SendResult:
    """The outcome for one token: a `ticket_id` when the push was accepted, otherwise an `error_code`."""

    push_token: str
    ticket_id: str | None = None
    error_code: str | None = None


class PushServiceUnavailableError(Exception):
    """The request failed in a way that a later attempt may not."""


class PushClient(Protocol):
    def send_message(self, message: PushMessage, push_tokens: Sequence[str]) -> list[SendResult]:
        """Send `message` to at most MAX_MESSAGES_PER_REQUEST tokens."""

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, str | None]:
        """Map each ticket id whose receipt is ready to its error code, or to None when it was delivered."""


def load_push_client() -> PushClient:
    client: PushClient = import_string(settings.PUSH_CLIENT)()
    return client
