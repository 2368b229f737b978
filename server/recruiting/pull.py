"""The read half of a sync."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q, Value

from accounts.models import User
from core.limits import MAX_RECORDS_PER_SYNC
from core.serializers import convert_to_camel_case
from recruiting.conflicts import Resolution
from recruiting.models import SERVER_FIELD_NAMES, Tombstone, VersionedRow
from recruiting.records import MODELS_BY_TYPE, RecordKey, get_tombstones, get_user_records, group_ids_by_type

JsonObject = dict[str, Any]

TOMBSTONE_TABLE = "tombstones"
MODELS_BY_TABLE: dict[str, type[VersionedRow]] = {**MODELS_BY_TYPE, TOMBSTONE_TABLE: Tombstone}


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
    tombstone_rows = tombstones.order_by("version").values_list("record_type", "id", "updated_at")
    deletions = [_format_deletion(*row) for row in tombstone_rows]
    return Page(cursor=last_version, has_more=len(versions) > len(page_versions), changes=changes, deletions=deletions)


def pull_page_after_push(*, user: User, cursor: int, resolution: Resolution) -> Page:
    if cursor + len(resolution.accepted_changes) < user.sync_version:
        return pull_page(user=user, cursor=cursor, extra_keys=resolution.superseded_keys)

    # The usual case: only the device's own changes follow its cursor, and those need not be read back.
    page = pull_page(user=user, cursor=user.sync_version, extra_keys=resolution.superseded_keys)
    for change in resolution.accepted_changes:
        if change.values is None:
            page.deletions.append(_format_deletion(*change.key, change.updated_at))
        else:
            page.changes[change.key.type].append(_format_record(change.values))
    return page


def _list_next_versions(user: User, cursor: int) -> list[tuple[int, str]]:
    """Return (version, table) for one row more than a page holds, in version order across all tables."""
    if cursor == user.sync_version:
        return []
    row_limit = MAX_RECORDS_PER_SYNC + 1
    first_query, *other_queries = (
        model._default_manager.filter(user_id=user.id, version__range=(cursor + 1, user.sync_version))
        .order_by("version")
        .values_list("version", Value(table))[:row_limit]
        for table, model in MODELS_BY_TABLE.items()
    )
    return list(first_query.union(*other_queries, all=True).order_by("version")[:row_limit])


def _read_records(user_id: UUID, record_type: str, condition: Q) -> list[JsonObject]:
    model_fields = MODELS_BY_TYPE[record_type]._meta.fields
    field_names = [field.name for field in model_fields if field.name not in SERVER_FIELD_NAMES]
    rows = get_user_records(user_id, record_type).filter(condition).order_by("version").values(*field_names)
    return [_format_record(row) for row in rows]


def _format_record(values: dict[str, Any]) -> JsonObject:
    """Return the serializer's shape without running it: every column type renders to JSON as it is."""
    return {convert_to_camel_case(name): value for name, value in values.items()}


def _format_deletion(record_type: str, record_id: UUID, updated_at: int) -> JsonObject:
    return {"type": record_type, "id": record_id, "updatedAt": updated_at}
