import pytest
from django.core.management import CommandError

from stats.models import PlayerStat, TeamSeason
from test.commands import run_command
from test.stats.factories import build_hitter, create_roster

HEADER = "program,season,source,jersey,position,class,ab,h,2b,3b,hr,bb,hbp,sf,sb,ip,h_allowed,er,bb_allowed,k"
HITTER = "example-state,2025,Team site,12,SS,Jr,180,56,10,2,6,24,4,1,14,,,,,"
PITCHER = "example-state,2025,Team site,30,LHP,Fr,,,,,,,,,,45.2,40,20,15,50"


def change_cell(row, column, text):
    return ",".join({**dict(zip(HEADER.split(","), row.split(","), strict=True)), column: text}.values())


@pytest.fixture
def import_lines(tmp_path, program):
    def run(lines, *options):
        path = tmp_path / "stats.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return run_command("import_stats", path, *options)

    return run


def test_hitting_and_pitching_counts_are_stored(import_lines, fetch_stats):
    import_lines([HEADER, HITTER, PITCHER])

    hitter, pitcher = fetch_stats()["results"]

    assert (hitter["hitting"]["slg"], pitcher["pitching"]["era"]) == (0.489, 3.94)


def test_position_gives_the_throwing_hand(import_lines, fetch_stats):
    import_lines([HEADER, PITCHER])

    assert fetch_stats()["results"][0]["pitching"]["group"] == "LHP"


@pytest.mark.parametrize(("text", "expected_division"), [("", "D2"), ("naia", "NAIA")])
def test_division_defaults_to_the_programs(import_lines, fetch_stats, text, expected_division):
    import_lines([f"{HEADER},division", f"{HITTER},{text}"])

    assert fetch_stats()["level"]["division"] == expected_division


def test_totals_can_be_marked_unofficial(import_lines, fetch_stats):
    import_lines([f"{HEADER},official", f"{HITTER},no"])

    assert fetch_stats()["roster"]["isOfficial"] is False


def test_file_replaces_the_team_season(import_lines, fetch_stats, program):
    create_roster(build_hitter(jersey="99"), program=program)

    import_lines([HEADER, HITTER])

    assert [row["playerLabel"] for row in fetch_stats()["results"]] == ["#12"]


def test_other_teams_and_seasons_are_kept(import_lines, program):
    create_roster(season=2025)
    create_roster(program=program, season=2024)

    import_lines([HEADER, HITTER])

    assert TeamSeason.objects.count() == 3


def test_spreadsheet_export_equals_the_clean_file(import_lines):
    import_lines([HEADER, HITTER, PITCHER])
    lines = ["\ufeff2025 stats", "", HEADER.upper().replace("_", " "), PITCHER, "", HITTER]

    assert "1 unchanged" in import_lines([f"{line.replace(',', ';')}\r" for line in lines])


def test_dry_run_lists_the_replacement(import_lines, program):
    create_roster(program=program, source="League")

    output = import_lines([HEADER, HITTER, PITCHER], "--dry-run")

    assert "Changed: example-state 2025 (D2), players: 2, replacing 1 from League" in output


def test_dry_run_stores_nothing(import_lines):
    import_lines([HEADER, HITTER], "--dry-run")

    assert not PlayerStat.objects.exists()


def test_row_without_playing_time_is_reported(import_lines):
    output = import_lines([HEADER, HITTER, "example-state,2025,Team site,5,C,Fr" + "," * 14])

    assert "Skipped rows without an at-bat or a pitching line: 1." in output


@pytest.mark.parametrize(
    ("column", "text", "expected_message"),
    [
        ("program", "nowhere-college", "No program has the slug or name"),
        ("season", "25", "is not a season from 2000"),
        ("source", "", "A value is required"),
        ("source", "Another site", "differs from"),
        ("source", "Sample data", "is reserved"),
        ("jersey", "Pat Example", "is not a jersey number"),
        ("position", "QB", "is not one of"),
        ("class", "2027", "is not one of"),
        ("h", "3", "3 hits is more than the 0 at-bats"),
        ("k", "4.5", "is not a whole number"),
        ("k", "40000", "above the season maximum"),
        ("ip", "45.67", "is not innings in thirds"),
        ("ip", "", "needs its innings"),
    ],
)
def test_bad_cell_names_row_and_column(import_lines, column, text, expected_message):
    with pytest.raises(CommandError, match=f'Row 3, column "{column}": .*{expected_message}'):
        import_lines([HEADER, HITTER, change_cell(PITCHER, column, text)])


def test_error_names_the_file(import_lines):
    with pytest.raises(CommandError, match=r"stats\.csv"):
        import_lines([HEADER, change_cell(HITTER, "ab", "many")])


def test_extra_base_hits_cannot_exceed_hits(import_lines):
    with pytest.raises(CommandError, match="5 hits is fewer than the 18 doubles, triples and home runs"):
        import_lines([HEADER, change_cell(HITTER, "h", "5")])


def test_repeated_row_is_rejected(import_lines):
    with pytest.raises(CommandError, match="An earlier row has the same stats for #12"):
        import_lines([HEADER, HITTER, HITTER])


def test_roster_size_is_limited(import_lines):
    with pytest.raises(CommandError, match="more than 200 players"):
        import_lines([HEADER, *(change_cell(HITTER, "jersey", str(jersey)) for jersey in range(201))])


def test_missing_column_is_named(import_lines):
    with pytest.raises(CommandError, match='Row 1, column "hr"'):
        import_lines([HEADER.replace(",hr,", ",rbi,"), HITTER])


def test_failed_import_leaves_stored_stats_unchanged(import_lines, fetch_stats, program):
    create_roster(program=program)
    stats_before = fetch_stats()

    with pytest.raises(CommandError):
        import_lines([HEADER, HITTER, change_cell(PITCHER, "program", "nowhere-college")])

    assert fetch_stats() == stats_before
