import pytest

from alerts.changes import record_staff_changes
from alerts.models import CoachChangeAlert
from directory.models import StaffRole
from test.alerts.factories import AlertFactory
from test.directory.factories import StaffMemberFactory


@pytest.fixture
def head_coach(program):
    return StaffMemberFactory(program=program, name="Pat Example", title="Head Coach", role=StaffRole.HEAD)


def list_alert_texts():
    return list(CoachChangeAlert.objects.order_by("title").values_list("title", "message"))


def test_departure_creates_alert(head_coach):
    record_staff_changes(departed=[head_coach], joined=[])

    assert list_alert_texts() == [("Head coach left", "Pat Example is no longer on staff.")]


def test_new_alert_is_unpublished(head_coach):
    record_staff_changes(departed=[head_coach], joined=[])

    assert CoachChangeAlert.objects.get().published_at is None


def test_new_recruiting_coach_creates_alert(program, head_coach):
    coach = StaffMemberFactory(program=program, name="Sam Sample", title="Recruiting Coordinator", role="recruiting")

    record_staff_changes(departed=[], joined=[coach])

    assert list_alert_texts() == [("New recruiting coordinator", "Sam Sample has joined the staff.")]


def test_new_assistant_creates_no_alert(program, head_coach):
    record_staff_changes(departed=[], joined=[StaffMemberFactory(program=program, role=StaffRole.OTHER)])

    assert list_alert_texts() == []


def test_first_staff_load_creates_no_alert(head_coach):
    record_staff_changes(departed=[], joined=[head_coach])

    assert list_alert_texts() == []


def test_replacement_creates_one_alert(program, head_coach):
    successor = StaffMemberFactory(program=program, name="Sam Sample", title="Head Coach", role=StaffRole.HEAD)

    record_staff_changes(departed=[head_coach], joined=[successor])

    assert list_alert_texts() == [("New head coach", "Sam Sample replaces Pat Example.")]


def test_promotion_creates_alert(head_coach):
    record_staff_changes(departed=[], joined=[], promoted=[head_coach])

    assert list_alert_texts() == [("New head coach", "Pat Example has moved into the role.")]


def test_changes_at_different_programs_are_not_paired(head_coach):
    other_head_coach = StaffMemberFactory(program=StaffMemberFactory().program, role=StaffRole.HEAD)

    assert len(record_staff_changes(departed=[head_coach], joined=[other_head_coach])) == 2


def test_reactivation_deletes_unpublished_departure(program, head_coach):
    StaffMemberFactory(program=program)
    record_staff_changes(departed=[head_coach], joined=[])

    record_staff_changes(departed=[], joined=[head_coach])

    assert list_alert_texts() == []


def test_reactivation_keeps_published_departure(program, head_coach):
    alert = AlertFactory(program=program, old_staff=head_coach, is_published=True)

    record_staff_changes(departed=[], joined=[head_coach])

    assert CoachChangeAlert.objects.contains(alert)


@pytest.mark.parametrize(
    ("job_title", "expected"),
    [("Director of NIL", "Director of NIL left"), ("x" * 200, "X" + "x" * 198 + "…")],
    ids=["acronym", "longest"],
)
def test_title_is_formatted(program, job_title, expected):
    record_staff_changes(departed=[StaffMemberFactory(program=program, title=job_title)], joined=[])

    assert CoachChangeAlert.objects.get().title == expected
