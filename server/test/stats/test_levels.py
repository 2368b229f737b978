import pytest

from test.concurrency import run_concurrently
from test.directory.factories import ProgramFactory
from test.stats.factories import build_hitter, build_pitcher, create_roster


def test_every_division_is_listed_without_any_data(owner_client):
    levels = owner_client.get("/stats/levels").json()["results"]

    assert {level["division"]: level["stats"] for level in levels} == dict.fromkeys(["D1", "D2", "D3", "NAIA", "JUCO"])


def test_quartiles_interpolate_between_players_of_all_programs(fetch_level):
    create_roster(build_hitter(stolen_bases=0), build_hitter(stolen_bases=4))
    create_roster(build_hitter(stolen_bases=8), build_hitter(stolen_bases=20))

    quartiles = fetch_level("D2")["stats"]["hitting"]["quartiles"]

    assert {name: line["sb"] for name, line in quartiles.items()} == {"lower": 3, "median": 6, "upper": 11}


def test_level_excludes_other_divisions_and_seasons(fetch_level):
    create_roster()
    create_roster(division="D1")
    create_roster(season=2024)

    assert fetch_level("D2", season=2025)["stats"]["hitting"]["qualifiedCount"] == 1


def test_freshman_share_of_innings_spans_programs(fetch_level):
    create_roster(build_pitcher(class_year="Fr", outs=30))
    create_roster(build_pitcher(outs=90))

    assert fetch_level("D2")["stats"]["pitching"]["freshmanShare"] == 0.25


def test_level_names_its_main_source_and_counts_the_others(fetch_level):
    create_roster(source="Team site")
    create_roster(source="League")
    create_roster(source="League")

    assert fetch_level("D2")["stats"]["sourceName"] == "League, and 1 other source"


def test_one_unofficial_roster_makes_the_level_unofficial(fetch_level):
    create_roster()
    create_roster(is_official=False)

    assert fetch_level("D2")["stats"]["isOfficial"] is False


def test_default_season_is_the_latest_that_covers_the_most_divisions(owner_client):
    create_roster(season=2024, division="D1")
    create_roster(season=2024, division="D2")
    create_roster(season=2025, division="D2")

    assert owner_client.get("/stats/levels").json()["season"] == 2024


def test_median_cost_ignores_programs_without_a_cost(fetch_level):
    ProgramFactory(cost_in_state_usd=20_000)
    ProgramFactory(cost_in_state_usd=31_000)
    ProgramFactory(cost_in_state_usd=None)

    assert fetch_level("D2")["medianCostInStateUsd"] == 25_500


def test_program_count_excludes_inactive_programs(fetch_level):
    ProgramFactory()
    ProgramFactory(active=False)

    assert fetch_level("D2")["programCount"] == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_are_all_in_the_summary(fetch_level):
    run_concurrently([create_roster] * 4)

    assert fetch_level("D2")["stats"]["programCount"] == 4
