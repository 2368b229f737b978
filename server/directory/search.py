from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import reduce
from operator import or_
from typing import Any

from django.db.models import Case, Expression, F, OrderBy, Q, TextChoices, When
from django.db.models.expressions import RawSQL

from directory.models import Division, Program
from directory.search_text import NAME_DELIMITER, TERM_DELIMITER, split_keywords
from directory.states import STATE_NAMES

PAGE_SIZE = 50
SUMMARY_FIELD_NAMES = [
    "id",
    "name",
    "short_name",
    "nickname",
    "division",
    "conference",
    "city",
    "state",
    "public",
    "enrollment",
    "primary_color",
    "cost_in_state_usd",
    "cost_out_of_state_usd",
    "cost_year",
    "website_url",
    "athletics_url",
]

DIVISION_BY_KEYWORD = {division.lower(): division for division in Division.values}
STATE_BY_PHRASE = {"".join(split_keywords(text)): code for code, name in STATE_NAMES.items() for text in (code, name)}

# As Case and Window expressions, these two take the ORM longer to compile than the rest of the query.
MATCH_COUNT = RawSQL("COUNT(*) OVER ()", [])
RANK_SQL = """
    CASE
        WHEN search_names LIKE %s THEN 0       -- the whole short name
        WHEN search_names LIKE %s THEN 1       -- another whole name
        WHEN search_names LIKE %s THEN 2       -- the start of the short name
        WHEN search_name_terms LIKE %s THEN 3  -- consecutive words of a name
        WHEN search_terms LIKE %s THEN 4       -- the nickname, location or initials
        ELSE 5                                 -- separate words
    END
"""
# Never evaluated itself. Each search clones it, which saves resolving the field names again.
SUMMARY_ROWS = Program.objects.filter(active=True).values_list(*SUMMARY_FIELD_NAMES, MATCH_COUNT)


class EnrollmentBand(TextChoices):
    UNDER_2000 = "under2000"
    FROM_2000 = "2000to4999"
    FROM_5000 = "5000to14999"
    FROM_15000 = "15000plus"


class ProgramSort(TextChoices):
    RELEVANCE = "relevance"
    NAME = "name"
    COST = "cost"
    COST_DESCENDING = "-cost"
    ENROLLMENT = "enrollment"
    ENROLLMENT_DESCENDING = "-enrollment"


ENROLLMENT_CONDITIONS: dict[str, Q] = {
    EnrollmentBand.UNDER_2000: Q(enrollment__lt=2_000),
    EnrollmentBand.FROM_2000: Q(enrollment__range=(2_000, 4_999)),
    EnrollmentBand.FROM_5000: Q(enrollment__range=(5_000, 14_999)),
    EnrollmentBand.FROM_15000: Q(enrollment__gte=15_000),
}


@dataclass(frozen=True)
class ProgramQuery:
    text: str = ""
    divisions: Sequence[str] = ()
    conferences: Sequence[str] = ()
    states: Sequence[str] = ()
    public: bool | None = None
    enrollment_bands: Sequence[str] = ()
    sort: str = ProgramSort.RELEVANCE
    home_state: str = ""
    page: int = 1


@dataclass(frozen=True)
class ProgramPage:
    count: int
    next_page: int | None
    rows: list[tuple[Any, ...]]
    """The values of SUMMARY_FIELD_NAMES for each program."""


def search_programs(query: ProgramQuery) -> ProgramPage:
    """Return one page of the matching active programs. The order is total, so pages never overlap."""
    keywords = split_keywords(query.text)
    if query.text and not keywords:
        return ProgramPage(count=0, next_page=None, rows=[])

    keyword_filter, keywords = _extract_filter_keywords(keywords)
    matches = SUMMARY_ROWS.filter(keyword_filter, *_build_conditions(query, keywords))
    offset = (query.page - 1) * PAGE_SIZE
    rows = list(matches.order_by(*_build_ordering(query, keywords), "sort_name", "id")[offset : offset + PAGE_SIZE])
    if not rows:
        # Each row carries the count, so only a page past the end needs a second query.
        return ProgramPage(count=matches.count() if offset else 0, next_page=None, rows=[])
    count = rows[0][-1]
    next_page = query.page + 1 if offset + PAGE_SIZE < count else None
    return ProgramPage(count=count, next_page=next_page, rows=[row[:-1] for row in rows])


def _extract_filter_keywords(keywords: list[str]) -> tuple[Q, list[str]]:
    """Return the filter that `keywords` name, as in "d2 texas", and the other keywords.

    A state is a filter only beside a division, because "texas" alone is the name of a school.
    """
    divisions = [DIVISION_BY_KEYWORD[keyword] for keyword in keywords if keyword in DIVISION_BY_KEYWORD]
    if not divisions:
        return Q(), keywords
    other_keywords = [keyword for keyword in keywords if keyword not in DIVISION_BY_KEYWORD]
    if state := STATE_BY_PHRASE.get("".join(other_keywords)):
        return Q(division__in=divisions, state=state), []
    return Q(division__in=divisions), other_keywords


def _build_conditions(query: ProgramQuery, keywords: Sequence[str]) -> Iterator[Q]:
    if keywords:
        yield build_text_condition(keywords)
    if query.divisions:
        yield Q(division__in=query.divisions)
    if query.conferences:
        yield Q(conference__in=query.conferences)
    if query.states:
        yield Q(state__in=query.states)
    if query.public is not None:
        yield Q(public=query.public)
    if query.enrollment_bands:
        yield reduce(or_, (ENROLLMENT_CONDITIONS[band] for band in query.enrollment_bands))


def build_text_condition(keywords: Sequence[str]) -> Q:
    every_keyword = Q(*(("search_terms__contains", TERM_DELIMITER + keyword) for keyword in keywords))
    if len(keywords) <= 1:
        return every_keyword
    return every_keyword | Q(search_terms__contains=TERM_DELIMITER + "".join(keywords))


def _build_ordering(query: ProgramQuery, keywords: Sequence[str]) -> list[Expression | str]:
    match query.sort:
        case ProgramSort.RELEVANCE if keywords:
            return [_build_rank("".join(keywords)), "division"]
        case ProgramSort.COST | ProgramSort.COST_DESCENDING:
            cost = Case(When(state=query.home_state, then="cost_in_state_usd"), default="cost_out_of_state_usd")
            return [OrderBy(cost, descending=query.sort == ProgramSort.COST_DESCENDING, nulls_last=True)]
        case ProgramSort.ENROLLMENT:
            return [F("enrollment").asc(nulls_last=True)]
        case ProgramSort.ENROLLMENT_DESCENDING:
            return [F("enrollment").desc(nulls_last=True)]
        case _:
            return []


def _build_rank(phrase: str) -> RawSQL:
    """`phrase` has only letters and digits, so it needs no escaping in a LIKE pattern."""
    name, term = NAME_DELIMITER + phrase, TERM_DELIMITER + phrase
    whole_name = name + NAME_DELIMITER
    return RawSQL(RANK_SQL, [f"{whole_name}%", f"%{whole_name}%", f"{name}%", f"%{term}%", f"%{term}%"])
