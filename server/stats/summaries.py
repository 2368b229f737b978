"""Quartiles and class shares. A roster and a whole level are summarized by the same functions."""

import statistics
from collections.abc import Collection, Iterable, Sequence
from typing import NamedTuple, TypedDict

from stats.choices import ClassYear
from stats.lines import HittingLine, PitchingLine
from stats.rosters import Player

Metrics = dict[str, float]


class Quartiles(TypedDict):
    lower: Metrics
    median: Metrics
    upper: Metrics


class Summary(TypedDict):
    qualified_count: int
    quartiles: Quartiles | None
    freshman_share: float | None


class Workload(NamedTuple):
    """One player's playing time: amount is at-bats for a hitter and outs for a pitcher."""

    class_year: str
    amount: int


def summarize_hitting(players: Collection[Player]) -> Summary:
    return _build_summary(
        qualified=[calculate_hitting_metrics(player.hitting) for player in players if player.hitting.is_qualified],
        workloads=[Workload(player.class_year, player.hitting.at_bats) for player in players],
    )


def summarize_pitching(players: Collection[Player]) -> Summary:
    return _build_summary(
        qualified=[calculate_pitching_metrics(player.pitching) for player in players if player.pitching.is_qualified],
        workloads=[Workload(player.class_year, player.pitching.outs) for player in players],
    )


def calculate_hitting_metrics(line: HittingLine) -> Metrics:
    return {
        "ab": line.at_bats,
        "avg": line.batting_average,
        "obp": line.on_base_percentage,
        "slg": line.slugging_percentage,
        "hr": line.home_runs,
        "sb": line.stolen_bases,
    }


def calculate_pitching_metrics(line: PitchingLine) -> Metrics:
    """The result has no era or whip when line.outs is 0."""
    counts: Metrics = {"outs": line.outs, "k": line.strikeouts, "bb": line.walks_allowed}
    if line.outs == 0:
        return counts
    return {**counts, "era": line.earned_run_average, "whip": line.walks_and_hits_per_inning}


def calculate_class_share(workloads: Sequence[Workload], class_year: ClassYear) -> float | None:
    """Return class_year's fraction of all playing time, or None when no player with playing time has a class."""
    if not any(workload.class_year and workload.amount for workload in workloads):
        return None
    class_workloads = (workload for workload in workloads if workload.class_year == class_year)
    return sum_workloads(class_workloads) / sum_workloads(workloads)


def sum_workloads(workloads: Iterable[Workload]) -> int:
    return sum(workload.amount for workload in workloads)


def _build_summary(*, qualified: Sequence[Metrics], workloads: Sequence[Workload]) -> Summary:
    return {
        "qualified_count": len(qualified),
        "quartiles": _calculate_quartiles(qualified) if qualified else None,
        "freshman_share": calculate_class_share(workloads, ClassYear.FRESHMAN),
    }


def _calculate_quartiles(lines: Sequence[Metrics]) -> Quartiles:
    # statistics.quantiles needs two values before Python 3.13.
    if len(lines) == 1:
        return {"lower": lines[0], "median": lines[0], "upper": lines[0]}
    lower, median, upper = Metrics(), Metrics(), Metrics()
    for name in lines[0]:
        values = [line[name] for line in lines]
        lower[name], median[name], upper[name] = statistics.quantiles(values, n=4, method="inclusive")
    return {"lower": lower, "median": median, "upper": upper}
