from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from stats.ncaa import download
from stats.ncaa.files import SourceFileError
from stats.ncaa.seasons import READER_BY_SEASON, NcaaSeason, read_season, store_seasons

DOWNLOAD_ADVICE = (
    "Check the connection and run the command again, or copy the files listed in docs/stats.md "
    "into a directory and pass --source DIRECTORY."
)


class Command(BaseCommand):
    help = "Load the NCAA player stats of 2023 to 2025, replacing those seasons."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--source",
            type=Path,
            metavar="DIRECTORY",
            help="Read the files, plain or gzipped, from this directory instead of downloading them.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            seasons = self._read_seasons(options["source"]) if options["source"] else self._download_seasons()
        except download.DownloadError as error:
            raise CommandError(f"Nothing was imported.\n{error}\n{DOWNLOAD_ADVICE}") from error
        except SourceFileError as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error

        self.stdout.write("Saving and computing level medians")
        store_seasons(seasons=seasons)
        player_count = sum(season.player_count for season in seasons)
        self.stdout.write(self.style.SUCCESS(f"Imported {player_count:,} player seasons."))

    def _download_seasons(self) -> list[NcaaSeason]:
        with TemporaryDirectory() as directory:
            for number, (path, sha256) in enumerate(download.SHA256_BY_PATH.items(), start=1):
                self.stdout.write(f"Downloading {path} ({number} of {len(download.SHA256_BY_PATH)})")
                url = f"{download.BASE_URL}/{path}"
                download.download_file(url=url, expected_sha256=sha256, output_directory=Path(directory))
            return self._read_seasons(Path(directory))

    def _read_seasons(self, source_directory: Path) -> list[NcaaSeason]:
        seasons = []
        for year in READER_BY_SEASON:
            self.stdout.write(f"Reading {year}")
            season = read_season(source_directory, year)
            self._report_season(season)
            seasons.append(season)
        return seasons

    def _report_season(self, season: NcaaSeason) -> None:
        self.stdout.write(f"  Programs: {len(season.rosters):,}")
        self.stdout.write(f"  Players: {season.player_count:,}")
        for reason, player_count in season.skipped_player_counts.items():
            if player_count:
                self.stdout.write(f"  Skipped players {reason}: {player_count:,}")
        if season.unmatched_schools:
            names = ", ".join(f"{school.name} ({school.ncaa_id})" for school in season.unmatched_schools)
            self.stdout.write(f"  Unmatched schools (no program has this NCAA id): {names}")
