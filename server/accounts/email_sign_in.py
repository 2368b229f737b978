"""Exchanges the link token or the code of a sign-in email for a session."""

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from rest_framework import status

from accounts.models import SignInToken, User
from accounts.sessions import IssuedSession, create_session, hash_token
from accounts.sign_in_codes import hash_code
from core.errors import ApiError
from core.limits import MAX_FAILED_CODE_ATTEMPTS


@transaction.atomic
def sign_in_with_link(*, email: str, token: str) -> IssuedSession:
    """Accept `token` only with the address that it was sent to, so a link cannot display another address."""
    sign_in_token = SignInToken.objects.select_for_update().filter(email=email, token_hash=hash_token(token)).first()
    if sign_in_token is None:
        raise _build_error("sign_in_token_invalid", "This link doesn’t work. Request a new email.")
    return _consume_token(sign_in_token, "link")


def sign_in_with_code(*, email: str, code: str) -> IssuedSession:
    """Accept the code of any recent email to `email`. A wrong code counts against all of them."""
    code_hash = hash_code(code)
    with transaction.atomic():
        sent_tokens = SignInToken.objects.filter(email=email, sent_at__isnull=False)
        locked_tokens = list(sent_tokens.select_for_update().order_by("id"))
        candidates = [token for token in locked_tokens if token.failed_attempt_count < MAX_FAILED_CODE_ATTEMPTS]
        for candidate in candidates:
            if constant_time_compare(candidate.code_hash, code_hash):
                return _consume_token(candidate, "code")
        sent_tokens.filter(id__in=[candidate.id for candidate in candidates]).update(
            failed_attempt_count=F("failed_attempt_count") + 1
        )

    # Raised after the commit, because a rollback would discard the failed attempt.
    if locked_tokens and not candidates:
        raise ApiError(
            status_code=status.HTTP_429_TOO_MANY_REQUESTS,
            code="sign_in_attempts_exceeded",
            message=f"A code stops working after {MAX_FAILED_CODE_ATTEMPTS} wrong tries. Request a new email.",
        )
    raise _build_error("sign_in_token_invalid", "That code doesn’t match. Check the email and try again.")


def _consume_token(locked_token: SignInToken, credential_label: str) -> IssuedSession:
    now = timezone.now()
    if locked_token.consumed_at is not None:
        raise _build_error("sign_in_token_invalid", f"This {credential_label} was already used. Request a new email.")
    if locked_token.expires_at <= now:
        raise _build_error("sign_in_token_expired", f"This {credential_label} has expired. Request a new email.")

    locked_token.consumed_at = now
    locked_token.save(update_fields=["consumed_at"])
    user, _ = User.objects.get_or_create(email=locked_token.email)
    return create_session(user=user)


def _build_error(code: str, message: str) -> ApiError:
    return ApiError(status_code=status.HTTP_400_BAD_REQUEST, code=code, message=message)
