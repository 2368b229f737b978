import pytest

from test.stats.factories import build_hitter, build_pitcher, create_roster


def test_unknown_program_is_not_found(owner_client):
    assert owner_client.get("/programs/unknown/stats").status_code == 404


@pytest.mark.parametrize("season", ["last", "0", "99999999999"])
def test_invalid_season_is_rejected(fetch_stats, season):
    assert list(fetch_stats(season=season)["fields"]) == ["season"]


def test_program_without_stats_has_an_empty_response(fetch_stats):
    assert fetch_stats() == {"season": None, "seasons": [], "roster": None, "level": None, "results": []}


def test_season_defaults_to_the_latest(fetch_stats, program):
    create_roster(program=program, season=2025)
    create_roster(program=program, season=2023)

    assert fetch_stats()["season"] == 2025


def test_season_without_stats_lists_the_other_seasons(fetch_stats, program):
    create_roster(program=program, season=2023)
    create_roster(program=program, season=2025)

    stats = fetch_stats(season=2024)

    assert (stats["seasons"], stats["results"]) == ([2025, 2023], [])


def test_hitter_row_has_rates_computed_from_counts(fetch_stats, program):
    counts = {"doubles": 10, "triples": 2, "home_runs": 6, "walks": 24, "hit_by_pitch": 4, "sacrifice_flies": 1}
    create_roster(build_hitter(at_bats=180, hits=56, stolen_bases=14, **counts), program=program)

    (row,) = fetch_stats()["results"]

    assert row == {
        "id": row["id"],
        "programId": "example-state",
        "season": 2025,
        "playerLabel": "#12",
        "position": "SS",
        "class": "Jr",
        "hitting": {
            "ab": 180,
            "avg": 0.311,
            "obp": 0.402,
            "slg": 0.489,
            "hr": 6,
            "sb": 14,
            "group": "SS",
            "isQualified": True,
        },
        "pitching": None,
    }


def test_pitching_line_has_rates_computed_from_outs(fetch_stats, program):
    pitcher = build_pitcher(outs=137, hits_allowed=40, earned_runs=20, walks_allowed=15, strikeouts=50)
    create_roster(pitcher, program=program)

    line = fetch_stats()["results"][0]["pitching"]

    assert line == {
        "ip": 45.2,
        "outs": 137,
        "era": 3.94,
        "k": 50,
        "bb": 15,
        "whip": 1.2,
        "group": "RHP",
        "isQualified": True,
    }


def test_average_rounds_half_up(fetch_stats, program):
    create_roster(build_hitter(at_bats=16, hits=5), program=program)

    assert fetch_stats()["results"][0]["hitting"]["avg"] == 0.313


def test_pitcher_without_an_out_has_no_rates(fetch_stats, program):
    create_roster(build_pitcher(outs=0, earned_runs=3), program=program)

    line = fetch_stats()["results"][0]["pitching"]

    assert (line["era"], line["whip"]) == (None, None)


def test_roster_median_counts_hitters_from_50_at_bats(fetch_stats, program):
    create_roster(build_hitter(at_bats=50, hits=10), build_hitter(at_bats=49, hits=49), program=program)

    assert fetch_stats()["roster"]["hitting"]["median"]["avg"] == 0.2


def test_roster_median_counts_pitchers_from_15_innings(fetch_stats, program):
    create_roster(build_pitcher(outs=45, earned_runs=5), build_pitcher(outs=44), program=program)

    assert fetch_stats()["roster"]["pitching"]["median"]["era"] == 3


def test_roster_without_a_qualified_player_has_no_median(fetch_stats, program):
    create_roster(build_hitter(at_bats=1, hits=1), program=program)

    assert fetch_stats()["roster"]["hitting"]["median"] is None


def test_median_innings_are_computed_in_outs(fetch_stats, program):
    create_roster(build_pitcher(outs=62), build_pitcher(outs=64), program=program)

    assert fetch_stats()["roster"]["pitching"]["median"]["ip"] == 21.0


def test_level_is_the_division_of_that_season(fetch_stats, program):
    create_roster(program=program, season=2023, division="D3")

    assert fetch_stats()["level"]["division"] == "D3"


def test_freshman_share_includes_unqualified_players(fetch_stats, program):
    create_roster(build_hitter(class_year="Fr", at_bats=10), build_hitter(at_bats=90), program=program)

    assert fetch_stats()["roster"]["hitting"]["freshmanShare"] == 0.1


def test_freshman_share_is_unknown_without_classes(fetch_stats, program):
    create_roster(build_hitter(class_year=""), program=program)

    assert fetch_stats()["roster"]["hitting"]["freshmanShare"] is None


def test_outfielders_form_one_group_with_its_senior_share(fetch_stats, program):
    senior = build_hitter(position="CF", class_year="Sr", at_bats=150)
    create_roster(senior, build_hitter(position="LF", class_year="Fr", at_bats=50), program=program)

    assert fetch_stats()["roster"]["hitting"]["groups"] == [
        {
            "group": "OF",
            "playerCount": 2,
            "classCounts": {"freshman": 1, "sophomore": 0, "junior": 0, "senior": 1},
            "finalClassShare": 0.75,
        }
    ]


def test_sophomores_are_the_final_class_at_a_junior_college(fetch_stats, program):
    create_roster(build_hitter(class_year="So"), build_hitter(class_year="Fr"), program=program, division="JUCO")

    assert fetch_stats()["roster"]["hitting"]["groups"][0]["finalClassShare"] == 0.5


@pytest.mark.parametrize(("unspecified_at_bats", "expected_groups"), [(5, ["SS", "INF"]), (50, ["INF", "INF"])])
def test_infield_is_one_group_when_regulars_have_no_exact_position(
    fetch_stats, program, unspecified_at_bats, expected_groups
):
    create_roster(build_hitter(), build_hitter(position="INF", at_bats=unspecified_at_bats), program=program)

    assert [row["hitting"]["group"] for row in fetch_stats()["results"]] == expected_groups


@pytest.mark.parametrize(("throws", "expected_groups"), [("L", ["RHP", "LHP"]), ("", ["P"])])
def test_pitchers_are_grouped_by_hand_when_it_is_known(fetch_stats, program, throws, expected_groups):
    create_roster(build_pitcher(), build_pitcher(throws=throws), program=program)

    assert [group["group"] for group in fetch_stats()["roster"]["pitching"]["groups"]] == expected_groups


def test_query_count_does_not_grow_with_the_roster(fetch_stats, program, django_assert_max_num_queries):
    create_roster(*[build_hitter()] * 30, program=program)

    with django_assert_max_num_queries(4):
        fetch_stats()
