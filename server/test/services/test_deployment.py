import json

import pytest
import redis
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from accounts.models import User
from accounts.sessions import create_session
from test.alerts.factories import DeviceFactory, PublicationFactory
from test.drafting.factories import build_draft_request
from test.processes import WAIT_TIMEOUT_SECONDS, wait_until
from test.recruiting.factories import PipelineEntryFactory
from test.recruiting.payloads import build_record
from test.services.deployment import WORKER_ARGUMENTS

pytestmark = [pytest.mark.services, pytest.mark.django_db(transaction=True)]

PRIVATE_TEXT = "Text that only the player may read"


@pytest.fixture(scope="module", autouse=True)
def run_worker(deployment, redis_url):
    with deployment.run_module(WORKER_ARGUMENTS):
        yield
    redis.Redis.from_url(redis_url).delete(f"_kombu.binding.{deployment.environment['TEST_QUEUE_NAME']}")


@pytest.fixture
def token(owner):
    return create_session(user=owner).token


@pytest.fixture
def socket(deployment, token):
    with connect(f"{deployment.url.replace('http:', 'ws:')}/ws/changes", proxy=None) as connection:
        connection.send(json.dumps({"token": token}))
        connection.recv(WAIT_TIMEOUT_SECONDS)
        connection.recv(WAIT_TIMEOUT_SECONDS)
        yield connection


def enqueue_task(deployment, task_name):
    with deployment.run_module(["celery", "--app=config", "call", task_name]) as process:
        process.wait(WAIT_TIMEOUT_SECONDS)


def request_mail(deployment):
    deployment.send_request("POST", "/auth/email", {"email": "owner@example.com"})
    return deployment.inbox.receive_sign_in_mail()


def test_worker_sends_a_code_that_signs_in(deployment):
    mail = request_mail(deployment)

    assert deployment.send_request("POST", "/auth/email/verify", mail.build_request("code")).status_code == 200


def test_edit_reaches_the_socket_through_redis(deployment, socket, token):
    deployment.send_request("PUT", "/sync", {"cursor": 0, "changes": {"offers": [build_record("offers")]}}, token=token)

    assert json.loads(socket.recv(WAIT_TIMEOUT_SECONDS)) == {"type": "recordsChanged"}


def test_sign_out_closes_the_socket(deployment, socket, token):
    deployment.send_request("DELETE", "/auth/session", token=token)

    with pytest.raises(ConnectionClosed, match="4401"):
        socket.recv(WAIT_TIMEOUT_SECONDS)


def test_worker_announces_a_publication_to_the_socket(deployment, socket, owner):
    PipelineEntryFactory(user=owner, program_id=PublicationFactory().program_id)

    enqueue_task(deployment, "alerts.tasks.send_pending_pushes")

    assert json.loads(socket.recv(WAIT_TIMEOUT_SECONDS)) == {"type": "alertsChanged"}


def test_worker_pushes_a_publication(deployment, push_server, owner):
    PipelineEntryFactory(user=owner, program_id=PublicationFactory().program_id)
    device = DeviceFactory(user=owner)

    enqueue_task(deployment, "alerts.tasks.send_pending_pushes")

    wait_until(lambda: push_server.accepted_tokens == [device.push_token])


def test_worker_purges_a_deleted_account(deployment, token):
    deployment.send_request("DELETE", "/account", token=token)

    enqueue_task(deployment, "accounts.tasks.purge_deleted_accounts")

    wait_until(lambda: not User.objects.exists())


def test_logs_hold_no_credential_address_or_message_text(deployment):
    mail = request_mail(deployment)
    token = deployment.send_request("POST", "/auth/email/verify", mail.build_request("token")).json()["token"]
    deployment.send_request("POST", "/auth/email/verify", mail.build_request("code"))
    drafts = [build_record("drafts", body=PRIVATE_TEXT), build_record("drafts", status=PRIVATE_TEXT)]
    deployment.send_request("PUT", "/sync", {"cursor": 0, "changes": {"drafts": drafts}}, token=token)
    deployment.send_request("POST", "/ai/draft", build_draft_request(coachName=PRIVATE_TEXT), token=token)

    log = deployment.log_path.read_text()

    assert "/ai/draft" in log
    assert [secret for secret in (mail.token, mail.code, mail.email, token, PRIVATE_TEXT) if secret in log] == []
