"""Downloads the pinned files of github.com/armstjc/ncaa_baseball_data."""

import hashlib
from pathlib import Path, PurePosixPath

import httpx

BASE_URL = (
    "https://raw.githubusercontent.com/armstjc/ncaa_baseball_data/"
    "db15ad2302193a1e805452bc52e69c6af56e1df7/combined_files"
)
SHA256_BY_PATH = {
    "season_stats/player/2023_season_batting_stats.csv": (
        "fc4bf007440560aeae0a91a13aeda2b18769b56ad5c745953558dc51d9812bc1"
    ),
    "season_stats/player/2023_season_pitching_stats.csv": (
        "3775c6a03b5e184b2e677e1ac167b5f03dc79cb7f2f7613d3fb68e6e521c8a37"
    ),
    "season_stats/player/2024_season_batting_stats.csv": (
        "dcd83f34c65189383c11b1c05a3074bd22e8d83af3b129e20e45976d702a9f16"
    ),
    "season_stats/player/2024_season_pitching_stats.csv": (
        "3362243c7cce997766e415218f799ba28417c94d95a326fc3996a59e91a85662"
    ),
    "season_stats/player/2025_season_batting_stats.csv": (
        "dbb90aa248e9cc3a4f50fb77e3c5f30fa5568fa4031004edc9dbf9af8b26291f"
    ),
    "season_stats/player/2025_season_pitching_stats.csv": (
        "e13ccda844877bcd991586c14c0ee5f3f00cb093060c4deae1b0c3405f6f89ed"
    ),
    "rosters/2025_rosters.csv": "8092bc47ea4aa365ce9b2e66ac6acfa62d8931695fbdfdf9ba7dcdb75aa590c1",
}
TIMEOUT_SECONDS = 30


class DownloadError(Exception):
    pass


def download_file(*, url: str, expected_sha256: str, output_directory: Path) -> None:
    try:
        response = httpx.get(url, follow_redirects=True, timeout=TIMEOUT_SECONDS)
    except httpx.HTTPError as error:
        raise DownloadError(f"Could not download {url}: {error}.") from error
    if not response.is_success:
        raise DownloadError(f"Could not download {url}: HTTP {response.status_code}.")
    actual_sha256 = hashlib.sha256(response.content).hexdigest()
    if actual_sha256 != expected_sha256:
        raise DownloadError(f"{url} has SHA-256 {actual_sha256}; expected {expected_sha256}.")
    (output_directory / PurePosixPath(url).name).write_bytes(response.content)
