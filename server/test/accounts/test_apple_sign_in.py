from functools import partial

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from rest_framework.test import APIClient

from accounts.models import User
from test.accounts.factories import create_token_client
from test.concurrency import run_concurrently
from test.recruiting.payloads import put_sync

pytestmark = pytest.mark.django_db

INVALID_TOKEN_OPTIONS = {
    "wrong issuer": {"iss": "https://example.com"},
    "wrong audience": {"aud": "example.other"},
    "expired": {"exp": 1},
    "no expiry": {"exp": None},
    "no subject": {"sub": None},
    "wrong nonce": {"nonce": "other"},
    "unhashed nonce": {"nonce": "raw-nonce"},
    "no nonce": {"nonce": None},
    "unknown key id": {"key_id": "other"},
    "wrong key": {"key": rsa.generate_private_key(public_exponent=65_537, key_size=2_048)},
    "symmetric algorithm": {"algorithm": "HS256", "key": "a" * 32},
    "unsigned": {"algorithm": "none", "key": None},
}


def post_credential(credential):
    return APIClient().post("/auth/apple", credential).json()


def test_valid_credential_returns_a_session(apple_server):
    session = post_credential(apple_server.issue_credential())

    assert put_sync(create_token_client(session["token"])).status_code == 200


def test_account_is_identified_by_subject(apple_server):
    first_session = post_credential(apple_server.issue_credential())

    second_session = post_credential(apple_server.issue_credential(email="changed@example.com"))

    assert second_session["accountId"] == first_session["accountId"]


def test_account_without_an_email_signs_in(apple_server):
    assert post_credential(apple_server.issue_credential(email=None, email_verified=None))["email"] == ""


def test_subjects_without_an_email_get_separate_accounts(apple_server):
    post_credential(apple_server.issue_credential(sub="first", email=None))
    post_credential(apple_server.issue_credential(sub="second", email=None))

    assert User.objects.count() == 2


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_links_to_the_existing_account(apple_server, owner, email_verified):
    session = post_credential(apple_server.issue_credential(email=owner.email.upper(), email_verified=email_verified))

    assert session["accountId"] == str(owner.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_gets_a_separate_account(apple_server, owner, email_verified):
    session = post_credential(apple_server.issue_credential(email=owner.email, email_verified=email_verified))

    assert session["accountId"] != str(owner.id)


def test_address_linked_to_another_subject_gets_a_separate_account(apple_server):
    first_session = post_credential(apple_server.issue_credential(sub="first"))

    assert post_credential(apple_server.issue_credential(sub="second"))["accountId"] != first_session["accountId"]


@pytest.mark.parametrize("options", INVALID_TOKEN_OPTIONS.values(), ids=INVALID_TOKEN_OPTIONS)
def test_invalid_identity_token_is_refused(apple_server, options):
    assert post_credential(apple_server.issue_credential(**options))["code"] == "apple_credential_invalid"


@pytest.mark.parametrize("identity_token", ["text", "a.b.c", "é.é.é", "W10.e30."])
def test_malformed_identity_token_is_refused(apple_server, identity_token):
    credential = {**apple_server.issue_credential(), "identityToken": identity_token}

    assert post_credential(credential)["code"] == "apple_credential_invalid"


def test_replayed_credential_is_refused(apple_server):
    credential = apple_server.issue_credential()
    post_credential(credential)

    assert post_credential(credential)["code"] == "apple_credential_invalid"


def test_identity_token_is_refused_with_the_code_of_another_subject(apple_server):
    other_code = apple_server.issue_credential(sub="other")["authorizationCode"]
    credential = {**apple_server.issue_credential(), "authorizationCode": other_code}

    assert post_credential(credential)["code"] == "apple_credential_invalid"


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
def test_apple_outage_is_reported_as_unavailable(apple_server, path):
    apple_server.failing_paths.add(path)

    assert post_credential(apple_server.issue_credential())["code"] == "apple_unavailable"


@pytest.mark.parametrize(
    ("setting_name", "value"), [("APPLE_BUNDLE_ID", ""), ("APPLE_TEAM_ID", "OTHER"), ("APPLE_PRIVATE_KEY", "text")]
)
def test_misconfiguration_is_reported_as_unavailable(apple_server, settings, setting_name, value):
    setattr(settings, setting_name, value)

    assert post_credential(apple_server.issue_credential())["code"] == "apple_unavailable"


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_sign_ins_share_one_account(apple_server):
    sessions = run_concurrently([partial(post_credential, apple_server.issue_credential(email=None)) for _ in range(4)])

    assert len({session["accountId"] for session in sessions}) == 1
