import pytest

from test.alerts.factories import AlertFactory, create_recipient
from test.loopback import refuse_connections
from test.processes import WAIT_TIMEOUT_SECONDS, run_module, wait_until
from test.services.deployment import WORKER_ARGUMENTS

pytestmark = [pytest.mark.services, pytest.mark.django_db(transaction=True)]


def publish_while_redis_is_down(deployment, alert):
    code = f"from alerts.publishing import publish_alerts; publish_alerts(alert_ids=['{alert.id}'])"
    with refuse_connections("redis") as url:
        environment = {**deployment.environment, "REDIS_URL": url}
        with run_module(["django", "shell", "--command", code], environment=environment) as process:
            assert process.wait(WAIT_TIMEOUT_SECONDS) == 0


def test_alert_published_while_redis_is_down_is_pushed_when_it_returns(deployment, push_server, tmp_path):
    alert = AlertFactory()
    device = create_recipient(alert.program)
    publish_while_redis_is_down(deployment, alert)

    with (
        deployment.run_module(WORKER_ARGUMENTS),
        deployment.run_module(["celery", "--app=config", "beat", f"--schedule={tmp_path / 'schedule'}"]),
    ):
        wait_until(lambda: push_server.accepted_tokens)

    assert push_server.accepted_tokens == [device.push_token]
