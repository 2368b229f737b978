import hashlib
from functools import partial

import pytest
from django.core.management import CommandError

from stats.ncaa import download
from test.commands import run_command
from test.loopback import LoopbackResponse, refuse_connections, serve_http
from test.stats.factories import create_roster
from test.stats.ncaa_files import ROSTER_2025


def read_requested_file(source_directory, request):
    path = source_directory / request.path.removeprefix("/")
    return LoopbackResponse(path.read_bytes()) if path.exists() else LoopbackResponse(status_code=404)


@pytest.fixture(autouse=True)
def serve_source_directory(source_directory, monkeypatch):
    """Point the download at a loopback server that serves the small files, and pin their hashes."""
    hashes = {path.name: hashlib.sha256(path.read_bytes()).hexdigest() for path in source_directory.iterdir()}
    with serve_http(partial(read_requested_file, source_directory)) as url:
        monkeypatch.setattr(download, "BASE_URL", url)
        monkeypatch.setattr(download, "SHA256_BY_PATH", hashes)
        yield


def test_downloaded_files_are_imported():
    assert "Imported 3 player seasons." in run_command("import_ncaa_stats")


def test_changed_file_fails_its_hash_check(source_directory):
    (source_directory / ROSTER_2025).write_text("changed")

    with pytest.raises(CommandError, match=f"{ROSTER_2025} has SHA-256"):
        run_command("import_ncaa_stats")


def test_http_error_names_the_status(source_directory):
    (source_directory / ROSTER_2025).unlink()

    with pytest.raises(CommandError, match=f"{ROSTER_2025}: HTTP 404"):
        run_command("import_ncaa_stats")


def test_refused_connection_suggests_the_source_option(monkeypatch):
    with refuse_connections() as url:
        monkeypatch.setattr(download, "BASE_URL", url)

        with pytest.raises(CommandError, match="pass --source DIRECTORY"):
            run_command("import_ncaa_stats")


def test_failed_download_leaves_stored_stats_unchanged(source_directory, program, fetch_stats):
    create_roster(program=program)
    stats_before = fetch_stats()
    (source_directory / ROSTER_2025).unlink()

    with pytest.raises(CommandError):
        run_command("import_ncaa_stats")

    assert fetch_stats() == stats_before
