from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from django.db.models import F
from django.utils import timezone
from rest_framework import status

from accounts.models import User
from core.errors import ApiError
from drafting.models import DraftUsage

DAILY_DRAFT_LIMIT = 30


@dataclass(frozen=True)
class Quota:
    limit: int
    remaining: int
    resets_at: datetime


def get_utc_today() -> date:
    return timezone.now().astimezone(UTC).date()


def get_quota(*, user: User) -> Quota:
    today = get_utc_today()
    usage = DraftUsage.objects.filter(user=user, day=today).first()
    return Quota(
        limit=DAILY_DRAFT_LIMIT,
        remaining=DAILY_DRAFT_LIMIT - (usage.draft_count if usage else 0),
        resets_at=datetime.combine(today + timedelta(days=1), time.min, tzinfo=UTC),
    )


@contextmanager
def reserve_draft(*, user: User) -> Iterator[None]:
    """Count one draft before the block runs, and take the count back if the block raises.

    Each step is one conditional UPDATE, so concurrent requests cannot exceed the limit and no lock is held while the
    model works.
    """
    today = get_utc_today()
    DraftUsage.objects.get_or_create(user=user, defaults={"day": today})
    usage = DraftUsage.objects.filter(user=user)
    usage.filter(day__lt=today).update(day=today, draft_count=0)
    if not usage.filter(draft_count__lt=DAILY_DRAFT_LIMIT).update(draft_count=F("draft_count") + 1):
        raise ApiError(
            status_code=status.HTTP_429_TOO_MANY_REQUESTS,
            code="draft_limit_reached",
            message=f"The limit of {DAILY_DRAFT_LIMIT} drafts per UTC day is reached.",
        )
    try:
        yield
    except Exception:
        usage.filter(day=today).update(draft_count=F("draft_count") - 1)
        raise
