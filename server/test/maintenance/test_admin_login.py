from datetime import timedelta

import pytest
from django.contrib.auth import get_user
from pytest_django.asserts import assertContains

pytestmark = pytest.mark.usefixtures("admin_user")


def post_login(client, *, username="admin", password="password", **request_meta):
    return client.post("/admin/login/", {"username": username, "password": password}, **request_meta)


def post_wrong_passwords(client, count):
    return [post_login(client, password="wrong") for _ in range(count)]


@pytest.mark.parametrize(("failure_count", "is_authenticated"), [(9, True), (10, False)])
def test_ten_wrong_passwords_block_the_right_one(client, failure_count, is_authenticated):
    post_wrong_passwords(client, failure_count)

    post_login(client)

    assert get_user(client).is_authenticated is is_authenticated


def test_refusal_names_the_limit(client):
    post_wrong_passwords(client, 10)

    assertContains(post_login(client), "10 failed sign-ins", status_code=429)


def test_lockout_ends_15_minutes_after_it_began(client, clock):
    post_wrong_passwords(client, 10)
    clock.shift(timedelta(minutes=10))
    post_wrong_passwords(client, 1)
    clock.shift(timedelta(minutes=5, seconds=1))

    post_login(client)

    assert get_user(client).is_authenticated


@pytest.mark.parametrize(
    ("request_meta", "is_authenticated"),
    [({"REMOTE_ADDR": "192.0.2.7"}, True), ({"HTTP_X_FORWARDED_FOR": "192.0.2.7"}, False)],
)
def test_lockout_is_per_peer_address(client, request_meta, is_authenticated):
    post_wrong_passwords(client, 10)

    post_login(client, **request_meta)

    assert get_user(client).is_authenticated is is_authenticated


def test_added_maintainer_can_sign_in(admin_client, client):
    password = "a long test passphrase"
    admin_client.post(
        "/admin/accounts/maintainer/add/", {"username": "sam", "password1": password, "password2": password}
    )

    post_login(client, username="sam", password=password)

    assert client.get("/admin/directory/program/").status_code == 200
