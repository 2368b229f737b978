from alerts.push_client import PushMessage
from dev.push import OutboxPushClient
from test.accounts.sign_in_mail import parse_sign_in_mail


def test_dev_session_signs_in_to_the_existing_account(api_client, owner):
    assert api_client.post("/dev/sessions", {"email": owner.email}).json()["accountId"] == str(owner.id)


def test_dev_mail_returns_the_latest_message(api_client, settings, django_capture_on_commit_callbacks):
    settings.EMAIL_BACKEND = "dev.mail.InboxEmailBackend"
    with django_capture_on_commit_callbacks(execute=True):
        api_client.post("/auth/email", {"email": "inbox@example.com"})

    body = api_client.get("/dev/mail", {"email": "inbox@example.com"}).json()["body"]

    assert parse_sign_in_mail(body).email == "inbox@example.com"


def test_dev_mail_is_not_found_without_a_message(api_client):
    assert api_client.get("/dev/mail", {"email": "nobody@example.com"}).status_code == 404


def test_admin_static_files_are_served(api_client):
    assert api_client.head("/static/admin/css/base.css").status_code == 200


def test_any_host_header_is_accepted(api_client):
    assert api_client.get("/health", HTTP_HOST="192.0.2.7:8000").status_code == 200


def test_dev_pushes_returns_a_push_once(api_client):
    push = {"title": "Coach change", "body": "New head coach.", "data": {}}
    OutboxPushClient().send_message(PushMessage(**push), ["preview"])

    responses = [api_client.post("/dev/pushes?token=preview"), api_client.post("/dev/pushes?token=preview")]

    assert [response.json()["results"] for response in responses] == [[push], []]
