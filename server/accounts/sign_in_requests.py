import math
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework import status

from accounts.models import SignInToken
from accounts.sign_in_codes import SIGN_IN_LIFETIME
from accounts.tasks import send_sign_in_email
from core.errors import ApiError
from core.limits import MAX_SIGN_IN_EMAILS_PER_ADDRESS, MAX_SIGN_IN_EMAILS_PER_IP_ADDRESS
from core.locks import acquire_transaction_lock
from core.task_queue import enqueue_on_commit

RATE_LIMIT_WINDOW = timedelta(hours=1)


@transaction.atomic
def request_sign_in_email(*, email: str, ip_address: str) -> None:
    """Queue a sign-in email. No account is looked up, so the outcome cannot reveal whether one exists."""
    ip_address_hash = salted_hmac("sign-in-ip-address", ip_address, algorithm="sha256").hexdigest()
    acquire_transaction_lock(f"sign-in-email:{email}")
    _check_rate_limit(SignInToken.objects.filter(email=email), MAX_SIGN_IN_EMAILS_PER_ADDRESS, "address")
    _check_rate_limit(
        SignInToken.objects.filter(ip_address_hash=ip_address_hash), MAX_SIGN_IN_EMAILS_PER_IP_ADDRESS, "network"
    )
    sign_in_token = SignInToken.objects.create(
        email=email, ip_address_hash=ip_address_hash, expires_at=timezone.now() + SIGN_IN_LIFETIME
    )
    enqueue_on_commit(send_sign_in_email, sign_in_token_id=sign_in_token.id)


def _check_rate_limit(tokens: QuerySet[SignInToken], limit: int, scope_label: str) -> None:
    window_start = timezone.now() - RATE_LIMIT_WINDOW
    request_times = list(tokens.filter(created_at__gt=window_start).values_list("created_at", flat=True))
    if len(request_times) < limit:
        return
    retry_after_seconds = (min(request_times) - window_start).total_seconds()
    minutes = math.ceil(retry_after_seconds / 60)
    raise ApiError(
        status_code=status.HTTP_429_TOO_MANY_REQUESTS,
        code="sign_in_rate_limited",
        message=(
            f"This {scope_label} has reached the limit of {limit} sign-in emails an hour. "
            f"Try again in {minutes} minute{pluralize(minutes)}."
        ),
        retry_after_seconds=retry_after_seconds,
    )
