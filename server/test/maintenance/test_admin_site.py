import pytest
from django.contrib import admin
from pytest_django.asserts import assertContains

from directory.models import Program
from test.directory.factories import EventFactory, ProgramFactory, StaffMemberFactory

PROGRAMS_URL = "/admin/directory/program"


def test_registers_no_model_of_player_data():
    assert {model._meta.label for model in admin.site._registry if model._meta.app_label != "stats"} == {
        "accounts.Maintainer",
        "alerts.CoachChangeAlert",
        "directory.Event",
        "directory.Program",
        "directory.StaffMember",
        "maintenance.Upload",
    }


@pytest.mark.usefixtures("head_coach")
def test_overview_counts_the_programs_without_active_staff(admin_client):
    StaffMemberFactory(active=False)
    ProgramFactory()

    assertContains(admin_client.get("/admin/"), "<strong>2</strong> Without staff")


@pytest.mark.parametrize("text", ["saint marys", "marys-tx"])
def test_searches_programs_by_name_or_slug(admin_client, text):
    program = ProgramFactory(id="marys-tx", short_name="St. Mary's")
    ProgramFactory()

    response = admin_client.get(f"{PROGRAMS_URL}/", {"q": text})

    assert list(response.context["cl"].result_list) == [program]


def test_searches_staff_by_school(admin_client, head_coach):
    StaffMemberFactory()

    response = admin_client.get("/admin/directory/staffmember/", {"q": "lake"})

    assert list(response.context["cl"].result_list) == [head_coach]


def test_searches_events_by_school(admin_client, program):
    event = EventFactory(program=program)
    EventFactory()

    response = admin_client.get("/admin/directory/event/", {"q": "lake", "date": "upcoming"})

    assert list(response.context["cl"].result_list) == [event]


def test_refuses_to_delete_a_program(admin_client, program):
    admin_client.post(f"{PROGRAMS_URL}/{program.id}/delete/", {"post": "yes"})

    assert Program.objects.exists()


def test_rejects_an_event_that_ends_before_it_starts(admin_client, program):
    fields = {
        "program": program.id,
        "kind": "camp",
        "name": "Camp",
        "start_date": "2027-06-12",
        "end_date": "2027-06-11",
    }

    assertContains(admin_client.post("/admin/directory/event/add/", fields), "before the start date")
