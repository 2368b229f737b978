"""Compares the divisions: their stored season summaries beside facts from the directory."""

from collections import Counter

from django.db.models import Aggregate, Count, IntegerField, Max

from directory.models import Division, Program
from stats.models import LevelSummary


class IntegerMedian(Aggregate):
    function = "PERCENTILE_CONT"
    template = "ROUND(%(function)s(0.5) WITHIN GROUP (ORDER BY %(expressions)s))"
    output_field = IntegerField()


def compare_levels(*, season: int | None = None) -> dict[str, object]:
    """Return the input of LevelComparisonSerializer.

    `season` defaults to the latest of the seasons that cover the most divisions, so that the first teams of a new
    season do not replace a complete comparison.
    """
    division_counts = Counter(LevelSummary.objects.values_list("season", flat=True))
    season = season or max(division_counts, key=lambda year: (division_counts[year], year), default=None)
    summaries = {item.division: item for item in LevelSummary.objects.filter(season=season)} if season else {}
    facts = _get_directory_facts()
    return {
        "season": season,
        "seasons": sorted(division_counts, reverse=True),
        "results": [
            {"division": division, "program_count": 0, **facts.get(division, {}), "stats": summaries.get(division)}
            for division in Division.values
        ],
    }


def _get_directory_facts() -> dict[str, dict[str, object]]:
    divisions = Program.objects.filter(active=True).values("division")
    rows = divisions.annotate(
        program_count=Count("id"),
        median_cost_in_state_usd=IntegerMedian("cost_in_state_usd"),
        median_cost_out_of_state_usd=IntegerMedian("cost_out_of_state_usd"),
        latest_cost_year=Max("cost_year"),
    )
    return {row["division"]: dict(row) for row in rows}
