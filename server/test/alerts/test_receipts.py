from datetime import timedelta

import pytest
from django.utils import timezone

from alerts.devices import register_device
from alerts.models import Device, PushTicket
from alerts.tasks import check_push_receipts
from test.alerts.factories import create_recipient
from test.alerts.push_server import build_request_error

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("push_server")]


@pytest.fixture
def notified_device(alert, push_server, publish_and_send, time_machine):
    """A device that was sent a push 15 minutes ago."""
    device = create_recipient(alert.program)
    publish_and_send(alert)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))
    return device


def create_tickets(*, age, ticket_count=1):
    sent_at = timezone.now() - age
    PushTicket.objects.bulk_create(PushTicket(id=str(index), sent_at=sent_at) for index in range(ticket_count))


def test_receipt_is_not_fetched_before_15_minutes(push_server):
    create_tickets(age=timedelta(minutes=14))

    check_push_receipts()

    assert push_server.requests == []


def test_fetches_300_receipts_per_request(push_server):
    create_tickets(age=timedelta(minutes=15), ticket_count=301)

    check_push_receipts()

    assert [len(request.parse_json()["ids"]) for request in push_server.requests] == [300, 1]


def test_ticket_is_deleted_once_receipt_is_read(notified_device):
    check_push_receipts()

    assert not PushTicket.objects.exists()


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_ticket_without_receipt_is_kept_for_24_hours(age_hours, is_kept):
    create_tickets(age=timedelta(hours=age_hours))

    check_push_receipts()

    assert PushTicket.objects.exists() is is_kept


@pytest.mark.parametrize(
    ("error_code", "is_kept"), [("DeviceNotRegistered", False), ("MessageRateExceeded", True), (None, True)]
)
def test_only_device_not_registered_receipt_retires_token(notified_device, push_server, error_code, is_kept):
    push_server.receipt_errors_by_token[notified_device.push_token] = error_code

    check_push_receipts()

    assert Device.objects.exists() is is_kept


def test_token_registered_again_after_push_is_kept(notified_device, push_server):
    push_server.receipt_errors_by_token[notified_device.push_token] = "DeviceNotRegistered"
    register_device(session=notified_device.session, push_token=notified_device.push_token)

    check_push_receipts()

    assert Device.objects.exists()


def test_ticket_survives_push_service_outage(notified_device, push_server):
    push_server.responses_by_request_index[1] = build_request_error(503, "UNAVAILABLE")

    check_push_receipts()

    assert PushTicket.objects.exists()
