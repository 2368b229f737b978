import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db import DEFAULT_DB_ALIAS, transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import status

from accounts.models import DeletedAccountToken, Session, User
from core.errors import ApiError
from live.notifications import notify_sessions_revoked

SESSION_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
SESSION_TOKEN_BYTES = 32

# Every request runs this join. As a select_related query, it takes the ORM longer to compile than PostgreSQL to run.
SESSION_USER_SQL = """
    SELECT accounts_user.*, accounts_session.id AS session_id, accounts_session.expires_at AS session_expires_at
    FROM accounts_session JOIN accounts_user ON accounts_user.id = accounts_session.user_id
    WHERE accounts_session.token_hash = %s
"""


@dataclass(frozen=True)
class IssuedSession:
    """A new session with its token, which is stored only as a hash."""

    session: Session
    token: str


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(*, user: User) -> IssuedSession:
    token = secrets.token_urlsafe(SESSION_TOKEN_BYTES)
    expires_at = timezone.now() + SESSION_LIFETIME
    session = Session.objects.create(user=user, token_hash=hash_token(token), expires_at=expires_at)
    return IssuedSession(session=session, token=token)


def revoke_session(*, session: Session) -> None:
    delete_sessions(Session.objects.filter(id=session.id))
    notify_sessions_revoked(user_id=session.user_id)


@transaction.atomic
def delete_sessions(sessions: QuerySet[Session]) -> list[str]:
    """Delete `sessions` with their push tokens, and return their token hashes."""
    # Without the lock, a push token that is being registered would escape the cascade and fail its foreign key.
    token_hashes = list(sessions.select_for_update().values_list("token_hash", flat=True))
    Session.objects.filter(token_hash__in=token_hashes).delete()
    return token_hashes


def authenticate_token(token: str) -> Session:
    """Return the unexpired session of `token` with its user, or raise a 401 ApiError."""
    token_hash = hash_token(token)
    session = _find_session(token_hash)
    if session is None:
        is_account_deleted = DeletedAccountToken.objects.filter(token_hash=token_hash).exists()
        raise AccountDeletedError() if is_account_deleted else SessionExpiredError()

    if session.user.deleted_at is not None:
        raise AccountDeletedError
    if session.expires_at <= timezone.now():
        raise SessionExpiredError
    _renew_session(session)
    return session


def _find_session(token_hash: str) -> Session | None:
    user = next(iter(User.objects.raw(SESSION_USER_SQL, [token_hash])), None)
    if user is None:
        return None
    # raw() sets the extra columns as attributes, which the type checker cannot infer.
    values = [user.session_id, user.id, user.session_expires_at]  # type: ignore[attr-defined]
    session = Session.from_db(DEFAULT_DB_ALIAS, ["id", "user_id", "expires_at"], values)
    session.user = user
    return session


def _renew_session(session: Session) -> None:
    expires_at = timezone.now() + SESSION_LIFETIME
    if expires_at - session.expires_at >= SESSION_RENEWAL_INTERVAL:
        session.expires_at = expires_at
        Session.objects.filter(pk=session.pk).update(expires_at=expires_at)


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            status_code=status.HTTP_401_UNAUTHORIZED,
            code="session_expired",
            message="Your session has ended. Sign in again.",
        )


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            status_code=status.HTTP_401_UNAUTHORIZED, code="account_deleted", message="This account was deleted."
        )
