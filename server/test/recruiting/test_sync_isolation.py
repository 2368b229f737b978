import pytest

from test.recruiting.payloads import NO_CHANGES, RECORD_TYPES, build_deletion, build_records_of_every_type, sync_records

OWNER_RECORDS = build_records_of_every_type()


@pytest.fixture(autouse=True)
def store_owner_records(owner_client):
    sync_records(owner_client, **OWNER_RECORDS)


def test_other_user_pulls_only_their_own_records(other_client):
    records = build_records_of_every_type()

    assert sync_records(other_client, **records)["changes"] == records


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_earlier_edit_with_the_owners_id_does_not_return_the_owners_record(other_client, record_type):
    edit = {**OWNER_RECORDS[record_type][0], "updatedAt": 1}

    assert sync_records(other_client, **{record_type: [edit]})["changes"] == {**NO_CHANGES, record_type: [edit]}


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_other_user_cannot_edit_the_owners_record(owner, owner_client, other_client, record_type):
    edit = {**OWNER_RECORDS[record_type][0], "updatedAt": 9_000, "user": str(owner.id), "userId": str(owner.id)}

    sync_records(other_client, **{record_type: [edit]})

    assert sync_records(owner_client)["changes"] == OWNER_RECORDS


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_other_user_cannot_delete_the_owners_record(owner_client, other_client, record_type):
    sync_records(other_client, **OWNER_RECORDS)

    sync_records(other_client, deletions=[build_deletion(record_type, OWNER_RECORDS[record_type][0], 9_000)])

    assert sync_records(owner_client)["changes"] == OWNER_RECORDS


def test_owners_tombstone_does_not_apply_to_another_user(owner_client, other_client):
    [offer] = OWNER_RECORDS["offers"]
    sync_records(owner_client, deletions=[build_deletion("offers", offer, 9_000)])

    response = sync_records(other_client, offers=[offer])

    assert (response["changes"]["offers"], response["deletions"]) == ([offer], [])
