"""The allow-list of what a model may see, and the format of each value."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from recruiting.choices import Mode

EMAIL_ADDRESS_PATTERN = r"[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+"
PHONE_NUMBER_PATTERN = r"\+?\(?\d(?:[\s().-]{0,2}\d){9,}"
CONTACT_DETAIL_REGEX = re.compile(f"{EMAIL_ADDRESS_PATTERN}|{PHONE_NUMBER_PATTERN}")


class Fact(StrEnum):
    """The label under which a value appears in the prompt."""

    NAME = "Name"
    GRADUATION_YEAR = "Graduation year"
    POSITIONS = "Positions"
    BATS_THROWS = "Bats/throws"
    HEIGHT = "Height"
    WEIGHT = "Weight"
    FASTBALL = "Fastball"
    EXIT_VELOCITY = "Exit velocity"
    SIXTY_YARD_DASH = "60-yard dash"
    POP_TIME = "Pop time"
    HIGH_SCHOOL = "High school"
    TRAVEL_TEAM = "Travel team"
    HOMETOWN = "Hometown"
    GPA = "GPA"
    SAT = "SAT"
    ACT = "ACT"
    MAJOR = "Intended major"
    VIDEO = "Video"
    CURRENT_COLLEGE = "Current college"
    ELIGIBILITY = "Years of eligibility left"
    PORTAL_ENTERED = "Entered the transfer portal on"
    PORTAL_WILL_ENTER = "Will enter the transfer portal on"
    PROGRAM = "College being contacted"
    COACH_NAME = "Coach's name"
    COACH_TITLE = "Coach's title"


Facts = dict[Fact, str]


@dataclass(frozen=True, kw_only=True)
class Player:
    mode: str
    first_name: str
    last_name: str
    grad_year: int | None
    positions: list[str]
    bats: str | None
    throws: str | None
    height_in: int | None
    weight_lb: int | None
    fastball_mph: int | None
    exit_velo: int | None
    sixty_yard: Decimal | None
    pop_time: Decimal | None
    high_school: str
    travel_team: str
    city: str
    state: str
    gpa: Decimal | None
    sat_score: int | None
    act_score: int | None
    intended_major: str
    video_url: str
    current_college: str
    eligibility_years: int | None
    portal_entry_date: date | None

    @property
    def is_transfer(self) -> bool:
        return self.mode == Mode.PORTAL


def build_facts(*, player: Player, program_name: str, coach_name: str, coach_title: str, today: date) -> Facts:
    """Return the non-blank facts, formatted so that a model only has to copy them."""
    free_text = {
        Fact.NAME: f"{player.first_name} {player.last_name}",
        Fact.HOMETOWN: ", ".join(filter(None, [player.city, player.state])),
        Fact.MAJOR: player.intended_major,
        Fact.PROGRAM: program_name,
        Fact.COACH_NAME: coach_name,
        Fact.COACH_TITLE: coach_title,
    }
    facts = {
        **{label: _remove_contact_details(text) for label, text in free_text.items()},
        **_build_athletic_facts(player),
        **(_build_transfer_facts(player, today) if player.is_transfer else _build_high_school_facts(player)),
        Fact.GPA: _format_decimal(player.gpa),
        Fact.VIDEO: player.video_url,
    }
    return {label: value for label, value in facts.items() if value}


def _build_athletic_facts(player: Player) -> Facts:
    return {
        Fact.POSITIONS: "/".join(player.positions),
        Fact.BATS_THROWS: f"{player.bats}/{player.throws}" if player.bats and player.throws else "",
        Fact.HEIGHT: _format_height(player.height_in),
        Fact.WEIGHT: _format_integer(player.weight_lb, unit="lb"),
        Fact.FASTBALL: _format_integer(player.fastball_mph, unit="mph"),
        Fact.EXIT_VELOCITY: _format_integer(player.exit_velo, unit="mph"),
        Fact.SIXTY_YARD_DASH: _format_decimal(player.sixty_yard),
        Fact.POP_TIME: _format_decimal(player.pop_time),
    }


def _build_high_school_facts(player: Player) -> Facts:
    return {
        Fact.GRADUATION_YEAR: _format_integer(player.grad_year),
        Fact.HIGH_SCHOOL: _remove_contact_details(player.high_school),
        Fact.TRAVEL_TEAM: _remove_contact_details(player.travel_team),
        Fact.SAT: _format_integer(player.sat_score),
        Fact.ACT: _format_integer(player.act_score),
    }


def _build_transfer_facts(player: Player, today: date) -> Facts:
    facts = {
        Fact.CURRENT_COLLEGE: _remove_contact_details(player.current_college),
        Fact.ELIGIBILITY: _format_integer(player.eligibility_years),
    }
    if entry_date := player.portal_entry_date:
        label = Fact.PORTAL_ENTERED if entry_date <= today else Fact.PORTAL_WILL_ENTER
        facts[label] = f"{entry_date:%B} {entry_date.day}"
    return facts


def _remove_contact_details(text: str) -> str:
    """Return `text` on one line, without any email address or phone number that was typed into it."""
    return " ".join(CONTACT_DETAIL_REGEX.sub(" ", text).split())


def _format_integer(value: int | None, *, unit: str = "") -> str:
    return "" if value is None else f"{value} {unit}".strip()


def _format_decimal(value: Decimal | None) -> str:
    """Format `value` with one or two decimal places: 4.0, 6.8, 1.95."""
    return "" if value is None else str(value.quantize(Decimal("0.01"), ROUND_HALF_UP)).removesuffix("0")


def _format_height(total_inches: int | None) -> str:
    if total_inches is None:
        return ""
    feet, inches = divmod(total_inches, 12)
    return f"{feet}'{inches}\""
