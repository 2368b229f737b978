"""Invented rosters for development. Real stats of a division replace them."""

from random import Random

from directory.models import Division, Program
from stats.lines import HittingLine, PitchingLine
from stats.models import SAMPLE_SOURCE, TeamSeason
from stats.rosters import Player, Roster
from stats.storage import replace_rosters

SEASONS = (2024, 2025)
# The real files cover these divisions only, so NAIA and JUCO show the same empty state as in production.
DIVISIONS = (Division.D1, Division.D2, Division.D3)
STARTER_POSITIONS = ("C", "1B", "2B", "3B", "SS", "LF", "CF", "RF", "DH")
BENCH_POSITIONS = ("C", "SS", "RF")
PITCHER_OUTS = (220, 190, 160, 110, 90, 70, 55, 30, 12)
CLASS_WEIGHTS = {"Fr": 14, "So": 21, "Jr": 32, "Sr": 33}


def seed_sample_stats() -> None:
    """Add rosters to each division of DIVISIONS that has no stats."""
    filled_divisions = TeamSeason.objects.values("division")
    programs = Program.objects.filter(division__in=DIVISIONS).exclude(division__in=filled_divisions)
    replace_rosters(rosters=[generate_roster(program, season) for program in programs for season in SEASONS])


def generate_roster(program: Program, season: int) -> Roster:
    random = Random(f"{program.id} {season}")
    team_skill = random.uniform(0.9, 1.1)
    lines = [
        *((position, random.randint(110, 220), 0) for position in STARTER_POSITIONS),
        *((position, random.randint(1, 70), 0) for position in BENCH_POSITIONS),
        *(("P", 0, round(outs * random.uniform(0.75, 1.25))) for outs in PITCHER_OUTS),
    ]
    jerseys = random.sample(range(1, 50), len(lines))
    class_years = random.choices(list(CLASS_WEIGHTS), list(CLASS_WEIGHTS.values()), k=len(lines))
    players = [
        Player(
            jersey=str(jersey),
            position=position,
            class_year=class_year,
            throws="L" if position == "P" and random.random() < 0.25 else "R",
            hitting=_generate_hitting(random, at_bats, team_skill),
            pitching=_generate_pitching(random, outs, team_skill),
        )
        for (position, at_bats, outs), jersey, class_year in zip(lines, jerseys, class_years, strict=True)
    ]
    return Roster(
        program_id=program.id,
        season=season,
        division=program.division,
        source=SAMPLE_SOURCE,
        is_official=False,
        players=players,
    )


def _generate_hitting(random: Random, at_bats: int, team_skill: float) -> HittingLine:
    hits = round(at_bats * random.triangular(0.18, 0.39) * team_skill)
    return HittingLine(
        at_bats=at_bats,
        hits=hits,
        doubles=int(hits * random.uniform(0.12, 0.28)),
        triples=int(hits * random.uniform(0, 0.06)),
        home_runs=int(hits * random.uniform(0, 0.19)),
        walks=round(at_bats * random.uniform(0.06, 0.2)),
        hit_by_pitch=round(at_bats * random.uniform(0, 0.06)),
        sacrifice_flies=round(at_bats * random.uniform(0, 0.025)),
        stolen_bases=round(hits * random.triangular(0, 0.4, 0)),
    )


def _generate_pitching(random: Random, outs: int, team_skill: float) -> PitchingLine:
    skill = random.triangular(0.7, 1.3) * team_skill
    return PitchingLine(
        outs=outs,
        hits_allowed=round(outs * 0.36 / skill),
        earned_runs=round(outs * 0.21 / skill**2),
        walks_allowed=round(outs * random.uniform(0.1, 0.24) / skill),
        strikeouts=round(outs * random.uniform(0.22, 0.36) * skill),
    )
