"""Normalizes names and queries so that case, accents, punctuation and abbreviations do not affect a match."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from directory.states import STATE_NAMES

# Apostrophe variants, and the combining accents that NFKD splits off. Neither separates words.
IGNORED_CHARACTERS = re.compile("['`\u2018\u2019\u02bb\u02bc\u0300-\u036f]")
AMPERSAND_BETWEEN_INITIALS = re.compile(r"(?<=\b\w) ?& ?(?=\w\b)")
WORD = re.compile(r"[^\W_]+")
PARENTHESIZED_SUFFIX = re.compile(r"\s*\([^()]*\)$")
STOP_WORDS = frozenset({"and", "at", "in", "of", "the"})
ABBREVIATIONS = {"saint": "st", "state": "st", "mount": "mt", "fort": "ft", "aandm": "am", "aandt": "at"}
EXPANSIONS = {"st": "saint", "mt": "mount", "ft": "fort"}

NAME_DELIMITER = "|"
TERM_DELIMITER = " "


@dataclass(frozen=True)
class SearchIndex:
    """The text that a program is matched against. Words are concatenated, so "la salle" equals "lasalle"."""

    names: str
    """Each whole name, the short name first: "|lasalle|lasalleuniversity|"."""

    name_terms: str
    """Each name from each of its words onward: " lasalleuniversity salleuniversity university"."""

    terms: str
    """As `name_terms`, and also the nickname, the location and the initials of the name."""


def split_words(text: str) -> list[str]:
    folded_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())
    return WORD.findall(AMPERSAND_BETWEEN_INITIALS.sub("and", folded_text))


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


def split_keywords(text: str) -> list[str]:
    """Return the words of `text` without stop words, unless it has no others: "and" is a prefix of "Anderson"."""
    words = split_words(text)
    return [word for word in words if word not in STOP_WORDS] or words


def build_search_index(
    *, short_name: str, name: str, aliases: Sequence[str], nickname: str, city: str, state: str
) -> SearchIndex:
    # In the names of a state school, such as "Cal St. Fullerton", "St." does not stand for "Saint".
    expansions = EXPANSIONS if {"st", "saint"} & set(split_words(name)) else EXPANSIONS | {"st": "state"}
    names = _list_spellings([PARENTHESIZED_SUFFIX.sub("", short_name), short_name, name, *aliases], expansions)
    whole_names = dict.fromkeys("".join(words) for words in names)
    initials = "".join(word[0] for word in split_keywords(name))
    # The state's name is appended to the city, so that it matches in "Austin, Texas" and not alone.
    locations = [f"{city} {state}", city + "".join(split_keywords(STATE_NAMES[state]))]
    return SearchIndex(
        names=NAME_DELIMITER.join(["", *whole_names, ""]),
        name_terms=_join_terms(names),
        terms=_join_terms(names + _list_spellings([nickname, initials, *locations], EXPANSIONS)),
    )


def _list_spellings(phrases: Iterable[str], expansions: dict[str, str]) -> list[list[str]]:
    return [
        [replacements.get(word, word) for word in keywords]
        for keywords in map(split_keywords, phrases)
        for replacements in ({}, ABBREVIATIONS, expansions)
        if keywords
    ]


def _join_terms(spellings: Iterable[list[str]]) -> str:
    terms = sorted({"".join(words[index:]) for words in spellings for index in range(len(words))})
    # Terms are matched by prefix, so a term that is a prefix of its successor is redundant.
    successors = [*terms[1:], ""]
    return "".join(
        TERM_DELIMITER + term
        for term, successor in zip(terms, successors, strict=False)
        if not successor.startswith(term)
    )
