"""Reads and writes rosters in bulk, and keeps the level summaries in step with them."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from django.db import connection, transaction
from django.db.models import QuerySet
from django.template.defaultfilters import pluralize

from core.locks import acquire_transaction_lock
from stats.lines import HittingLine, PitchingLine
from stats.models import SAMPLE_SOURCE, LevelSummary, PlayerStat, TeamSeason
from stats.rosters import Player, Roster
from stats.summaries import summarize_hitting, summarize_pitching

PLAYER_COLUMNS = ("jersey", "position", "class_year", "throws", *HittingLine._fields, *PitchingLine._fields)
HITTING_COLUMN_COUNT = len(HittingLine._fields)


class Level(NamedTuple):
    season: int
    division: str


def load_players(stats: QuerySet[PlayerStat]) -> dict[int, Player]:
    """Return the players by id. Tuples are several times cheaper to load than model instances."""
    players = {}
    for stat_id, jersey, position, class_year, throws, *counts in stats.values_list("id", *PLAYER_COLUMNS):
        hitting = HittingLine._make(counts[:HITTING_COLUMN_COUNT])
        pitching = PitchingLine._make(counts[HITTING_COLUMN_COUNT:])
        players[stat_id] = Player(jersey, position, class_year, throws, hitting, pitching)
    return players


def get_levels(team_seasons: Iterable[TeamSeason]) -> set[Level]:
    return {Level(team_season.season, team_season.division) for team_season in team_seasons}


def find_stored_team_seasons(rosters: Sequence[Roster]) -> QuerySet[TeamSeason]:
    program_ids_by_season = defaultdict(list)
    for roster in rosters:
        program_ids_by_season[roster.season].append(roster.program_id)
    team_seasons = TeamSeason.objects.none()
    for season, program_ids in program_ids_by_season.items():
        team_seasons |= TeamSeason.objects.filter(season=season, program_id__in=program_ids)
    return team_seasons


@transaction.atomic
def replace_rosters(*, rosters: Sequence[Roster], obsolete: Iterable[TeamSeason] = ()) -> None:
    """Store each of `rosters` in place of its program's season, and delete `obsolete`."""
    _lock_summaries()
    deleted = [*find_stored_team_seasons(rosters), *obsolete]
    TeamSeason.objects.filter(id__in=[team_season.id for team_season in deleted]).delete()
    created = TeamSeason.objects.bulk_create(map(_build_team_season, rosters))
    _insert_players(zip(created, rosters, strict=True))
    refresh_levels(levels=get_levels(deleted + created))


@transaction.atomic
def refresh_levels(*, levels: set[Level]) -> None:
    """Recompute the summaries of `levels`. Call this in the transaction that changes their rosters."""
    _lock_summaries()
    for level in levels | _delete_superseded_samples():
        _refresh_level(level)


def _lock_summaries() -> None:
    """Block other writers until commit, since each would summarize without the other's rows."""
    acquire_transaction_lock("level-summaries")


def _build_team_season(roster: Roster) -> TeamSeason:
    return TeamSeason(
        program_id=roster.program_id,
        season=roster.season,
        division=roster.division,
        source=roster.source,
        is_official=roster.is_official,
    )


def _insert_players(rosters: Iterable[tuple[TeamSeason, Roster]]) -> None:
    # bulk_create would take longer than the rest of an NCAA import together.
    statement = f"COPY {PlayerStat._meta.db_table} (team_season_id, {', '.join(PLAYER_COLUMNS)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for team_season, roster in rosters:
            for jersey, position, class_year, throws, hitting, pitching in roster.players:
                copy.write_row((team_season.id, jersey, position, class_year, throws, *hitting, *pitching))


def _delete_superseded_samples() -> set[Level]:
    """Delete the sample rosters of every division that has real stats, and return the levels that they were in."""
    real_divisions = TeamSeason.objects.exclude(source=SAMPLE_SOURCE).values("division")
    samples = TeamSeason.objects.filter(source=SAMPLE_SOURCE, division__in=real_divisions)
    levels = get_levels(samples)
    samples.delete()
    return levels


def _refresh_level(level: Level) -> None:
    LevelSummary.objects.filter(season=level.season, division=level.division).delete()
    team_seasons = list(TeamSeason.objects.filter(season=level.season, division=level.division).order_by("id"))
    if not team_seasons:
        return
    players = list(load_players(PlayerStat.objects.filter(team_season__in=team_seasons)).values())
    LevelSummary.objects.create(
        season=level.season,
        division=level.division,
        program_count=len(team_seasons),
        source=_describe_sources(team_seasons),
        is_official=all(team_season.is_official for team_season in team_seasons),
        hitting=summarize_hitting(players),
        pitching=summarize_pitching(players),
    )


def _describe_sources(team_seasons: Sequence[TeamSeason]) -> str:
    (main_source, _), *others = Counter(team_season.source for team_season in team_seasons).most_common()
    return f"{main_source}, and {len(others)} other source{pluralize(len(others))}" if others else main_source
