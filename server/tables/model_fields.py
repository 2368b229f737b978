"""Maps columns to the model fields of the same name."""

from collections.abc import Callable, Hashable, Mapping
from functools import partial
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Field, Model

from tables.errors import TableError, TableIssue, quote_value
from tables.imports import Action, ImportReport
from tables.reader import Row

CellParsers = Mapping[str, Callable[[str], object]]
FieldValues = dict[str, Any]


def parse_field_values(row: Row, model: type[Model], parsers: CellParsers) -> FieldValues:
    """Return the validated values of `row`, or raise TableError with every invalid cell.

    A blank cell clears its field, if the field may be blank. A column that the file lacks is omitted, so that its
    field keeps the stored value.
    """
    values: FieldValues = {}
    issues: list[TableIssue] = []
    for field in model._meta.fields:
        if field.name not in parsers or field.name not in row.table.column_indexes:
            continue
        try:
            if row.get_text(field.name) or field.name in row.table.required_columns:
                values[field.name] = row.parse_required(field.name, partial(_parse_cell, field, parsers[field.name]))
            elif field.blank:
                values[field.name] = field.get_default()
        except TableError as error:
            issues += error.issues
    if issues:
        raise TableError(issues)
    return values


def apply_field_values(instance: Model, values: FieldValues, *, label: str, report: ImportReport) -> bool:
    """Assign `values` to `instance` and add the outcome to `report`. Return whether `instance` needs saving."""
    changes = {name: value for name, value in values.items() if getattr(instance, name) != value}
    if instance._state.adding:
        report.add_record(Action.ADDED, label)
    elif changes.get("active") is False:
        report.add_record(Action.DEACTIVATED, label)
    elif changes:
        details = "; ".join(
            f"{name} from {_format_value(getattr(instance, name))} to {_format_value(value)}"
            for name, value in changes.items()
        )
        report.add_record(Action.CHANGED, f"{label}: {details}")
    else:
        report.add_record(Action.UNCHANGED)
        return False
    for name, value in changes.items():
        setattr(instance, name, value)
    return True


class DuplicateDetector:
    def __init__(self, column: str) -> None:
        self._column = column
        self._row_numbers: dict[Hashable, int] = {}

    def check_row(self, row: Row, key: Hashable) -> None:
        """Raise TableError if an earlier row had the same `key`."""
        first_row_number = self._row_numbers.setdefault(key, row.number)
        if first_row_number != row.number:
            value = quote_value(row.get_text(self._column))
            raise row.create_error(self._column, f"{value} repeats row {first_row_number}. Remove one of the rows.")


def _parse_cell(field: "Field[Any, Any]", parse: Callable[[str], object], text: str) -> object:
    value = parse(text)
    try:
        field.run_validators(value)
    except ValidationError as error:
        raise ValueError(f"{quote_value(text)} is not valid. {' '.join(error.messages)}") from error
    return value


def _format_value(value: object) -> str:
    text = "|".join(value) if isinstance(value, list) else str(value)
    return "blank" if value is None or not text else quote_value(text)
