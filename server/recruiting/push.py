"""The write half of a sync. The number of queries depends on the types in a batch, never on its size."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from accounts.models import User
from core.limits import MAX_TOMBSTONES_PER_ACCOUNT
from recruiting.conflicts import Resolution, StoredState, resolve_changes
from recruiting.models import Tombstone, VersionedRow
from recruiting.records import MODELS_BY_TYPE, Change, RecordKey, get_tombstones, get_user_records, group_ids_by_type


def push_changes(*, locked_user: User, changes: Sequence[Change]) -> Resolution:
    """Store the changes that win and advance the user's version. The caller holds the lock on the user's row."""
    stored_states = _load_stored_states(locked_user.id, [change.key for change in changes])
    resolution = resolve_changes(changes=changes, stored_states=stored_states, record_count=locked_user.record_count)
    if resolution.accepted_changes:
        _delete_replaced_rows(locked_user.id, resolution.accepted_changes, stored_states)
        _upsert_rows(locked_user, resolution.accepted_changes)
        locked_user.sync_version += len(resolution.accepted_changes)
        locked_user.record_count = resolution.record_count
        locked_user.save(update_fields=["sync_version", "record_count"])
    if any(change.values is None for change in resolution.accepted_changes):
        _delete_excess_tombstones(locked_user.id)
    return resolution


def _load_stored_states(user_id: UUID, keys: Sequence[RecordKey]) -> dict[RecordKey, StoredState]:
    states = {}
    for record_type, ids in group_ids_by_type(keys).items():
        records = get_user_records(user_id, record_type).filter(id__in=ids)
        for record_id, updated_at in records.values_list("id", "updated_at"):
            states[RecordKey(record_type, record_id)] = StoredState(updated_at, exists=True)

    tombstones = get_tombstones(user_id, [key for key in keys if key not in states])
    for record_type, record_id, updated_at in tombstones.values_list("record_type", "id", "updated_at"):
        states[RecordKey(record_type, record_id)] = StoredState(updated_at, exists=False)
    return states


def _delete_replaced_rows(
    user_id: UUID, changes: Sequence[Change], stored_states: Mapping[RecordKey, StoredState]
) -> None:
    """Keep either a record or a tombstone for each key, never both."""
    replacements = [change for change in changes if change.key in stored_states]
    get_tombstones(user_id, [change.key for change in replacements if not stored_states[change.key].exists]).delete()

    deleted_keys = [change.key for change in replacements if change.values is None]
    for record_type, ids in group_ids_by_type(deleted_keys).items():
        get_user_records(user_id, record_type).filter(id__in=ids).delete()


def _upsert_rows(user: User, changes: Sequence[Change]) -> None:
    rows_by_model: dict[type[VersionedRow], list[VersionedRow]] = defaultdict(list)
    for version, change in enumerate(changes, start=user.sync_version + 1):
        row = _build_row(user.id, version, change)
        rows_by_model[type(row)].append(row)

    for model, rows in rows_by_model.items():
        key_names = ["user", "id", "record_type"] if model is Tombstone else ["user", "id"]
        other_names = [field.name for field in model._meta.concrete_fields if field.name not in key_names]
        model._default_manager.bulk_create(
            rows, update_conflicts=True, unique_fields=key_names, update_fields=other_names
        )


def _build_row(user_id: UUID, version: int, change: Change) -> VersionedRow:
    record_type, record_id = change.key
    if change.values is None:
        return Tombstone(
            user_id=user_id, version=version, record_type=record_type, id=record_id, updated_at=change.updated_at
        )
    return MODELS_BY_TYPE[record_type](user_id=user_id, version=version, **change.values)


def _delete_excess_tombstones(user_id: UUID) -> None:
    """Delete the oldest tombstones over the limit. Refusing a deletion instead would leave a full account full."""
    tombstones = Tombstone.objects.filter(user_id=user_id)
    excess_versions = tombstones.order_by("-version").values("version")[MAX_TOMBSTONES_PER_ACCOUNT:]
    tombstones.filter(version__in=excess_versions).delete()
