import pytest

from test.alerts.push_server import PushServer
from test.json_server import serve_json
from test.services.deployment import run_deployment


@pytest.fixture(scope="module")
def push_server():
    return PushServer()


@pytest.fixture(scope="module")
def deployment(django_db_setup, redis_url, push_server, tmp_path_factory):
    """Each test module defines the `redis_url` fixture."""
    log_path = tmp_path_factory.mktemp("deployment") / "output.log"
    with (
        serve_json(push_server.handle_request) as push_url,
        run_deployment(redis_url=redis_url, push_url=push_url, log_path=log_path) as running_deployment,
    ):
        yield running_deployment
