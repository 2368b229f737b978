"""Reads the layout of 2023 and 2024: one row per player in each file, with the school on the row."""

from collections import defaultdict
from pathlib import Path

from stats.cells import (
    parse_class_year,
    parse_jersey,
    parse_position,
    parse_thirds_innings,
    read_counts,
    read_hitting_totals,
)
from stats.lines import HittingLine, PitchingLine
from stats.ncaa.files import (
    HITTING_COLUMNS,
    INNINGS_COLUMN,
    PITCHING_COLUMNS,
    SCHOOL_COLUMNS,
    School,
    SourceSeason,
    open_table,
    read_player_id,
    read_school,
)
from stats.rosters import Player
from tables.reader import Row

PLAYER_COLUMNS = (*SCHOOL_COLUMNS, "player_jersey_number", "player_position", "player_class")
HANDS_COLUMN = "player_bats_throws"
HAND_BY_SUFFIX = {"/R": "R", "/L": "L"}


def read_official_totals(source_directory: Path, season: int) -> SourceSeason:
    entries: dict[str, tuple[School, Player]] = {}

    batting_path = source_directory / f"{season}_season_batting_stats.csv"
    with open_table(batting_path, (*PLAYER_COLUMNS, *HITTING_COLUMNS), [HANDS_COLUMN]) as rows:
        for row in rows:
            hitting = read_hitting_totals(row, HITTING_COLUMNS)
            entries[read_player_id(row)] = (read_school(row), _read_player(row, hitting))

    pitching_path = source_directory / f"{season}_season_pitching_stats.csv"
    with open_table(pitching_path, (*PLAYER_COLUMNS, INNINGS_COLUMN, *PITCHING_COLUMNS), [HANDS_COLUMN]) as rows:
        for row in rows:
            player_id = read_player_id(row)
            school, player = entries.get(player_id) or (read_school(row), _read_player(row, HittingLine()))
            outs = row.parse_optional(INNINGS_COLUMN, parse_thirds_innings) or 0
            pitching = PitchingLine(outs, *read_counts(row, PITCHING_COLUMNS))
            entries[player_id] = (school, player._replace(pitching=pitching))

    players_by_school = defaultdict(list)
    for school, player in entries.values():
        players_by_school[school].append(player)
    return SourceSeason(players_by_school, is_official=True)


def _read_player(row: Row, hitting: HittingLine) -> Player:
    return Player(
        jersey=row.parse_optional("player_jersey_number", parse_jersey) or "",
        position=row.parse_optional("player_position", parse_position) or "",
        class_year=row.parse_optional("player_class", parse_class_year) or "",
        throws=HAND_BY_SUFFIX.get(row.get_text(HANDS_COLUMN)[-2:], ""),
        hitting=hitting,
        pitching=PitchingLine(),
    )
