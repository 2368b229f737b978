from test.directory.factories import ProgramFactory


def test_lists_each_conference_with_its_divisions_and_states(owner_client):
    ProgramFactory(conference="Independent", division="D3", state="TX")
    ProgramFactory(conference="Independent", division="D2", state="OK")
    ProgramFactory(conference="", state="TX")

    assert owner_client.get("/programs/filters").json() == {
        "states": ["OK", "TX"],
        "conferences": [{"name": "Independent", "divisions": ["D2", "D3"], "states": ["OK", "TX"]}],
    }


def test_omits_the_values_of_inactive_programs(owner_client):
    ProgramFactory(active=False)

    assert owner_client.get("/programs/filters").json() == {"states": [], "conferences": []}
