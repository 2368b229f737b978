import pytest

from test.recruiting.payloads import build_deletion, build_records, build_records_of_every_type, sync_records


def test_idle_sync_only_authenticates(owner_client, django_assert_num_queries):
    cursor = sync_records(owner_client, **build_records_of_every_type())["cursor"]

    with django_assert_num_queries(1):
        sync_records(owner_client, cursor=cursor)


@pytest.mark.parametrize("record_count", [1, 500])
def test_push_query_count_is_constant(owner_client, django_assert_num_queries, record_count):
    with django_assert_num_queries(8):
        sync_records(owner_client, contactLogs=build_records("contactLogs", record_count))


@pytest.mark.parametrize("record_count", [1, 500])
def test_deletion_query_count_is_constant(owner_client, django_assert_num_queries, record_count):
    logs = build_records("contactLogs", record_count)
    sync_records(owner_client, contactLogs=logs)

    with django_assert_num_queries(11):
        sync_records(owner_client, deletions=[build_deletion("contactLogs", log, 2_000) for log in logs])


@pytest.mark.parametrize("count_per_type", [1, 60])
def test_pull_query_count_is_constant(owner_client, django_assert_num_queries, count_per_type):
    sync_records(owner_client, **build_records_of_every_type(count_per_type))

    with django_assert_num_queries(10):
        sync_records(owner_client)
