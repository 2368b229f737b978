import re
from collections import defaultdict
from collections.abc import Sequence
from typing import IO

from django.db.models import prefetch_related_objects

from directory.models import Program, StaffMember, StaffRole
from directory.program_lookup import PROGRAM_COLUMN_ALIASES, create_program_parser
from directory.search_text import normalize_text
from maintenance.staff import save_staff
from maintenance.staff_matching import get_name_key, match_staff
from tables.cells import create_choice_parser, parse_boolean, parse_text
from tables.dates import DateParser
from tables.errors import quote_value
from tables.imports import ImportReport
from tables.model_fields import CellParsers, DuplicateDetector, FieldValues, apply_field_values, parse_field_values
from tables.reader import Row, Table, parse_rows, read_table

# Matching is quadratic in the size of one program's staff.
MAX_STAFF_PER_PROGRAM = 100
HEAD_COACH_TITLE = re.compile(r"\bhead (baseball )?coach\b")
DEPUTY_TITLE = re.compile(r"\b(associate|assoc|assistant|asst|to the) head\b")

parse_role = create_choice_parser(
    {role.value: role for role in StaffRole},
    aliases={
        **{role.label: role for role in StaffRole},
        "recruiting coordinator": StaffRole.RECRUITING,
        "assistant": StaffRole.OTHER,
    },
)


def parse_name(text: str) -> str:
    if get_name_key(text) in ("", "tba", "tbd", "vacant", "na"):
        raise ValueError(f"{quote_value(text)} is not a name. Remove the row of a vacant position.")
    return parse_text(text)


REQUIRED_COLUMNS = ("program", "name", "title")
COLUMN_ALIASES = {
    **PROGRAM_COLUMN_ALIASES,
    **dict.fromkeys(["coach", "coach_name", "full_name"], "name"),
    **dict.fromkeys(["position", "job_title"], "title"),
    **dict.fromkeys(["twitter", "x", "social_handle"], "social"),
    "email_address": "email",
    "phone_number": "phone",
    "start_date": "started_at",
}
PARSERS: CellParsers = {
    "name": parse_name,
    "title": parse_text,
    "role": parse_role,
    "email": parse_text,
    "phone": parse_text,
    "social": parse_text,
    "active": parse_boolean,
}


def import_staff(*, file: IO[bytes]) -> ImportReport:
    """Make `file` the whole staff of each program that it names: a coach whom it omits there is deactivated."""
    date_parser = DateParser()
    parsers: CellParsers = {**PARSERS, "program": create_program_parser(), "started_at": date_parser}
    table = read_table(file, required=REQUIRED_COLUMNS, optional=list(parsers), aliases=COLUMN_ALIASES)
    rows_by_program = _parse_table(table, parsers)
    prefetch_related_objects(list(rows_by_program), "staff")

    report = ImportReport(notes=date_parser.notes)
    modified_members = [
        member for program, rows in rows_by_program.items() for member in _apply_rows(program, rows, report)
    ]
    if alerts := save_staff(members=modified_members):
        report.notes.append(f"New alerts to review: {len(alerts):,}.")
    report.add_ignored_columns(table.ignored_labels)
    return report


def infer_role(title: str) -> StaffRole:
    normalized_title = normalize_text(title)
    if HEAD_COACH_TITLE.search(normalized_title) and not DEPUTY_TITLE.search(normalized_title):
        return StaffRole.HEAD
    return StaffRole.RECRUITING if "recruit" in normalized_title else StaffRole.OTHER


def _parse_table(table: Table, parsers: CellParsers) -> dict[Program, list[FieldValues]]:
    duplicates = DuplicateDetector("name")
    rows_by_program: dict[Program, list[FieldValues]] = defaultdict(list)

    def collect_row(row: Row) -> None:
        values = {"active": True, **parse_field_values(row, StaffMember, parsers)}
        duplicates.check_row(row, (values["program"], get_name_key(values["name"])))
        rows_by_program[values["program"]].append(values)
        if len(rows_by_program[values["program"]]) > MAX_STAFF_PER_PROGRAM:
            raise row.create_error("program", f"A program can have at most {MAX_STAFF_PER_PROGRAM} staff members.")

    parse_rows(table, collect_row)
    return rows_by_program


def _apply_rows(program: Program, rows: Sequence[FieldValues], report: ImportReport) -> list[StaffMember]:
    """Return the members of `program` that `rows` add or modify, unsaved."""
    stored_members = list(program.staff.all())
    members = [member or StaffMember(program=program) for member in match_staff(rows, stored_members)]
    updates = [(member, _add_inferred_role(member, values)) for member, values in zip(members, rows, strict=True)]
    updates += [(member, {"active": False}) for member in stored_members if member.active and member not in members]

    modified_members = []
    for member, values in updates:
        label = f"{values.get('name', member.name)} ({values.get('title', member.title)}) at {program.short_name}"
        if apply_field_values(member, values, label=label, report=report):
            modified_members.append(member)
    return modified_members


def _add_inferred_role(member: StaffMember, values: FieldValues) -> FieldValues:
    # An unchanged title keeps the stored role, which a maintainer may have set in the admin site.
    if normalize_text(values["title"]) == normalize_text(member.title) and member.role:
        return values
    return {"role": infer_role(values["title"]), **values}
