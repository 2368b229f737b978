"""A draft generator for a self-hosted chat-completions server: Ollama, llama.cpp or vLLM."""

import json

import httpx
from django.conf import settings
from rest_framework import serializers

from core import limits
from drafting.generator import DraftText, InvalidModelResponseError, ModelTimeoutError, ModelUnavailableError
from drafting.prompt import Prompt, build_messages

MAX_OUTPUT_TOKENS = 1024
TEMPERATURE = 0.7
RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "draft",
        "schema": {
            "type": "object",
            "properties": {"subject": {"type": "string"}, "body": {"type": "string"}},
            "required": ["subject", "body"],
            "additionalProperties": False,
        },
    },
}


class DraftContentSerializer(serializers.Serializer[DraftText]):
    """Holds model output to the limits of a synced draft, so that the app can store whatever it receives."""

    subject = serializers.CharField(allow_blank=True, max_length=limits.MAX_TEXT_LENGTH)
    body = serializers.CharField(max_length=limits.MAX_BODY_LENGTH)


class ChatCompletionsGenerator:
    def is_configured(self) -> bool:
        return bool(settings.DRAFT_MODEL_URL)

    def generate_draft(self, prompt: Prompt) -> DraftText:
        return _parse_completion(_request_completion(prompt))


def _request_completion(prompt: Prompt) -> httpx.Response:
    base_url = settings.DRAFT_MODEL_URL.rstrip("/").removesuffix("/v1")
    api_key = settings.DRAFT_MODEL_API_KEY
    try:
        response = httpx.post(
            f"{base_url}/v1/chat/completions",
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            json={
                "model": settings.DRAFT_MODEL_NAME,
                "messages": build_messages(prompt),
                "response_format": RESPONSE_FORMAT,
                "max_tokens": MAX_OUTPUT_TOKENS,
                "temperature": TEMPERATURE,
            },
            timeout=settings.DRAFT_MODEL_TIMEOUT_SECONDS,
        )
    except httpx.TimeoutException as error:
        raise ModelTimeoutError(f"No response within {settings.DRAFT_MODEL_TIMEOUT_SECONDS} seconds") from error
    except httpx.HTTPError as error:
        raise ModelUnavailableError(f"Request to DRAFT_MODEL_URL failed with {type(error).__name__}") from error
    if not response.is_success:
        raise ModelUnavailableError(f"DRAFT_MODEL_URL returned HTTP {response.status_code}")
    return response


def _parse_completion(response: httpx.Response) -> DraftText:
    try:
        choice = response.json()["choices"][0]
        if choice["finish_reason"] != "stop":
            raise InvalidModelResponseError(f"finish_reason is {choice['finish_reason']!r}, expected 'stop'")
        content = json.loads(choice["message"]["content"])
    except (ValueError, LookupError, TypeError) as error:
        raise InvalidModelResponseError("Response is not a chat completion with JSON content") from error
    serializer = DraftContentSerializer(data=content)
    if not serializer.is_valid():
        raise InvalidModelResponseError(f"Content has invalid fields: {sorted(serializer.errors)}")
    return DraftText(**serializer.validated_data)
