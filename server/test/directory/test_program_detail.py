from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from test.directory.factories import EventFactory, ProgramFactory, StaffMemberFactory


@pytest.fixture
def program(db):
    return ProgramFactory(id="lake-tx")


def list_names(client, key):
    return [item["name"] for item in client.get("/programs/lake-tx").json()[key]]


def test_answers_404_for_an_unknown_slug(owner_client):
    assert owner_client.get("/programs/unknown").json()["code"] == "not_found"


def test_returns_an_inactive_program(owner_client):
    ProgramFactory(id="closed", active=False)

    assert owner_client.get("/programs/closed").status_code == 200


def test_orders_staff_by_role(owner_client, program):
    StaffMemberFactory(program=program, name="Al", role="other")
    StaffMemberFactory(program=program, name="Bo", role="recruiting")
    StaffMemberFactory(program=program, name="Cy", role="head")

    assert list_names(owner_client, "staff") == ["Cy", "Bo", "Al"]


def test_omits_inactive_staff(owner_client, program):
    StaffMemberFactory(program=program, active=False)

    assert list_names(owner_client, "staff") == []


def test_omits_an_inactive_event(owner_client, program):
    EventFactory(program=program, active=False)

    assert list_names(owner_client, "events") == []


@pytest.mark.parametrize(("utc_hour", "expected_names"), [(2, ["Camp"]), (13, [])])
def test_lists_an_event_until_its_last_day_ends_everywhere(
    owner_client, program, time_machine, utc_hour, expected_names
):
    EventFactory(program=program, name="Camp", start_date=date(2025, 6, 14), end_date=date(2025, 6, 15))
    time_machine.move_to(datetime(2025, 6, 16, utc_hour, tzinfo=UTC))

    assert list_names(owner_client, "events") == expected_names


def test_gives_the_event_cost_as_a_number(owner_client, program):
    EventFactory(program=program, cost_usd=Decimal("149.50"))

    assert owner_client.get("/programs/lake-tx").json()["events"][0]["costUsd"] == 149.5


@pytest.mark.parametrize("record_count", [1, 10])
def test_query_count_is_constant(owner_client, program, django_assert_num_queries, record_count):
    StaffMemberFactory.create_batch(record_count, program=program)
    EventFactory.create_batch(record_count, program=program)

    with django_assert_num_queries(4):
        owner_client.get("/programs/lake-tx")


def test_batch_returns_the_details_of_the_known_ids(owner_client, program):
    StaffMemberFactory(program=program)

    response = owner_client.get("/programs/details", {"id": ["lake-tx", "unknown"]})

    assert response.json() == {"results": [owner_client.get("/programs/lake-tx").json()]}


def test_batch_rejects_more_than_50_ids(owner_client):
    assert list(owner_client.get("/programs/details", {"id": ["a"] * 51}).json()["fields"]) == ["id"]


@pytest.mark.parametrize("program_count", [1, 10])
def test_batch_query_count_is_constant(owner_client, django_assert_num_queries, program_count):
    program_ids = [member.program_id for member in StaffMemberFactory.create_batch(program_count)]

    with django_assert_num_queries(4):
        owner_client.get("/programs/details", {"id": program_ids})
