from collections.abc import Sequence
from dataclasses import dataclass

MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class TableIssue:
    message: str
    row_number: int | None = None
    """As a spreadsheet numbers it: from 1, counting the header, titles and empty rows."""
    column: str | None = None

    def __str__(self) -> str:
        if self.row_number is None:
            return self.message
        column = f', column "{self.column}"' if self.column else ""
        return f"Row {self.row_number}{column}: {self.message}"


class TableError(Exception):
    """A file cannot be imported, for each of the reasons in `issues`."""

    def __init__(self, issues: Sequence[TableIssue]) -> None:
        super().__init__("\n".join(map(str, issues)))
        self.issues = list(issues)


def quote_value(text: str) -> str:
    """Return `text` in quotes for an error message, truncated to MAX_QUOTED_LENGTH characters."""
    return f'"{text}"' if len(text) <= MAX_QUOTED_LENGTH else f'"{text[:MAX_QUOTED_LENGTH]}..."'
