"""Invented coaches and camps for the real programs, and a login for the admin site."""

import random
import uuid
from datetime import date, timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from accounts.models import Maintainer
from directory.models import Division, Event, EventKind, Program, StaffMember, StaffRole
from directory.search_text import split_words

MAINTAINER_USERNAME = "maintainer"
MAINTAINER_PASSWORD = "leadoff-dev"
ID_NAMESPACE = uuid.UUID("6f1b0c52-6d0e-4c55-9a53-0c1d7b5e2a41")

# These keep School Detail's empty states reachable.
PROGRAMS_WITHOUT_SAMPLES = ("adrian-college-mi", "cisco-college-tx", "doane-university-ne")

FIRST_NAMES = ("Pat", "Sam", "Lee", "Alex", "Chris", "Drew", "Jesse", "Jordan", "Casey", "Robin", "Taylor", "Andrés")
LAST_NAMES = ("Alder", "Birchfield", "Cedarholm", "Del Pino", "Elmore", "Hawthorne", "Larch", "Maplewood", "O'Rowan")
POSITIONS = (
    (StaffRole.HEAD, "Head Coach"),
    (StaffRole.RECRUITING, "Recruiting Coordinator"),
    (StaffRole.OTHER, "Pitching Coach"),
)


def seed_sample_directory() -> None:
    """Give staff to the programs that have none, and events to those that have no upcoming one."""
    today = timezone.localdate()
    programs = Program.objects.exclude(id__in=PROGRAMS_WITHOUT_SAMPLES)
    StaffMember.objects.bulk_create(
        member for program in programs.filter(staff=None) for member in _build_staff(program, today)
    )
    Event.objects.bulk_create(
        event for program in programs.exclude(events__end_date__gte=today) for event in _build_events(program, today)
    )
    Maintainer.objects.get_or_create(
        username=MAINTAINER_USERNAME,
        defaults={"password": lambda: make_password(MAINTAINER_PASSWORD), "is_staff": True, "is_superuser": True},
    )


def _build_staff(program: Program, today: date) -> list[StaffMember]:
    generator = random.Random(program.id)
    positions = POSITIONS[:2] if program.division == Division.JUCO else POSITIONS
    first_names = generator.sample(FIRST_NAMES, len(positions))
    last_names = generator.sample(LAST_NAMES, len(positions))
    staff = []
    for (role, title), first_name, last_name in zip(positions, first_names, last_names, strict=True):
        username = "".join(split_words(first_name[0] + last_name))
        staff.append(
            StaffMember(
                id=uuid.uuid5(ID_NAMESPACE, f"{program.id}/{role}"),
                program=program,
                name=f"{first_name} {last_name}",
                title=title,
                role=role,
                email=f"{username}@example.edu",
                phone="" if role == StaffRole.OTHER else f"(512) 555-01{generator.randrange(100):02}",
                social="" if role == StaffRole.HEAD else f"https://social.example.edu/{username}",
                started_at=today - timedelta(days=generator.randrange(400, 4000)),
            )
        )
    return staff


def _build_events(program: Program, today: date) -> list[Event]:
    generator = random.Random(program.id)
    camp_date = today + timedelta(days=generator.randrange(6, 60))
    showcase_date = today + timedelta(days=generator.randrange(90, 180))
    schedule = (
        (EventKind.CAMP, "Prospect Camp", camp_date, camp_date),
        (EventKind.SHOWCASE, "Elite Showcase", showcase_date, showcase_date + timedelta(days=1)),
    )
    return [
        Event(
            program=program,
            kind=kind,
            name=name,
            start_date=start_date,
            end_date=end_date,
            location=f"{program.city}, {program.state}",
            cost_usd=generator.randrange(75, 325, 25),
            signup_url=f"https://camps.example.edu/{program.id}/{kind}",
        )
        for kind, name, start_date, end_date in schedule
    ]
