import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import replace
from threading import BoundedSemaphore

from django.db import connection
from rest_framework import status

from accounts.models import User
from core.errors import ApiError
from core.limits import MAX_BODY_LENGTH, MAX_TEXT_LENGTH
from drafting.fact_check import find_unsupported_claims, replace_unsupported_claims
from drafting.generator import (
    DraftGenerator,
    DraftText,
    GenerationError,
    InvalidModelResponseError,
    ModelUnavailableError,
    load_generator,
)
from drafting.prompt import Prompt
from drafting.quota import reserve_draft
from recruiting.choices import Channel

logger = logging.getLogger(__name__)

# Per process. Each generation holds an HTTP thread, and most of those must stay free for other endpoints.
MAX_CONCURRENT_GENERATIONS = 64
generation_semaphore = BoundedSemaphore(MAX_CONCURRENT_GENERATIONS)


def create_draft(*, user: User, prompt: Prompt) -> DraftText:
    """Generate a fact-checked draft and count it against the user's daily limit."""
    generator = load_generator()
    if not generator.is_configured():
        raise ApiError(
            status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
            code="draft_model_not_configured",
            message="DRAFT_MODEL_URL is not set.",
        )
    with reserve_draft(user=user):
        # Returns the connection to the pool; otherwise slow generations would starve every other endpoint.
        connection.close()
        try:
            with _limit_concurrency():
                return _generate_checked_draft(generator, prompt)
        except GenerationError as error:
            logger.warning("Draft generation failed: %s", error)
            raise ApiError(status_code=error.status_code, code=error.code, message=str(error)) from error


@contextmanager
def _limit_concurrency() -> Iterator[None]:
    if not generation_semaphore.acquire(blocking=False):
        raise ModelUnavailableError(f"{MAX_CONCURRENT_GENERATIONS} generations are already running")
    try:
        yield
    finally:
        generation_semaphore.release()


def _generate_checked_draft(generator: DraftGenerator, prompt: Prompt) -> DraftText:
    """Retry once when the draft invents a number or an address; replace what remains with placeholders."""
    draft = _generate_for_channel(generator, prompt)
    if find_unsupported_claims(f"{draft.subject}\n{draft.body}", prompt.facts):
        # When the retry fails, the first draft with placeholders is still more useful than an error.
        with suppress(GenerationError):
            draft = _generate_for_channel(generator, replace(prompt, is_retry=True))
    checked_draft = DraftText(
        subject=replace_unsupported_claims(draft.subject, prompt.facts),
        body=replace_unsupported_claims(draft.body, prompt.facts),
    )
    if len(checked_draft.subject) > MAX_TEXT_LENGTH or len(checked_draft.body) > MAX_BODY_LENGTH:
        raise InvalidModelResponseError("With placeholders, the draft exceeds the length limits of a synced draft")
    return checked_draft


def _generate_for_channel(generator: DraftGenerator, prompt: Prompt) -> DraftText:
    draft = generator.generate_draft(prompt)
    return replace(draft, subject=" ".join(draft.subject.split()) if prompt.channel == Channel.EMAIL else "")
