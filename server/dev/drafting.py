"""Stands in for a model server: assembles a draft from the prompt's facts and fixed sentences."""

from drafting.facts import Fact, Facts
from drafting.generator import DraftText
from drafting.prompt import Prompt, Tone
from recruiting.choices import Channel

NAME_SUFFIXES = {"jr", "sr", "ii", "iii", "iv"}

# The wording of each measurable in a subject line and in a sentence, in the order in which coaches look for them.
MEASURABLE_FORMATS = {
    Fact.FASTBALL: ("{}", "my fastball is up to {}"),
    Fact.POP_TIME: ("{} pop", "my pop time is {}"),
    Fact.EXIT_VELOCITY: ("{} exit velo", "my exit velocity is {}"),
    Fact.SIXTY_YARD_DASH: ("{} sixty", "I run the sixty in {}"),
}

INTEREST_SENTENCES = {
    Tone.PROFESSIONAL: "I'm interested in playing for {program}.",
    Tone.FRIENDLY: "I've been reading about {program}, and I'd love to get to know your program.",
    Tone.CONFIDENT: "I believe I can help {program} win games.",
}

HIGH_SCHOOL_QUESTIONS = {
    Tone.PROFESSIONAL: "What is the best way for your staff to see me play?",
    Tone.FRIENDLY: "Is there a camp or a day on campus when I could come meet you?",
    Tone.CONFIDENT: "Are you still recruiting my position in my class?",
}

TRANSFER_QUESTIONS = {
    Tone.PROFESSIONAL: "Do you have a need at my position for next season?",
    Tone.FRIENDLY: "Would you be open to a quick call about next season's roster?",
    Tone.CONFIDENT: "Can we set up a call about where I fit on next season's roster?",
}

SIGN_OFFS = {Tone.PROFESSIONAL: "Thank you,", Tone.FRIENDLY: "Thanks so much,", Tone.CONFIDENT: "Thanks for your time,"}


class SampleDraftGenerator:
    def is_configured(self) -> bool:
        return True

    def generate_draft(self, prompt: Prompt) -> DraftText:
        if prompt.channel == Channel.DM:
            return DraftText(subject="", body=build_direct_message(prompt))
        return DraftText(subject=build_subject(prompt), body=build_email_body(prompt))


def build_subject(prompt: Prompt) -> str:
    facts = prompt.facts
    player_class = "Transfer" if prompt.is_transfer else facts.get(Fact.GRADUATION_YEAR)
    numbers = [short.format(facts[fact]) for fact, (short, _) in MEASURABLE_FORMATS.items() if fact in facts]
    return join_parts(
        " · ", join_parts(" ", player_class, facts.get(Fact.POSITIONS), facts.get(Fact.NAME)), *numbers[:2]
    )


def build_email_body(prompt: Prompt) -> str:
    facts = prompt.facts
    introduction = join_parts(" ", describe_player(prompt), describe_transfer_status(facts))
    interest = INTEREST_SENTENCES[prompt.tone].format(program=facts.get(Fact.PROGRAM, "your program"))
    numbers = join_parts(" ", join_clauses(list_measurables(facts)), describe_size(facts))
    if prompt.tone == Tone.CONFIDENT:
        paragraphs = [join_parts(" ", introduction, numbers), join_parts(" ", describe_academics(facts), interest)]
    else:
        paragraphs = [join_parts(" ", introduction, interest), join_parts(" ", numbers, describe_academics(facts))]
    return join_parts(
        "\n\n",
        build_greeting(prompt),
        *paragraphs,
        format_fact(facts, Fact.VIDEO, "Here is my latest video:\n{}"),
        get_question(prompt),
        join_parts("\n", SIGN_OFFS[prompt.tone], facts.get(Fact.NAME)),
    )


def build_direct_message(prompt: Prompt) -> str:
    facts = prompt.facts
    interest = format_fact(facts, Fact.PROGRAM, "I'm very interested in {}")
    return join_parts(
        " ",
        build_greeting(prompt),
        describe_player(prompt),
        join_clauses([describe_portal_entry(facts), *list_measurables(facts)[:1], interest]),
        get_question(prompt),
        format_fact(facts, Fact.VIDEO, "My video: {}"),
    )


def build_greeting(prompt: Prompt) -> str:
    words = prompt.facts.get(Fact.COACH_NAME, "").replace(",", " ").split()
    surname = [word for word in words if word.rstrip(".").lower() not in NAME_SUFFIXES][-1:]
    return join_parts(" ", "Hi" if prompt.tone == Tone.FRIENDLY else None, "Coach", *surname) + ","


def get_question(prompt: Prompt) -> str:
    return (TRANSFER_QUESTIONS if prompt.is_transfer else HIGH_SCHOOL_QUESTIONS)[prompt.tone]


def describe_player(prompt: Prompt) -> str:
    facts = prompt.facts
    position = facts.get(Fact.POSITIONS, "player")
    if prompt.is_transfer:
        role = join_parts(" ", "a transfer", position, format_fact(facts, Fact.CURRENT_COLLEGE, "from {}"))
    else:
        school = [format_fact(facts, Fact.HIGH_SCHOOL, "at {}"), format_fact(facts, Fact.HOMETOWN, "in {}")]
        role = join_parts(" ", "a", facts.get(Fact.GRADUATION_YEAR, "high school"), position, *school)
    return f"I'm {join_parts(', ', facts.get(Fact.NAME), role)}."


def describe_portal_entry(facts: Facts) -> str:
    if Fact.PORTAL_ENTERED in facts:
        return "I'm in the transfer portal"
    return format_fact(facts, Fact.PORTAL_WILL_ENTER, "I enter the transfer portal on {}")


def describe_transfer_status(facts: Facts) -> str:
    unit = "year" if facts.get(Fact.ELIGIBILITY) == "1" else "years"
    eligibility = format_fact(facts, Fact.ELIGIBILITY, f"I have {{}} {unit} of eligibility left")
    return join_clauses([describe_portal_entry(facts), eligibility])


def describe_size(facts: Facts) -> str:
    size = join_parts(" and ", facts.get(Fact.HEIGHT), facts.get(Fact.WEIGHT))
    return size and f"I'm {size}."


def describe_academics(facts: Facts) -> str:
    return join_clauses(
        [format_fact(facts, Fact.GPA, "my GPA is {}"), format_fact(facts, Fact.MAJOR, "I want to study {}")]
    )


def list_measurables(facts: Facts) -> list[str]:
    return [clause.format(facts[fact]) for fact, (_, clause) in MEASURABLE_FORMATS.items() if fact in facts]


def format_fact(facts: Facts, fact: Fact, template: str) -> str:
    return template.format(facts[fact]) if fact in facts else ""


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def join_clauses(clauses: list[str]) -> str:
    """Join the non-blank `clauses` into one capitalized sentence."""
    present = list(filter(None, clauses))
    sentence = join_parts(" and ", ", ".join(present[:-1]), *present[-1:])
    return sentence and f"{sentence[0].upper()}{sentence[1:]}."
