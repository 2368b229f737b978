import pytest

from alerts.models import Device
from test.accounts.factories import create_user_client
from test.concurrency import run_during_transaction

TOKEN = "ExponentPushToken[first]"
OTHER_TOKEN = "ExponentPushToken[second]"


def register_token(client, token):
    return client.put("/devices/current", {"pushToken": token})


def list_registrations():
    return list(Device.objects.order_by("pk").values_list("session__user_id", "push_token"))


def test_repeated_registration_stores_one_device(owner, owner_client):
    register_token(owner_client, TOKEN)
    register_token(owner_client, TOKEN)

    assert list_registrations() == [(owner.id, TOKEN)]


def test_new_token_replaces_token_of_same_session(owner, owner_client):
    register_token(owner_client, TOKEN)
    register_token(owner_client, OTHER_TOKEN)

    assert list_registrations() == [(owner.id, OTHER_TOKEN)]


def test_token_moves_to_next_account_on_shared_phone(owner_client, other_user, other_client):
    register_token(owner_client, TOKEN)
    register_token(other_client, TOKEN)

    assert list_registrations() == [(other_user.id, TOKEN)]


@pytest.mark.parametrize("token", ["", "abc", "ExponentPushToken[]", f"ExponentPushToken[{'x' * 200}]", None])
def test_invalid_token_is_refused(owner_client, token):
    assert list(register_token(owner_client, token).json()["fields"]) == ["pushToken"]


def test_delete_removes_only_current_device(owner, owner_client):
    register_token(owner_client, TOKEN)
    register_token(create_user_client(owner), OTHER_TOKEN)

    owner_client.delete("/devices/current")

    assert list_registrations() == [(owner.id, OTHER_TOKEN)]


def test_delete_without_device_succeeds(owner_client):
    assert owner_client.delete("/devices/current").status_code == 204


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_session_that_ends_during_registration_leaves_no_device(owner_client, path):
    run_during_transaction(lambda: register_token(owner_client, TOKEN), lambda: owner_client.delete(path))

    assert list_registrations() == []
