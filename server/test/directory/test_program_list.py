import pytest

from directory.serializers import ProgramSummarySerializer
from test.directory.factories import ProgramFactory


def list_ids(client, **parameters):
    return [program["id"] for program in client.get("/programs", parameters).json()["results"]]


def test_row_equals_the_documented_serializer(owner_client):
    program = ProgramFactory(enrollment=900, cost_in_state_usd=20_000, nickname="Owls")

    response = owner_client.get("/programs")

    assert response.json() == {"count": 1, "nextPage": None, "results": [ProgramSummarySerializer(program).data]}


def test_omits_an_inactive_program(owner_client):
    ProgramFactory(active=False)

    assert list_ids(owner_client) == []


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({}, ["a", "b", "c"]),
        ({"division": "D1"}, ["a"]),
        ({"division": ["D1", "JUCO"]}, ["a", "c"]),
        ({"state": ["ok", "CA"]}, ["b", "c"]),
        ({"conference": "Big 12 Conference"}, ["a"]),
        ({"public": "false"}, ["b"]),
        ({"public": "true", "state": "CA"}, ["c"]),
        ({"division": "D1", "state": "OK"}, []),
        (
            {"q": "", "division": "", "conference": "", "state": "", "public": "", "enrollment": "", "page": ""},
            ["a", "b", "c"],
        ),
    ],
)
def test_filters(owner_client, parameters, expected_ids):
    ProgramFactory(id="a", short_name="A", division="D1", state="TX", conference="Big 12 Conference")
    ProgramFactory(id="b", short_name="B", division="D2", state="OK", public=False)
    ProgramFactory(id="c", short_name="C", division="JUCO", state="CA")

    assert list_ids(owner_client, **parameters) == expected_ids


@pytest.fixture
def programs_at_band_limits(db):
    for enrollment in (None, 1_999, 2_000, 4_999, 5_000, 14_999, 15_000):
        ProgramFactory(id=str(enrollment), enrollment=enrollment)


@pytest.mark.usefixtures("programs_at_band_limits")
@pytest.mark.parametrize(
    ("bands", "expected_ids"),
    [
        (["under2000"], ["1999"]),
        (["2000to4999"], ["2000", "4999"]),
        (["5000to14999"], ["5000", "14999"]),
        (["under2000", "15000plus"], ["1999", "15000"]),
    ],
)
def test_filters_by_enrollment_band(owner_client, bands, expected_ids):
    assert list_ids(owner_client, enrollment=bands, sort="enrollment") == expected_ids


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({"sort": "name"}, ["unknown", "private", "public"]),
        ({"sort": "cost"}, ["private", "public", "unknown"]),
        ({"sort": "cost", "homeState": "TX"}, ["public", "private", "unknown"]),
        ({"sort": "-cost"}, ["public", "private", "unknown"]),
        ({"sort": "enrollment"}, ["private", "public", "unknown"]),
        ({"sort": "-enrollment"}, ["public", "private", "unknown"]),
    ],
)
def test_sorts(owner_client, parameters, expected_ids):
    ProgramFactory(id="unknown", short_name="Ávila")
    ProgramFactory(id="private", short_name="de Soto", enrollment=900, cost_in_state_usd=30, cost_out_of_state_usd=30)
    ProgramFactory(id="public", short_name="Elm", enrollment=9_000, cost_in_state_usd=20, cost_out_of_state_usd=40)

    assert list_ids(owner_client, **parameters) == expected_ids


def test_ranks_a_name_above_a_city(owner_client):
    ProgramFactory(id="city", short_name="Alpha", city="Tyler")
    ProgramFactory(id="name", short_name="UT Tyler")

    assert list_ids(owner_client, q="tyler") == ["name", "city"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "|", "⚾", "xample", "'; DROP TABLE directory_program; --"])
def test_finds_nothing_for_text_that_starts_no_word(owner_client, text):
    ProgramFactory(short_name="Example")

    assert list_ids(owner_client, q=text) == []


@pytest.mark.parametrize(("page", "expected_row_count", "expected_next_page"), [(1, 50, 2), (2, 1, None), (3, 0, None)])
def test_pages_by_50(owner_client, page, expected_row_count, expected_next_page):
    ProgramFactory.create_batch(51)

    body = owner_client.get("/programs", {"page": page}).json()

    assert (body["count"], len(body["results"]), body["nextPage"]) == (51, expected_row_count, expected_next_page)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("q", "a" * 201),
        ("q", "a\0"),
        ("division", "D4"),
        ("state", "Texas"),
        ("conference", "\0"),
        ("public", "maybe"),
        ("enrollment", "large"),
        ("sort", "id"),
        ("homeState", "ZZ"),
        ("page", "0"),
        ("page", "9" * 30),
    ],
)
def test_names_an_invalid_parameter(owner_client, name, value):
    response = owner_client.get("/programs", {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])


@pytest.mark.parametrize("program_count", [1, 60])
def test_query_count_is_constant(owner_client, django_assert_num_queries, program_count):
    ProgramFactory.create_batch(program_count)

    with django_assert_num_queries(2):
        owner_client.get("/programs", {"q": "example", "state": "TX"})
