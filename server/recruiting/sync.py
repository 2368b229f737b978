from dataclasses import dataclass

from django.conf import settings
from django.db import transaction

from accounts.models import User
from accounts.sessions import AccountDeletedError
from live.notifications import notify_records_changed
from recruiting.pull import Page, pull_page, pull_page_after_push
from recruiting.push import push_changes
from recruiting.records import Change, Rejection


@dataclass(frozen=True)
class SyncRequest:
    cursor: int
    epoch: str | None
    changes: list[Change]
    rejections: list[Rejection]


@dataclass(frozen=True)
class SyncResult:
    page: Page
    rejections: list[Rejection]


def sync_account(*, user: User, request: SyncRequest) -> SyncResult:
    """Store a device's changes and return the next page, with the stored winner of each change that lost."""
    cursor = _get_start_cursor(user, request)
    if not request.changes:
        return SyncResult(page=pull_page(user=user, cursor=cursor), rejections=request.rejections)

    with transaction.atomic():
        locked_user = _lock_user(user)
        resolution = push_changes(locked_user=locked_user, changes=request.changes)
        page = pull_page_after_push(user=locked_user, cursor=cursor, resolution=resolution)
        if resolution.accepted_changes:
            notify_records_changed(user_id=user.id)
    return SyncResult(page=page, rejections=request.rejections + resolution.rejections)


def _get_start_cursor(user: User, request: SyncRequest) -> int:
    """Return 0 for a cursor that was issued before the database was restored from a backup."""
    is_current = request.epoch in (None, settings.SYNC_EPOCH) and request.cursor <= user.sync_version
    return request.cursor if is_current else 0


def _lock_user(user: User) -> User:
    """Serialize the account's writes, so that versions become visible in increasing order."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user.id, deleted_at=None)
    except User.DoesNotExist:
        raise AccountDeletedError from None
