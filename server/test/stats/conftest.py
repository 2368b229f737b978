import pytest

from test.directory.factories import ProgramFactory
from test.stats.ncaa_files import NCAA_ID, write_default_files


@pytest.fixture
def program(db):
    return ProgramFactory(id="example-state", short_name="Example State", ncaa_id=NCAA_ID)


@pytest.fixture
def source_directory(tmp_path, program):
    return write_default_files(tmp_path / "ncaa")


@pytest.fixture
def fetch_stats(owner_client, program):
    return lambda **query: owner_client.get(f"/programs/{program.id}/stats", query).json()


@pytest.fixture
def fetch_level(owner_client):
    def fetch_division(division, **query):
        levels = owner_client.get("/stats/levels", query).json()["results"]
        return next(level for level in levels if level["division"] == division)

    return fetch_division
