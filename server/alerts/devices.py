from django.db import transaction

from accounts.models import Session
from accounts.sessions import SessionExpiredError
from alerts.models import Device


@transaction.atomic
def register_device(*, session: Session, push_token: str) -> None:
    """Make `push_token` the only token of `session`, taking it from any earlier session on the same phone."""
    if not Session.objects.select_for_update().filter(pk=session.pk).exists():
        raise SessionExpiredError
    Device.objects.filter(session=session).exclude(push_token=push_token).delete()
    # An upsert keeps the row's id, which a publication in progress uses as its cursor.
    Device.objects.bulk_create(
        [Device(session=session, push_token=push_token)],
        update_conflicts=True,
        unique_fields=["push_token"],
        update_fields=["session", "registered_at"],
    )


def unregister_device(*, session: Session) -> None:
    Device.objects.filter(session=session).delete()
