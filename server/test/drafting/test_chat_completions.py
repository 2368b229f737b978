import logging
from threading import BoundedSemaphore

import pytest

from test.drafting.factories import post_draft, start_draft_requests
from test.drafting.model_server import build_completion, build_draft_completion
from test.loopback import LoopbackResponse, refuse_connections

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("model_server")]


def get_error(response):
    return response.status_code, response.json()["code"]


def test_returns_model_draft(owner_client, model_server):
    model_server.responses = [build_draft_completion(body="Coach Peña, I throw 87 mph.")]

    assert post_draft(owner_client).json()["body"] == "Coach Peña, I throw 87 mph."


@pytest.mark.parametrize("suffix", ["", "/", "/v1", "/v1/"])
def test_accepts_base_url_with_or_without_version(owner_client, model_server, settings, suffix):
    settings.DRAFT_MODEL_URL += suffix

    post_draft(owner_client)

    assert model_server.requests[0].path == "/v1/chat/completions"


def test_requests_configured_model(owner_client, model_server):
    post_draft(owner_client)

    assert model_server.requests[0].parse_json()["model"] == "example-model"


def test_requests_json_with_subject_and_body(owner_client, model_server):
    post_draft(owner_client)

    body = model_server.requests[0].parse_json()
    assert body["response_format"]["json_schema"]["schema"]["required"] == ["subject", "body"]


@pytest.mark.parametrize(("api_key", "expected"), [("", None), ("secret", "Bearer secret")])
def test_sends_api_key_only_when_set(owner_client, model_server, settings, api_key, expected):
    settings.DRAFT_MODEL_API_KEY = api_key

    post_draft(owner_client)

    assert model_server.requests[0].authorization == expected


def test_slow_model_times_out(owner_client, model_server, settings):
    settings.DRAFT_MODEL_TIMEOUT_SECONDS = 0.05
    model_server.pause_responses()

    assert get_error(post_draft(owner_client)) == (504, "draft_model_timeout")


@pytest.mark.parametrize(
    "server_response",
    [
        pytest.param(build_completion('{"subject": "Hi", "body": "I am"}', finish_reason="length"), id="truncated"),
        pytest.param(build_completion("Sure! Here is your email"), id="content is not JSON"),
        pytest.param(build_completion(None), id="content is null"),
        pytest.param(build_completion("null"), id="content is JSON null"),
        pytest.param(build_completion('{"subject": "Hi"}'), id="body is missing"),
        pytest.param(build_draft_completion(body=" "), id="body is blank"),
        pytest.param(build_draft_completion(body="a\x00b"), id="body has a null character"),
        pytest.param(build_draft_completion(subject="x" * 201), id="subject is too long"),
        pytest.param(LoopbackResponse({"choices": []}), id="no choice"),
        pytest.param(LoopbackResponse(b"<html>"), id="response is not JSON"),
    ],
)
def test_invalid_response_is_refused(owner_client, model_server, server_response):
    model_server.responses = [server_response]

    assert get_error(post_draft(owner_client)) == (502, "draft_model_invalid_response")


def test_loading_model_is_unavailable(owner_client, model_server):
    model_server.responses = [LoopbackResponse({"error": {"message": "Loading model"}}, status_code=503)]

    assert get_error(post_draft(owner_client)) == (503, "draft_model_unavailable")


def test_refused_connection_is_unavailable(owner_client, settings):
    with refuse_connections() as settings.DRAFT_MODEL_URL:
        assert get_error(post_draft(owner_client)) == (503, "draft_model_unavailable")


def test_draft_without_model_url_is_refused(owner_client, settings):
    settings.DRAFT_MODEL_URL = ""

    assert get_error(post_draft(owner_client)) == (503, "draft_model_not_configured")


def test_status_reports_missing_model_url(owner_client, settings):
    settings.DRAFT_MODEL_URL = ""

    assert owner_client.get("/ai/status").json()["isModelConfigured"] is False


def test_invented_velocity_is_corrected_by_retry(owner_client, model_server):
    model_server.responses = [build_draft_completion(body="I throw 95."), build_draft_completion(body="I throw 87.")]

    assert post_draft(owner_client).json()["body"] == "I throw 87."


def test_velocity_invented_twice_becomes_placeholder(owner_client, model_server):
    model_server.responses = [build_draft_completion(body="I throw 95 mph.")] * 2

    assert post_draft(owner_client).json()["body"] == "I throw [Number] mph."


def test_invalid_content_is_not_logged(owner_client, model_server, caplog):
    caplog.set_level(logging.DEBUG)
    model_server.responses = [build_completion("Dear coach, I am Alex")]

    post_draft(owner_client)

    assert "Alex" not in caplog.text


def test_programs_answers_while_more_generations_wait_than_pool_has_connections(owner, owner_client, model_server):
    model_server.pause_responses()

    with start_draft_requests(owner, request_count=25) as futures:
        model_server.wait_for_requests(25)
        response = owner_client.get("/programs")
        finished_count = sum(future.done() for future in futures)
        model_server.resume_responses()

    assert (response.status_code, finished_count) == (200, 0)


def test_generation_over_concurrency_limit_is_refused(owner, owner_client, model_server, monkeypatch):
    monkeypatch.setattr("drafting.drafts.generation_semaphore", BoundedSemaphore(1))
    model_server.pause_responses()

    with start_draft_requests(owner, request_count=1):
        model_server.wait_for_requests(1)
        response = post_draft(owner_client)
        model_server.resume_responses()

    assert get_error(response) == (503, "draft_model_unavailable")
