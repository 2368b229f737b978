import hypothesis
import pytest
from django.core.cache import cache
from django.utils import timezone
from rest_framework.test import APIClient

from test.accounts.apple_server import run_apple_server
from test.accounts.factories import UserFactory, create_user_client
from test.accounts.sign_in_mail import parse_sign_in_mail

hypothesis.settings.register_profile("deterministic", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def isolate_environment(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    cache.clear()


@pytest.fixture
def clock(time_machine):
    """A stopped clock that `shift` advances."""
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def owner(db):
    return UserFactory(email="owner@example.com")


@pytest.fixture
def other_user(db):
    return UserFactory(email="other@example.com")


@pytest.fixture
def owner_client(owner):
    return create_user_client(owner)


@pytest.fixture
def other_client(other_user):
    return create_user_client(other_user)


@pytest.fixture
def request_sign_in_mail(api_client, mailoutbox, django_capture_on_commit_callbacks):
    def request_mail(email="owner@example.com"):
        with django_capture_on_commit_callbacks(execute=True):
            api_client.post("/auth/email", {"email": email})
        return parse_sign_in_mail(mailoutbox[-1].body)

    return request_mail


@pytest.fixture
def apple_server(settings):
    with run_apple_server(settings) as server:
        yield server
