from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string
from rest_framework import status

from drafting.prompt import Prompt


@dataclass(frozen=True)
class DraftText:
    subject: str
    body: str


class GenerationError(Exception):
    """A generator produced no draft. The message is logged, so it must not hold prompt or draft text."""

    status_code: int
    code: str


class ModelTimeoutError(GenerationError):
    status_code = status.HTTP_504_GATEWAY_TIMEOUT
    code = "draft_model_timeout"


class ModelUnavailableError(GenerationError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "draft_model_unavailable"


class InvalidModelResponseError(GenerationError):
    status_code = status.HTTP_502_BAD_GATEWAY
    code = "draft_model_invalid_response"


class DraftGenerator(Protocol):
    def is_configured(self) -> bool: ...

    def generate_draft(self, prompt: Prompt) -> DraftText:
        """Return a draft for `prompt`, or raise a `GenerationError`."""


def load_generator() -> DraftGenerator:
    generator: DraftGenerator = import_string(settings.DRAFT_GENERATOR)()
    return generator
