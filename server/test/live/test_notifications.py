import pytest

from live.notifications import notify_records_changed
from test.loopback import refuse_connections
from test.recruiting.payloads import build_record, put_sync


@pytest.fixture
def unreachable_redis(settings):
    with refuse_connections("redis") as url:
        config = {"hosts": [url]}
        settings.CHANNEL_LAYERS = {
            "default": {"BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer", "CONFIG": config}
        }
        yield


@pytest.mark.django_db(transaction=True)
def test_sync_succeeds_while_redis_is_down(owner_client, unreachable_redis):
    assert put_sync(owner_client, offers=[build_record("offers")]).status_code == 200


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_revocation_succeeds_while_redis_is_down(owner_client, unreachable_redis, path):
    assert owner_client.delete(path).status_code == 204


def test_notification_waits_for_the_commit(owner, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        notify_records_changed(user_id=owner.id)

    assert len(callbacks) == 1
