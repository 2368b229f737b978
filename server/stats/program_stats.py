"""Assembles one program's season. The cost depends on the size of its roster alone."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from django.shortcuts import get_object_or_404

from directory.models import Division, Program
from stats.choices import ClassYear
from stats.models import LevelSummary, PlayerStat, TeamSeason
from stats.position_groups import Assignment, assign_hitter_groups, assign_pitcher_groups, summarize_groups
from stats.rosters import Player
from stats.storage import load_players
from stats.summaries import (
    Metrics,
    Summary,
    calculate_hitting_metrics,
    calculate_pitching_metrics,
    summarize_hitting,
    summarize_pitching,
)

Payload = dict[str, object]

PRECISION_BY_RATE = {
    **dict.fromkeys(("avg", "obp", "slg"), Decimal("0.001")),
    **dict.fromkeys(("era", "whip"), Decimal("0.01")),
}


def get_program_stats(*, program_id: str, season: int | None = None) -> Payload:
    """Return the input of ProgramStatsSerializer. `season` defaults to the program's latest."""
    team_seasons = {item.season: item for item in TeamSeason.objects.filter(program_id=program_id).order_by("-season")}
    season = season or max(team_seasons, default=None)
    payload: Payload = {"season": season, "seasons": list(team_seasons)}
    if season is None or season not in team_seasons:
        get_object_or_404(Program.objects.only("id"), id=program_id)
        return {**payload, "roster": None, "level": None, "results": []}
    return {**payload, **_describe_team_season(team_seasons[season])}


def _describe_team_season(team_season: TeamSeason) -> Payload:
    players = load_players(PlayerStat.objects.filter(team_season=team_season).order_by("id"))
    hitters = assign_hitter_groups(players)
    pitchers = assign_pitcher_groups(players)
    final_class = ClassYear.SOPHOMORE if team_season.division == Division.JUCO else ClassYear.SENIOR
    return {
        "roster": {
            "source": team_season.source,
            "is_official": team_season.is_official,
            "final_class": final_class,
            "hitting": _describe_category(summarize_hitting(players.values()), list(hitters.values()), final_class),
            "pitching": _describe_category(summarize_pitching(players.values()), list(pitchers.values()), final_class),
        },
        "level": LevelSummary.objects.filter(season=team_season.season, division=team_season.division).first(),
        "results": [
            {
                "id": stat_id,
                "program_id": team_season.program_id,
                "season": team_season.season,
                **_describe_player(player, hitters.get(stat_id), pitchers.get(stat_id)),
            }
            for stat_id, player in players.items()
        ],
    }


def _describe_category(summary: Summary, assignments: Sequence[Assignment], final_class: ClassYear) -> Payload:
    return {
        "qualified_count": summary["qualified_count"],
        "median": summary["quartiles"] and summary["quartiles"]["median"],
        "freshman_share": summary["freshman_share"],
        "groups": summarize_groups(assignments, final_class),
    }


def _describe_player(player: Player, hitter: Assignment | None, pitcher: Assignment | None) -> Payload:
    hitting, pitching = player.hitting, player.pitching
    return {
        "player_label": f"#{player.jersey or '?'}",
        "position": player.position or None,
        "class_year": player.class_year or None,
        "hitting": hitter and _describe_line(calculate_hitting_metrics(hitting), hitter, hitting.is_qualified),
        "pitching": pitcher and _describe_line(calculate_pitching_metrics(pitching), pitcher, pitching.is_qualified),
    }


def _describe_line(metrics: Metrics, assignment: Assignment, is_qualified: bool) -> Payload:
    rounded_rates = {
        # round() would turn 5 for 16 into .312, where baseball has .313.
        name: float(Decimal(str(metrics[name])).quantize(precision, ROUND_HALF_UP))
        for name, precision in PRECISION_BY_RATE.items()
        if name in metrics
    }
    return {**metrics, **rounded_rates, "group": assignment.group, "is_qualified": is_qualified}
