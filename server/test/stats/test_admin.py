import pytest
from django.forms import model_to_dict
from django.urls import reverse

from stats.models import PlayerStat, TeamSeason
from test.stats.factories import build_hitter, create_roster


@pytest.fixture
def stat(program):
    """The .400 hitter of a roster whose other hitter bats .200."""
    create_roster(build_hitter(jersey="7", hits=40), build_hitter(hits=20), program=program)
    return PlayerStat.objects.get(jersey="7")


def get_admin_url(instance, action):
    return reverse(f"admin:stats_{instance._meta.model_name}_{action}", args=[instance.id])


def submit_change(client, instance, **changes):
    inline_fields = {"players-TOTAL_FORMS": 0, "players-INITIAL_FORMS": 0}
    return client.post(get_admin_url(instance, "change"), {**model_to_dict(instance), **inline_fields, **changes})


def get_median_average(level):
    return level["stats"]["hitting"]["quartiles"]["median"]["avg"]


def test_players_are_found_by_school_and_jersey(admin_client, stat):
    response = admin_client.get(reverse("admin:stats_playerstat_changelist"), {"q": "Example State 7"})

    assert list(response.context["cl"].result_list) == [stat]


def test_team_season_links_to_its_players(admin_client, stat):
    response = admin_client.get(get_admin_url(stat.team_season, "change"))

    assert get_admin_url(stat, "change") in response.text


def test_editing_a_player_refreshes_the_level(admin_client, stat, fetch_level):
    submit_change(admin_client, stat, hits=30)

    assert get_median_average(fetch_level("D2")) == 0.25


def test_moving_a_player_refreshes_the_previous_level(admin_client, stat, fetch_level):
    create_roster(division="D1")

    submit_change(admin_client, stat, team_season=TeamSeason.objects.get(division="D1").id)

    assert get_median_average(fetch_level("D2")) == 0.2


def test_deleting_a_player_refreshes_the_level(admin_client, stat, fetch_level):
    admin_client.post(get_admin_url(stat, "delete"), {"post": "yes"})

    assert get_median_average(fetch_level("D2")) == 0.2


def test_more_hits_than_at_bats_is_a_field_error(admin_client, stat):
    response = submit_change(admin_client, stat, hits=101)

    assert response.context["adminform"].errors == {"hits": ["101 hits is more than the 100 at-bats."]}


def test_changing_the_division_moves_the_summary(admin_client, stat, fetch_level):
    submit_change(admin_client, stat.team_season, division="D1")

    assert (fetch_level("D1")["stats"]["programCount"], fetch_level("D2")["stats"]) == (1, None)


def test_real_roster_cannot_be_renamed_as_sample(admin_client, stat):
    response = submit_change(admin_client, stat.team_season, source="Sample data")

    assert list(response.context["adminform"].errors) == ["source"]


def test_deleting_selected_team_seasons_refreshes_the_level(admin_client, stat, fetch_level):
    form = {"action": "delete_selected", "_selected_action": [stat.team_season_id], "post": "yes"}

    admin_client.post(reverse("admin:stats_teamseason_changelist"), form)

    assert fetch_level("D2")["stats"] is None
