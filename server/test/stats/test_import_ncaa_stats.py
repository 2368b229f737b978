import gzip
from unittest import mock

import pytest
from django.core.management import CommandError
from django.db import DatabaseError

from stats.models import PlayerStat, TeamSeason
from test.commands import run_command
from test.directory.factories import ProgramFactory
from test.stats.factories import create_roster
from test.stats.ncaa_files import BATTING_2024, BATTING_2025, PITCHING_2024, PITCHING_2025, ROSTER_2025, write_ncaa_file


@pytest.fixture
def import_files(source_directory):
    """Overwrite the default files with `rows_by_file`, run the import and return its output."""

    def run(rows_by_file=None):
        for file_name, rows in (rows_by_file or {}).items():
            write_ncaa_file(source_directory / file_name, rows)
        return run_command("import_ncaa_stats", "--source", source_directory)

    return run


def compress_file(path, byte_count=None):
    path.with_suffix(".csv.gz").write_bytes(gzip.compress(path.read_bytes())[:byte_count])
    path.unlink()


def test_three_seasons_are_loaded(import_files, fetch_stats):
    import_files()

    assert fetch_stats()["seasons"] == [2025, 2024, 2023]


def test_gzipped_file_is_read(import_files, source_directory):
    compress_file(source_directory / BATTING_2025)

    assert "Imported 3 player seasons." in import_files()


@pytest.mark.parametrize(("season", "is_official"), [(2024, True), (2025, False)])
def test_summed_box_scores_are_unofficial(import_files, fetch_stats, season, is_official):
    import_files()

    assert fetch_stats(season=season)["roster"]["isOfficial"] is is_official


def test_two_way_player_is_one_record(import_files, fetch_stats):
    import_files({BATTING_2024: [{"batting_AB": "151.0"}], PITCHING_2024: [{"pitching_IP": "122.2"}]})

    (row,) = fetch_stats(season=2024)["results"]

    assert (row["hitting"]["ab"], row["pitching"]["outs"]) == (151, 368)


def test_pitcher_absent_from_the_batting_file_is_loaded(import_files, fetch_stats):
    import_files({PITCHING_2024: [{"player_id": 2, "pitching_IP": "9.0", "player_bats_throws": "R/L"}]})

    assert fetch_stats(season=2024)["results"][1]["pitching"]["group"] == "LHP"


def test_players_with_one_jersey_stay_apart(import_files, fetch_stats):
    import_files({BATTING_2024: [{"player_id": 1}, {"player_id": 2}]})

    assert [row["playerLabel"] for row in fetch_stats(season=2024)["results"]] == ["#12", "#12"]


def test_box_score_rows_are_summed_per_player(import_files, fetch_stats):
    import_files({BATTING_2025: [{"batting_AB": 86, "batting_H": 24}, {"batting_AB": 14, "batting_H": 6}]})

    assert [row["hitting"]["avg"] for row in fetch_stats()["results"]] == [0.3]


def test_decimal_innings_are_rounded_per_row(import_files, fetch_stats):
    import_files({PITCHING_2025: [{"pitching_IP": "118.996"}, {"pitching_IP": "0.333"}]})

    assert fetch_stats()["results"][0]["pitching"]["ip"] == 119.1


def test_position_is_the_fielding_position_with_the_most_games(import_files, fetch_stats):
    games = [("PH", 20), ("C", 2), ("LF", 9)]
    import_files({BATTING_2025: [{"player_positions": name, "batting_G": count} for name, count in games]})

    assert fetch_stats()["results"][0]["position"] == "LF"


def test_pinch_hitter_has_the_roster_position(import_files, fetch_stats):
    import_files({BATTING_2025: [{"player_positions": "PH"}], PITCHING_2025: [{"player_positions": "PH"}]})

    assert fetch_stats()["results"][0]["position"] == "INF"


@pytest.mark.parametrize(
    ("file_name", "row", "expected_line"),
    [
        (BATTING_2025, {}, "Skipped players missing from the roster file: 1"),
        (BATTING_2024, {"batting_AB": ""}, "Skipped players without an at-bat or a pitching line: 1"),
        (BATTING_2024, {"school_id": 7, "school_name": "Closed College"}, "NCAA id): Closed College (7)"),
    ],
)
def test_skipped_rows_are_reported(import_files, file_name, row, expected_line):
    assert expected_line in import_files({file_name: [{}, {"player_id": 2, **row}]})


def test_d3_2024_is_skipped(import_files, fetch_level):
    ProgramFactory(ncaa_id=300, division="D3")

    import_files({BATTING_2024: [{}, {"player_id": 2, "school_id": 300, "ncaa_division": 3}]})

    assert fetch_level("D3", season=2024)["stats"] is None


def test_second_import_adds_no_rows(import_files):
    import_files()
    import_files()

    assert PlayerStat.objects.count() == 3


def test_team_that_left_the_files_is_removed(import_files):
    other_program = ProgramFactory(ncaa_id=200)
    import_files({BATTING_2024: [{}, {"player_id": 2, "school_id": 200}]})

    import_files({BATTING_2024: [{}]})

    assert not other_program.team_seasons.exists()


def test_rosters_from_other_sources_are_kept(import_files):
    create_roster(division="NAIA", season=2025)

    import_files()

    assert TeamSeason.objects.filter(division="NAIA").exists()


@pytest.mark.parametrize("text", ["many", "-3", "1.5", "nan", "1e9", "1000"])
def test_bad_number_names_file_row_and_column(import_files, text):
    with pytest.raises(CommandError, match=f'{BATTING_2025}: Row 3, column "batting_HR": "{text}"'):
        import_files({BATTING_2025: [{}, {"batting_HR": text}]})


def test_missing_column_names_file_and_column(import_files, source_directory):
    write_ncaa_file(source_directory / ROSTER_2025, [{}], omitted_column="player_class")

    with pytest.raises(CommandError, match=f'{ROSTER_2025}: Row 1, column "player_class"'):
        import_files()


def test_file_without_rows_is_rejected(import_files):
    with pytest.raises(CommandError, match=f"{PITCHING_2024}: The file has a header and no data rows"):
        import_files({PITCHING_2024: []})


def test_missing_file_is_named(import_files, source_directory):
    (source_directory / ROSTER_2025).unlink()

    with pytest.raises(CommandError, match=f"has neither {ROSTER_2025} nor"):
        import_files()


def test_truncated_gzip_file_is_named(import_files, source_directory):
    compress_file(source_directory / ROSTER_2025, byte_count=40)

    with pytest.raises(CommandError, match=f"{ROSTER_2025}.gz: Compressed file ended"):
        import_files()


def test_empty_directory_of_programs_names_the_fix(import_files, program):
    program.delete()

    with pytest.raises(CommandError, match="Run import_programs first"):
        import_files()


def test_error_in_the_last_season_leaves_earlier_seasons_unchanged(import_files, fetch_stats):
    import_files()
    stats_before = fetch_stats(season=2024)

    with pytest.raises(CommandError):
        import_files({BATTING_2024: [{"batting_AB": 7}], PITCHING_2025: [{"pitching_IP": "x"}]})

    assert fetch_stats(season=2024) == stats_before


def test_database_failure_rolls_the_import_back(import_files, fetch_stats):
    import_files()
    stats_before = fetch_stats()

    with mock.patch("stats.storage.refresh_levels", side_effect=DatabaseError), pytest.raises(DatabaseError):
        import_files({BATTING_2025: [{"batting_AB": 7}]})

    assert fetch_stats() == stats_before
