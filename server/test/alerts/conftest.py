import pytest

from alerts.publishing import publish_alerts
from test.alerts.factories import AlertFactory
from test.alerts.push_server import PushServer
from test.directory.factories import ProgramFactory
from test.loopback import serve_http


@pytest.fixture
def program(db):
    return ProgramFactory(id="angelo-state", short_name="Angelo State")


@pytest.fixture
def alert(program):
    return AlertFactory(program=program)


@pytest.fixture
def push_server(settings):
    server = PushServer()
    with serve_http(server.handle_request) as settings.EXPO_PUSH_URL:
        settings.PUSH_CLIENT = "alerts.expo_push.ExpoPushClient"
        settings.EXPO_ACCESS_TOKEN = ""
        yield server


@pytest.fixture
def publish_and_send(django_capture_on_commit_callbacks):
    """Return a function that publishes alerts and runs the task that the commit enqueues."""

    def publish_and_run_task(*alerts):
        with django_capture_on_commit_callbacks(execute=True):
            return publish_alerts(alert_ids=[alert.id for alert in alerts])

    return publish_and_run_task
