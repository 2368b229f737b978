from collections import Counter
from datetime import date

import pytest

from drafting.generator import ModelUnavailableError
from drafting.models import DraftUsage
from test.drafting.factories import post_draft, start_draft_requests

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("fake_generator")]


@pytest.fixture
def exhausted_quota(owner, time_machine):
    time_machine.move_to("2026-06-15T23:59:00+00:00", tick=False)
    DraftUsage.objects.create(user=owner, day=date(2026, 6, 15), draft_count=30)


def test_new_user_has_full_quota(owner_client):
    assert owner_client.get("/ai/status").json()["remaining"] == 30


def test_status_reports_reset_at_next_utc_midnight(owner_client, exhausted_quota):
    assert owner_client.get("/ai/status").json() == {
        "limit": 30,
        "remaining": 0,
        "resetsAt": 1_781_568_000_000,
        "isModelConfigured": True,
    }


def test_request_over_limit_is_refused(owner_client, exhausted_quota):
    response = post_draft(owner_client)

    assert (response.status_code, response.json()["code"]) == (429, "draft_limit_reached")


def test_limit_is_per_user(other_client, exhausted_quota):
    assert post_draft(other_client).status_code == 200


def test_limit_resets_at_utc_midnight(owner_client, exhausted_quota, time_machine):
    time_machine.move_to("2026-06-16T00:00:00+00:00")

    assert post_draft(owner_client).json()["remaining"] == 29


def test_failed_generation_is_not_counted(owner_client, fake_generator):
    fake_generator.results = [ModelUnavailableError("HTTP 503")]

    post_draft(owner_client)

    assert owner_client.get("/ai/status").json()["remaining"] == 30


def test_exactly_30_of_40_concurrent_requests_succeed(owner, model_server):
    with start_draft_requests(owner, request_count=40) as futures:
        status_counts = Counter(future.result().status_code for future in futures)

    assert status_counts == {200: 30, 429: 10}
