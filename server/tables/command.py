from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tables.errors import TableError
from tables.imports import Importer, run_import


class ImportCommand(BaseCommand):
    """The base of the `import_* PATH [--dry-run]` commands. A subclass sets `importer = staticmethod(function)`."""

    importer: Importer
    default_path: Path | None = None

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "path", type=Path, nargs="?" if self.default_path else None, default=self.default_path, help="A CSV file."
        )
        parser.add_argument("--dry-run", action="store_true", help="List the changes without saving them.")

    def handle(self, *args: Any, **options: Any) -> None:
        path, dry_run = options["path"], options["dry_run"]
        try:
            with path.open("rb") as file:
                report = run_import(importer=self.importer, file=file, dry_run=dry_run)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
        except TableError as error:
            raise CommandError(f"Nothing was imported from {path}.\n{error}") from error

        if dry_run or options["verbosity"] > 1:
            for change in report.list_changes():
                self.stdout.write(f"{change.action.capitalize()}: {change.description}")
        for note in report.notes:
            self.stdout.write(note)
        outcome = "Dry run, nothing saved" if dry_run else "Imported"
        self.stdout.write(self.style.SUCCESS(f"{outcome}: {report.format_summary()}."))
