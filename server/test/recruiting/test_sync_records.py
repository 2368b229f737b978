import pytest

from test.accounts.factories import create_user_client
from test.recruiting.payloads import (
    NO_CHANGES,
    RECORD_TYPES,
    build_deletion,
    build_record,
    build_records_of_every_type,
    push_and_pull,
    sync_records,
)


def test_new_account_is_empty(owner_client):
    response = owner_client.put("/sync", {"cursor": 0})

    assert response.json() == {
        "cursor": 0,
        "epoch": "1",
        "hasMore": False,
        "changes": NO_CHANGES,
        "deletions": [],
        "rejections": [],
    }


def test_second_device_receives_every_type_unchanged(owner, owner_client):
    changes = build_records_of_every_type()
    sync_records(owner_client, **changes)

    assert sync_records(create_user_client(owner))["changes"] == changes


def test_response_to_a_push_equals_a_pull_from_the_same_cursor(owner_client):
    deletion = build_deletion("offers", build_record("offers"), 1_000)

    response = sync_records(owner_client, **build_records_of_every_type(), deletions=[deletion])

    assert response == sync_records(owner_client)


@pytest.mark.parametrize("body", ["  Coach,\r\n\n", "<b>A&M</b> '; DROP TABLE x; -- %s", '⚾🧢 {"a", NULL} \\', "NULL"])
def test_text_is_stored_verbatim(owner_client, body):
    response = push_and_pull(owner_client, drafts=[build_record("drafts", body=body), build_record("drafts")])

    assert response["changes"]["drafts"][0]["body"] == body


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_deletion_replaces_the_record_with_a_tombstone(owner_client, record_type):
    record = build_record(record_type)
    deletion = build_deletion(record_type, record, 2_000)
    sync_records(owner_client, **{record_type: [record]})

    response = sync_records(owner_client, deletions=[deletion])

    assert (response["changes"], response["deletions"]) == (NO_CHANGES, [deletion])


def test_deletion_leaves_a_record_of_another_type_with_the_same_id(owner_client):
    offer = build_record("offers")
    sync_records(owner_client, offers=[offer])

    response = sync_records(owner_client, deletions=[build_deletion("drafts", offer, 2_000)])

    assert response["changes"]["offers"] == [offer]


def test_past_graduation_year_still_syncs(owner_client):
    response = sync_records(owner_client, profiles=[build_record("profiles", gradYear=2020)])

    assert response["rejections"] == []
