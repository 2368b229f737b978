import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.utils import timezone

from accounts.models import Session
from accounts.sessions import create_session
from config.asgi import application
from live.notifications import notify_alerts_changed
from test.accounts.factories import create_token_client
from test.recruiting.payloads import build_record, sync_records

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30
RECORDS_CHANGED = {"type": "recordsChanged"}
ALERTS_CHANGED = {"type": "alertsChanged"}
CLOSED_AS_UNAUTHORIZED = {"type": "websocket.close", "code": 4401}

sync_records_async = database_sync_to_async(sync_records)
notify_alerts_changed_async = database_sync_to_async(notify_alerts_changed)


@pytest.fixture
def token(owner):
    return create_session(user=owner).token


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/changes")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def owner_socket(socket, token):
    await authenticate_socket(socket, token)
    return socket


async def authenticate_socket(socket, token):
    await socket.send_json_to({"token": token})
    return [await socket.receive_json_from(TIMEOUT_SECONDS), await socket.receive_json_from(TIMEOUT_SECONDS)]


async def test_new_socket_is_told_to_fetch_everything(socket, token):
    assert await authenticate_socket(socket, token) == [RECORDS_CHANGED, ALERTS_CHANGED]


async def test_edit_from_another_device_is_announced(owner_socket, owner_client):
    await sync_records_async(owner_client, offers=[build_record("offers")])

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == RECORDS_CHANGED


async def test_alert_is_announced(owner_socket, owner):
    await notify_alerts_changed_async(user_ids=[owner.id])

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == ALERTS_CHANGED


async def test_sync_that_stores_nothing_is_not_announced(socket, token, owner, owner_client):
    offer = build_record("offers")
    await sync_records_async(owner_client, offers=[offer])
    await authenticate_socket(socket, token)

    await sync_records_async(owner_client, offers=[offer])
    await notify_alerts_changed_async(user_ids=[owner.id])

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == ALERTS_CHANGED


async def test_other_users_edit_is_not_announced(owner_socket, owner, other_client):
    await sync_records_async(other_client, offers=[build_record("offers")])
    await notify_alerts_changed_async(user_ids=[owner.id])

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == ALERTS_CHANGED


@pytest.mark.parametrize("text", ['{"token": "unknown"}', '{"token": 1}', "{}", "[]", "text", '{"token": "\\ud800"}'])
async def test_invalid_first_message_closes_the_socket(socket, text):
    await socket.send_to(text_data=text)

    assert await socket.receive_output(TIMEOUT_SECONDS) == CLOSED_AS_UNAUTHORIZED


async def test_binary_first_message_closes_the_socket(socket):
    await socket.send_to(bytes_data=b"\xff")

    assert await socket.receive_output(TIMEOUT_SECONDS) == CLOSED_AS_UNAUTHORIZED


@pytest.fixture
def zero_authentication_timeout(monkeypatch):
    monkeypatch.setattr("live.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)


async def test_socket_without_a_token_is_closed_after_the_timeout(zero_authentication_timeout, socket):
    assert await socket.receive_output(TIMEOUT_SECONDS) == CLOSED_AS_UNAUTHORIZED


async def test_later_client_messages_are_ignored(owner_socket, owner):
    await owner_socket.send_json_to({"token": "unknown"})
    await notify_alerts_changed_async(user_ids=[owner.id])

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == ALERTS_CHANGED


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
async def test_socket_ends_with_its_session(owner_socket, token, path):
    await database_sync_to_async(create_token_client(token).delete)(path)

    assert await owner_socket.receive_output(TIMEOUT_SECONDS) == CLOSED_AS_UNAUTHORIZED


async def test_socket_survives_the_sign_out_of_another_device(owner_socket, owner, owner_client):
    await database_sync_to_async(owner_client.delete)("/auth/session")
    await notify_alerts_changed_async(user_ids=[owner.id])

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == ALERTS_CHANGED


async def test_expired_session_gets_no_message(owner_socket, owner):
    await Session.objects.aupdate(expires_at=timezone.now())

    await notify_alerts_changed_async(user_ids=[owner.id])

    assert await owner_socket.receive_output(TIMEOUT_SECONDS) == CLOSED_AS_UNAUTHORIZED


async def test_unknown_path_is_refused():
    communicator = WebsocketCommunicator(application, "/ws/unknown")

    is_connected, _ = await communicator.connect(TIMEOUT_SECONDS)
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)

    assert not is_connected
