import pytest
import redis
from django.conf import settings

from test.alerts.push_server import PushServer
from test.loopback import serve_http
from test.services.deployment import run_deployment


@pytest.fixture(scope="module")
def redis_url():
    redis.Redis.from_url(settings.REDIS_URL).ping()
    return settings.REDIS_URL


@pytest.fixture(scope="module")
def push_server():
    return PushServer()


@pytest.fixture(scope="module")
def deployment(django_db_setup, redis_url, push_server, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("deployment") / "output.log"
    with (
        serve_http(push_server.handle_request) as push_url,
        run_deployment(redis_url=redis_url, push_url=push_url, log_path=log_path) as running_deployment,
    ):
        yield running_deployment
