import asyncio
from unittest.mock import patch

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.utils import timezone
from django.utils.module_loading import import_string
from kombu.exceptions import OperationalError

from accounts.models import Session
from alerts.publishing import publish_alerts
from alerts.tasks import send_pending_pushes
from config.celery import app as celery_app
from core.limits import MAX_SAFE_INTEGER
from live.notifications import get_group_name
from test.alerts.factories import AlertFactory, DeviceFactory, create_recipient, create_recipient_tokens
from test.concurrency import run_concurrently
from test.directory.factories import ProgramFactory
from test.recruiting.factories import PipelineEntryFactory


async def receive_event(channel_name):
    return await asyncio.wait_for(get_channel_layer().receive(channel_name), timeout=10)


def run_periodic_tasks():
    for entry in celery_app.conf.beat_schedule.values():
        import_string(entry["task"])()


def test_push_names_school_and_change(alert, push_server, publish_and_send):
    device = create_recipient(alert.program)

    publish_and_send(alert)

    assert push_server.messages == [
        {
            "to": device.push_token,
            "title": "Coach change at Angelo State",
            "body": "New head coach. Sam Sample has joined the staff.",
            "data": {"kind": "coachChange", "programId": "angelo-state"},
            "sound": "default",
            "priority": "high",
            "channelId": "coach-changes",
        }
    ]


def test_push_reaches_every_device_of_a_player(alert, push_server, publish_and_send):
    phone = create_recipient(alert.program)
    tablet = DeviceFactory(user=phone.session.user)

    publish_and_send(alert)

    assert push_server.accepted_tokens == [phone.push_token, tablet.push_token]


def test_player_without_school_gets_no_push(alert, push_server, publish_and_send):
    create_recipient(ProgramFactory())

    publish_and_send(alert)

    assert push_server.requests == []


def test_player_who_added_school_later_gets_no_push(alert, push_server, publish_and_send):
    create_recipient(alert.program, created_at=MAX_SAFE_INTEGER)

    publish_and_send(alert)

    assert push_server.requests == []


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_revoked_session_gets_no_push(owner, owner_client, alert, push_server, publish_and_send, path):
    PipelineEntryFactory(user=owner, program_id=alert.program_id)
    assert owner_client.put("/devices/current", {"pushToken": "ExponentPushToken[a]"}).status_code == 204
    owner_client.delete(path)

    publish_and_send(alert)

    assert push_server.requests == []


def test_expired_session_gets_no_push(alert, push_server, publish_and_send):
    create_recipient(alert.program)
    Session.objects.update(expires_at=timezone.now())

    publish_and_send(alert)

    assert push_server.requests == []


def test_publishing_twice_sends_once(alert, push_server, publish_and_send):
    create_recipient(alert.program)

    publish_and_send(alert)
    publish_and_send(alert)

    assert len(push_server.messages) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_publishing_sends_once(alert, push_server):
    create_recipient(alert.program)

    published_count = sum(run_concurrently([lambda: publish_alerts(alert_ids=[alert.id])] * 4))

    assert (published_count, len(push_server.messages)) == (1, 1)


def test_periodic_tasks_send_push_that_broker_outage_lost(alert, push_server, publish_and_send):
    device = create_recipient(alert.program)
    with patch.object(send_pending_pushes, "apply_async", side_effect=OperationalError):
        publish_and_send(alert)
    assert push_server.requests == []

    run_periodic_tasks()

    assert push_server.accepted_tokens == [device.push_token]


def test_alerts_of_one_program_share_one_push(alert, push_server, publish_and_send):
    create_recipient(alert.program)
    departure = AlertFactory(program=alert.program, title="Pitching coach left", message="Lee is no longer on staff.")

    publish_and_send(alert, departure)

    assert [message["body"] for message in push_server.messages] == [
        "New head coach. Sam Sample has joined the staff. Pitching coach left. Lee is no longer on staff."
    ]


def test_each_program_has_its_own_push(alert, push_server, publish_and_send):
    other_alert = AlertFactory()
    PipelineEntryFactory(user=create_recipient(alert.program).session.user, program_id=other_alert.program_id)

    publish_and_send(alert, other_alert)

    assert len(push_server.messages) == 2


def test_longest_push_fits_size_limit(db, push_server, publish_and_send):
    four_byte_character = "\U0001f9e2"
    program = ProgramFactory(id="x" * 100, name="Example", short_name=four_byte_character * 200)
    create_recipient(program)

    publish_and_send(*AlertFactory.create_batch(5, program=program, message=four_byte_character * 500))

    assert len(push_server.messages) == 1


def test_publishing_reads_no_recipient(alert, django_assert_max_num_queries):
    create_recipient_tokens(alert.program, recipient_count=10)

    with django_assert_max_num_queries(5) as context:
        publish_alerts(alert_ids=[alert.id])

    assert "pipelineentry" not in str(context.captured_queries)


def test_open_socket_is_notified(owner, alert, publish_and_send):
    PipelineEntryFactory(user=owner, program_id=alert.program_id)
    channel_layer = get_channel_layer()
    async_to_sync(channel_layer.group_add)(get_group_name(owner.id), "socket")

    publish_and_send(alert)

    assert async_to_sync(receive_event)("socket")["change"] == "alertsChanged"
