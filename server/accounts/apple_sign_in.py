import logging

from django.db import transaction
from rest_framework import status

from accounts import apple_client
from accounts.models import User
from accounts.sessions import IssuedSession, create_session
from core.errors import ApiError
from core.locks import acquire_transaction_lock

logger = logging.getLogger(__name__)


def sign_in_with_apple(*, identity_token: str, authorization_code: str, nonce: str) -> IssuedSession:
    if not apple_client.is_apple_configured():
        raise _build_unavailable_error()
    try:
        identity = apple_client.verify_identity_token(identity_token=identity_token, nonce=nonce)
        refresh_token = apple_client.exchange_authorization_code(
            authorization_code=authorization_code, subject=identity.subject
        )
    except apple_client.AppleUnavailableError as error:
        logger.warning("Sign in with Apple is unavailable: %s", error)
        raise _build_unavailable_error() from error
    except apple_client.InvalidAppleCredentialError as error:
        logger.info("Refused an Apple credential: %s", error)
        raise ApiError(
            status_code=status.HTTP_400_BAD_REQUEST,
            code="apple_credential_invalid",
            message="Apple couldn’t confirm that sign-in. Try again.",
        ) from error

    with transaction.atomic():
        acquire_transaction_lock(f"apple-subject:{identity.subject}")
        user = _get_or_create_user(identity)
        user.apple_subject = identity.subject
        user.apple_refresh_token = refresh_token
        user.save(update_fields=["apple_subject", "apple_refresh_token"])
        return create_session(user=user)


def _get_or_create_user(identity: apple_client.AppleIdentity) -> User:
    # The row lock keeps a concurrent deletion from being overwritten with the identity that it cleared.
    users = User.objects.select_for_update(no_key=True)
    if user := users.filter(apple_subject=identity.subject).first():
        return user
    if identity.verified_email is not None:
        user, _ = users.get_or_create(email=identity.verified_email)
        if user.apple_subject is None:
            return user
    return User.objects.create()


def _build_unavailable_error() -> ApiError:
    return ApiError(
        status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
        code="apple_unavailable",
        message="Sign in with Apple isn’t available right now. Try again, or sign in with your email.",
    )
