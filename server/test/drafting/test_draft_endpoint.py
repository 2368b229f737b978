import logging

import pytest

from drafting.generator import DraftText, ModelTimeoutError
from test.drafting.factories import post_draft
from test.drafting.fake_generator import DEFAULT_DRAFT

# The endpoint closes its database connection, which a test's enclosing transaction would not survive.
pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("fake_generator")]

INVENTED_DRAFT = DraftText(subject="RHP, 95 mph", body="I throw 95 mph.")


def test_returns_draft_with_quota(owner_client, time_machine):
    time_machine.move_to("2026-06-15T12:00:00+00:00")

    assert post_draft(owner_client).json() == {
        "subject": DEFAULT_DRAFT.subject,
        "body": DEFAULT_DRAFT.body,
        "limit": 30,
        "remaining": 29,
        "resetsAt": 1_781_568_000_000,
    }


def test_direct_message_has_no_subject(owner_client):
    assert post_draft(owner_client, channel="dm").json()["subject"] == ""


def test_subject_is_one_line(owner_client, fake_generator):
    fake_generator.results = [DraftText(subject="RHP\r\nAlex Demo", body="Hello")]

    assert post_draft(owner_client).json()["subject"] == "RHP Alex Demo"


@pytest.mark.parametrize(
    "overrides",
    [{"tone": "rude"}, {"channel": "fax"}, {"programName": ""}, {"coachName": "x" * 201}, {"profile": {"gpa": 7}}],
)
def test_invalid_request_names_field(owner_client, overrides):
    assert post_draft(owner_client, **overrides).json()["fields"].keys() == overrides.keys()


def test_supported_draft_is_not_retried(owner_client, fake_generator):
    post_draft(owner_client)

    assert len(fake_generator.prompts) == 1


def test_invented_number_is_retried_once(owner_client, fake_generator):
    fake_generator.results = [INVENTED_DRAFT] * 3

    post_draft(owner_client)

    assert [prompt.is_retry for prompt in fake_generator.prompts] == [False, True]


def test_failed_retry_returns_first_draft_with_placeholders(owner_client, fake_generator):
    fake_generator.results = [INVENTED_DRAFT, ModelTimeoutError("No response")]

    draft = post_draft(owner_client).json()

    assert (draft["subject"], draft["body"]) == ("RHP, [Number] mph", "I throw [Number] mph.")


def test_retry_counts_as_one_draft(owner_client, fake_generator):
    fake_generator.results = [INVENTED_DRAFT]

    assert post_draft(owner_client).json()["remaining"] == 29


def test_prompt_and_draft_are_not_logged(owner_client, caplog):
    caplog.set_level(logging.DEBUG)

    post_draft(owner_client)

    assert "Alex" not in caplog.text


@pytest.mark.parametrize(
    "draft",
    [DraftText(subject="95 ".ljust(200, "a"), body="Hello"), DraftText(subject="", body="95 ".ljust(20_000, "a"))],
    ids=["subject", "body"],
)
def test_draft_that_placeholders_lengthen_past_the_sync_limit_is_refused(owner_client, fake_generator, draft):
    fake_generator.results = [draft, draft]

    assert post_draft(owner_client).status_code == 502
