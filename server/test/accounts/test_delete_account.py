import pytest
from django.apps import apps

from accounts.models import User
from accounts.sessions import AccountDeletedError
from accounts.tasks import purge_deleted_accounts
from alerts.models import Device
from recruiting.serializers import parse_sync_request
from recruiting.sync import sync_account
from test.accounts.factories import create_token_client, create_user_client
from test.drafting.factories import post_draft
from test.recruiting.payloads import (
    NO_CHANGES,
    build_deletion,
    build_record,
    build_records_of_every_type,
    put_sync,
    sync_records,
)


def register_device(client):
    client.put("/devices/current", {"pushToken": "ExponentPushToken[owner]"})


def list_populated_models():
    project_models = [model for model in apps.get_models() if not model.__module__.startswith("django.")]
    return [model.__name__ for model in project_models if model.objects.exists()]


@pytest.fixture
def apple_client(api_client, apple_server):
    return create_token_client(api_client.post("/auth/apple", apple_server.issue_credential()).json()["token"])


def test_every_device_is_told_that_the_account_was_deleted(owner, owner_client):
    create_user_client(owner).delete("/account")

    response = put_sync(owner_client)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_push_tokens_end_at_once(owner, owner_client):
    register_device(create_user_client(owner))

    owner_client.delete("/account")

    assert not Device.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_purge_leaves_only_unlinked_token_hashes(owner_client, request_sign_in_mail):
    deletion = build_deletion("offers", build_record("offers"), 1)
    sync_records(owner_client, **build_records_of_every_type(), deletions=[deletion])
    register_device(owner_client)
    post_draft(owner_client)
    request_sign_in_mail()
    owner_client.delete("/account")

    purge_deleted_accounts()

    assert list_populated_models() == ["DeletedAccountToken"]


def test_purge_keeps_other_accounts(owner_client, other_client):
    records = build_records_of_every_type()
    sync_records(owner_client, **records)
    sync_records(other_client, **records)
    owner_client.delete("/account")

    purge_deleted_accounts()

    assert sync_records(other_client)["changes"] == records


def test_signing_in_again_before_the_purge_starts_an_empty_account(api_client, owner_client, request_sign_in_mail):
    sync_records(owner_client, **build_records_of_every_type())
    owner_client.delete("/account")

    session = api_client.post("/auth/email/verify", request_sign_in_mail().build_request("code")).json()

    assert sync_records(create_token_client(session["token"]))["changes"] == NO_CHANGES


def test_offline_phone_cannot_restore_records_after_the_purge(api_client, owner, owner_client, request_sign_in_mail):
    create_user_client(owner).delete("/account")
    purge_deleted_accounts()
    api_client.post("/auth/email/verify", request_sign_in_mail().build_request("code"))

    assert put_sync(owner_client, **build_records_of_every_type()).json()["code"] == "account_deleted"


def test_sync_that_authenticated_before_the_deletion_is_refused(owner, owner_client):
    request = parse_sync_request({"cursor": 0, "changes": build_records_of_every_type()})
    owner_client.delete("/account")

    with pytest.raises(AccountDeletedError):
        sync_account(user=owner, request=request)


def test_apple_sign_in_after_deletion_starts_a_new_account(api_client, apple_server, apple_client):
    deleted_id = str(User.objects.get().id)
    apple_client.delete("/account")

    assert api_client.post("/auth/apple", apple_server.issue_credential()).json()["accountId"] != deleted_id


def test_purge_revokes_the_apple_token(apple_server, apple_client):
    apple_client.delete("/account")

    purge_deleted_accounts()

    assert apple_server.revoked_tokens == [apple_server.refresh_tokens[0]]


def test_failed_revocation_does_not_stop_the_purge(apple_server, apple_client):
    apple_server.failing_paths.add("/auth/revoke")
    apple_client.delete("/account")

    purge_deleted_accounts()

    assert not User.objects.exists()
