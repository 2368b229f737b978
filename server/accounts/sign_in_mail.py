import logging
import secrets
from smtplib import SMTPRecipientsRefused
from urllib.parse import quote, urlencode

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from accounts.models import SignInToken
from accounts.sessions import hash_token
from accounts.sign_in_codes import SIGN_IN_LIFETIME_MINUTES, generate_code, hash_code

logger = logging.getLogger(__name__)

LINK_TOKEN_BYTES = 16
FIRST_PERMANENT_SMTP_STATUS = 500


def get_unsent_tokens() -> QuerySet[SignInToken]:
    return SignInToken.objects.filter(sent_at=None, expires_at__gt=timezone.now())


@transaction.atomic
def deliver_sign_in_email(*, sign_in_token_id: int) -> None:
    """Send the email unless it was sent already. After a temporary failure the row stays unsent, for a retry.

    The link token and the code are generated here so that they never pass through the broker.
    """
    sign_in_token = get_unsent_tokens().select_for_update(skip_locked=True).filter(id=sign_in_token_id).first()
    if sign_in_token is None:
        return

    link_token = secrets.token_urlsafe(LINK_TOKEN_BYTES)
    code = generate_code()
    try:
        _send_message(sign_in_token.email, link_token, code)
    except (OSError, ValueError) as error:
        # Only the type is logged, because an SMTP error quotes the address.
        logger.warning("Sign-in email %d was not sent: %s", sign_in_token.id, type(error).__name__)
        if _is_address_undeliverable(error):
            sign_in_token.expires_at = timezone.now()
    else:
        sign_in_token.token_hash = hash_token(link_token)
        sign_in_token.code_hash = hash_code(code)
        sign_in_token.sent_at = timezone.now()
    sign_in_token.save()


def _is_address_undeliverable(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(status >= FIRST_PERMANENT_SMTP_STATUS for status, _ in error.recipients.values())
    # Django raises ValueError for an address that cannot be encoded in a header.
    return not isinstance(error, OSError)


def _send_message(email: str, link_token: str, code: str) -> None:
    # A fragment is never sent to a server, so the token stays out of access logs.
    fragment = urlencode({"token": link_token, "email": email}, quote_via=quote)
    context = {
        "link": f"{settings.PUBLIC_URL}{reverse('sign-in-link')}#{fragment}",
        "code": code,
        "email": email,
        "lifetime_minutes": SIGN_IN_LIFETIME_MINUTES,
    }
    send_mail(
        subject="Sign in to Leadoff",
        message=render_to_string("accounts/sign_in_email.txt", context),
        html_message=render_to_string("accounts/sign_in_email.html", context),
        from_email=None,
        recipient_list=[email],
    )
