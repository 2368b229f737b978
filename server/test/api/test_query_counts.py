"""Query counts of the routes whose own test modules assert none."""

import pytest

from test.alerts.factories import DeviceFactory
from test.directory.factories import ProgramFactory
from test.drafting.factories import post_draft
from test.recruiting.factories import PipelineEntryFactory
from test.stats.factories import create_roster


@pytest.fixture(autouse=True, params=[1, 5])
def populate_database(request, owner):
    for index in range(request.param):
        create_roster(program=ProgramFactory(conference=f"Conference {index}"), season=2025 - index)
        PipelineEntryFactory(user=owner)
        DeviceFactory(user=owner)


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_count"),
    [
        ("get", "/health", None, 1),
        ("get", "/programs/filters", None, 3),
        ("get", "/stats/levels", None, 4),
        ("get", "/ai/status", None, 2),
        ("post", "/auth/email", {"email": "owner@example.com"}, 6),
        ("put", "/devices/current", {"pushToken": "ExponentPushToken[new]"}, 6),
        ("delete", "/devices/current", None, 2),
        ("delete", "/auth/session", None, 7),
        ("delete", "/account", None, 12),
    ],
)
def test_query_count_is_constant(owner_client, django_assert_num_queries, method, path, body, expected_count):
    with django_assert_num_queries(expected_count):
        getattr(owner_client, method)(path, body)


def test_email_verification_query_count_is_constant(api_client, request_sign_in_mail, django_assert_num_queries):
    body = request_sign_in_mail().build_request("code")

    with django_assert_num_queries(6):
        api_client.post("/auth/email/verify", body)


def test_apple_sign_in_query_count_is_constant(api_client, apple_server, django_assert_num_queries):
    with django_assert_num_queries(7):
        api_client.post("/auth/apple", apple_server.issue_credential())


@pytest.mark.django_db(transaction=True)
def test_draft_query_count_is_constant(owner_client, settings, django_assert_num_queries):
    settings.DRAFT_GENERATOR = "test.drafting.fake_generator.FakeDraftGenerator"

    with django_assert_num_queries(8):
        post_draft(owner_client)
