"""The read half of a sync."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q, Value

from accounts.models import User
from core.limits import MAX_RECORDS_PER_SYNC
from core.serializers import convert_to_camel_case
from recruiting.models import SERVER_FIELD_NAMES, Tombstone
from recruiting.records import MODELS_BY_TYPE, RecordKey, get_tombstones, get_user_records, group_ids_by_type

JsonObject = dict[str, Any]

TOMBSTONE_TABLE = "tombstones"


@dataclass(frozen=True)
class Page:
    cursor: int
    has_more: bool
    changes: dict[str, list[JsonObject]]
    deletions: list[JsonObject]


def pull_page(*, user: User, cursor: int, extra_keys: Sequence[RecordKey] = ()) -> Page:
    """Return the next rows after `cursor`, and the rows of `extra_keys` whatever their version.

    No lock is needed: every version up to user.sync_version is committed, and a row that a concurrent sync
    replaces gets a higher version, which a later page returns.
    """
    versions = _list_next_versions(user, cursor)
    page_versions = versions[:MAX_RECORDS_PER_SYNC]
    last_version = page_versions[-1][0] if page_versions else cursor
    tables = {table for _, table in page_versions}
    in_page = Q(version__gt=cursor, version__lte=last_version)

    extra_ids = group_ids_by_type(extra_keys)
    changes: dict[str, list[JsonObject]] = {record_type: [] for record_type in MODELS_BY_TYPE}
    for record_type in (tables - {TOMBSTONE_TABLE}) | extra_ids.keys():
        changes[record_type] = _read_records(user.id, record_type, in_page | Q(id__in=extra_ids.get(record_type, [])))

    tombstones = get_tombstones(user.id, extra_keys)
    if TOMBSTONE_TABLE in tables:
        tombstones |= Tombstone.objects.filter(in_page, user_id=user.id)
    deletions = [
        {"type": tombstone.record_type, "id": tombstone.id, "updatedAt": tombstone.updated_at}
        for tombstone in tombstones.order_by("version")
    ]
    return Page(cursor=last_version, has_more=len(versions) > len(page_versions), changes=changes, deletions=deletions)


def _list_next_versions(user: User, cursor: int) -> list[tuple[int, str]]:
    """Return (version, table) for one row more than a page holds, in version order across all tables."""
    if cursor == user.sync_version:
        return []
    row_limit = MAX_RECORDS_PER_SYNC + 1
    first_query, *other_queries = (
        model._default_manager.filter(user_id=user.id, version__range=(cursor + 1, user.sync_version))
        .order_by("version")
        .values_list("version", Value(table))[:row_limit]
        for table, model in {**MODELS_BY_TYPE, TOMBSTONE_TABLE: Tombstone}.items()
    )
    return list(first_query.union(*other_queries, all=True).order_by("version")[:row_limit])


def _read_records(user_id: UUID, record_type: str, condition: Q) -> list[JsonObject]:
    """Return rows in their serializer's shape without running it: every column type renders to JSON as it is."""
    model_fields = MODELS_BY_TYPE[record_type]._meta.fields
    field_names = [field.name for field in model_fields if field.name not in SERVER_FIELD_NAMES]
    json_keys = [convert_to_camel_case(name) for name in field_names]
    rows = get_user_records(user_id, record_type).filter(condition).order_by("version").values_list(*field_names)
    return [dict(zip(json_keys, row, strict=True)) for row in rows]
