"""A player's season counts, and the rates that are computed from them."""

from typing import NamedTuple

OUTS_PER_INNING = 3
INNINGS_PER_GAME = 9
QUALIFYING_AT_BATS = 50
QUALIFYING_INNINGS = 15
# Far above any college season record, and within a smallint column.
MAX_COUNT = 999


class HittingLine(NamedTuple):
    """The rates require at_bats > 0."""

    at_bats: int = 0
    hits: int = 0
    doubles: int = 0
    triples: int = 0
    home_runs: int = 0
    walks: int = 0
    hit_by_pitch: int = 0
    sacrifice_flies: int = 0
    stolen_bases: int = 0

    @property
    def is_empty(self) -> bool:
        return self.at_bats == 0

    @property
    def is_qualified(self) -> bool:
        return self.at_bats >= QUALIFYING_AT_BATS

    @property
    def batting_average(self) -> float:
        return self.hits / self.at_bats

    @property
    def on_base_percentage(self) -> float:
        free_bases = self.walks + self.hit_by_pitch
        return (self.hits + free_bases) / (self.at_bats + free_bases + self.sacrifice_flies)

    @property
    def slugging_percentage(self) -> float:
        return (self.hits + self.doubles + 2 * self.triples + 3 * self.home_runs) / self.at_bats

    def find_hit_count_error(self) -> str | None:
        extra_base_hits = self.doubles + self.triples + self.home_runs
        if self.hits > self.at_bats:
            return f"{self.hits} hits is more than the {self.at_bats} at-bats."
        if self.hits < extra_base_hits:
            return f"{self.hits} hits is fewer than the {extra_base_hits} doubles, triples and home runs."
        return None


class PitchingLine(NamedTuple):
    """The rates require outs > 0. A pitcher who allowed runners and recorded no out still has a line."""

    outs: int = 0
    hits_allowed: int = 0
    earned_runs: int = 0
    walks_allowed: int = 0
    strikeouts: int = 0

    @property
    def is_empty(self) -> bool:
        return not any(self)

    @property
    def is_qualified(self) -> bool:
        return self.outs >= QUALIFYING_INNINGS * OUTS_PER_INNING

    @property
    def earned_run_average(self) -> float:
        return self.earned_runs * INNINGS_PER_GAME * OUTS_PER_INNING / self.outs

    @property
    def walks_and_hits_per_inning(self) -> float:
        return (self.walks_allowed + self.hits_allowed) * OUTS_PER_INNING / self.outs


def convert_outs_to_innings(outs: float) -> float:
    """Return innings in thirds notation, rounded half up to a whole out: 137 outs is 45.2."""
    whole_innings, extra_outs = divmod(int(outs + 0.5), OUTS_PER_INNING)
    return float(f"{whole_innings}.{extra_outs}")
