from functools import partial

import pytest

from test.accounts.factories import create_user_client
from test.concurrency import run_concurrently
from test.recruiting.payloads import build_record, sync_records

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 10


class Device:
    """Keeps a cursor and a copy of every record that it has pulled."""

    def __init__(self, user):
        self.client = create_user_client(user)
        self.cursor = 0
        self.records = {}

    def sync_records(self, **changes):
        response = sync_records(self.client, cursor=self.cursor, **changes)
        self.cursor = response["cursor"]
        self.records.update({record["id"]: record for records in response["changes"].values() for record in records})
        return self.records

    def write_repeatedly(self):
        offer = build_record("offers")
        for updated_at in range(ROUND_COUNT):
            self.sync_records(contactLogs=[build_record("contactLogs")], offers=[{**offer, "updatedAt": updated_at}])

    def read_repeatedly(self):
        for _ in range(ROUND_COUNT * 4):
            self.sync_records()


def test_concurrent_devices_miss_no_change(owner):
    writers = [Device(owner) for _ in range(4)]
    reader = Device(owner)

    run_concurrently([reader.read_repeatedly, *(writer.write_repeatedly for writer in writers)])

    expected_records = Device(owner).sync_records()
    assert len(expected_records) == len(writers) * (ROUND_COUNT + 1)
    assert [device.sync_records() for device in [reader, *writers]] == [expected_records] * 5


def test_latest_of_concurrent_edits_wins(owner):
    offer = build_record("offers")
    edits = [{**offer, "updatedAt": updated_at} for updated_at in (3, 6, 1, 5, 2, 4)]

    run_concurrently([partial(Device(owner).sync_records, offers=[edit]) for edit in edits])

    assert Device(owner).sync_records()[offer["id"]]["updatedAt"] == 6
