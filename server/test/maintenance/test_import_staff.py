from datetime import date

import pytest

from alerts.models import CoachChangeAlert
from directory.models import StaffMember
from maintenance.staff_import import MAX_STAFF_PER_PROGRAM, import_staff
from test.commands import run_command
from test.directory.factories import ProgramFactory, StaffMemberFactory
from test.tables.importing import import_lines, list_import_issues

pytestmark = pytest.mark.usefixtures("program")

HEADER = "program,name,title"
HEAD_COACH_ROW = "lake-tx,John Smith,Head Coach"


def test_command_imports_a_file_that_a_spreadsheet_saved(tmp_path):
    path = tmp_path / "staff.csv"
    lines = [
        "Spring staff;;;",
        ";;;",
        "School;Coach Name;TITLE;Start date",
        "Lake College;José Peña;Head Coach;7/1/2019",
        ";;;",
    ]
    path.write_bytes("\r\n".join(lines).encode("utf-8-sig"))

    run_command("import_staff", path)

    assert StaffMember.objects.values_list("program", "name", "role", "started_at").get() == (
        "lake-tx",
        "José Peña",
        "head",
        date(2019, 7, 1),
    )


@pytest.mark.parametrize(
    ("title", "expected_role"),
    [
        ("Head Baseball Coach", "head"),
        ("Interim Head Coach", "head"),
        ("Associate Head Coach", "other"),
        ("Asst. Head Coach", "other"),
        ("Assistant to the Head Coach", "other"),
        ("Head Athletic Trainer", "other"),
        ("Associate Head Coach/Recruiting Coordinator", "recruiting"),
    ],
)
def test_infers_the_role_from_the_title(title, expected_role):
    import_lines(import_staff, HEADER, f"lake-tx,Pat Lee,{title}")

    assert StaffMember.objects.get().role == expected_role


def test_prefers_the_role_column_to_the_title():
    import_lines(import_staff, f"{HEADER},role", "lake-tx,Pat Lee,Assistant Coach,Recruiting")

    assert StaffMember.objects.get().role == "recruiting"


def test_keeps_the_stored_role_of_an_unchanged_title(program):
    StaffMemberFactory(program=program, name="Pat Lee", title="Assistant Coach", role="recruiting")

    import_lines(import_staff, HEADER, "lake-tx,Pat Lee,Assistant Coach")

    assert StaffMember.objects.get().role == "recruiting"


def test_deactivates_a_coach_whom_the_file_omits(head_coach):
    import_lines(import_staff, HEADER, "lake-tx,Pat Lee,Assistant Coach")

    assert not StaffMember.objects.get(id=head_coach.id).active


def test_keeps_the_staff_of_a_program_that_the_file_omits():
    other_member = StaffMemberFactory()

    import_lines(import_staff, HEADER, HEAD_COACH_ROW)

    assert StaffMember.objects.get(id=other_member.id).active


def test_reactivates_a_returning_coach(program):
    member = StaffMemberFactory(program=program, name="John Smith", active=False)

    import_lines(import_staff, HEADER, HEAD_COACH_ROW)

    assert StaffMember.objects.get(active=True) == member


@pytest.mark.usefixtures("head_coach")
def test_dry_run_lists_what_would_change():
    report = import_lines(import_staff, HEADER, "lake-tx,Pat Lee,Head Coach", dry_run=True)

    assert [(change.action, change.description) for change in report.list_changes()] == [
        ("deactivated", "John Smith (Head Coach) at Lake"),
        ("added", "Pat Lee (Head Coach) at Lake"),
    ]


@pytest.mark.usefixtures("head_coach")
def test_dry_run_creates_no_alert():
    import_lines(import_staff, HEADER, "lake-tx,Pat Lee,Head Coach", dry_run=True)

    assert not CoachChangeAlert.objects.exists()


def test_saves_nothing_if_one_row_is_invalid(head_coach):
    list_import_issues(import_staff, HEADER, "lake-tx,Pat Lee,Head Coach", "lake-tx,Sam Cole,")

    assert StaffMember.objects.get(active=True) == head_coach


@pytest.mark.parametrize(
    ("row", "expected_issue"),
    [
        (
            "lake-txx,Pat Lee,Coach,,",
            'column "program": No program has the slug or name "lake-txx". Did you mean lake-tx?',
        ),
        ("lake-tx,TBA,Coach,,", 'column "name": "TBA" is not a name. Remove the row of a vacant position.'),
        ("lake-tx,JOHN SMITH,Coach,,", 'column "name": "JOHN SMITH" repeats row 2. Remove one of the rows.'),
        ("lake-tx,Pat Lee,Coach,pat@,", 'column "email": "pat@" is not valid. Enter a valid email address.'),
        (
            "lake-tx,Pat Lee,Coach,,5.12556E+09",
            'column "phone": "5.12556E+09" is not valid. Enter a phone number such as (512) 555-0100.',
        ),
    ],
)
def test_names_the_row_and_column_of_an_invalid_cell(row, expected_issue):
    issues = list_import_issues(import_staff, f"{HEADER},email,phone", HEAD_COACH_ROW, row)

    assert issues == [f"Row 3, {expected_issue}"]


def test_lists_the_slugs_for_an_ambiguous_program_name():
    ProgramFactory(id="lake-oh", name="Lake College")

    issues = list_import_issues(import_staff, HEADER, "Lake College,Pat Lee,Coach")

    assert issues[0].endswith("Use one of these slugs: lake-oh, lake-tx.")


def test_rejects_a_staff_above_the_size_limit():
    rows = [f"lake-tx,Coach {index},Assistant" for index in range(MAX_STAFF_PER_PROGRAM + 1)]

    assert list_import_issues(import_staff, HEADER, *rows)[0].endswith("at most 100 staff members.")


@pytest.mark.parametrize("program_count", [1, 20])
def test_query_count_is_bounded(django_assert_max_num_queries, program_count):
    rows = [f"{member.program_id},Pat Lee,Head Coach" for member in StaffMemberFactory.create_batch(program_count)]

    with django_assert_max_num_queries(18):
        import_lines(import_staff, HEADER, *rows)
