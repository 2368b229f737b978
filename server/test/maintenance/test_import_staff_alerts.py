from datetime import date

import pytest

from alerts.models import CoachChangeAlert
from directory.models import StaffMember
from maintenance.staff_import import import_staff
from test.directory.factories import StaffMemberFactory
from test.tables.importing import import_lines

pytestmark = pytest.mark.usefixtures("program")

HEAD_COACH = "John Smith,Head Coach,jsmith@example.edu"


def import_coaches(*coaches):
    return import_lines(import_staff, "program,name,title,email,started_at", *(f"lake-tx,{coach}" for coach in coaches))


def list_alerts():
    """Return the names of the coach who left and the coach who joined, for each unpublished alert."""
    return list(CoachChangeAlert.objects.filter(published_at=None).values_list("old_staff__name", "new_staff__name"))


def test_first_staff_load_creates_no_alert():
    import_coaches(HEAD_COACH, "Pat Lee,Recruiting Coordinator")

    assert list_alerts() == []


@pytest.mark.usefixtures("head_coach")
def test_repeated_import_creates_no_second_alert():
    import_coaches("Pat Lee,Head Coach")
    import_coaches("Pat Lee,Head Coach")

    assert len(list_alerts()) == 1


@pytest.mark.usefixtures("head_coach")
@pytest.mark.parametrize(
    "coach",
    [
        "Jon Smith,Head Coach",
        "John Smyth,Head Coach,jsmyth@example.edu",
        "JOHN SMÍTH,Head Coach",
        "John A. Smith,Head Coach",
        '"Smith, John",Head Coach',
        '"Smith, Jon",Head Coach',
        '"John Smith, Jr.",Head Coach',
        "Smith John,Head Coach",
        "Johnny Smith,Head Coach",
        "Jack Smith,Head Coach,jsmith@example.edu",
        "John Smith,Head Baseball Coach,coach@example.edu",
    ],
)
def test_correction_creates_no_alert(coach):
    import_coaches(coach)

    assert list_alerts() == []


def test_corrected_spelling_keeps_the_id(head_coach):
    import_coaches("Jon Smith,Head Coach")

    assert StaffMember.objects.values_list("id", "name").get() == (head_coach.id, "Jon Smith")


@pytest.mark.usefixtures("head_coach")
@pytest.mark.parametrize(
    ("name", "email"), [("Pat Lee", ""), ("Mark Smith", ""), ("John Carter", ""), ("Pat Lee", "jsmith@example.edu")]
)
def test_replacement_creates_one_alert(name, email):
    import_coaches(f"{name},Head Coach,{email}")

    assert list_alerts() == [("John Smith", name)]


@pytest.mark.parametrize(
    ("old_name", "new_name"),
    [("John Johnson", "Mark Johnson"), ("Rob Roberts", "Rob Carter"), ("Will Johnson", "John Williams")],
)
def test_first_name_that_starts_a_surname_does_not_hide_a_replacement(old_name, new_name):
    import_coaches(f"{old_name},Head Coach")

    import_coaches(f"{new_name},Head Coach")

    assert list_alerts() == [(old_name, new_name)]


def test_team_email_address_does_not_hide_a_replacement():
    import_coaches("John Smith,Head Coach,baseball@example.edu")

    import_coaches("John Carter,Head Coach,baseball@example.edu")

    assert list_alerts() == [("John Smith", "John Carter")]


def test_similar_name_with_another_start_date_is_a_replacement(program):
    StaffMemberFactory(program=program, name="John Smith", role="head", started_at=date(1999, 7, 1))

    import_coaches("John Smith Jr.,Head Coach,,2026-07-01")

    assert list_alerts() == [("John Smith", "John Smith Jr.")]


@pytest.mark.usefixtures("head_coach")
def test_similar_name_beside_the_original_is_a_new_coach():
    import_coaches("Jon Smith,Recruiting Coordinator", HEAD_COACH)

    assert list_alerts() == [(None, "Jon Smith")]


@pytest.mark.usefixtures("head_coach")
def test_new_assistant_creates_no_alert():
    import_coaches(HEAD_COACH, "Pat Lee,Pitching Coach")

    assert list_alerts() == []


def test_departed_assistant_creates_an_alert():
    import_coaches(HEAD_COACH, "Pat Lee,Pitching Coach")

    import_coaches(HEAD_COACH)

    assert list_alerts() == [("Pat Lee", None)]


def test_promotion_to_head_coach_creates_an_alert():
    import_coaches(HEAD_COACH, "Pat Lee,Pitching Coach")

    import_coaches("Pat Lee,Head Coach")

    assert list_alerts() == [("John Smith", "Pat Lee")]
