from collections.abc import Sequence

from django.db import transaction

from alerts.changes import record_staff_changes
from alerts.models import CoachChangeAlert
from directory.models import StaffMember, StaffRole
from tables.upsert import upsert_instances


@transaction.atomic
def save_staff(*, members: Sequence[StaffMember]) -> list[CoachChangeAlert]:
    """Save new and edited `members`, and return the unpublished alerts for the coaching changes among them."""
    stored_members = StaffMember.objects.select_for_update().filter(id__in=[member.id for member in members])
    previous_roles = dict(stored_members.filter(active=True).values_list("id", "role"))
    upsert_instances(StaffMember, members)

    departed, joined, promoted = [], [], []
    for member in members:
        previous_role = previous_roles.get(member.id)
        if previous_role and not member.active:
            departed.append(member)
        elif member.active and not previous_role:
            joined.append(member)
        elif member.active and member.role not in (previous_role, StaffRole.OTHER):
            promoted.append(member)
    return record_staff_changes(departed=departed, joined=joined, promoted=promoted)
