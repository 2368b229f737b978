from datetime import date, timedelta
from unittest.mock import ANY
from uuid import UUID

import pytest
from rest_framework.throttling import ScopedRateThrottle

from analytics.models import AnalyticsEvent
from analytics.tasks import delete_expired_events

INSTALLATION_ID = UUID("7c9e6679-7425-40de-944b-e07fc1f90ae7")


def post_events(client, **overrides):
    body = {"installationId": INSTALLATION_ID, "events": [{"name": "school_added"}], **overrides}
    return client.post("/analytics/events", body)


def test_event_stores_only_its_name_installation_and_day(api_client, clock):
    clock.move_to("2027-06-15T12:34Z")

    post_events(api_client, email="owner@example.com", events=[{"name": "school_added", "school": "Angelo State"}])

    assert AnalyticsEvent.objects.values().get() == {
        "id": ANY,
        "installation_id": INSTALLATION_ID,
        "name": "school_added",
        "received_on": date(2027, 6, 15),
    }


def test_session_token_is_not_looked_up(owner_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        post_events(owner_client, events=[{"name": "app_opened"}] * 100)


@pytest.mark.parametrize("overrides", [{"events": [{"name": "free text"}]}, {"installationId": "owner@example.com"}])
def test_free_text_is_refused(api_client, overrides):
    assert post_events(api_client, **overrides).json()["fields"].keys() == overrides.keys()


def test_batch_over_100_events_is_refused_by_name(api_client):
    response = post_events(api_client, events=[{"name": "app_opened"}] * 101)

    assert response.json()["fields"] == {"events": ["Ensure this field has no more than 100 elements."]}


def test_requests_over_the_rate_limit_are_refused(api_client, monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "analytics", "1/minute")

    assert [post_events(api_client).status_code, post_events(api_client).status_code] == [204, 429]


def test_events_are_deleted_after_a_year(api_client, clock):
    post_events(api_client, events=[{"name": "app_opened"}])
    clock.shift(timedelta(days=366))
    post_events(api_client, events=[{"name": "offer_added"}])

    delete_expired_events()

    assert AnalyticsEvent.objects.get().name == "offer_added"


def test_oldest_events_over_the_row_limit_are_deleted(api_client, monkeypatch):
    monkeypatch.setattr("analytics.tasks.MAX_STORED_ANALYTICS_EVENTS", 2)
    post_events(api_client, events=[{"name": "app_opened"}, {"name": "signed_in"}, {"name": "offer_added"}])

    delete_expired_events()

    assert set(AnalyticsEvent.objects.values_list("name", flat=True)) == {"signed_in", "offer_added"}
