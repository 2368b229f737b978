"""Resolves the `program` column of the staff, events and stats files."""

from collections import defaultdict
from collections.abc import Callable
from difflib import get_close_matches
from functools import cache

from directory.models import Program
from directory.search_text import normalize_text
from tables.errors import quote_value

PROGRAM_COLUMN_ALIASES = {"program_id": "program", "program_slug": "program", "slug": "program", "school": "program"}
MIN_SUGGESTION_SIMILARITY = 0.8


def create_program_parser() -> Callable[[str], Program]:
    """Return a cell parser that accepts a slug, or a name or short name that only one program has."""
    programs_by_slug = Program.objects.in_bulk()
    programs_by_name: dict[str, list[Program]] = defaultdict(list)
    for program in programs_by_slug.values():
        for name in {normalize_text(text) for text in (program.id, program.name, program.short_name)}:
            programs_by_name[name].append(program)

    @cache
    def parse_program(text: str) -> Program:
        if text in programs_by_slug:
            return programs_by_slug[text]
        name = normalize_text(text)
        if name not in programs_by_name:
            similar_names = get_close_matches(name, programs_by_name, n=1, cutoff=MIN_SUGGESTION_SIMILARITY)
            suggestion = f" Did you mean {programs_by_name[similar_names[0]][0].id}?" if similar_names else ""
            raise ValueError(f"No program has the slug or name {quote_value(text)}.{suggestion}")
        if len(programs_by_name[name]) > 1:
            slugs = ", ".join(sorted(program.id for program in programs_by_name[name]))
            raise ValueError(f"Several programs are named {quote_value(text)}. Use one of these slugs: {slugs}.")
        return programs_by_name[name][0]

    return parse_program
