"""Reads the layout of 2025: summed box scores with one row per player and position, and a separate roster file."""

import operator
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from pathlib import Path

from stats.cells import parse_class_year, parse_count, parse_decimal_innings, parse_jersey, parse_position, read_counts
from stats.lines import HittingLine, PitchingLine
from stats.ncaa.files import (
    HITTING_COLUMNS,
    INNINGS_COLUMN,
    PITCHING_COLUMNS,
    SCHOOL_COLUMNS,
    SourceSeason,
    open_table,
    read_player_id,
    read_school,
)
from stats.rosters import Player
from tables.reader import Row

POSITION_COLUMN = "player_positions"
ROSTER_COLUMNS = (*SCHOOL_COLUMNS, POSITION_COLUMN, "player_jersey_num", "player_class")
HAND_COLUMN = "player_throwing_hand"
HAND_BY_NAME = {"RIGHT": "R", "LEFT": "L"}


@dataclass(slots=True)
class PlayerTotals:
    hitting: HittingLine = field(default_factory=HittingLine)
    pitching: PitchingLine = field(default_factory=PitchingLine)
    batting_games: Counter[str] = field(default_factory=Counter)
    pitching_games: Counter[str] = field(default_factory=Counter)

    def find_main_position(self) -> str:
        # A game in which the player both batted and pitched is in both files, so the union takes the larger count.
        games_by_position = self.batting_games | self.pitching_games
        return next((position for position, _ in games_by_position.most_common() if position), "")


def read_box_scores(source_directory: Path, season: int) -> SourceSeason:
    totals_by_id: defaultdict[str, PlayerTotals] = defaultdict(PlayerTotals)
    _add_batting_rows(source_directory / f"{season}_season_batting_stats.csv", totals_by_id)
    _add_pitching_rows(source_directory / f"{season}_season_pitching_stats.csv", totals_by_id)

    players_by_school = defaultdict(list)
    with open_table(source_directory / f"{season}_rosters.csv", ROSTER_COLUMNS, [HAND_COLUMN]) as rows:
        for row in rows:
            if totals := totals_by_id.pop(read_player_id(row), None):
                players_by_school[read_school(row)].append(_read_player(row, totals))
    return SourceSeason(players_by_school, is_official=False, unrostered_player_count=len(totals_by_id))


def _add_batting_rows(path: Path, totals_by_id: defaultdict[str, PlayerTotals]) -> None:
    with open_table(path, (POSITION_COLUMN, "batting_G", *HITTING_COLUMNS)) as rows:
        for row in rows:
            totals = totals_by_id[read_player_id(row)]
            counts = read_counts(row, HITTING_COLUMNS)
            totals.hitting = HittingLine._make(map(operator.add, totals.hitting, counts))
            totals.batting_games[_read_position(row)] += row.parse_optional("batting_G", parse_count) or 0


def _add_pitching_rows(path: Path, totals_by_id: defaultdict[str, PlayerTotals]) -> None:
    with open_table(path, (POSITION_COLUMN, "pitching_GP", INNINGS_COLUMN, *PITCHING_COLUMNS)) as rows:
        for row in rows:
            totals = totals_by_id[read_player_id(row)]
            outs = row.parse_optional(INNINGS_COLUMN, parse_decimal_innings) or 0
            counts = (outs, *read_counts(row, PITCHING_COLUMNS))
            totals.pitching = PitchingLine._make(map(operator.add, totals.pitching, counts))
            totals.pitching_games[_read_position(row)] += row.parse_optional("pitching_GP", parse_count) or 0


def _read_position(row: Row) -> str:
    return row.parse_optional(POSITION_COLUMN, parse_position) or ""


def _read_player(roster_row: Row, totals: PlayerTotals) -> Player:
    return Player(
        jersey=roster_row.parse_optional("player_jersey_num", parse_jersey) or "",
        position=totals.find_main_position() or _read_position(roster_row),
        class_year=roster_row.parse_optional("player_class", parse_class_year) or "",
        throws=HAND_BY_NAME.get(roster_row.get_text(HAND_COLUMN), ""),
        hitting=totals.hitting,
        pitching=totals.pitching,
    )
