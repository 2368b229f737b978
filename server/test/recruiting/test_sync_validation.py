import pytest
from django.db import IntegrityError

from recruiting.models import Offer
from test.recruiting.payloads import build_record, build_records, push_and_pull, sync_records


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("offers", "amountPerYearUsd", 150_000),
        ("offers", "amountPerYearUsd", -1),
        ("offers", "amountPerYearUsd", 0.001),
        ("offers", "amountPerYearUsd", "NaN"),
        ("offers", "amountPerYearUsd", None),
        ("offers", "costOfAttendanceUsd", 1e300),
        ("offers", "deadline", "2027-02-30"),
        ("offers", "deadline", "2027-06-15T21:30:00Z"),
        ("offers", "scholarshipType", "full"),
        ("offers", "id", "not-a-uuid"),
        ("offers", "updatedAt", 2**63),
        ("offers", "programId", ""),
        ("profiles", "gpa", 5.01),
        ("profiles", "sixtyYard", 5.49),
        ("profiles", "sixtyYard", 10.01),
        ("profiles", "eligibilityYears", 6),
        ("profiles", "videoUrl", "javascript:alert(1)"),
        ("profiles", "videoUrl", "https:example.com"),
        ("profiles", "socialUrls", ["ftp://example.com"]),
        ("profiles", "socialUrls", ["https://example.com"] * 21),
        ("profiles", "positions", ["QB"]),
        ("profiles", "contactEmail", "jose"),
        ("contactLogs", "notes", "a\x00b"),
        ("pipelineEntries", "priority", 2**53),
    ],
)
def test_invalid_value_is_rejected_by_field(owner_client, record_type, field_name, value):
    record = build_record(record_type, **{field_name: value})

    [rejection] = sync_records(owner_client, **{record_type: [record]})["rejections"]

    assert (rejection["type"], rejection["id"], list(rejection["fields"])) == (record_type, record["id"], [field_name])


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("offers", "amountPerYearUsd", 0),
        ("offers", "amountPerYearUsd", 100_000),
        ("offers", "costOfAttendanceUsd", 105_000),
        ("profiles", "gpa", 0),
        ("profiles", "gpa", 5),
        ("profiles", "sixtyYard", 5.5),
        ("profiles", "sixtyYard", 10),
        ("profiles", "videoUrl", "HTTP://example.com"),
        ("profiles", "positions", []),
    ],
)
def test_boundary_value_is_stored(owner_client, record_type, field_name, value):
    record = build_record(record_type, **{field_name: value})

    assert push_and_pull(owner_client, **{record_type: [record]})["changes"][record_type] == [record]


def test_omitted_field_is_rejected(owner_client):
    offer = build_record("offers")
    del offer["notes"]

    [rejection] = sync_records(owner_client, offers=[offer])["rejections"]

    assert rejection["fields"] == {"notes": ["This field is required."]}


@pytest.mark.parametrize("invalid_offer", [build_record("offers", amountPerYearUsd=150_000), None, "text", {"id": []}])
def test_rejected_record_does_not_stop_the_batch(owner_client, invalid_offer):
    logs = build_records("contactLogs", 2)

    response = sync_records(owner_client, contactLogs=logs, offers=[invalid_offer])

    assert (response["changes"]["contactLogs"], len(response["rejections"])) == (logs, 1)


def test_rejected_edit_keeps_the_stored_record(owner_client):
    offer = build_record("offers")
    sync_records(owner_client, offers=[offer])

    response = sync_records(owner_client, offers=[{**offer, "updatedAt": 2_000, "amountPerYearUsd": 150_000}])

    assert response["changes"]["offers"] == [offer]


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        ({}, "cursor"),
        ({"cursor": -1}, "cursor"),
        ({"cursor": 2**63}, "cursor"),
        ({"cursor": 0, "changes": []}, "changes"),
        ({"cursor": 0, "changes": {"offers": {}}}, "changes"),
        ({"cursor": 0, "changes": {"trophies": []}}, "changes"),
        ({"cursor": 0, "deletions": [{"type": "offers"}]}, "deletions"),
        ([], "nonFieldErrors"),
    ],
)
def test_malformed_request_names_the_field(owner_client, body, field_name):
    response = owner_client.put("/sync", body)

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


@pytest.mark.parametrize("values", [{"amount_per_year_usd": 150_000}, {"status": "pending"}])
def test_database_refuses_an_invalid_value(owner_client, values):
    sync_records(owner_client, offers=[build_record("offers")])

    with pytest.raises(IntegrityError):
        Offer.objects.update(**values)
