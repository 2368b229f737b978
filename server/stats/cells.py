"""Parsers for the cells of stats files. The frequent ones are cached, since a file repeats a few hundred values."""

import re
from collections.abc import Sequence
from functools import lru_cache

from stats.choices import ClassYear, Position, ThrowingHand
from stats.lines import MAX_COUNT, OUTS_PER_INNING, HittingLine
from stats.models import FIRST_SEASON, MAX_JERSEY_LENGTH, MAX_SOURCE_LENGTH, SAMPLE_SOURCE, get_current_season
from tables.cells import create_choice_parser, parse_decimal, parse_integer, parse_text
from tables.errors import quote_value
from tables.reader import Row

CACHE_SIZE = 4096
THIRDS_NOTATION = re.compile(r"(?P<innings>\d{0,4})([.,](?P<outs>[012])0?| ?\b(?P<fraction>[12])/3)?", re.ASCII)
REDSHIRT_PREFIX = re.compile(r"^(redshirt|rs|r)[\s.-]*(?=[fsj]\w)", re.IGNORECASE)

_parse_single_position = create_choice_parser(
    {position: position for position in Position.values},
    aliases={
        **{str(label): position for position, label in Position.choices},
        **dict.fromkeys(("RHP", "LHP", "SP", "RP"), "P"),
        **dict.fromkeys(("IF", "MIF", "CIF"), "INF"),
        **dict.fromkeys(("UT", "UTIL"), "UTL"),
        "DP": "DH",
        # A pinch hitter or runner has no position.
        **dict.fromkeys(("PH", "PR"), ""),
    },
)
_parse_academic_year = create_choice_parser(
    {class_year: class_year for class_year in ClassYear.values},
    aliases={
        **{str(label): class_year for class_year, label in ClassYear.choices},
        **dict.fromkeys(("Gr", "Grad", "Graduate", "5th"), "Sr"),
        "Fy": "Fr",
        "Soph": "So",
        "---": "",
    },
)
parse_throwing_hand = create_choice_parser(
    {hand: hand for hand in ThrowingHand.values}, aliases={str(label): hand for hand, label in ThrowingHand.choices}
)


@lru_cache(CACHE_SIZE)
def parse_position(text: str) -> str:
    """Return the first fielding position of a compound such as "ph/rf/c"; "" if it has none."""
    positions = [_parse_single_position(part) for part in text.split("/")]
    return next(filter(None, positions), "")


@lru_cache(CACHE_SIZE)
def parse_class_year(text: str) -> str:
    return _parse_academic_year(REDSHIRT_PREFIX.sub("", text))


@lru_cache(CACHE_SIZE)
def parse_jersey(text: str) -> str:
    jersey = parse_text(text).removeprefix("#").removesuffix(".0").strip()
    if len(jersey) > MAX_JERSEY_LENGTH:
        raise ValueError(f"{quote_value(text)} is not a jersey number of at most {MAX_JERSEY_LENGTH} characters.")
    return jersey


@lru_cache(CACHE_SIZE)
def parse_count(text: str) -> int:
    count = parse_integer(text)
    if count > MAX_COUNT:
        raise ValueError(f"{quote_value(text)} is above the season maximum of {MAX_COUNT}.")
    return count


def parse_thirds_innings(text: str) -> int:
    """Return the outs in innings written in thirds: "122.2" and "122 2/3" are 368."""
    match = THIRDS_NOTATION.fullmatch(text)
    if not match:
        raise ValueError(f"{quote_value(text)} is not innings in thirds. Write 45 innings and 2 outs as 45.2.")
    extra_outs = int(match["outs"] or match["fraction"] or 0)
    return _check_outs(int(match["innings"] or 0) * OUTS_PER_INNING + extra_outs, text)


@lru_cache(CACHE_SIZE)
def parse_decimal_innings(text: str) -> int:
    """Return the outs in innings written as a sum of rounded decimals: "118.996" is 357."""
    return _check_outs(round(parse_decimal(text) * OUTS_PER_INNING), text)


def parse_season(text: str) -> int:
    season, current_season = parse_integer(text), get_current_season()
    if not FIRST_SEASON <= season <= current_season:
        raise ValueError(f"{quote_value(text)} is not a season from {FIRST_SEASON} to {current_season}.")
    return season


def parse_source(text: str) -> str:
    source = parse_text(text)
    if len(source) > MAX_SOURCE_LENGTH:
        raise ValueError(f"{quote_value(text)} is longer than {MAX_SOURCE_LENGTH} characters.")
    if source == SAMPLE_SOURCE:
        raise ValueError(f"{quote_value(text)} is reserved for generated rosters. Name where these stats come from.")
    return source


def read_counts(row: Row, columns: Sequence[str]) -> list[int]:
    """Return the counts in `columns`. A blank cell is 0."""
    return [row.parse_optional(column, parse_count) or 0 for column in columns]


def read_hitting_totals(row: Row, columns: Sequence[str]) -> HittingLine:
    """Read and check a season's hitting line. `columns` is in the order of HittingLine's fields."""
    line = HittingLine._make(read_counts(row, columns))
    if message := line.find_hit_count_error():
        raise row.create_error(columns[HittingLine._fields.index("hits")], message)
    return line


def _check_outs(outs: int, text: str) -> int:
    if outs > MAX_COUNT:
        raise ValueError(f"{quote_value(text)} is above the season maximum of {MAX_COUNT // OUTS_PER_INNING} innings.")
    return outs
