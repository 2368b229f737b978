from dev.sample_stats import seed_sample_stats
from test.directory.factories import ProgramFactory
from test.stats.factories import create_roster


def test_sample_rosters_are_named_as_samples(fetch_stats):
    seed_sample_stats()

    assert fetch_stats()["roster"]["sourceName"] == "Sample data"


def test_second_seed_changes_nothing(fetch_stats):
    seed_sample_stats()
    stats_before = fetch_stats()

    seed_sample_stats()

    assert fetch_stats() == stats_before


def test_real_stats_never_share_a_median_with_samples(program, fetch_level):
    seed_sample_stats()

    create_roster(division=program.division)

    assert fetch_level(program.division)["stats"]["hitting"]["qualifiedCount"] == 1


def test_real_stats_remove_sample_summaries_of_other_seasons(program, fetch_level):
    seed_sample_stats()

    create_roster(division=program.division, season=2025)

    assert fetch_level(program.division, season=2024)["stats"] is None


def test_real_stats_keep_the_samples_of_other_divisions(fetch_level):
    ProgramFactory(division="D1")
    seed_sample_stats()

    create_roster(division="D2")

    assert fetch_level("D1")["stats"]["sourceName"] == "Sample data"


def test_division_with_real_stats_gets_no_samples(program, fetch_stats):
    create_roster(division=program.division)

    seed_sample_stats()

    assert fetch_stats()["seasons"] == []
