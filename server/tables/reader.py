"""Streams the rows of a CSV file as spreadsheets save it."""

import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import IO, TypeVar

from tables.errors import TableError, TableIssue, quote_value
from tables.header import Header, find_header

T = TypeVar("T")

HEADER_SEARCH_LINE_COUNT = 50
MAX_ISSUE_COUNT = 100
# Soft hyphens, zero-width spaces and direction marks, which come with text that is pasted from a web page.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]")
ENCODING_MESSAGE = 'The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".'


class Table:
    """The data rows under a header. It can be iterated once."""

    def __init__(self, header: Header, lines: Iterable[str], required_columns: Sequence[str]) -> None:
        self.header = header
        self.required_columns = required_columns
        self.column_indexes = {column: index for index, column in enumerate(header.columns) if column}
        self.ignored_labels = [
            label for label, column in zip(header.labels, header.columns, strict=True) if label and not column
        ]
        self._column_count = max(index for index, label in enumerate(header.labels) if label) + 1
        self._lines = lines

    def __iter__(self) -> Iterator["Row"]:
        records = csv.reader(self._lines, delimiter=self.header.delimiter, skipinitialspace=True, strict=True)
        row_number = 0
        try:
            for row_number, record in enumerate(records, start=1):
                cells = [cell.strip() for cell in record]
                if row_number > self.header.row_number and any(cells) and cells != self.header.labels:
                    self._check_cell_count(row_number, cells)
                    yield Row(self, row_number, cells)
        except csv.Error as error:
            message = f"The row is not valid CSV ({error}). Check its quotation marks."
            raise TableError([TableIssue(message, row_number + 1)]) from error

    def _check_cell_count(self, row_number: int, cells: Sequence[str]) -> None:
        extra_cell = next(filter(None, cells[self._column_count :]), None)
        if extra_cell:
            message = (
                f"{quote_value(extra_cell)} is past the header's last column. "
                f"Put quotation marks around a value that contains {self.header.delimiter!r}."
            )
            raise TableError([TableIssue(message, row_number)])


@dataclass(frozen=True, slots=True)
class Row:
    table: Table
    number: int
    cells: Sequence[str]

    def get_text(self, column: str) -> str:
        """Return the trimmed cell; "" if it is blank or the file has no such column."""
        index = self.table.column_indexes.get(column)
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def parse_optional(self, column: str, parse: Callable[[str], T]) -> T | None:
        return self.parse_required(column, parse) if self.get_text(column) else None

    def parse_required(self, column: str, parse: Callable[[str], T]) -> T:
        text = self.get_text(column)
        if not text:
            raise self.create_error(column, "A value is required.")
        try:
            return parse(text)
        except ValueError as error:
            raise self.create_error(column, str(error)) from error

    def create_error(self, column: str, message: str) -> TableError:
        index = self.table.column_indexes.get(column)
        label = column if index is None else self.table.header.labels[index]
        return TableError([TableIssue(message, self.number, label)])


def read_table(
    file: IO[bytes],
    *,
    required: Sequence[str],
    optional: Sequence[str] = (),
    aliases: Mapping[str, str] | None = None,
) -> Table:
    """Find the header of `file` and return its table. `aliases` maps alternative labels to column names."""
    columns_by_label = {**(aliases or {}), **{column: column for column in [*required, *optional]}}
    lines = _decode_lines(file)
    first_lines = list(islice(lines, HEADER_SEARCH_LINE_COUNT))
    try:
        header = find_header(first_lines, required=required, columns_by_label=columns_by_label)
    except csv.Error as error:
        raise TableError([TableIssue(f"The file is not valid CSV ({error}).")]) from error
    return Table(header, chain(first_lines, lines), required)


def parse_rows(rows: Iterable[Row], parse_row: Callable[[Row], T]) -> list[T]:
    """Return `parse_row` of each row, or raise one TableError with the issues of all rows, up to MAX_ISSUE_COUNT."""
    results: list[T] = []
    issues: list[TableIssue] = []
    try:
        for row in rows:
            try:
                results.append(parse_row(row))
            except TableError as cell_error:
                issues += cell_error.issues
            if len(issues) >= MAX_ISSUE_COUNT:
                issues.append(TableIssue(f"Rows after row {row.number} were not checked."))
                break
    except TableError as read_error:
        issues += read_error.issues
    if issues:
        raise TableError(issues)
    if not results:
        raise TableError([TableIssue("The file has a header and no data rows.")])
    return results


def _decode_lines(file: IO[bytes]) -> Iterator[str]:
    try:
        with io.TextIOWrapper(file, encoding="utf-8-sig") as text:
            for line in text:
                # NUL is valid UTF-8, but PostgreSQL cannot store it and only binary or UTF-16 files contain it.
                if "\0" in line:
                    raise TableError([TableIssue(ENCODING_MESSAGE)])
                yield line if line.isascii() else INVISIBLE_CHARACTERS.sub("", line)
    except UnicodeDecodeError as error:
        raise TableError([TableIssue(ENCODING_MESSAGE)]) from error
