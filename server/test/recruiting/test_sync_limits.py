import pytest

from accounts.models import User
from test.recruiting.payloads import build_deletion, build_record, build_records, push_and_pull, put_sync, sync_records

OFFER = build_record("offers")
TEXT_LIMITS = [
    ("contactLogs", "notes", 10_000),
    ("pipelineEntries", "notes", 10_000),
    ("offers", "notes", 10_000),
    ("templates", "body", 20_000),
    ("drafts", "body", 20_000),
    ("profiles", "firstName", 200),
    ("profiles", "videoUrl", 2_000),
]


@pytest.fixture
def full_account(owner_client):
    sync_records(owner_client, offers=[OFFER])
    User.objects.update(record_count=50_000)


@pytest.mark.parametrize(("record_type", "field_name", "limit"), TEXT_LIMITS)
def test_text_at_its_limit_is_stored(owner_client, record_type, field_name, limit):
    record = build_record(record_type, **{field_name: "https://".ljust(limit, "é")})

    assert push_and_pull(owner_client, **{record_type: [record]})["changes"][record_type] == [record]


@pytest.mark.parametrize(("record_type", "field_name", "limit"), TEXT_LIMITS)
def test_text_over_its_limit_is_rejected_by_name(owner_client, record_type, field_name, limit):
    record = build_record(record_type, **{field_name: "https://".ljust(limit + 1, "a")})

    [rejection] = sync_records(owner_client, **{record_type: [record]})["rejections"]

    assert rejection["fields"] == {field_name: [f"Ensure this field has no more than {limit} characters."]}


def test_oversized_list_is_rejected_before_its_items_are_validated(owner_client):
    profile = build_record("profiles", socialUrls=["invalid"] * 21)

    [rejection] = sync_records(owner_client, profiles=[profile])["rejections"]

    assert rejection["fields"] == {"socialUrls": ["List contains 21 items, it should contain no more than 20."]}


def test_request_over_500_records_is_refused_by_name(owner_client):
    response = put_sync(owner_client, offers=[OFFER] * 500, deletions=[build_deletion("offers", OFFER, 1)])

    assert (response.status_code, response.json()["message"]) == (
        400,
        "A sync request holds at most 500 records, deletions included.",
    )


def test_record_beyond_the_account_limit_is_rejected_by_name(owner_client):
    User.objects.update(record_count=49_999)

    [rejection] = sync_records(owner_client, drafts=build_records("drafts", 2))["rejections"]

    assert "at most 50,000 records" in rejection["fields"]["nonFieldErrors"][0]


def test_full_account_accepts_an_edit(owner_client, full_account):
    edit = {**OFFER, "updatedAt": 2_000}

    assert sync_records(owner_client, offers=[edit])["changes"]["offers"] == [edit]


def test_deletion_releases_capacity_within_its_batch(owner_client, full_account):
    deletion = build_deletion("offers", OFFER, 2_000)

    assert sync_records(owner_client, drafts=[build_record("drafts")], deletions=[deletion])["rejections"] == []


def test_record_count_excludes_edits_and_tombstones(owner, owner_client):
    draft = build_record("drafts")
    deletions = [build_deletion("drafts", draft, 2_000), build_deletion("drafts", build_record("drafts"), 2_000)]
    sync_records(owner_client, offers=[OFFER], drafts=[draft])

    sync_records(owner_client, offers=[{**OFFER, "updatedAt": 2_000}], deletions=deletions)

    assert User.objects.get(id=owner.id).record_count == 1


@pytest.fixture
def limit_of_two_tombstones(monkeypatch):
    monkeypatch.setattr("recruiting.push.MAX_TOMBSTONES_PER_ACCOUNT", 2)


def build_deletions(count):
    return [build_deletion("drafts", draft, 2_000) for draft in build_records("drafts", count)]


@pytest.mark.parametrize("deletion_count", [2, 3, 5])
def test_account_keeps_only_its_latest_tombstones(owner_client, limit_of_two_tombstones, deletion_count):
    deletions = build_deletions(deletion_count)

    assert push_and_pull(owner_client, deletions=deletions)["deletions"] == deletions[-2:]


def test_tombstone_limit_is_per_account(owner_client, other_client, limit_of_two_tombstones):
    deletions = build_deletions(2)
    sync_records(owner_client, deletions=deletions)

    sync_records(other_client, deletions=build_deletions(5))

    assert sync_records(owner_client)["deletions"] == deletions
