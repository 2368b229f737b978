from datetime import timedelta

import pytest
from django.test import override_settings
from django.utils import timezone

from alerts import outbox
from alerts.models import Device, Publication
from alerts.tasks import send_pending_pushes
from test.alerts.factories import PublicationFactory, create_recipient, create_recipient_tokens
from test.alerts.push_server import build_request_error
from test.concurrency import run_concurrently, run_during_transaction
from test.loopback import LoopbackResponse, refuse_connections

SERVER_ERROR = build_request_error(500, "INTERNAL_SERVER_ERROR")


@pytest.fixture(autouse=True)
def publication(program, push_server):
    return PublicationFactory(program=program)


@pytest.fixture(autouse=True)
def sleep_durations(monkeypatch):
    durations = []
    monkeypatch.setattr(outbox, "sleep", durations.append)
    return durations


@pytest.fixture
def run_task_after(time_machine):
    def run_task(delay):
        time_machine.move_to(timezone.now() + delay)
        send_pending_pushes()

    return run_task


def test_sends_batches_of_100(program, push_server):
    create_recipient_tokens(program, recipient_count=201)

    send_pending_pushes()

    assert [len(request.parse_json()) for request in push_server.requests] == [100, 100, 1]


def test_pause_after_batch_keeps_rate_under_600_per_second(program, sleep_durations):
    create_recipient_tokens(program, recipient_count=150)

    send_pending_pushes()

    assert sleep_durations == [0.2, 0.1]


def test_sent_publication_leaves_outbox(program):
    create_recipient(program)

    send_pending_pushes()

    assert not Publication.objects.exists()


def test_sends_access_token(program, push_server, settings):
    settings.EXPO_ACCESS_TOKEN = "secret"
    create_recipient(program)

    send_pending_pushes()

    assert push_server.requests[0].authorization == "Bearer secret"


@pytest.mark.parametrize(("error_code", "is_kept"), [("DeviceNotRegistered", False), ("InvalidCredentials", True)])
def test_only_device_not_registered_ticket_retires_token(program, push_server, error_code, is_kept):
    _, refused_token, _ = create_recipient_tokens(program, recipient_count=3)
    push_server.ticket_errors_by_token[refused_token] = error_code

    send_pending_pushes()

    assert Device.objects.filter(push_token=refused_token).exists() is is_kept


@pytest.mark.parametrize(
    "server_response",
    [
        pytest.param(build_request_error(429, "TOO_MANY_REQUESTS"), id="429"),
        pytest.param(build_request_error(401, "UNAUTHORIZED"), id="401"),
        pytest.param(SERVER_ERROR, id="500"),
        pytest.param(LoopbackResponse(b"<html>"), id="not JSON"),
        pytest.param(LoopbackResponse({"data": []}), id="missing ticket"),
    ],
)
def test_transient_failure_is_retried(program, push_server, run_task_after, server_response):
    device = create_recipient(program)
    push_server.responses_by_request_index[0] = server_response
    send_pending_pushes()

    run_task_after(timedelta(minutes=1))

    assert push_server.accepted_tokens == [device.push_token]


def test_network_error_is_retried(program, push_server, run_task_after):
    device = create_recipient(program)
    with refuse_connections() as url, override_settings(EXPO_PUSH_URL=url):
        send_pending_pushes()

    run_task_after(timedelta(minutes=1))

    assert push_server.accepted_tokens == [device.push_token]


def test_bad_request_is_not_retried(program, push_server, run_task_after):
    create_recipient(program)
    push_server.responses_by_request_index[0] = build_request_error(400, "VALIDATION_ERROR")
    send_pending_pushes()

    run_task_after(timedelta(hours=1))

    assert len(push_server.requests) == 1


def test_retry_resumes_after_last_accepted_batch(program, push_server, run_task_after):
    tokens = create_recipient_tokens(program, recipient_count=101)
    push_server.responses_by_request_index[1] = SERVER_ERROR
    send_pending_pushes()

    run_task_after(timedelta(minutes=1))

    assert push_server.accepted_tokens == tokens


def test_retry_delay_grows(program, push_server, run_task_after):
    create_recipient(program)
    push_server.responses_by_request_index = {0: SERVER_ERROR, 1: SERVER_ERROR}
    send_pending_pushes()

    run_task_after(timedelta(seconds=31))
    run_task_after(timedelta(seconds=31))

    assert len(push_server.requests) == 2


def test_publication_is_dropped_after_last_failure(program, push_server):
    create_recipient(program)
    Publication.objects.update(failure_count=outbox.MAX_FAILURE_COUNT - 1)
    push_server.responses_by_request_index[0] = SERVER_ERROR

    send_pending_pushes()

    assert not Publication.objects.exists()


def test_token_of_another_project_does_not_block_batch(program, push_server):
    other_project_token, own_token = create_recipient_tokens(program, recipient_count=2)
    push_server.other_project_tokens.add(other_project_token)

    send_pending_pushes()

    assert own_token in push_server.accepted_tokens


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_push_once(program, push_server):
    tokens = create_recipient_tokens(program, recipient_count=101)

    run_concurrently([send_pending_pushes] * 4)

    assert push_server.accepted_tokens == tokens


@pytest.mark.django_db(transaction=True)
def test_second_worker_does_not_wait_for_sending_worker():
    assert not run_during_transaction(outbox.send_due_publications, outbox.send_due_publications).was_blocked
