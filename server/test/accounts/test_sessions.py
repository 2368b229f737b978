from datetime import timedelta

import pytest

from accounts.models import Session, SignInToken
from accounts.sessions import create_session
from accounts.tasks import delete_expired_credentials
from test.accounts.factories import create_user_client
from test.recruiting.payloads import put_sync


def test_token_is_stored_only_as_a_hash(owner):
    token = create_session(user=owner).token

    assert token not in str(Session.objects.values().get())


@pytest.mark.parametrize("header", ["Bearer", "Bearer a b", "Bearer \xff", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(api_client, header):
    api_client.credentials(HTTP_AUTHORIZATION=header)

    assert put_sync(api_client).status_code == 401


def test_session_expires_after_90_days_without_use(owner_client, clock):
    clock.shift(timedelta(days=90))

    response = put_sync(owner_client)

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_use_renews_the_session(owner_client, clock):
    clock.shift(timedelta(days=89))
    put_sync(owner_client)
    clock.shift(timedelta(days=89))

    assert put_sync(owner_client).status_code == 200


def test_sign_out_revokes_the_token(owner_client):
    owner_client.delete("/auth/session")

    assert put_sync(owner_client).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(owner, owner_client):
    create_user_client(owner).delete("/auth/session")

    assert put_sync(owner_client).status_code == 200


def test_cleanup_deletes_only_expired_sessions(owner, clock):
    create_session(user=owner)
    clock.shift(timedelta(days=90))
    active_session = create_session(user=owner).session

    delete_expired_credentials()

    assert list(Session.objects.all()) == [active_session]


def test_cleanup_deletes_sign_in_requests_after_a_day(request_sign_in_mail, clock):
    request_sign_in_mail("old@example.com")
    clock.shift(timedelta(days=1))
    request_sign_in_mail("recent@example.com")

    delete_expired_credentials()

    assert SignInToken.objects.get().email == "recent@example.com"
