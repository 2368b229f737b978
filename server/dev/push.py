"""Stands in for the push service: keeps pushes in memory until the browser preview collects them."""

from collections import defaultdict, deque
from collections.abc import Sequence

from alerts.push_client import PushMessage, SendResult

MAX_MESSAGES_PER_TOKEN = 20

outbox: defaultdict[str, deque[PushMessage]] = defaultdict(lambda: deque(maxlen=MAX_MESSAGES_PER_TOKEN))


class OutboxPushClient:
    def send_message(self, message: PushMessage, push_tokens: Sequence[str]) -> list[SendResult]:
        for token in push_tokens:
            outbox[token].append(message)
        return [SendResult(push_token=token) for token in push_tokens]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, str | None]:
        return dict.fromkeys(ticket_ids)
