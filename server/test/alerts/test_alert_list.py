from datetime import UTC, datetime, timedelta

import pytest

from test.alerts.factories import AlertFactory
from test.directory.factories import StaffMemberFactory
from test.recruiting.factories import PipelineEntryFactory

PUBLISHED_AT = datetime(2026, 6, 16, tzinfo=UTC)
PUBLISHED_AT_MILLISECONDS = 1_781_568_000_000


@pytest.fixture
def pipeline_entry(owner, program):
    return PipelineEntryFactory(user=owner, program_id=program.id, created_at=1)


def list_alert_ids(client):
    return [alert["id"] for alert in client.get("/alerts").json()["results"]]


def test_returns_published_alert_of_pipeline_school(owner_client, program, pipeline_entry):
    alert = AlertFactory(program=program, new_staff=StaffMemberFactory(program=program), published_at=PUBLISHED_AT)

    assert owner_client.get("/alerts").json()["results"] == [
        {
            "id": str(alert.id),
            "programId": "angelo-state",
            "programName": "Angelo State",
            "programColor": "",
            "oldStaffId": None,
            "newStaffId": str(alert.new_staff_id),
            "title": "New head coach",
            "message": "Sam Sample has joined the staff.",
            "publishedAt": PUBLISHED_AT_MILLISECONDS,
        }
    ]


def test_omits_unpublished_alert(owner_client, alert, pipeline_entry):
    assert list_alert_ids(owner_client) == []


def test_omits_school_of_another_player(other_client, program, pipeline_entry):
    AlertFactory(program=program, is_published=True)

    assert list_alert_ids(other_client) == []


@pytest.mark.parametrize(("offset_milliseconds", "expected_count"), [(0, 1), (1, 0)])
def test_starts_when_school_joined_pipeline(owner, owner_client, program, offset_milliseconds, expected_count):
    PipelineEntryFactory(user=owner, program_id=program.id, created_at=PUBLISHED_AT_MILLISECONDS + offset_milliseconds)
    AlertFactory(program=program, published_at=PUBLISHED_AT)

    assert len(list_alert_ids(owner_client)) == expected_count


def test_lists_newest_first(owner_client, program, pipeline_entry):
    older = AlertFactory(program=program, published_at=PUBLISHED_AT)
    newer = AlertFactory(program=program, published_at=PUBLISHED_AT + timedelta(days=1))

    assert list_alert_ids(owner_client) == [str(newer.id), str(older.id)]


def test_query_count_is_constant(owner_client, program, pipeline_entry, django_assert_num_queries):
    AlertFactory.create_batch(5, program=program, is_published=True)

    with django_assert_num_queries(2):
        owner_client.get("/alerts")
