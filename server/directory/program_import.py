import re
from pathlib import Path
from typing import IO

from directory.models import Division, Program
from directory.states import STATE_NAMES
from tables.cells import create_choice_parser, parse_boolean, parse_integer, parse_text, parse_url, parse_whole_usd
from tables.errors import quote_value
from tables.imports import ImportReport
from tables.model_fields import CellParsers, DuplicateDetector, FieldValues, apply_field_values, parse_field_values
from tables.reader import Row, parse_rows, read_table
from tables.upsert import upsert_instances

SHIPPED_PROGRAMS_PATH = Path(__file__).parent / "data" / "programs.csv"
SLUG = re.compile(r"[a-z0-9-]{1,100}")

parse_division = create_choice_parser(
    {division: division for division in Division.values},
    aliases={
        f"{association} {prefix} {number}": f"D{level}"
        for level in (1, 2, 3)
        for association in ("", "NCAA")
        for prefix in ("D", "Division")
        for number in (level, "I" * level)
    },
)
parse_state = create_choice_parser(
    {code: code for code in STATE_NAMES}, aliases={name: code for code, name in STATE_NAMES.items()}
)


def parse_slug(text: str) -> str:
    if not SLUG.fullmatch(text.lower()):
        raise ValueError(f"{quote_value(text)} is not a slug: up to 100 letters, digits and hyphens.")
    return text.lower()


def parse_aliases(text: str) -> list[str]:
    return [alias for alias in map(parse_text, text.split("|")) if alias]


def parse_public(text: str) -> bool:
    return text.casefold() == "public" if text.casefold() in ("public", "private") else parse_boolean(text)


REQUIRED_COLUMNS = ("slug", "name", "division", "city", "state", "public")
# The shipped file has these columns for provenance. They are accepted and not stored.
REFERENCE_COLUMNS = ("latitude", "longitude", "ipeds_id", "as_of_season")
COLUMN_ALIASES = {"school": "name", "mascot": "nickname", "website": "website_url", "color": "primary_color"}
PARSERS: CellParsers = {
    "name": parse_text,
    "short_name": parse_text,
    "aliases": parse_aliases,
    "nickname": parse_text,
    "division": parse_division,
    "conference": parse_text,
    "city": parse_text,
    "state": parse_state,
    "public": parse_public,
    "enrollment": parse_integer,
    "website_url": parse_url,
    "athletics_url": parse_url,
    "cost_in_state_usd": parse_whole_usd,
    "cost_out_of_state_usd": parse_whole_usd,
    "cost_year": parse_text,
    "primary_color": str.upper,
    "ncaa_id": parse_integer,
    "active": parse_boolean,
}


def import_programs(*, file: IO[bytes]) -> ImportReport:
    """Add or update the programs in `file` by slug. Programs that it does not list are left unchanged."""
    table = read_table(file, required=REQUIRED_COLUMNS, optional=[*PARSERS, *REFERENCE_COLUMNS], aliases=COLUMN_ALIASES)
    duplicates = DuplicateDetector("slug")

    def parse_row(row: Row) -> tuple[str, FieldValues]:
        slug = row.parse_required("slug", parse_slug)
        duplicates.check_row(row, slug)
        return slug, parse_field_values(row, Program, PARSERS)

    report = ImportReport()
    stored_programs = Program.objects.in_bulk()
    modified_programs = []
    for slug, values in parse_rows(table, parse_row):
        program = stored_programs.get(slug) or Program(id=slug, short_name=values["name"])
        if apply_field_values(program, values, label=slug, report=report):
            program.update_search_fields()
            modified_programs.append(program)
    upsert_instances(Program, modified_programs)
    report.add_ignored_columns(table.ignored_labels)
    return report
