import pytest

from test.recruiting.payloads import NO_CHANGES, build_deletion, build_record, push_and_pull, sync_records

OFFER = build_record("offers", updatedAt=5_000, notes="stored")


@pytest.fixture
def cursor(owner_client):
    """Store OFFER and return the cursor that is past it."""
    return sync_records(owner_client, offers=[OFFER])["cursor"]


def test_edit_from_a_slow_clock_wins_by_one_millisecond(owner_client, cursor):
    edit = {**OFFER, "updatedAt": 5_001, "notes": "edited"}

    assert push_and_pull(owner_client, cursor=cursor, offers=[edit])["changes"]["offers"] == [edit]


@pytest.mark.parametrize("updated_at", [4_999, 5_000], ids=["earlier", "tie"])
def test_losing_edit_receives_the_stored_record(owner_client, cursor, updated_at):
    edit = {**OFFER, "updatedAt": updated_at, "notes": "edited"}

    assert sync_records(owner_client, cursor=cursor, offers=[edit])["changes"]["offers"] == [OFFER]


@pytest.mark.parametrize("updated_at", [4_999, 5_000], ids=["earlier", "tie"])
def test_losing_deletion_receives_the_stored_record(owner_client, cursor, updated_at):
    response = sync_records(owner_client, cursor=cursor, deletions=[build_deletion("offers", OFFER, updated_at)])

    assert (response["changes"]["offers"], response["deletions"]) == ([OFFER], [])


@pytest.mark.parametrize("updated_at", [6_000, 7_000], ids=["earlier", "tie"])
def test_losing_edit_receives_the_tombstone(owner_client, cursor, updated_at):
    deletion = build_deletion("offers", OFFER, 7_000)
    cursor = sync_records(owner_client, cursor=cursor, deletions=[deletion])["cursor"]

    response = sync_records(owner_client, cursor=cursor, offers=[{**OFFER, "updatedAt": updated_at}])

    assert (response["changes"], response["deletions"]) == (NO_CHANGES, [deletion])


def test_later_deletion_wins_when_the_edit_syncs_first(owner_client, cursor):
    deletion = build_deletion("offers", OFFER, 7_000)
    sync_records(owner_client, cursor=cursor, offers=[{**OFFER, "updatedAt": 6_000}])

    response = push_and_pull(owner_client, cursor=cursor, deletions=[deletion])

    assert (response["changes"], response["deletions"]) == (NO_CHANGES, [deletion])


def test_deletion_wins_over_a_delayed_creation(owner_client):
    sync_records(owner_client, deletions=[build_deletion("offers", OFFER, 7_000)])

    assert sync_records(owner_client, offers=[OFFER])["changes"] == NO_CHANGES


def test_undo_replaces_the_tombstone(owner_client):
    restored_offer = {**OFFER, "updatedAt": 7_001}
    sync_records(owner_client, deletions=[build_deletion("offers", OFFER, 7_000)])

    response = sync_records(owner_client, offers=[restored_offer])

    assert (response["changes"]["offers"], response["deletions"]) == ([restored_offer], [])


def test_later_deletion_replaces_the_tombstone(owner_client):
    later_deletion = build_deletion("offers", OFFER, 8_000)
    sync_records(owner_client, deletions=[build_deletion("offers", OFFER, 7_000)])

    assert sync_records(owner_client, deletions=[later_deletion])["deletions"] == [later_deletion]


def test_repeated_request_does_not_advance_the_cursor(owner_client, cursor):
    assert sync_records(owner_client, offers=[OFFER])["cursor"] == cursor


def test_latest_duplicate_in_a_batch_wins(owner_client):
    latest_edit = {**OFFER, "updatedAt": 6_000}

    assert sync_records(owner_client, offers=[OFFER, latest_edit, OFFER])["changes"]["offers"] == [latest_edit]


def test_later_deletion_wins_over_an_edit_in_the_same_batch(owner_client):
    response = sync_records(owner_client, offers=[OFFER], deletions=[build_deletion("offers", OFFER, 6_000)])

    assert response["changes"] == NO_CHANGES
