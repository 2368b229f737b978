"""Matches the NCAA files' schools to programs and stores their seasons."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from pathlib import Path

from directory.models import Division, Program
from stats.models import TeamSeason
from stats.ncaa.box_scores import read_box_scores
from stats.ncaa.files import School, SourceFileError
from stats.ncaa.official_totals import read_official_totals
from stats.rosters import Roster
from stats.storage import Level, replace_rosters

NCAA_SOURCE = "NCAA statistics, compiled by Joseph Armstrong"
READER_BY_SEASON = {2023: read_official_totals, 2024: read_official_totals, 2025: read_box_scores}
# The files hold only the 60 tournament teams of this level, which would bias its medians.
INCOMPLETE_LEVEL = Level(2024, Division.D3)


class SkipReason(StrEnum):
    INCOMPLETE_LEVEL = "in D3, for which the files hold only tournament teams"
    UNMATCHED_SCHOOL = "at unmatched schools"
    NOT_ON_ROSTER = "missing from the roster file"
    NO_LINE = "without an at-bat or a pitching line"


@dataclass
class NcaaSeason:
    year: int
    rosters: list[Roster] = field(default_factory=list)
    unmatched_schools: list[School] = field(default_factory=list)
    skipped_player_counts: Counter[SkipReason] = field(default_factory=Counter)

    @property
    def player_count(self) -> int:
        return sum(len(roster.players) for roster in self.rosters)


def read_season(source_directory: Path, year: int) -> NcaaSeason:
    """Read one season without writing to the database. Raise SourceFileError if a file is missing or invalid."""
    source = READER_BY_SEASON[year](source_directory, year)
    program_ids = dict(Program.objects.filter(ncaa_id__isnull=False).values_list("ncaa_id", "id"))
    season = NcaaSeason(year)
    season.skipped_player_counts[SkipReason.NOT_ON_ROSTER] = source.unrostered_player_count

    for school, players in source.players_by_school.items():
        if Level(year, school.division) == INCOMPLETE_LEVEL:
            season.skipped_player_counts[SkipReason.INCOMPLETE_LEVEL] += len(players)
            continue
        if school.ncaa_id not in program_ids:
            season.unmatched_schools.append(school)
            season.skipped_player_counts[SkipReason.UNMATCHED_SCHOOL] += len(players)
            continue
        roster = Roster(
            program_id=program_ids[school.ncaa_id],
            season=year,
            division=school.division,
            source=NCAA_SOURCE,
            is_official=source.is_official,
            players=[player for player in players if player.has_line],
        )
        season.skipped_player_counts[SkipReason.NO_LINE] += len(players) - len(roster.players)
        if roster.players:
            season.rosters.append(roster)

    if not season.rosters:
        raise SourceFileError(
            f"The {year} files have no player at a program of the directory. Run import_programs first."
        )
    return season


def store_seasons(*, seasons: Sequence[NcaaSeason]) -> None:
    """Replace `seasons` in one transaction. Rosters from other sources stay, unless the files have the same team."""
    replace_rosters(
        rosters=[roster for season in seasons for roster in season.rosters],
        obsolete=TeamSeason.objects.filter(source=NCAA_SOURCE, season__in=[season.year for season in seasons]),
    )
