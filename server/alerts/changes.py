"""Turns staff changes into unpublished alerts for a maintainer to review."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils.text import Truncator, capfirst

from alerts.models import CoachChangeAlert
from core.limits import MAX_TEXT_LENGTH
from directory.models import StaffMember, StaffRole


@transaction.atomic
def record_staff_changes(
    *, departed: Sequence[StaffMember], joined: Sequence[StaffMember], promoted: Sequence[StaffMember] = ()
) -> list[CoachChangeAlert]:
    """Create and return the alerts for staff changes that are already saved.

    `departed` became inactive, `joined` became active, and `promoted` moved into the head or recruiting role.
    """
    reactivated_ids = _delete_unpublished_departures(joined)
    arrivals = [member for member in _filter_announced_arrivals(joined) if member.pk not in reactivated_ids]
    unreplaced: defaultdict[tuple[str, str], list[StaffMember]] = defaultdict(list)
    for member in departed:
        unreplaced[member.program_id, member.role].append(member)

    alerts = []
    for member in [*arrivals, *promoted]:
        predecessors = unreplaced[member.program_id, member.role]
        predecessor = predecessors.pop() if predecessors else None
        alerts.append(build_arrival_alert(member, predecessor=predecessor, is_promotion=member in promoted))
    alerts += [build_departure_alert(member) for members in unreplaced.values() for member in members]
    return CoachChangeAlert.objects.bulk_create(alerts)


def _delete_unpublished_departures(joined: Sequence[StaffMember]) -> set[UUID]:
    """Undo the alerts of deactivations that were reverted before publication, and return those staff members' ids."""
    alerts = CoachChangeAlert.objects.filter(published_at=None, old_staff__in=joined, new_staff=None)
    staff_ids = set(alerts.values_list("old_staff_id", flat=True))
    alerts.delete()
    return staff_ids


def _filter_announced_arrivals(joined: Sequence[StaffMember]) -> list[StaffMember]:
    """Keep head and recruiting coaches, except at a program whose first staff list this is."""
    earlier_staff = StaffMember.objects.filter(program_id__in={member.program_id for member in joined}).exclude(
        pk__in=[member.pk for member in joined]
    )
    staffed_program_ids = set(earlier_staff.values_list("program_id", flat=True))
    return [member for member in joined if member.role != StaffRole.OTHER and member.program_id in staffed_program_ids]


def build_arrival_alert(
    member: StaffMember, *, predecessor: StaffMember | None = None, is_promotion: bool = False
) -> CoachChangeAlert:
    if predecessor:
        message = f"{member.name} replaces {predecessor.name.removesuffix('.')}."
    else:
        message = f"{member.name} has moved into the role." if is_promotion else f"{member.name} has joined the staff."
    return CoachChangeAlert(
        program_id=member.program_id,
        old_staff=predecessor,
        new_staff=member,
        title=_format_title("new {}", member),
        message=message,
    )


def build_departure_alert(member: StaffMember) -> CoachChangeAlert:
    return CoachChangeAlert(
        program_id=member.program_id,
        old_staff=member,
        title=_format_title("{} left", member),
        message=f"{member.name} is no longer on staff.",
    )


def _format_title(template: str, member: StaffMember) -> str:
    """Insert the job title of `member` into `template` in sentence case. Acronyms keep their case."""
    job_title = " ".join(word.lower() if word.istitle() else word for word in member.title.split())
    return Truncator(capfirst(template.format(job_title or "coach"))).chars(MAX_TEXT_LENGTH)
