import pytest
from pytest_django.asserts import assertContains

from alerts.models import CoachChangeAlert
from directory.models import StaffMember

STAFF_URL = "/admin/directory/staffmember"
HEAD_COACH = {"name": "John Smith", "title": "Head Coach", "role": "head", "active": True}
RECRUITER = {"name": "Pat Lee", "title": "Recruiting Coordinator", "role": "recruiting", "active": True}


def post_program(client, *, staff=(), **fields):
    form_data = {
        "name": "Lake College",
        "short_name": "Lake",
        "division": "D2",
        "city": "Austin",
        "state": "TX",
        "active": True,
    }
    form_data["staff-TOTAL_FORMS"] = len(staff)
    form_data["staff-INITIAL_FORMS"] = sum("id" in member for member in staff)
    for index, member in enumerate(staff):
        form_data |= {f"staff-{index}-{name}": value for name, value in member.items()}
    return client.post("/admin/directory/program/lake-tx/change/", form_data | fields)


def test_deactivating_a_coach_creates_an_unpublished_alert(admin_client, head_coach):
    admin_client.post(f"{STAFF_URL}/{head_coach.id}/change/", {**HEAD_COACH, "active": False})

    assert CoachChangeAlert.objects.get(published_at=None).old_staff == head_coach


def test_links_to_the_new_alert(admin_client, head_coach):
    page = admin_client.post(f"{STAFF_URL}/{head_coach.id}/change/", {**HEAD_COACH, "active": False}, follow=True)

    assertContains(page, f"/admin/alerts/coachchangealert/{CoachChangeAlert.objects.get().pk}/change/")


@pytest.mark.usefixtures("head_coach")
def test_adding_a_recruiting_coach_creates_an_alert(admin_client):
    admin_client.post(f"{STAFF_URL}/add/", {**RECRUITER, "program": "lake-tx"})

    assert CoachChangeAlert.objects.get().new_staff.name == "Pat Lee"


def test_correcting_a_name_creates_no_alert(admin_client, head_coach):
    admin_client.post(f"{STAFF_URL}/{head_coach.id}/change/", {**HEAD_COACH, "name": "Jon Smith"})

    assert (StaffMember.objects.get().name, CoachChangeAlert.objects.count()) == ("Jon Smith", 0)


def test_warns_when_a_coach_is_renamed_to_another_person(admin_client, head_coach):
    page = admin_client.post(f"{STAFF_URL}/{head_coach.id}/change/", {**HEAD_COACH, "name": "Pat Lee"}, follow=True)

    assertContains(page, "John Smith was renamed to Pat Lee, which creates no alert.")


@pytest.mark.usefixtures("program")
def test_first_staff_on_the_program_page_creates_no_alert(admin_client):
    post_program(admin_client, staff=[HEAD_COACH, RECRUITER])

    assert (StaffMember.objects.count(), CoachChangeAlert.objects.count()) == (2, 0)


def test_replacement_on_the_program_page_creates_one_alert(admin_client, head_coach):
    post_program(
        admin_client, staff=[{**HEAD_COACH, "id": head_coach.id, "active": False}, {**HEAD_COACH, "name": "Pat Lee"}]
    )

    assert CoachChangeAlert.objects.values_list("old_staff__name", "new_staff__name").get() == ("John Smith", "Pat Lee")


@pytest.mark.usefixtures("program")
def test_new_alias_is_searchable(admin_client, owner_client):
    post_program(admin_client, aliases="LCU\r\nLakeside, Austin")

    assert owner_client.get("/programs", {"q": "lakeside"}).json()["count"] == 1
