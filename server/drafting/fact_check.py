"""Finds numbers and addresses in a draft that are not among the prompt's facts."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from drafting.facts import EMAIL_ADDRESS_PATTERN, Facts

UNIT_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
TEEN_WORDS = [
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
]
TENS_WORDS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety", "hundred"]
WORD_VALUES = {
    **{word: value for value, word in enumerate(UNIT_WORDS + TEEN_WORDS, start=1)},
    **{word: tens * 10 for tens, word in enumerate(TENS_WORDS, start=2)},
    "eighties": 80,
    "nineties": 90,
}

UNIT_WORD_PATTERN = "|".join(UNIT_WORDS)
LARGER_WORD_PATTERN = "|".join(word for word in WORD_VALUES if word not in UNIT_WORDS)

# Alternatives are tried in order, so the digits of an address never count as a number. A word below ten counts only
# before a unit, because "two-way player" and "one question" state no figure.
CLAIM_REGEX = re.compile(
    rf"""
    (?P<email>{EMAIL_ADDRESS_PATTERN})
    | (?P<url>
        (?: https?:// | www\. | \b(?:[a-z0-9-]{{1,63}}\.){{1,4}}(?:com|org|net|edu|io|co|tv|be|ly|me|us|app)\b )
        (?: [^\s<>"]* [^\s<>"'’”.,;:!?)\]] )?
    )
    | (?P<digits> \d+(?:,\d{{3}}\b)*(?:\.\d+)? | (?<!\w)\.\d+ )
    | \b(?P<words>
        (?:{LARGER_WORD_PATTERN})(?:[ -](?:{UNIT_WORD_PATTERN}))?
        | (?:{UNIT_WORD_PATTERN})(?=[ -](?:years?|seasons?|foot|feet|home[ ]runs?|wins|saves)\b)
    )\b
    """,
    re.IGNORECASE | re.VERBOSE | re.ASCII,
)

PLACEHOLDERS = {"email": "[Email address]", "url": "[Link]", "digits": "[Number]", "words": "[Number]"}


@dataclass(frozen=True)
class Claim:
    value: Decimal | str
    start_index: int
    end_index: int
    placeholder: str


def find_unsupported_claims(text: str, facts: Facts) -> list[Claim]:
    fact_text = "\n".join(f"{label}: {value}" for label, value in facts.items())
    supported_values = {claim.value for claim in _find_claims(fact_text)}
    return [claim for claim in _find_claims(text) if claim.value not in supported_values]


def replace_unsupported_claims(text: str, facts: Facts) -> str:
    """Return `text` with a bracketed placeholder, which blocks Send in the app, for each unsupported claim."""
    for claim in reversed(find_unsupported_claims(text, facts)):
        text = text[: claim.start_index] + claim.placeholder + text[claim.end_index :]
    return text


def _find_claims(text: str) -> Iterator[Claim]:
    for match in CLAIM_REGEX.finditer(text):
        kind = str(match.lastgroup)
        yield Claim(_parse_claim_value(kind, match.group()), match.start(), match.end(), PLACEHOLDERS[kind])


def _parse_claim_value(kind: str, text: str) -> Decimal | str:
    if kind == "digits":
        return Decimal(text.replace(",", ""))
    if kind == "words":
        return Decimal(sum(WORD_VALUES[word] for word in re.split("[ -]", text.lower())))
    return text.removesuffix("/")
