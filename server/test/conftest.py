import hypothesis
import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from test.accounts.factories import UserFactory, create_user_client

hypothesis.settings.register_profile("deterministic", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def isolate_environment(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    cache.clear()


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
