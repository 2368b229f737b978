from datetime import timedelta

from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.deletion import purge_account
from accounts.models import Session, SignInToken, User
from accounts.sign_in_mail import deliver_sign_in_email, get_unsent_tokens

# Longer than the rate limit's window, and long enough for a late tap to be answered with "expired".
SIGN_IN_TOKEN_RETENTION = timedelta(days=1)


@shared_task
def send_sign_in_email(*, sign_in_token_id: int) -> None:
    deliver_sign_in_email(sign_in_token_id=sign_in_token_id)


@shared_task
def send_pending_sign_in_emails() -> None:
    """Send the emails that a broker or SMTP outage left unsent."""
    for sign_in_token_id in get_unsent_tokens().order_by("id").values_list("id", flat=True):
        deliver_sign_in_email(sign_in_token_id=sign_in_token_id)


@shared_task
def purge_deleted_accounts() -> None:
    for user in User.objects.filter(deleted_at__isnull=False):
        purge_account(user=user)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    Session.objects.filter(expires_at__lte=now).delete()
    SignInToken.objects.filter(created_at__lte=now - SIGN_IN_TOKEN_RETENTION).delete()
    call_command("clearsessions")
