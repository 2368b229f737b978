from collections.abc import Hashable
from datetime import date
from decimal import Decimal
from typing import IO

from directory.models import Event, EventKind, Program
from directory.program_lookup import PROGRAM_COLUMN_ALIASES, create_program_parser
from directory.queries import get_earliest_current_date
from directory.search_text import normalize_text
from tables.cells import create_choice_parser, parse_boolean, parse_text, parse_url, parse_usd
from tables.dates import DateParser
from tables.imports import ImportReport
from tables.model_fields import CellParsers, DuplicateDetector, FieldValues, apply_field_values, parse_field_values
from tables.reader import Row, Table, parse_rows, read_table
from tables.upsert import upsert_instances


def parse_cost(text: str) -> Decimal:
    return Decimal(0) if text.casefold() == "free" else parse_usd(text)


REQUIRED_COLUMNS = ("program", "kind", "name", "start_date")
COLUMN_ALIASES = {
    **PROGRAM_COLUMN_ALIASES,
    **dict.fromkeys(["event", "event_name"], "name"),
    **dict.fromkeys(["start", "date"], "start_date"),
    **dict.fromkeys(["cost", "price"], "cost_usd"),
    **dict.fromkeys(["signup_link", "link", "url"], "signup_url"),
    "type": "kind",
    "end": "end_date",
}
PARSERS: CellParsers = {
    "kind": create_choice_parser({kind.value: kind for kind in EventKind}),
    "name": parse_text,
    "location": parse_text,
    "cost_usd": parse_cost,
    "signup_url": parse_url,
    "active": parse_boolean,
}


def import_events(*, file: IO[bytes]) -> ImportReport:
    """Make `file` the whole schedule of each program that it names: an upcoming event that it omits is deactivated."""
    date_parser = DateParser()
    parsers: CellParsers = {
        **PARSERS,
        "program": create_program_parser(),
        "start_date": date_parser,
        "end_date": date_parser,
    }
    table = read_table(file, required=REQUIRED_COLUMNS, optional=list(parsers), aliases=COLUMN_ALIASES)
    rows_by_key = _parse_table(table, parsers)

    report = ImportReport(notes=date_parser.notes)
    modified_events = []
    for event, values in _pair_with_events(rows_by_key):
        if apply_field_values(event, values, label=f"{event} at {event.program.short_name}", report=report):
            modified_events.append(event)
    upsert_instances(Event, modified_events)
    report.add_ignored_columns(table.ignored_labels)
    return report


def _get_event_key(program: Program, name: str, start_date: date) -> Hashable:
    return program.id, normalize_text(name), start_date


def _parse_table(table: Table, parsers: CellParsers) -> dict[Hashable, FieldValues]:
    duplicates = DuplicateDetector("name")

    def parse_row(row: Row) -> tuple[Hashable, FieldValues]:
        values = {"active": True, **parse_field_values(row, Event, parsers)}
        start_date = values["start_date"]
        if "end_date" in table.column_indexes and values.setdefault("end_date", start_date) < start_date:
            raise row.create_error("end_date", f"{values['end_date']} is before the start date, {start_date}.")
        key = _get_event_key(values["program"], values["name"], start_date)
        duplicates.check_row(row, key)
        return key, values

    return dict(parse_rows(table, parse_row))


def _pair_with_events(rows_by_key: dict[Hashable, FieldValues]) -> list[tuple[Event, FieldValues]]:
    """Return each stored or new event that the file affects, with the values to assign to it."""
    programs = {values["program"] for values in rows_by_key.values()}
    today = get_earliest_current_date()
    unmatched_rows = dict(rows_by_key)
    pairs = []
    for event in Event.objects.filter(program__in=programs).select_related("program").order_by("-active", "start_date"):
        if values := unmatched_rows.pop(_get_event_key(event.program, event.name, event.start_date), None):
            pairs.append((event, values))
        elif event.active and event.end_date >= today:
            pairs.append((event, {"active": False}))
    pairs += [(Event(**{"end_date": values["start_date"], **values}), values) for values in unmatched_rows.values()]
    return pairs
