from unittest.mock import patch

import pytest

TWO_MEGABYTES = 2 * 1024 * 1024


def put_bytes(client, body):
    return client.generic("PUT", "/sync", body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    [b"{", b'{"cursor": NaN}', b'{"epoch": "\xff"}', b'{"epoch": "\\ud800"}', b"[" * 100_000],
    ids=["truncated", "NaN", "invalid UTF-8", "lone surrogate", "unclosed arrays"],
)
def test_invalid_json_is_a_parse_error(owner_client, body):
    response = put_bytes(owner_client, body)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("depth", [900, 1_000, 100_000])
def test_deeply_nested_value_is_refused(owner_client, depth):
    body = b'{"cursor": 0, "deletions": [{"type": %b}]}' % (b"[" * depth + b"]" * depth)

    assert put_bytes(owner_client, body).status_code == 400


@pytest.mark.parametrize("body", [b"", b"null", b"1", b'"text"'])
def test_body_that_is_not_an_object_is_a_validation_error(owner_client, body):
    assert put_bytes(owner_client, body).json()["code"] == "validation_error"


def test_body_of_2_mb_is_accepted(owner_client):
    assert put_bytes(owner_client, b'{"cursor": 0}'.ljust(TWO_MEGABYTES)).status_code == 200


def test_form_body_is_an_unsupported_media_type(owner_client):
    assert owner_client.put("/sync", {"cursor": 0}, format="multipart").json()["code"] == "unsupported_media_type"


def test_wrong_method_has_the_error_shape(owner_client):
    assert owner_client.get("/sync").json() == {"code": "method_not_allowed", "message": 'Method "GET" not allowed.'}


def test_unknown_route_has_the_error_shape(api_client):
    response = api_client.get("/unknown")

    assert (response.status_code, response.json()) == (404, {"code": "not_found", "message": "Not found."})


def test_unexpected_exception_reveals_no_detail(owner_client):
    owner_client.raise_request_exception = False

    with patch("recruiting.views.sync_account", side_effect=RuntimeError("internal detail")):
        response = owner_client.put("/sync", {"cursor": 0})

    assert response.json() == {"code": "server_error", "message": "Something went wrong on our side. Try again."}
