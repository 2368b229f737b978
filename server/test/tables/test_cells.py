from contextlib import suppress
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tables.cells import parse_boolean, parse_integer, parse_text, parse_url, parse_usd
from tables.dates import parse_date


@pytest.mark.parametrize("text", ["1250", "1,250", "$1,250", "$ 1,250.00", "1250 USD", "1\u00a0250", "US$1250"])
def test_parses_dollars(text):
    assert parse_usd(text) == Decimal(1250)


@pytest.mark.parametrize("text", ["3000", "3,000", "3000.0", "03000"])
def test_parses_an_integer(text):
    assert parse_integer(text) == 3000


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("3.000", "ambiguous"),
        ("150,50", "decimal comma"),
        ("1.250,00", "decimal comma"),
        ("12.5", "not a whole number"),
        ("-4", "not a number of 0 or more"),
        ("NaN", "not a number"),
        ("50%", "not a number"),
        ("9" * 40, "above the maximum"),
    ],
)
def test_names_the_cause_of_an_invalid_integer(text, cause):
    with pytest.raises(ValueError, match=cause):
        parse_integer(text)


def test_rejects_dollars_whose_period_may_separate_thousands():
    with pytest.raises(ValueError, match="ambiguous"):
        parse_usd("$1.250")


@pytest.mark.parametrize(
    "text",
    [
        "2027-06-05",
        "2027/6/5",
        "6/5/2027",
        "06/05/27",
        "6-5-2027",
        "Jun 5, 2027",
        "5-Jun-27",
        "Saturday, June 5, 2027",
        "2027-06-05 00:00:00",
        "6/5/2027 9:00 AM",
    ],
)
def test_parses_a_date(text):
    assert parse_date(text) == date(2027, 6, 5)


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("25/06/2027", "day first"),
        ("05.06.2027", "day first"),
        ("2/30/2027", "not a date"),
        ("46543", "not a date"),
        ("6/5", "not a date"),
    ],
)
def test_names_the_cause_of_an_invalid_date(text, cause):
    with pytest.raises(ValueError, match=cause):
        parse_date(text)


@pytest.mark.parametrize(("text", "expected"), [("TRUE", True), ("Yes", True), ("0", False), ("n", False)])
def test_parses_a_boolean(text, expected):
    assert parse_boolean(text) is expected


def test_lists_the_choices_for_an_unknown_value():
    with pytest.raises(ValueError, match="not one of: true, false, yes, no"):
        parse_boolean("maybe")


def test_collapses_white_space_in_text():
    assert parse_text("Head\n  Coach") == "Head Coach"


def test_rejects_a_spreadsheet_error_as_text():
    with pytest.raises(ValueError, match="spreadsheet error"):
        parse_text("#REF!")


def test_adds_a_scheme_to_a_link_without_one():
    assert parse_url("example.edu/camp") == "https://example.edu/camp"


@given(parse=st.sampled_from([parse_date, parse_integer, parse_usd]), text=st.text("0123456789,./-: $²"))
def test_raises_only_value_errors(parse, text):
    with suppress(ValueError):
        parse(text)
