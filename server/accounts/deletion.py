import logging

from django.db import transaction
from django.utils import timezone

from accounts import apple_client
from accounts.models import DeletedAccountToken, SignInToken, User
from accounts.sessions import delete_sessions
from live.notifications import notify_sessions_revoked

logger = logging.getLogger(__name__)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End every session and release the identity, so the next sign-in gets a new account. A task purges the rest."""
    if user.email is not None:
        SignInToken.objects.filter(email=user.email).delete()
    User.objects.filter(id=user.id).update(deleted_at=timezone.now(), email=None, apple_subject=None)
    token_hashes = delete_sessions(user.sessions.all())
    DeletedAccountToken.objects.bulk_create(DeletedAccountToken(token_hash=token_hash) for token_hash in token_hashes)
    notify_sessions_revoked(user_id=user.id)


def purge_account(*, user: User) -> None:
    """Remove a deleted account with all of its rows."""
    if user.apple_refresh_token:
        try:
            apple_client.revoke_refresh_token(user.apple_refresh_token)
        except apple_client.AppleUnavailableError as error:
            logger.warning("The Apple token of account %s was not revoked: %s", user.id, error)
    user.delete()
