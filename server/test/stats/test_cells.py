import pytest
from hypothesis import given
from hypothesis import strategies as st

from stats.cells import parse_class_year, parse_decimal_innings, parse_jersey, parse_position, parse_thirds_innings
from stats.lines import MAX_COUNT, convert_outs_to_innings


@pytest.mark.parametrize(
    ("text", "expected_outs"),
    [("122.2", 368), ("35.0", 105), ("35", 105), ("0.1", 1), (".2", 2), ("45.20", 137), ("45,2", 137), ("45 2/3", 137)],
)
def test_thirds_innings_become_outs(text, expected_outs):
    assert parse_thirds_innings(text) == expected_outs


@pytest.mark.parametrize("text", ["45.3", "45.667", "45.25", "-4.1", "452/3", "many"])
def test_other_fractions_are_not_thirds_innings(text):
    with pytest.raises(ValueError, match="not innings in thirds"):
        parse_thirds_innings(text)


def test_midpoint_of_innings_is_taken_in_outs():
    assert convert_outs_to_innings((parse_thirds_innings("10.2") + parse_thirds_innings("11.1")) / 2) == 11.0


@given(st.integers(0, MAX_COUNT))
def test_formatted_innings_parse_to_the_same_outs(outs):
    assert parse_thirds_innings(str(convert_outs_to_innings(outs))) == outs


@pytest.mark.parametrize(("text", "expected_outs"), [("118.996", 357), ("2.333", 7), ("0.666", 2), ("0.0", 0)])
def test_decimal_innings_round_to_outs(text, expected_outs):
    assert parse_decimal_innings(text) == expected_outs


@pytest.mark.parametrize(
    ("text", "expected"),
    [("ss", "SS"), ("RF/C", "RF"), ("ph/1b", "1B"), ("PR/PH", ""), ("UT", "UTL"), ("LHP", "P"), ("Catcher", "C")],
)
def test_position_is_the_first_fielding_position(text, expected):
    assert parse_position(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fr", "Fr"),
        ("Fr.", "Fr"),
        ("junior", "Jr"),
        ("R-So.", "So"),
        ("Redshirt Senior", "Sr"),
        ("Gr", "Sr"),
        ("---", ""),
    ],
)
def test_class_spellings_are_normalized(text, expected):
    assert parse_class_year(text) == expected


@pytest.mark.parametrize(("text", "expected"), [("#12", "12"), ("44.0", "44"), ("00", "00"), ("0", "0")])
def test_jersey_stays_text(text, expected):
    assert parse_jersey(text) == expected
