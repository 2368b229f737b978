from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.db.models import Case, Count, Expression, F, Q, TextChoices, When, Window

from directory.models import Program
from directory.search_text import NAME_DELIMITER, TERM_DELIMITER, split_keywords

PAGE_SIZE = 50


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


def search_programs(query: ProgramQuery, *, field_names: Sequence[str]) -> ProgramPage:
    """Return `field_names` of one page of the matching active programs. The order is total, so pages never overlap."""
    keywords = split_keywords(query.text)
    if query.text and not keywords:
        return ProgramPage(count=0, next_page=None, rows=[])

    programs = Program.objects.filter(_build_filter_condition(query) & build_text_condition(keywords))
    offset = (query.page - 1) * PAGE_SIZE
    ordered_programs = programs.order_by(*_build_ordering(query, keywords), "sort_name", "id")
    rows = list(ordered_programs.values_list(*field_names, Window(Count("*")))[offset : offset + PAGE_SIZE])
    if not rows:
        # Each row carries the count, so only a page past the end needs a second query.
        return ProgramPage(count=programs.count() if offset else 0, next_page=None, rows=[])
    count = rows[0][-1]
    next_page = query.page + 1 if offset + PAGE_SIZE < count else None
    return ProgramPage(count=count, next_page=next_page, rows=[row[:-1] for row in rows])


def _build_filter_condition(query: ProgramQuery) -> Q:
    condition = Q(active=True)
    for field_name, values in (
        ("division", query.divisions),
        ("conference", query.conferences),
        ("state", query.states),
    ):
        if values:
            condition &= Q((f"{field_name}__in", values))
    if query.public is not None:
        condition &= Q(public=query.public)
    return condition & Q(*(ENROLLMENT_CONDITIONS[band] for band in query.enrollment_bands), _connector=Q.OR)


def build_text_condition(keywords: Sequence[str]) -> Q:
    every_keyword = Q(*(("search_terms__contains", TERM_DELIMITER + keyword) for keyword in keywords))
    if len(keywords) <= 1:
        return every_keyword
    return every_keyword | Q(search_terms__contains=TERM_DELIMITER + "".join(keywords))


def _build_ordering(query: ProgramQuery, keywords: Sequence[str]) -> list[Expression | str]:
    cost = Case(When(state=query.home_state, then="cost_in_state_usd"), default="cost_out_of_state_usd")
    match query.sort:
        case ProgramSort.COST:
            return [cost.asc(nulls_last=True)]
        case ProgramSort.COST_DESCENDING:
            return [cost.desc(nulls_last=True)]
        case ProgramSort.ENROLLMENT:
            return [F("enrollment").asc(nulls_last=True)]
        case ProgramSort.ENROLLMENT_DESCENDING:
            return [F("enrollment").desc(nulls_last=True)]
        case ProgramSort.RELEVANCE if keywords:
            return [_build_rank("".join(keywords)), "division"]
        case _:
            return []


def _build_rank(phrase: str) -> Case:
    lookups = (
        ("search_names__startswith", NAME_DELIMITER + phrase + NAME_DELIMITER),
        ("search_names__contains", NAME_DELIMITER + phrase + NAME_DELIMITER),
        ("search_names__startswith", NAME_DELIMITER + phrase),
        ("search_name_terms__contains", TERM_DELIMITER + phrase),
        ("search_terms__contains", TERM_DELIMITER + phrase),
    )
    return Case(*(When(Q(lookup), then=rank) for rank, lookup in enumerate(lookups)), default=len(lookups))
