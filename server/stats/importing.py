"""Imports Leadoff's own CSV layout: one row per player and season."""

from collections import Counter
from collections.abc import Callable, Sequence
from typing import IO

from directory.models import Program
from directory.program_import import parse_division
from directory.program_lookup import PROGRAM_COLUMN_ALIASES, create_program_parser
from stats import cells
from stats.lines import PitchingLine
from stats.models import TeamSeason
from stats.rosters import Player, Roster
from stats.storage import find_stored_team_seasons, load_players, replace_rosters
from tables.cells import parse_boolean
from tables.imports import Action, ImportReport
from tables.reader import Row, parse_rows, read_table

# In the order of HittingLine's fields, and of PitchingLine's fields after outs.
HITTING_COLUMNS = ("ab", "h", "2b", "3b", "hr", "bb", "hbp", "sf", "sb")
PITCHING_COLUMNS = ("h_allowed", "er", "bb_allowed", "k")
REQUIRED_COLUMNS = (
    *("program", "season", "source", "jersey", "position", "class"),
    *(*HITTING_COLUMNS, "ip", *PITCHING_COLUMNS),
)
OPTIONAL_COLUMNS = ("division", "official", "throws")
COLUMN_ALIASES = {**PROGRAM_COLUMN_ALIASES, "#": "jersey", "no": "jersey", "number": "jersey", "pos": "position"}
TEAM_FIELD_BY_COLUMN = {"division": "division", "source": "source", "official": "is_official"}
# Several times a real roster. It bounds the size of a stats response.
MAX_ROSTER_SIZE = 200
HAND_BY_POSITION = {"RHP": "R", "LHP": "L"}

RosterKey = tuple[str, int]


def import_stats(*, file: IO[bytes]) -> ImportReport:
    """Replace each team season that `file` holds. Other team seasons are not changed."""
    table = read_table(file, required=REQUIRED_COLUMNS, optional=OPTIONAL_COLUMNS, aliases=COLUMN_ALIASES)
    parse_program = create_program_parser()
    rosters_by_key: dict[RosterKey, Roster] = {}
    players = parse_rows(table, lambda row: _add_row(row, rosters_by_key, parse_program))

    report = ImportReport()
    report.add_ignored_columns(table.ignored_labels)
    report.notes.append("Each record is one team's season; its rows replace all of that season's stored players.")
    if skipped_count := sum(not player.has_line for player in players):
        report.notes.append(f"Skipped rows without an at-bat or a pitching line: {skipped_count:,}.")
    replace_rosters(rosters=_report_changes(list(rosters_by_key.values()), report))
    return report


def _add_row(row: Row, rosters_by_key: dict[RosterKey, Roster], parse_program: Callable[[str], Program]) -> Player:
    team = _read_team(row, parse_program)
    player = _read_player(row)
    if not player.has_line:
        return player
    roster = rosters_by_key.setdefault((team.program_id, team.season), team)
    for column, field_name in TEAM_FIELD_BY_COLUMN.items():
        value, earlier_value = getattr(team, field_name), getattr(roster, field_name)
        if value != earlier_value:
            raise row.create_error(column, f'"{value}" differs from "{earlier_value}" in this team\'s earlier rows.')
    if player.jersey and player in roster.players:
        raise row.create_error("jersey", f"An earlier row has the same stats for #{player.jersey}. Remove one.")
    if len(roster.players) == MAX_ROSTER_SIZE:
        raise row.create_error("program", f"This team's season has more than {MAX_ROSTER_SIZE} players.")
    roster.players.append(player)
    return player


def _read_team(row: Row, parse_program: Callable[[str], Program]) -> Roster:
    program = row.parse_required("program", parse_program)
    return Roster(
        program_id=program.id,
        season=row.parse_required("season", cells.parse_season),
        division=row.parse_optional("division", parse_division) or program.division,
        source=row.parse_required("source", cells.parse_source),
        is_official=row.parse_optional("official", parse_boolean) is not False,
    )


def _read_player(row: Row) -> Player:
    return Player(
        jersey=row.parse_optional("jersey", cells.parse_jersey) or "",
        position=row.parse_optional("position", cells.parse_position) or "",
        class_year=row.parse_optional("class", cells.parse_class_year) or "",
        throws=row.parse_optional("throws", cells.parse_throwing_hand) or _find_hand(row.get_text("position")),
        hitting=cells.read_hitting_totals(row, HITTING_COLUMNS),
        pitching=_read_pitching(row),
    )


def _find_hand(position_text: str) -> str:
    return next((hand for position, hand in HAND_BY_POSITION.items() if position in position_text.upper()), "")


def _read_pitching(row: Row) -> PitchingLine:
    counts = cells.read_counts(row, PITCHING_COLUMNS)
    outs = row.parse_optional("ip", cells.parse_thirds_innings)
    if outs is None and any(counts):
        raise row.create_error("ip", "A row with pitching counts needs its innings. Write 0 if no out was recorded.")
    return PitchingLine(outs or 0, *counts)


def _report_changes(rosters: Sequence[Roster], report: ImportReport) -> list[Roster]:
    """Add each of `rosters` to `report`, and return those that differ from what is stored."""
    stored_by_key = {(stored.program_id, stored.season): stored for stored in find_stored_team_seasons(rosters)}
    changed_rosters = []
    for roster in rosters:
        stored = stored_by_key.get((roster.program_id, roster.season))
        if stored and _is_unchanged(roster, stored):
            report.add_record(Action.UNCHANGED)
            continue
        description = f"{roster.program_id} {roster.season} ({roster.division}), players: {len(roster.players)}"
        if stored:
            report.add_record(Action.CHANGED, f"{description}, replacing {stored.players.count()} from {stored.source}")
        else:
            report.add_record(Action.ADDED, description)
        changed_rosters.append(roster)
    return changed_rosters


def _is_unchanged(roster: Roster, stored: TeamSeason) -> bool:
    has_same_team_fields = all(getattr(roster, name) == getattr(stored, name) for name in TEAM_FIELD_BY_COLUMN.values())
    return has_same_team_fields and Counter(roster.players) == Counter(load_players(stored.players.all()).values())
