"""Finds the header row and the delimiter of a CSV file."""

import csv
import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

from tables.errors import TableError, TableIssue

DELIMITERS = (",", ";", "\t")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    labels: Sequence[str]
    """The header's cells as the file spells them."""
    columns: Sequence[str | None]
    """The column that each label names; None for an unknown label."""


def normalize_label(label: str) -> str:
    """Return `label` without case, spacing or punctuation. A label of punctuation alone, such as "#", is kept."""
    return NON_ALPHANUMERIC.sub("", label.casefold()) or label.strip()


def find_header(lines: Sequence[str], *, required: Sequence[str], columns_by_label: Mapping[str, str]) -> Header:
    """Return the first row of `lines` that names the most columns. Raise TableError if it is not a valid header."""
    header = max(_list_candidates(lines, columns_by_label), key=lambda item: len({*item.columns, None}), default=None)
    if header is None:
        raise TableError([TableIssue(f"No header row was found. Required columns: {', '.join(required)}.")])
    issues = [
        TableIssue("This required column is missing from the header.", header.row_number, column)
        for column in required
        if column not in header.columns
    ]
    issues += [
        TableIssue(f'An earlier column already holds "{column}". Remove one.', header.row_number, header.labels[index])
        for index, column in enumerate(header.columns)
        if column is not None and header.columns.index(column) < index
    ]
    if issues:
        raise TableError(issues)
    return header


def _list_candidates(lines: Sequence[str], columns_by_label: Mapping[str, str]) -> Iterator[Header]:
    known_columns = {normalize_label(label): column for label, column in columns_by_label.items()}
    for delimiter in DELIMITERS:
        for row_number, cells in enumerate(csv.reader(lines, delimiter=delimiter, skipinitialspace=True), start=1):
            columns = [known_columns.get(normalize_label(cell)) for cell in cells]
            if any(columns):
                yield Header(row_number, delimiter, [cell.strip() for cell in cells], columns)
