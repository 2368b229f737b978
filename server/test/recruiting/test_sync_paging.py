import pytest

from recruiting.pull import pull_page
from test.recruiting.payloads import NO_CHANGES, build_deletion, build_record, build_records, sync_records

LOGS = build_records("contactLogs", 499)
DELETION = build_deletion("drafts", build_record("drafts"), 1_000)
OFFERS = build_records("offers", 2)


@pytest.fixture
def two_pages(owner_client):
    sync_records(owner_client, contactLogs=LOGS, deletions=[DELETION])
    sync_records(owner_client, cursor=500, offers=OFFERS)


def test_first_page_holds_the_500_oldest_changes(owner_client, two_pages):
    response = sync_records(owner_client)

    assert (response["changes"], response["deletions"]) == ({**NO_CHANGES, "contactLogs": LOGS}, [DELETION])


@pytest.mark.parametrize(("cursor", "expected"), [(0, (500, True)), (1, (501, True)), (2, (502, False))])
def test_has_more_is_true_until_the_last_row(owner_client, two_pages, cursor, expected):
    response = sync_records(owner_client, cursor=cursor)

    assert (response["cursor"], response["hasMore"]) == expected


def test_second_page_holds_the_rest(owner_client, two_pages):
    assert sync_records(owner_client, cursor=500)["changes"] == {**NO_CHANGES, "offers": OFFERS}


def test_winner_beyond_the_page_does_not_advance_the_cursor(owner_client, two_pages):
    response = sync_records(owner_client, offers=[{**OFFERS[1], "updatedAt": 1}])

    assert (response["cursor"], response["changes"]["offers"]) == (500, [OFFERS[1]])


def test_record_with_an_old_timestamp_is_pulled_after_the_cursor(owner_client):
    offline_edit = build_record("offers", updatedAt=1)
    cursor = sync_records(owner_client, offers=OFFERS)["cursor"]
    sync_records(owner_client, offers=[offline_edit])

    assert sync_records(owner_client, cursor=cursor)["changes"]["offers"] == [offline_edit]


def test_pull_ignores_versions_committed_after_it_read_the_user(owner, owner_client):
    sync_records(owner_client, offers=OFFERS)
    owner.refresh_from_db()
    sync_records(owner_client, drafts=[build_record("drafts")])

    assert pull_page(user=owner, cursor=0).cursor == 2


def test_current_epoch_keeps_the_cursor(owner_client):
    previous = sync_records(owner_client, offers=OFFERS)

    assert sync_records(owner_client, cursor=previous["cursor"], epoch=previous["epoch"])["changes"] == NO_CHANGES


def test_stale_epoch_pulls_from_the_start(owner_client, settings):
    previous = sync_records(owner_client, offers=OFFERS)
    settings.SYNC_EPOCH = "2"

    response = sync_records(owner_client, cursor=previous["cursor"], epoch=previous["epoch"])

    assert (response["epoch"], response["changes"]["offers"]) == ("2", OFFERS)


def test_cursor_ahead_of_the_account_pulls_from_the_start(owner_client):
    sync_records(owner_client, offers=OFFERS)

    assert sync_records(owner_client, cursor=3)["changes"]["offers"] == OFFERS
