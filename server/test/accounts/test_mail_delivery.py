from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from accounts.models import SignInToken
from accounts.tasks import send_pending_sign_in_emails, send_sign_in_email

EMAIL = "owner@example.com"


@pytest.fixture
def sign_in_token_id(api_client):
    """Request an email whose task is lost: the test's transaction never commits, so nothing is enqueued."""
    api_client.post("/auth/email", {"email": EMAIL})
    return SignInToken.objects.get().id


def fail_delivery(sign_in_token_id, error):
    with patch("accounts.sign_in_mail.send_mail", side_effect=error):
        send_sign_in_email(sign_in_token_id=sign_in_token_id)


def test_repeated_task_sends_one_email(sign_in_token_id, mailoutbox):
    send_sign_in_email(sign_in_token_id=sign_in_token_id)
    send_sign_in_email(sign_in_token_id=sign_in_token_id)

    assert len(mailoutbox) == 1


def test_periodic_task_sends_an_email_whose_task_was_lost(sign_in_token_id, mailoutbox):
    send_pending_sign_in_emails()

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_periodic_task_skips_an_expired_request(sign_in_token_id, mailoutbox, clock):
    clock.shift(timedelta(minutes=15))

    send_pending_sign_in_emails()

    assert mailoutbox == []


@pytest.mark.parametrize("error", [ConnectionRefusedError(), SMTPRecipientsRefused({EMAIL: (450, b"Try later")})])
def test_temporary_failure_is_retried(sign_in_token_id, mailoutbox, error):
    fail_delivery(sign_in_token_id, error)

    send_pending_sign_in_emails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("error", [ValueError(), SMTPRecipientsRefused({EMAIL: (550, b"No such user")})])
def test_undeliverable_address_is_not_retried(sign_in_token_id, mailoutbox, error):
    fail_delivery(sign_in_token_id, error)

    send_pending_sign_in_emails()

    assert mailoutbox == []


def test_failure_is_logged_without_the_address(sign_in_token_id, caplog):
    fail_delivery(sign_in_token_id, SMTPRecipientsRefused({EMAIL: (550, b"No such user")}))

    assert caplog.messages == [f"Sign-in email {sign_in_token_id} was not sent: SMTPRecipientsRefused"]
