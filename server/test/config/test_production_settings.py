import json
import subprocess
import sys

import pytest
from django.conf import settings

from accounts.models import Maintainer, User
from test.production import PRODUCTION_ENVIRONMENT


def run_python(*arguments, omitted_variable=None, **overrides):
    environment = {name: value for name, value in PRODUCTION_ENVIRONMENT.items() if name != omitted_variable}
    return subprocess.run(
        [sys.executable, *arguments], cwd=settings.BASE_DIR, env=environment | overrides, capture_output=True, text=True
    )


@pytest.fixture(scope="module")
def description():
    return json.loads(run_python("-m", "test.config.describe_application").stdout)


def test_deployment_check_reports_no_warning():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "PUBLIC_URL", "DATABASE_URL", "REDIS_URL", "EMAIL_URL", "DEFAULT_FROM_EMAIL"]
)
def test_missing_variable_stops_the_start_by_name(name):
    result = run_python("-c", "import config.settings", omitted_variable=name)

    assert f"Set the {name} environment variable" in result.stderr


def test_public_url_without_a_scheme_stops_the_start_by_name():
    result = run_python("-c", "import config.settings", PUBLIC_URL="api.leadoff.invalid")

    assert "PUBLIC_URL is 'api.leadoff.invalid'" in result.stderr


def test_no_dev_route_resolves(description):
    assert description["dev_routes"] == []


def test_no_development_package_is_imported(description):
    assert {"benchmarks", "corsheaders", "dev", "factory", "pytest"}.isdisjoint(description["packages"])


def test_no_stand_in_is_configured(description):
    assert description["backends"] == [
        "django.core.mail.backends.smtp.EmailBackend",
        "channels_redis.pubsub.RedisPubSubChannelLayer",
        "drafting.chat_completions.ChatCompletionsGenerator",
        "alerts.expo_push.ExpoPushClient",
    ]


def test_tasks_go_through_the_broker(description):
    assert not description["are_tasks_eager"]


def test_every_periodic_task_is_registered(description):
    assert description["unregistered_periodic_tasks"] == []


@pytest.mark.parametrize("model", [User, Maintainer])
def test_migrations_create_no_account(db, model):
    assert not model.objects.exists()
