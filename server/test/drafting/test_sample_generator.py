import re

import pytest

from dev.drafting import SampleDraftGenerator
from drafting.fact_check import find_unsupported_claims
from drafting.serializers import parse_draft_request
from test.drafting.factories import BLANK_PROFILE_FIELDS, build_draft_request

BROKEN_TEXT_REGEX = re.compile(r"  | [,.?]|[,.]{2}|\n{3}|None|[\[{]")

pytestmark = [
    pytest.mark.parametrize("tone", ["professional", "friendly", "confident"]),
    pytest.mark.parametrize("mode", ["highSchool", "portal"]),
    pytest.mark.parametrize("profile", [{}, BLANK_PROFILE_FIELDS], ids=["full", "blank"]),
]


@pytest.mark.parametrize("channel", ["email", "dm"])
def test_draft_passes_fact_check(channel, tone, mode, profile):
    prompt = parse_draft_request(build_draft_request(channel=channel, tone=tone, profile={**profile, "mode": mode}))

    draft = SampleDraftGenerator().generate_draft(prompt)

    assert find_unsupported_claims(f"{draft.subject}\n{draft.body}", prompt.facts) == []


@pytest.mark.parametrize("channel", ["email", "dm"])
def test_draft_has_no_broken_text(channel, tone, mode, profile):
    prompt = parse_draft_request(build_draft_request(channel=channel, tone=tone, profile={**profile, "mode": mode}))

    draft = SampleDraftGenerator().generate_draft(prompt)

    assert BROKEN_TEXT_REGEX.findall(f"{draft.subject}\n{draft.body}") == []
