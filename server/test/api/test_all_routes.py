import pytest

from test.accounts.factories import create_token_client
from test.api.routes import PRIVATE_ROUTES, PUBLIC_ROUTES, ROUTES_WITH_BODY

for_each_private_route = pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)


def test_private_routes_are_discovered():
    assert ("PUT", "/sync") in PRIVATE_ROUTES


@for_each_private_route
def test_missing_token_is_refused(api_client, method, path):
    response = api_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@for_each_private_route
def test_unknown_token_is_refused(db, method, path):
    response = create_token_client("unknown").generic(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


@for_each_private_route
def test_token_of_a_deleted_account_is_refused(owner_client, method, path):
    owner_client.delete("/account")

    response = owner_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


@for_each_private_route
def test_maintainer_cookie_is_refused(admin_client, method, path):
    assert admin_client.generic(method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), PUBLIC_ROUTES)
def test_public_route_needs_no_token(api_client, method, path):
    assert api_client.generic(method, path).status_code in (200, 400)


def test_player_token_does_not_open_the_admin_site(owner_client):
    assert owner_client.get("/admin/").url.startswith("/admin/login/")


@pytest.mark.parametrize(("method", "path"), ROUTES_WITH_BODY)
def test_body_over_2_mb_is_refused_by_name(owner_client, method, path):
    body = b"{}".ljust(2 * 1024 * 1024 + 1)

    response = owner_client.generic(method, path, body, content_type="application/json")

    assert (response.status_code, response.json()["message"]) == (413, "The request body exceeds the limit of 2 MB.")
