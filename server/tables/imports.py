from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum
from typing import IO, Protocol

from django.db import transaction

from core.locks import acquire_transaction_lock
from tables.errors import quote_value

MAX_LISTED_CHANGES_PER_ACTION = 200


class Action(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    DEACTIVATED = "deactivated"
    REMOVED = "removed"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class Change:
    action: Action
    description: str


@dataclass
class ImportReport:
    counts: Counter[Action] = field(default_factory=Counter)
    changes: list[Change] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)

    def add_record(self, action: Action, description: str = "") -> None:
        """Count one record, and list its `description` unless it is unchanged or the list for `action` is full."""
        self.counts[action] += 1
        if action is not Action.UNCHANGED and self.counts[action] <= MAX_LISTED_CHANGES_PER_ACTION:
            self.changes.append(Change(action, description))

    def list_changes(self) -> list[Change]:
        """Return the changes by action, the destructive ones first, each full list ending with the omitted count."""
        changes = []
        for action in (Action.REMOVED, Action.DEACTIVATED, Action.ADDED, Action.CHANGED):
            changes += [change for change in self.changes if change.action is action]
            if (omitted_count := self.counts[action] - MAX_LISTED_CHANGES_PER_ACTION) > 0:
                changes.append(Change(action, f"{omitted_count:,} more"))
        return changes

    def add_ignored_columns(self, labels: Iterable[str]) -> None:
        if quoted_labels := ", ".join(map(quote_value, labels)):
            self.notes.append(f"Ignored columns: {quoted_labels}.")

    def format_summary(self) -> str:
        actions = [action for action in Action if self.counts[action] or action in (Action.ADDED, Action.CHANGED)]
        return ", ".join(f"{self.counts[action]:,} {action}" for action in actions)


class Importer(Protocol):
    """Writes the rows of `file` to the database, or raises TableError."""

    def __call__(self, *, file: IO[bytes]) -> ImportReport: ...


@transaction.atomic
def run_import(*, importer: Importer, file: IO[bytes], dry_run: bool = False) -> ImportReport:
    """Run `importer` in one transaction. A dry run makes the same writes and rolls them back."""
    # Without the lock, two concurrent imports of one file would both add its new rows.
    acquire_transaction_lock("import")
    report = importer(file=file)
    transaction.set_rollback(dry_run)
    return report
