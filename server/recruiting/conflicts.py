"""Decides which incoming changes are stored. The later updated_at wins; on a tie the stored copy does."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple

from core.limits import MAX_RECORDS_PER_ACCOUNT
from recruiting.records import Change, RecordKey, Rejection


class StoredState(NamedTuple):
    updated_at: int
    exists: bool


NEVER_STORED = StoredState(updated_at=-1, exists=False)


@dataclass
class Resolution:
    record_count: int
    accepted_changes: list[Change] = field(default_factory=list)
    superseded_keys: list[RecordKey] = field(default_factory=list)
    rejections: list[Rejection] = field(default_factory=list)


def resolve_changes(
    *, changes: Iterable[Change], stored_states: Mapping[RecordKey, StoredState], record_count: int
) -> Resolution:
    resolution = Resolution(record_count=record_count)
    # Deletions go first, so that the capacity they release is available to the same batch.
    for change in sorted(_deduplicate_changes(changes), key=lambda change: change.values is not None):
        stored = stored_states.get(change.key, NEVER_STORED)
        count_delta = int(change.values is not None) - int(stored.exists)
        if change.updated_at <= stored.updated_at:
            resolution.superseded_keys.append(change.key)
        elif count_delta > 0 and resolution.record_count >= MAX_RECORDS_PER_ACCOUNT:
            resolution.rejections.append(_build_account_limit_rejection(change.key))
        else:
            resolution.accepted_changes.append(change)
            resolution.record_count += count_delta
    return resolution


def _deduplicate_changes(changes: Iterable[Change]) -> list[Change]:
    latest_by_key: dict[RecordKey, Change] = {}
    for change in changes:
        latest = latest_by_key.get(change.key)
        if latest is None or change.updated_at > latest.updated_at:
            latest_by_key[change.key] = change
    return list(latest_by_key.values())


def _build_account_limit_rejection(key: RecordKey) -> Rejection:
    message = f"An account holds at most {MAX_RECORDS_PER_ACCOUNT:,} records. Delete some to make room."
    return Rejection(type=key.type, id=str(key.id), fields={"nonFieldErrors": [message]})
