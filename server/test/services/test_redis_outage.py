import pytest

from accounts.sessions import create_session
from accounts.tasks import send_pending_sign_in_emails
from test.loopback import refuse_connections
from test.recruiting.payloads import build_record

pytestmark = [pytest.mark.services, pytest.mark.django_db(transaction=True)]


@pytest.fixture(scope="module")
def redis_url():
    with refuse_connections("redis") as url:
        yield url


def test_sign_in_request_is_accepted(deployment):
    assert deployment.send_request("POST", "/auth/email", {"email": "owner@example.com"}).status_code == 204


def test_periodic_task_sends_the_email_afterwards(deployment, mailoutbox):
    deployment.send_request("POST", "/auth/email", {"email": "owner@example.com"})

    send_pending_sign_in_emails()

    assert len(mailoutbox) == 1


def test_sync_stores_the_record(deployment, owner):
    offers = [build_record("offers")]
    token = create_session(user=owner).token

    response = deployment.send_request("PUT", "/sync", {"cursor": 0, "changes": {"offers": offers}}, token=token)

    assert response.json()["changes"]["offers"] == offers


def test_health_stays_ok(deployment):
    assert deployment.send_request("GET", "/health").status_code == 200
