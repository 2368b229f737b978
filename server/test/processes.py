"""Runs the server's own programs as child processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from test.loopback import LOOPBACK_ADDRESS

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ApiServer:
    port: int
    process_id: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_ADDRESS}:{self.port}"


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The predicate was still false after {WAIT_TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.socket() as probe:
        probe.bind((LOOPBACK_ADDRESS, 0))
        return int(probe.getsockname()[1])


def get_active_database_url() -> str:
    """Return DATABASE_URL with the name of the test or benchmark database that this process uses."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@contextmanager
def run_module(
    arguments: list[str], *, environment: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator["subprocess.Popen[bytes]"]:
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=settings.BASE_DIR,
        env={**os.environ, "DATABASE_URL": get_active_database_url(), **environment},
        stdout=log_file,
        stderr=log_file,
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait(WAIT_TIMEOUT_SECONDS)


@contextmanager
def run_api_server(*, environment: Mapping[str, str], log_file: IO[str] | None = None) -> Iterator[ApiServer]:
    port = find_free_port()
    arguments = ["uvicorn", "config.asgi:application", "--loop=asyncio", f"--host={LOOPBACK_ADDRESS}", f"--port={port}"]
    with run_module(arguments, environment=environment, log_file=log_file) as process:
        wait_until(lambda: process.poll() is not None or _is_listening(port))
        if process.returncode is not None:
            raise RuntimeError(f"uvicorn exited with status {process.returncode}.")
        yield ApiServer(port=port, process_id=process.pid)


def _is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0
