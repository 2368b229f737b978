"""A client for the Expo push service's HTTP API."""

from collections.abc import Sequence
from functools import cache
from typing import Any

import httpx
from django.conf import settings

from alerts.push_client import PushMessage, PushServiceUnavailableError, SendResult

TIMEOUT_SECONDS = 20
# The app creates an Android notification channel with this id.
ANDROID_CHANNEL_ID = "coach-changes"
MIXED_PROJECTS_ERROR_CODE = "PUSH_TOO_MANY_EXPERIENCE_IDS"
MALFORMED_RESPONSE_ERRORS = (ValueError, LookupError, TypeError, AttributeError)


class ExpoPushClient:
    def send_message(self, message: PushMessage, push_tokens: Sequence[str]) -> list[SendResult]:
        response = _post_json("send", [_build_payload(message, token) for token in push_tokens])
        try:
            if response.status_code == httpx.codes.BAD_REQUEST:
                return self.handle_rejection(response.json()["errors"][0], message, push_tokens)
            return [
                SendResult(push_token=token, ticket_id=ticket.get("id"), error_code=_get_error_code(ticket))
                for token, ticket in zip(push_tokens, response.json()["data"], strict=True)
            ]
        except MALFORMED_RESPONSE_ERRORS as error:
            raise PushServiceUnavailableError("The send response does not hold one ticket per message") from error

    def handle_rejection(
        self, error: dict[str, Any], message: PushMessage, push_tokens: Sequence[str]
    ) -> list[SendResult]:
        # One token of another Expo project makes Expo reject the whole request; `details` groups tokens by project.
        if error["code"] == MIXED_PROJECTS_ERROR_CODE:
            return [result for tokens in error["details"].values() for result in self.send_message(message, tokens)]
        return [SendResult(push_token=token, error_code=error["code"]) for token in push_tokens]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, str | None]:
        response = _post_json("getReceipts", {"ids": ticket_ids})
        try:
            return {ticket_id: _get_error_code(receipt) for ticket_id, receipt in response.json()["data"].items()}
        except MALFORMED_RESPONSE_ERRORS as error:
            raise PushServiceUnavailableError("The getReceipts response does not hold receipts") from error


def _build_payload(message: PushMessage, push_token: str) -> dict[str, object]:
    return {
        "to": push_token,
        "title": message.title,
        "body": message.body,
        "data": message.data,
        "sound": "default",
        "priority": "high",
        "channelId": ANDROID_CHANNEL_ID,
    }


def _get_error_code(ticket_or_receipt: dict[str, Any]) -> str | None:
    if ticket_or_receipt["status"] == "ok":
        return None
    return str((ticket_or_receipt.get("details") or {}).get("error", "UnknownError"))


@cache
def _get_http_client() -> httpx.Client:
    """Return the process's client, which keeps its connection open between batches."""
    return httpx.Client(timeout=TIMEOUT_SECONDS)


def _post_json(endpoint: str, payload: object) -> httpx.Response:
    """Return a 200 or 400 response. Anything else, a refused EXPO_ACCESS_TOKEN included, is worth a later retry."""
    access_token = settings.EXPO_ACCESS_TOKEN
    try:
        response = _get_http_client().post(
            f"{settings.EXPO_PUSH_URL.rstrip('/')}/{endpoint}",
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
            json=payload,
        )
    except httpx.HTTPError as error:
        raise PushServiceUnavailableError(f"POST {endpoint} failed with {error!r}") from error
    if response.status_code not in (httpx.codes.OK, httpx.codes.BAD_REQUEST):
        raise PushServiceUnavailableError(f"POST {endpoint} returned HTTP {response.status_code}")
    return response
