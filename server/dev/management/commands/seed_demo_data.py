from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.sample_alerts import seed_sample_alerts
from dev.sample_directory import seed_sample_directory
from dev.sample_stats import seed_sample_stats
from directory.models import Program


class Command(BaseCommand):
    help = "Add sample staff, camps, stats and alerts, and the maintainer login. Running it again adds nothing."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Program.objects.exists():
            raise CommandError("The directory is empty. Run import_programs first.")
        seed_sample_directory()
        seed_sample_stats()
        seed_sample_alerts()
        self.stdout.write("Sample data is ready.")
