from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from accounts.models import Session, User
from accounts.sessions import authenticate_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = authenticate_token(key)
        return session.user, session


def get_request_session(request: Request) -> Session:
    """Return the session of a request that passed IsAuthenticated."""
    return cast(Session, request.auth)


def get_request_user(request: Request) -> User:
    return get_request_session(request).user
