"""Two published alerts for schools in the demo player's pipeline, and one that waits for review in the admin."""

import uuid
from datetime import timedelta

from django.utils import timezone

from alerts.changes import build_arrival_alert, build_departure_alert
from alerts.models import CoachChangeAlert
from dev.sample_directory import ID_NAMESPACE
from directory.models import StaffMember, StaffRole

# The demo player's contact logs and alert reads refer to these ids.
DEPARTED_COACH_ID = uuid.UUID("5a1e0000-0000-4000-8000-000000000001")
READ_ALERT_ID = uuid.UUID("5a1e0000-0000-4000-8000-000000000002")


def seed_sample_alerts() -> None:
    now = timezone.now()
    new_coach = StaffMember.objects.filter(program_id="angelo-state-university-tx", role=StaffRole.RECRUITING).first()
    if new_coach:
        arrival = build_arrival_alert(new_coach)
        arrival.id = uuid.uuid5(ID_NAMESPACE, "alerts/arrival")
        arrival.published_at = now - timedelta(hours=2)
        save_with_publication_time(arrival)

    departure = build_departure_alert(
        create_departed_coach(DEPARTED_COACH_ID, program_id="west-texas-am-university-tx", name="Lee Sycamore")
    )
    departure.id = READ_ALERT_ID
    departure.published_at = now - timedelta(days=28)
    save_with_publication_time(departure)

    coach_id = uuid.uuid5(ID_NAMESPACE, "alerts/unpublished/coach")
    unpublished = build_departure_alert(
        create_departed_coach(coach_id, program_id="university-of-texas-at-tyler-tx", name="Drew Juniper")
    )
    unpublished.id = uuid.uuid5(ID_NAMESPACE, "alerts/unpublished")
    CoachChangeAlert.objects.bulk_create([unpublished], ignore_conflicts=True)


def create_departed_coach(coach_id: uuid.UUID, *, program_id: str, name: str) -> StaffMember:
    fields = {"program_id": program_id, "name": name, "title": "Pitching Coach", "role": StaffRole.OTHER}
    return StaffMember.objects.get_or_create(id=coach_id, defaults={**fields, "active": False})[0]


def save_with_publication_time(alert: CoachChangeAlert) -> None:
    """Insert `alert`, or move the stored one's `published_at`, so that its age is the same on every start."""
    CoachChangeAlert.objects.bulk_create(
        [alert], update_conflicts=True, unique_fields=["id"], update_fields=["published_at"]
    )
