from typing import Any

import psycopg
from django.core.management.base import CommandError
from django.db import connection

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    """Connect to the `postgres` database on the server of DATABASE_URL, whose own database may not exist."""
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise CommandError(f"Cannot connect to PostgreSQL ({reason}). Start it, or set DATABASE_URL.") from error
