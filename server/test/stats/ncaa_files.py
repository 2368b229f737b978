"""Writes small files in the NCAA layouts. Each row is a dict of the cells that differ from the defaults."""

import csv

NCAA_ID = 101
SCHOOL = {"school_id": NCAA_ID, "school_name": "Example St.", "ncaa_division": 2}
BATTING = {f"batting_{name}": "" for name in ("AB", "H", "2B", "3B", "HR", "BB", "HBP", "SF", "SB")}
PITCHING = {f"pitching_{name}": "" for name in ("IP", "H", "ER", "BB", "SO")}
PLAYER = {
    **SCHOOL,
    "player_id": 1,
    "player_jersey_number": "12",
    "player_full_name": "Pat Example",
    "player_class": "Jr",
    "player_position": "INF",
    "player_bats_throws": "R/R",
}
BOX_SCORE = {"player_id": 1, "player_positions": "SS"}
DEFAULTS_BY_FILE = {
    "2023_season_batting_stats.csv": {**PLAYER, **BATTING, "batting_AB": "100.0"},
    "2023_season_pitching_stats.csv": {**PLAYER, **PITCHING},
    "2024_season_batting_stats.csv": {**PLAYER, **BATTING, "batting_AB": "100.0"},
    "2024_season_pitching_stats.csv": {**PLAYER, **PITCHING},
    "2025_season_batting_stats.csv": {**BOX_SCORE, "batting_G": 30, **BATTING, "batting_AB": 100},
    "2025_season_pitching_stats.csv": {**BOX_SCORE, "pitching_GP": 0, **PITCHING},
    "2025_rosters.csv": {
        **SCHOOL,
        "player_id": 1,
        "player_jersey_num": "12",
        "player_class": "Jr.",
        "player_positions": "INF",
        "player_throwing_hand": "RIGHT",
    },
}
BATTING_2024, PITCHING_2024, BATTING_2025, PITCHING_2025, ROSTER_2025 = list(DEFAULTS_BY_FILE)[2:]


def write_ncaa_file(path, rows, omitted_column=None):
    defaults = DEFAULTS_BY_FILE[path.name]
    with path.open("w", newline="") as file:
        writer = csv.DictWriter(file, [name for name in defaults if name != omitted_column], extrasaction="ignore")
        writer.writeheader()
        writer.writerows({**defaults, **row} for row in rows)


def write_default_files(output_directory):
    output_directory.mkdir()
    for file_name in DEFAULTS_BY_FILE:
        write_ncaa_file(output_directory / file_name, [{}])
    return output_directory
