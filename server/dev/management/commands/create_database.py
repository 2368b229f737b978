from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import errors, sql

from dev.database import connect_to_maintenance_database


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names, unless it exists."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        with connect_to_maintenance_database() as server:
            if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                return
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(sql.Identifier(name))
            try:
                server.execute(statement)
            except errors.InsufficientPrivilege as error:
                raise CommandError(
                    f"PostgreSQL role {server.info.user} cannot create database {name}. Grant it CREATEDB."
                ) from error
        self.stdout.write(f"Created database {name}.")
