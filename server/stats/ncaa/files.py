"""What both NCAA file layouts have in common."""

import gzip
import zlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import lru_cache
from itertools import chain
from pathlib import Path
from typing import IO, cast

from directory.models import Division
from stats.cells import CACHE_SIZE
from stats.rosters import Player
from tables.cells import create_choice_parser, parse_integer
from tables.errors import TableError
from tables.reader import Row, read_table

SCHOOL_COLUMNS = ("school_id", "school_name", "ncaa_division")
# In the order of HittingLine's fields, and of PitchingLine's fields after outs.
HITTING_COLUMNS = tuple(f"batting_{name}" for name in ("AB", "H", "2B", "3B", "HR", "BB", "HBP", "SF", "SB"))
PITCHING_COLUMNS = tuple(f"pitching_{name}" for name in ("H", "ER", "BB", "SO"))
INNINGS_COLUMN = "pitching_IP"

_parse_school_id = lru_cache(CACHE_SIZE)(parse_integer)
_parse_division = lru_cache(create_choice_parser({"1": Division.D1, "2": Division.D2, "3": Division.D3}))


class SourceFileError(Exception):
    """The message names the file and, for a bad cell, its row and column."""


@dataclass(frozen=True, slots=True)
class School:
    ncaa_id: int
    name: str = field(compare=False)
    division: str = field(compare=False)


@dataclass(frozen=True)
class SourceSeason:
    players_by_school: dict[School, list[Player]]
    is_official: bool
    unrostered_player_count: int = 0


@contextmanager
def open_table(path: Path, columns: Sequence[str], optional: Sequence[str] = ()) -> Iterator[Iterable[Row]]:
    """Open `path`, or its gzipped copy. Errors raised while reading rows become SourceFileError."""
    compressed_path = path.with_name(f"{path.name}.gz")
    found_path = next((candidate for candidate in (path, compressed_path) if candidate.exists()), None)
    if found_path is None:
        raise SourceFileError(f"{path.parent} has neither {path.name} nor {compressed_path.name}.")
    try:
        with path.open("rb") if found_path == path else gzip.open(compressed_path) as file:
            rows = iter(read_table(cast(IO[bytes], file), required=("player_id", *columns), optional=optional))
            first_row = next(rows, None)
            if first_row is None:
                raise SourceFileError(f"{found_path.name}: The file has a header and no data rows.")
            yield chain([first_row], rows)
    except (TableError, OSError, EOFError, zlib.error) as error:
        raise SourceFileError(f"{found_path.name}: {error}") from error


def read_player_id(row: Row) -> str:
    return row.parse_required("player_id", str).removesuffix(".0")


def read_school(row: Row) -> School:
    return School(
        ncaa_id=row.parse_required("school_id", _parse_school_id),
        name=row.get_text("school_name"),
        division=row.parse_required("ncaa_division", _parse_division),
    )
