"""Groups a roster's players by the playing time that they compete for."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple, TypedDict

from stats.choices import ClassYear, Position, PositionGroup, ThrowingHand
from stats.rosters import Player
from stats.summaries import Workload, calculate_class_share, sum_workloads

# With more playing time than this under a bare INF or P, the finer groups would be missing regular players.
MAX_UNSPECIFIED_SHARE = 0.1

HITTER_GROUP_BY_POSITION: dict[str, PositionGroup] = {
    Position.CATCHER: PositionGroup.CATCHER,
    Position.FIRST_BASE: PositionGroup.FIRST_BASE,
    Position.SECOND_BASE: PositionGroup.SECOND_BASE,
    Position.THIRD_BASE: PositionGroup.THIRD_BASE,
    Position.SHORTSTOP: PositionGroup.SHORTSTOP,
    Position.INFIELD: PositionGroup.INFIELD,
    Position.LEFT_FIELD: PositionGroup.OUTFIELD,
    Position.CENTER_FIELD: PositionGroup.OUTFIELD,
    Position.RIGHT_FIELD: PositionGroup.OUTFIELD,
    Position.OUTFIELD: PositionGroup.OUTFIELD,
}
PITCHER_GROUP_BY_HAND: dict[str, PositionGroup] = {
    ThrowingHand.RIGHT: PositionGroup.RIGHT_HANDED_PITCHER,
    ThrowingHand.LEFT: PositionGroup.LEFT_HANDED_PITCHER,
}
SUBGROUPS = {
    PositionGroup.INFIELD: {
        PositionGroup.FIRST_BASE,
        PositionGroup.SECOND_BASE,
        PositionGroup.THIRD_BASE,
        PositionGroup.SHORTSTOP,
    },
    PositionGroup.PITCHER: {PositionGroup.RIGHT_HANDED_PITCHER, PositionGroup.LEFT_HANDED_PITCHER},
}


class Assignment(NamedTuple):
    group: PositionGroup
    workload: Workload


class GroupSummary(TypedDict):
    group: PositionGroup
    player_count: int
    class_counts: dict[str, int]
    final_class_share: float | None


def assign_hitter_groups(players: Mapping[int, Player]) -> dict[int, Assignment]:
    """Return an assignment for each player with a hitting line, under the player's key."""
    assignments = {
        key: Assignment(
            HITTER_GROUP_BY_POSITION.get(player.position, PositionGroup.UTILITY),
            Workload(player.class_year, player.hitting.at_bats),
        )
        for key, player in players.items()
        if not player.hitting.is_empty
    }
    return _merge_incomplete_subgroups(assignments, parent=PositionGroup.INFIELD)


def assign_pitcher_groups(players: Mapping[int, Player]) -> dict[int, Assignment]:
    """Return an assignment for each player with a pitching line, under the player's key."""
    assignments = {
        key: Assignment(
            PITCHER_GROUP_BY_HAND.get(player.throws, PositionGroup.PITCHER),
            Workload(player.class_year, player.pitching.outs),
        )
        for key, player in players.items()
        if not player.pitching.is_empty
    }
    return _merge_incomplete_subgroups(assignments, parent=PositionGroup.PITCHER)


def summarize_groups(assignments: Sequence[Assignment], final_class: ClassYear) -> list[GroupSummary]:
    workloads_by_group: defaultdict[PositionGroup, list[Workload]] = defaultdict(list)
    for group, workload in assignments:
        workloads_by_group[group].append(workload)
    return [
        _summarize_group(group, workloads_by_group[group], final_class)
        for group in PositionGroup
        if group in workloads_by_group
    ]


def _summarize_group(group: PositionGroup, workloads: Sequence[Workload], final_class: ClassYear) -> GroupSummary:
    counts = Counter(workload.class_year for workload in workloads)
    return {
        "group": group,
        "player_count": len(workloads),
        "class_counts": {class_year.name.lower(): counts[class_year] for class_year in ClassYear},
        "final_class_share": calculate_class_share(workloads, final_class),
    }


def _merge_incomplete_subgroups(assignments: dict[int, Assignment], *, parent: PositionGroup) -> dict[int, Assignment]:
    specified = {key: assignment for key, assignment in assignments.items() if assignment.group in SUBGROUPS[parent]}
    specified_amount = sum_workloads(workload for _, workload in specified.values())
    unspecified_amount = sum_workloads(workload for group, workload in assignments.values() if group == parent)
    if unspecified_amount <= MAX_UNSPECIFIED_SHARE * (unspecified_amount + specified_amount):
        return assignments
    return assignments | {key: Assignment(parent, workload) for key, (_, workload) in specified.items()}
