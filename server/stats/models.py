from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from directory.models import Division, Program
from stats.choices import ClassYear, Position, ThrowingHand
from stats.lines import MAX_COUNT, HittingLine, PitchingLine

FIRST_SEASON = 2000
MAX_JERSEY_LENGTH = 5
MAX_SOURCE_LENGTH = 200
# The source that marks generated rosters, which real stats of the same division replace.
SAMPLE_SOURCE = "Sample data"


def get_current_season() -> int:
    return timezone.localdate().year


def create_count_field(help_text: str = "") -> "models.PositiveSmallIntegerField[int, int]":
    return models.PositiveSmallIntegerField(default=0, validators=[MaxValueValidator(MAX_COUNT)], help_text=help_text)


class TeamSeason(models.Model):
    # A cascade would remove players without refreshing their level's summary.
    program = models.ForeignKey(Program, on_delete=models.PROTECT, related_name="team_seasons", db_index=False)
    season = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(FIRST_SEASON), MaxValueValidator(get_current_season)],
        help_text="The year of the spring.",
    )
    division = models.CharField(max_length=4, choices=Division, help_text="The program's division in that season.")
    source = models.CharField(max_length=MAX_SOURCE_LENGTH, help_text="Players see this under every table.")
    is_official = models.BooleanField("official totals", default=True)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["program", "season"], name="team_season_unique"),)

    def __str__(self) -> str:
        return f"{self.program.short_name} {self.season}"

    def clean(self) -> None:
        real_team_seasons = TeamSeason.objects.filter(division=self.division).exclude(source=SAMPLE_SOURCE)
        if self.source == SAMPLE_SOURCE and real_team_seasons.exists():
            raise ValidationError({"source": f'{self.division} has real stats, so it cannot hold "{SAMPLE_SOURCE}".'})


class PlayerStat(models.Model):
    """One player's counts for one season. A player without at-bats, or who did not pitch, has zeros there."""

    team_season = models.ForeignKey(TeamSeason, on_delete=models.CASCADE, related_name="players")
    jersey = models.CharField(max_length=MAX_JERSEY_LENGTH, blank=True)
    position = models.CharField(max_length=3, choices=Position, blank=True)
    class_year = models.CharField("class", max_length=2, choices=ClassYear, blank=True)
    throws = models.CharField(max_length=1, choices=ThrowingHand, blank=True)

    at_bats = create_count_field()
    hits = create_count_field()
    doubles = create_count_field()
    triples = create_count_field()
    home_runs = create_count_field()
    walks = create_count_field()
    hit_by_pitch = create_count_field()
    sacrifice_flies = create_count_field()
    stolen_bases = create_count_field()

    outs = create_count_field("Three per inning pitched: 45.2 innings is 137 outs.")
    hits_allowed = create_count_field()
    earned_runs = create_count_field()
    walks_allowed = create_count_field()
    strikeouts = create_count_field()

    def __str__(self) -> str:
        return f"Player #{self.jersey}"

    def clean(self) -> None:
        hitting = HittingLine._make(getattr(self, name) for name in HittingLine._fields)
        pitching = PitchingLine._make(getattr(self, name) for name in PitchingLine._fields)
        if message := hitting.find_hit_count_error():
            raise ValidationError({"hits": message})
        if hitting.is_empty and pitching.is_empty:
            raise ValidationError("A player needs an at-bat or a pitching count.")


class LevelSummary(models.Model):
    """A division's season, derived from PlayerStat by stats.storage.refresh_levels so that no request scans a level."""

    season = models.PositiveSmallIntegerField()
    division = models.CharField(max_length=4, choices=Division)
    program_count = models.PositiveIntegerField()
    source = models.TextField()
    is_official = models.BooleanField()
    # Each is a stats.summaries.Summary.
    hitting = models.JSONField()
    pitching = models.JSONField()

    class Meta:
        constraints = (models.UniqueConstraint(fields=["season", "division"], name="level_summary_unique"),)

    def __str__(self) -> str:
        return f"{self.division} {self.season}"
