from datetime import timedelta
from functools import partial

import pytest
from rest_framework.test import APIClient

from accounts.models import User
from test.accounts.factories import create_token_client
from test.concurrency import run_concurrently

for_each_credential = pytest.mark.parametrize("credential_name", ["token", "code"])


def post_verify(client, body):
    return client.post("/auth/email/verify", body)


def post_wrong_code(client, email="owner@example.com"):
    return post_verify(client, {"email": email, "code": "00000000"})


def post_wrong_codes(client, count):
    return [post_wrong_code(client) for _ in range(count)]


@for_each_credential
def test_credential_signs_in_to_the_existing_account(api_client, owner, request_sign_in_mail, credential_name):
    session = post_verify(api_client, request_sign_in_mail().build_request(credential_name)).json()

    assert (session["accountId"], session["email"]) == (str(owner.id), owner.email)


def test_first_sign_in_creates_the_account(api_client, request_sign_in_mail):
    post_verify(api_client, request_sign_in_mail("new@example.com").build_request("code"))

    assert User.objects.get().email == "new@example.com"


def test_returned_token_authenticates(api_client, request_sign_in_mail):
    token = post_verify(api_client, request_sign_in_mail().build_request("token")).json()["token"]

    assert create_token_client(token).put("/sync", {"cursor": 0}).status_code == 200


def test_stale_bearer_header_does_not_block_sign_in(request_sign_in_mail):
    assert post_verify(create_token_client("stale"), request_sign_in_mail().build_request("code")).status_code == 200


def test_code_ignores_case_spaces_and_hyphens(api_client, request_sign_in_mail):
    mail = request_sign_in_mail()
    typed_code = f" {mail.code[:4]} - {mail.code[4:]} ".lower()

    assert post_verify(api_client, {"email": mail.email.upper(), "code": typed_code}).status_code == 200


@for_each_credential
def test_credential_is_refused_with_another_address(api_client, request_sign_in_mail, credential_name):
    request_sign_in_mail("other@example.com")
    body = {**request_sign_in_mail().build_request(credential_name), "email": "other@example.com"}

    assert post_verify(api_client, body).json()["code"] == "sign_in_token_invalid"


@for_each_credential
def test_only_the_first_post_signs_in_after_a_mail_scanner(api_client, request_sign_in_mail, credential_name):
    mail = request_sign_in_mail()
    body = mail.build_request(credential_name)

    responses = [api_client.head(mail.link), api_client.get(mail.link), api_client.get(mail.link)]
    responses += [post_verify(api_client, body), post_verify(api_client, body)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 400]


def test_using_the_link_consumes_the_code(api_client, request_sign_in_mail):
    mail = request_sign_in_mail()
    post_verify(api_client, mail.build_request("token"))

    assert post_verify(api_client, mail.build_request("code")).status_code == 400


@for_each_credential
def test_credential_expires_after_15_minutes(api_client, request_sign_in_mail, clock, credential_name):
    body = request_sign_in_mail().build_request(credential_name)
    clock.shift(timedelta(minutes=15))

    assert post_verify(api_client, body).json()["code"] == "sign_in_token_expired"


def test_code_works_after_14_minutes(api_client, request_sign_in_mail, clock):
    body = request_sign_in_mail().build_request("code")
    clock.shift(timedelta(minutes=14))

    assert post_verify(api_client, body).status_code == 200


def test_earlier_code_works_after_a_second_email(api_client, request_sign_in_mail):
    first_mail = request_sign_in_mail()
    request_sign_in_mail()

    assert post_verify(api_client, first_mail.build_request("code")).status_code == 200


def test_code_works_after_four_wrong_attempts(api_client, request_sign_in_mail):
    mail = request_sign_in_mail()
    post_wrong_codes(api_client, 4)

    assert post_verify(api_client, mail.build_request("code")).status_code == 200


def test_code_is_refused_by_name_after_five_wrong_attempts(api_client, request_sign_in_mail):
    mail = request_sign_in_mail()
    post_wrong_codes(api_client, 5)

    assert post_verify(api_client, mail.build_request("code")).json() == {
        "code": "sign_in_attempts_exceeded",
        "message": "A code stops working after 5 wrong tries. Request a new email.",
    }


def test_wrong_codes_do_not_disable_the_link(api_client, request_sign_in_mail):
    mail = request_sign_in_mail()
    post_wrong_codes(api_client, 5)

    assert post_verify(api_client, mail.build_request("token")).status_code == 200


def test_new_code_works_after_the_previous_one_was_disabled(api_client, request_sign_in_mail):
    request_sign_in_mail()
    post_wrong_codes(api_client, 5)

    assert post_verify(api_client, request_sign_in_mail().build_request("code")).status_code == 200


def test_wrong_code_gets_the_same_response_for_an_unknown_address(api_client, owner, request_sign_in_mail):
    request_sign_in_mail(owner.email)

    assert post_wrong_code(api_client, owner.email).json() == post_wrong_code(api_client, "unknown@example.com").json()


@pytest.mark.parametrize("credentials", [{}, {"token": "a", "code": "b"}])
def test_exactly_one_credential_is_required(api_client, credentials):
    response = post_verify(api_client, {"email": "owner@example.com", **credentials})

    assert response.json()["fields"] == {"code": ["Send exactly one of code and token."]}


@pytest.mark.django_db(transaction=True)
@for_each_credential
def test_credential_verified_concurrently_signs_in_once(request_sign_in_mail, credential_name):
    body = request_sign_in_mail().build_request(credential_name)

    responses = run_concurrently([partial(post_verify, APIClient(), body) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_get_five_attempts(request_sign_in_mail):
    request_sign_in_mail()

    responses = run_concurrently([partial(post_wrong_code, APIClient()) for _ in range(8)])

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 3
