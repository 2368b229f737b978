import factory
from rest_framework.test import APIClient

from accounts.models import User
from accounts.sessions import create_session


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"player{index}@example.com")


def create_token_client(token: str) -> APIClient:
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def create_user_client(user: User) -> APIClient:
    """Return a client that is signed in as `user` with a new session."""
    return create_token_client(create_session(user=user).token)
