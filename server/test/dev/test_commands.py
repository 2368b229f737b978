import uuid
from urllib.parse import urlsplit

import pytest
from django.core.management import CommandError
from django.db import connection

from dev.database import connect_to_maintenance_database
from test.accounts.factories import create_token_client
from test.commands import run_command
from test.loopback import refuse_connections
from test.recruiting.payloads import put_sync


@pytest.fixture
def absent_database_name(monkeypatch):
    name = f"test_leadoff_{uuid.uuid4().hex}"
    monkeypatch.setitem(connection.settings_dict, "NAME", name)
    yield name
    with connect_to_maintenance_database() as server:
        server.execute(f"DROP DATABASE IF EXISTS {name}")


def test_create_database_creates_it_once(absent_database_name):
    outputs = [run_command("create_database"), run_command("create_database")]

    assert outputs == [f"Created database {absent_database_name}.", ""]


def test_create_database_reports_an_unreachable_server_in_one_line(monkeypatch):
    with refuse_connections() as url:
        monkeypatch.setitem(connection.settings_dict, "HOST", urlsplit(url).hostname)
        monkeypatch.setitem(connection.settings_dict, "PORT", urlsplit(url).port)

        with pytest.raises(CommandError, match=r"\ACannot connect to PostgreSQL .* set DATABASE_URL\.\Z"):
            run_command("create_database")


def test_create_session_prints_a_valid_token(db):
    token = run_command("create_session", "player@example.com")

    assert put_sync(create_token_client(token)).status_code == 200


def test_create_session_refuses_an_invalid_address():
    with pytest.raises(CommandError, match="'player' is not a valid email address"):
        run_command("create_session", "player")


def test_seed_demo_data_requires_the_directory(db):
    with pytest.raises(CommandError, match="Run import_programs first"):
        run_command("seed_demo_data")
