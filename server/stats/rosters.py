"""The in-memory form of a team's season, which readers produce and summaries consume."""

from dataclasses import dataclass, field
from typing import NamedTuple

from stats.lines import HittingLine, PitchingLine


class Player(NamedTuple):
    """An unknown jersey, position, class_year or throws is the empty string."""

    jersey: str
    position: str
    class_year: str
    throws: str
    hitting: HittingLine
    pitching: PitchingLine

    @property
    def has_line(self) -> bool:
        return not (self.hitting.is_empty and self.pitching.is_empty)


@dataclass(frozen=True, kw_only=True)
class Roster:
    program_id: str
    season: int
    division: str
    source: str
    is_official: bool
    players: list[Player] = field(default_factory=list)
