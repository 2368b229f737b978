from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from directory.models import Division, Event, EventKind, Program, StaffMember, StaffRole


class ProgramFactory(DjangoModelFactory):
    class Meta:
        model = Program

    id = factory.Sequence(lambda index: f"program-{index}")
    short_name = factory.Sequence(lambda index: f"Example {index}")
    name = factory.LazyAttribute(lambda program: f"{program.short_name} University")
    division = Division.D2
    conference = "Lone Star Conference"
    city = "Springfield"
    state = "TX"
    public = True


class StaffMemberFactory(DjangoModelFactory):
    class Meta:
        model = StaffMember

    program = factory.SubFactory(ProgramFactory)
    name = factory.Sequence(lambda index: f"Coach {index}")
    title = "Assistant Coach"
    role = StaffRole.OTHER


class EventFactory(DjangoModelFactory):
    class Meta:
        model = Event

    program = factory.SubFactory(ProgramFactory)
    kind = EventKind.CAMP
    name = "Prospect Camp"
    start_date = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=30))
    end_date = factory.SelfAttribute("start_date")
