from datetime import date, timedelta
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Func, IntegerField, Prefetch, QuerySet, Value
from django.utils import timezone

from directory.models import Event, Program, StaffMember, StaffRole
from directory.search import SUMMARY_FIELD_NAMES

MAX_OFFSET_BEHIND_UTC = timedelta(hours=12)
ROLE_POSITION = Func(Value(StaffRole.values), "role", function="array_position", output_field=IntegerField())


def get_earliest_current_date() -> date:
    """Return today's date in the westernmost time zone, so that no player loses an event during its last day."""
    return (timezone.now() - MAX_OFFSET_BEHIND_UTC).date()


def get_program_details() -> QuerySet[Program]:
    """Return all programs, inactive ones included, with `current_staff` and `upcoming_events` prefetched."""
    staff = StaffMember.objects.filter(active=True).order_by(ROLE_POSITION, "name", "id")
    events = Event.objects.filter(active=True, end_date__gte=get_earliest_current_date())
    return Program.objects.only(*SUMMARY_FIELD_NAMES).prefetch_related(
        Prefetch("staff", staff, to_attr="current_staff"),
        Prefetch("events", events.order_by("start_date", "name", "id"), to_attr="upcoming_events"),
    )


def get_filter_options() -> dict[str, Any]:
    programs = Program.objects.filter(active=True)
    conferences = (
        programs.exclude(conference="")
        .values("conference")
        .annotate(
            divisions=ArrayAgg("division", distinct=True, order_by="division"),
            states=ArrayAgg("state", distinct=True, order_by="state"),
        )
        .order_by("conference")
    )
    return {"states": programs.values_list("state", flat=True).distinct().order_by("state"), "conferences": conferences}
