from datetime import date
from decimal import Decimal

import pytest

from directory.models import Event
from maintenance.event_import import import_events
from test.commands import run_command
from test.directory.factories import EventFactory
from test.tables.importing import import_lines, list_import_issues

pytestmark = pytest.mark.usefixtures("program")

HEADER = "program,kind,name,start_date"
ROW = "lake-tx,camp,Summer Camp,2099-06-12"


def test_command_imports_a_file_that_a_spreadsheet_saved(tmp_path):
    path = tmp_path / "events.csv"
    lines = [
        "Camps",
        "",
        "School;Type;Event Name;Start Date;End Date;Cost;Link",
        "Lake;Camp;Summer Camp;6/12/2099;6/13/2099;$1,250;example.edu/camp",
    ]
    path.write_bytes("\r\n".join(lines).encode("utf-8-sig"))

    run_command("import_events", path)

    assert Event.objects.values_list("start_date", "end_date", "cost_usd", "signup_url").get() == (
        date(2099, 6, 12),
        date(2099, 6, 13),
        Decimal(1250),
        "https://example.edu/camp",
    )


@pytest.mark.parametrize("header", [HEADER, f"{HEADER},end_date"])
def test_event_without_an_end_date_lasts_one_day(header):
    import_lines(import_events, header, ROW)

    assert Event.objects.get().end_date == date(2099, 6, 12)


def test_keeps_the_stored_end_date_if_the_column_is_absent():
    import_lines(import_events, f"{HEADER},end_date", f"{ROW},2099-06-14")

    import_lines(import_events, HEADER, ROW)

    assert Event.objects.get().end_date == date(2099, 6, 14)


@pytest.mark.parametrize(
    ("start_date", "expected_notes"),
    [
        ("02/08/2099", ['Dates are read month first: "02/08/2099" is February 8.']),
        ("2/18/2099", []),
        ("2099-02-08", []),
    ],
)
def test_notes_how_it_read_a_date_with_two_readings(start_date, expected_notes):
    assert import_lines(import_events, HEADER, f"lake-tx,camp,Camp,{start_date}").notes == expected_notes


def test_repeated_import_changes_nothing():
    import_lines(import_events, f"{HEADER},cost", f"{ROW},$150")

    report = import_lines(import_events, f"{HEADER},cost", f"{ROW},$150")

    assert report.format_summary() == "0 added, 0 changed, 1 unchanged"


def test_updates_the_event_with_the_same_name_and_start_date():
    import_lines(import_events, f"{HEADER},cost", f"{ROW},$150")

    import_lines(import_events, f"{HEADER},cost", f"{ROW},Free")

    assert Event.objects.get().cost_usd == 0


def test_deactivates_an_upcoming_event_that_the_file_omits(program):
    event = EventFactory(program=program)

    import_lines(import_events, HEADER, ROW)

    assert not Event.objects.get(id=event.id).active


def test_keeps_a_past_event_that_the_file_omits(program):
    event = EventFactory(program=program, start_date=date(2020, 6, 1))

    import_lines(import_events, HEADER, ROW)

    assert Event.objects.get(id=event.id).active


def test_keeps_the_events_of_a_program_that_the_file_omits():
    event = EventFactory()

    import_lines(import_events, HEADER, ROW)

    assert Event.objects.get(id=event.id).active


@pytest.mark.parametrize(
    ("column", "value", "expected_message"),
    [
        ("end_date", "6/11/2099", "2099-06-11 is before the start date, 2099-06-12."),
        ("end_date", "13/06/2099", '"13/06/2099" may have the day first.'),
        ("cost_usd", "1.250", '"1.250" is ambiguous'),
        ("cost_usd", "100000", '"100000" is not valid.'),
        ("signup_url", "ftp://example.edu", '"ftp://example.edu" is not valid.'),
        ("location", "a" * 201, f'"{"a" * 60}..." is not valid. Ensure this value has at most 200 characters'),
    ],
)
def test_names_the_row_and_column_of_an_invalid_cell(column, value, expected_message):
    issues = list_import_issues(import_events, f"{HEADER},{column}", f"{ROW},{value}")

    assert issues[0].startswith(f'Row 2, column "{column}": {expected_message}')
