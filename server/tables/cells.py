"""Parsers for non-blank cells. Each raises ValueError with a message that quotes the value and names the fix."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from decimal import Decimal
from typing import TypeVar

from tables.errors import quote_value
from tables.header import normalize_label

T = TypeVar("T")

MAX_INTEGER = 2**31 - 1
US_NUMBER = re.compile(r"\+?(([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d*)?|\.\d+)", re.ASCII)
DECIMAL_COMMA_NUMBER = re.compile(r"[\d.]+,\d+")
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}(\.\d{3})+")
SPACE_GROUP_SEPARATOR = re.compile(r"(?<=\d)\s(?=\d{3}\b)")
CURRENCY_AFFIX = re.compile(r"^(US\$|\$|USD)\s*|\s?(\$|USD)$", re.IGNORECASE)
URL_SCHEME = re.compile(r"[a-z][a-z0-9+-]*:", re.IGNORECASE)
SPREADSHEET_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|ERROR!|#+)")


def parse_text(text: str) -> str:
    """Return `text` on one line, with single spaces and composed accents."""
    if SPREADSHEET_ERROR.fullmatch(text):
        raise ValueError(f"{quote_value(text)} is a spreadsheet error. Correct the cell and save the file again.")
    return " ".join(unicodedata.normalize("NFC", text).split())


def parse_decimal(text: str) -> Decimal:
    """Parse a non-negative number in US notation: "1,250.5"."""
    number = SPACE_GROUP_SEPARATOR.sub(",", text)
    if US_NUMBER.fullmatch(number):
        return Decimal(number.replace(",", ""))
    if DECIMAL_COMMA_NUMBER.fullmatch(text):
        raise ValueError(f"{quote_value(text)} has a decimal comma. Write numbers as 1250.50 or 1,250.50.")
    raise ValueError(f"{quote_value(text)} is not a number of 0 or more.")


def parse_integer(text: str) -> int:
    """Parse a non-negative integer that fits a PostgreSQL integer column: "1,250" or "151.0"."""
    number = _parse_unambiguous_decimal(text)
    if number > MAX_INTEGER:
        raise ValueError(f"{quote_value(text)} is above the maximum of {MAX_INTEGER:,}.")
    if number != int(number):
        raise ValueError(f"{quote_value(text)} is not a whole number.")
    return int(number)


def parse_usd(text: str) -> Decimal:
    return _parse_unambiguous_decimal(CURRENCY_AFFIX.sub("", text))


def parse_whole_usd(text: str) -> int:
    return parse_integer(CURRENCY_AFFIX.sub("", text))


def parse_url(text: str) -> str:
    """Add https:// to a link without a scheme. The model field validates the result."""
    return text if URL_SCHEME.match(text) else f"https://{text}"


def create_choice_parser(choices: Mapping[str, T], aliases: Mapping[str, T] | None = None) -> Callable[[str], T]:
    """Return a parser that looks a cell up in `choices` and `aliases`, ignoring case, spacing and punctuation."""
    values = {normalize_label(label): value for label, value in {**choices, **(aliases or {})}.items()}

    def parse_choice(text: str) -> T:
        label = normalize_label(text)
        if label not in values:
            raise ValueError(f"{quote_value(text)} is not one of: {', '.join(choices)}.")
        return values[label]

    return parse_choice


parse_boolean = create_choice_parser(
    {"true": True, "false": False, "yes": True, "no": False},
    aliases={"t": True, "f": False, "y": True, "n": False, "1": True, "0": False},
)


def _parse_unambiguous_decimal(text: str) -> Decimal:
    if AMBIGUOUS_NUMBER.fullmatch(text):
        raise ValueError(
            f"{quote_value(text)} is ambiguous: its period may separate thousands. Write numbers as 1250 or 1,250."
        )
    return parse_decimal(text)
