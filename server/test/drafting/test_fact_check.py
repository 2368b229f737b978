import pytest
from hypothesis import given
from hypothesis import strategies as st

from drafting.fact_check import find_unsupported_claims, replace_unsupported_claims
from drafting.facts import Fact
from test.drafting.factories import VIDEO_URL

FACTS = {
    Fact.GRADUATION_YEAR: "2028",
    Fact.HEIGHT: "6'1\"",
    Fact.FASTBALL: "87 mph",
    Fact.SIXTY_YARD_DASH: "6.8",
    Fact.SAT: "1210",
    Fact.ELIGIBILITY: "2",
    Fact.VIDEO: VIDEO_URL,
}


@pytest.mark.parametrize(
    "text",
    [
        "I'm 6'1\" and throw 87mph.",
        "I ran the 60 in 6.80.",
        "I run a 6.8 sixty.",
        "My SAT is 1,210.",
        "I throw eighty-seven.",
        "I have two years left.",
        "I'm a three-sport athlete with one question.",
        f"Video: {VIDEO_URL}.",
        f"My video ({VIDEO_URL}), from the fall.",
        "I like St. Edward's. Me too.",
    ],
)
def test_keeps_supported_text(text):
    assert replace_unsupported_claims(text, FACTS) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I throw 93 mph.", "I throw [Number] mph."),
        ("I sit 87-90.", "I sit 87-[Number]."),
        ("I throw 87.5.", "I throw [Number]."),
        ("I hit .87 last year.", "I hit [Number] last year."),
        ("I throw Ninety-Two.", "I throw [Number]."),
        ("I sit in the low nineties.", "I sit in the low [Number]."),
        ("I have three years left.", "I have [Number] years left."),
        ("See https://example.com/other.", "See [Link]."),
        (f"See {VIDEO_URL}0", "See [Link]"),
        ("See example.org/alex or www.example.net!", "See [Link] or [Link]!"),
        ("Write to alex@example.com.", "Write to [Email address]."),
    ],
)
def test_replaces_unsupported_claim(text, expected):
    assert replace_unsupported_claims(text, FACTS) == expected


def test_digits_in_video_url_do_not_support_a_number():
    assert replace_unsupported_claims("I throw 94 mph.", FACTS) == "I throw [Number] mph."


@given(st.lists(st.sampled_from(["87", "93", "6.8", "ninety", "two", "years", "example.org", VIDEO_URL, "mph."])))
def test_replacement_leaves_no_unsupported_claim(words):
    checked_text = replace_unsupported_claims(" ".join(words), FACTS)

    assert find_unsupported_claims(checked_text, FACTS) == []


@given(st.text())
def test_any_fact_supports_itself(value):
    assert find_unsupported_claims(value, {Fact.TRAVEL_TEAM: value}) == []
