from base64 import urlsafe_b64decode
from datetime import timedelta
from functools import partial

import pytest
from django.utils.html import escape
from rest_framework.test import APIClient

from accounts.models import SignInToken, User
from test.concurrency import run_concurrently


def post_email(client, email="owner@example.com", **request_meta):
    return client.post("/auth/email", {"email": email}, **request_meta)


def post_emails(client, emails):
    return [post_email(client, email).status_code for email in emails]


def build_addresses(count):
    return [f"player{index}@example.com" for index in range(count)]


def test_mail_goes_to_the_normalized_address(request_sign_in_mail, mailoutbox):
    request_sign_in_mail(" Owner@Example.COM ")

    assert [message.to for message in mailoutbox] == [["owner@example.com"]]


def test_link_carries_its_token_in_the_fragment(request_sign_in_mail, settings):
    settings.PUBLIC_URL = "https://api.leadoff.example"

    mail = request_sign_in_mail("o'neil+ball@example.com")

    assert mail.link == (
        f"https://api.leadoff.example/auth/email/link#token={mail.token}&email=o%27neil%2Bball%40example.com"
    )


def test_link_token_has_128_bits(request_sign_in_mail):
    assert len(urlsafe_b64decode(request_sign_in_mail().token + "==")) == 16


def test_html_part_has_the_link(request_sign_in_mail, mailoutbox):
    mail = request_sign_in_mail()

    [(html, _)] = mailoutbox[0].alternatives
    assert f'href="{escape(mail.link)}"' in html


def test_html_part_has_the_code(request_sign_in_mail, mailoutbox):
    mail = request_sign_in_mail()

    [(html, _)] = mailoutbox[0].alternatives
    assert f">{mail.code}<" in html


@pytest.mark.parametrize("credential_name", ["token", "code"])
def test_credential_is_stored_only_as_a_hash(request_sign_in_mail, credential_name):
    credential = getattr(request_sign_in_mail(), credential_name)

    assert credential not in str(SignInToken.objects.values().get())


def test_known_and_unknown_addresses_get_the_same_response(api_client, owner):
    assert post_emails(api_client, [owner.email, "unknown@example.com"]) == [204, 204]


def test_request_creates_no_account(request_sign_in_mail):
    request_sign_in_mail()

    assert not User.objects.exists()


@pytest.mark.parametrize("email", ["", "owner", None, "a@example.com\nBcc: b@example.com", "a" * 200 + "@example.com"])
def test_invalid_address_is_refused_by_field(api_client, email):
    response = post_email(api_client, email)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])


def test_sixth_email_in_an_hour_is_refused(api_client):
    assert post_emails(api_client, ["owner@example.com", "OWNER@example.com"] * 3) == [204] * 5 + [429]


def test_refusal_names_the_limit_and_the_delay(api_client, clock):
    post_emails(api_client, ["owner@example.com"] * 5)
    clock.shift(timedelta(minutes=20))

    response = post_email(api_client)

    assert (response["Retry-After"], response.json()["message"]) == (
        "2400",
        "This address has reached the limit of 5 sign-in emails an hour. Try again in 40 minutes.",
    )


def test_address_limit_ends_after_an_hour(api_client, clock):
    post_emails(api_client, ["owner@example.com"] * 5)
    clock.shift(timedelta(hours=1))

    assert post_email(api_client).status_code == 204


def test_one_network_can_request_200_emails(api_client):
    assert post_emails(api_client, build_addresses(201)) == [204] * 200 + [429]


@pytest.mark.parametrize(
    ("request_meta", "expected_status"),
    [({"REMOTE_ADDR": "192.0.2.7"}, 204), ({"HTTP_X_FORWARDED_FOR": "192.0.2.7"}, 429)],
)
def test_network_is_identified_by_peer_address(api_client, monkeypatch, request_meta, expected_status):
    monkeypatch.setattr("accounts.sign_in_requests.MAX_SIGN_IN_EMAILS_PER_IP_ADDRESS", 2)
    post_emails(api_client, build_addresses(2))

    assert post_email(api_client, **request_meta).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_stay_within_the_address_limit(mailoutbox):
    run_concurrently([partial(post_email, APIClient()) for _ in range(8)])

    assert len(mailoutbox) == 5
