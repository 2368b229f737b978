"""uvicorn and a Celery worker with production settings, on the test database and a loopback SMTP server."""

import email
import email.policy
import queue
import uuid
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from aiosmtpd.controller import Controller

from test.accounts.sign_in_mail import parse_sign_in_mail
from test.loopback import LOOPBACK_ADDRESS
from test.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    get_active_database_url,
    run_api_server,
    run_module,
)
from test.production import PRODUCTION_ENVIRONMENT

WORKER_ARGUMENTS = ["celery", "--app=config", "worker", "--pool=solo", "--loglevel=INFO", "--without-mingle"]


class Inbox:
    def __init__(self):
        self.messages = queue.Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def receive_sign_in_mail(self):
        message = self.messages.get(timeout=WAIT_TIMEOUT_SECONDS)
        return parse_sign_in_mail(message.get_body("plain").get_content())


@dataclass(frozen=True)
class Deployment:
    url: str
    inbox: Inbox
    environment: dict[str, str]
    log_path: Path

    def send_request(self, method, path, body=None, *, token=None):
        authorization = {"Authorization": f"Bearer {token}"} if token else {}
        headers = {"X-Forwarded-Proto": "https", "Host": "api.leadoff.invalid", **authorization}
        return httpx.request(
            method, self.url + path, json=body, headers=headers, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        )

    @contextmanager
    def run_module(self, arguments):
        with (
            self.log_path.open("a") as log_file,
            run_module(arguments, environment=self.environment, log_file=log_file) as process,
        ):
            yield process


@contextmanager
def run_deployment(*, redis_url, push_url, log_path):
    """Start the SMTP server and uvicorn. The caller starts a worker with WORKER_ARGUMENTS if it needs one."""
    inbox = Inbox()
    smtp_server = Controller(
        inbox, hostname=LOOPBACK_ADDRESS, port=find_free_port(), ready_timeout=WAIT_TIMEOUT_SECONDS
    )
    environment = {
        **PRODUCTION_ENVIRONMENT,
        "DJANGO_SETTINGS_MODULE": "test.services.settings",
        "TEST_QUEUE_NAME": f"test-{uuid.uuid4()}",
        "DATABASE_URL": get_active_database_url(),
        "REDIS_URL": redis_url,
        "EMAIL_URL": f"smtp://{LOOPBACK_ADDRESS}:{smtp_server.port}",
        "EXPO_PUSH_URL": push_url,
        "DRAFT_MODEL_URL": "",
    }
    smtp_server.start()
    try:
        with log_path.open("a") as log_file, run_api_server(environment=environment, log_file=log_file) as server:
            yield Deployment(url=server.url, inbox=inbox, environment=environment, log_path=log_path)
    finally:
        smtp_server.stop()
