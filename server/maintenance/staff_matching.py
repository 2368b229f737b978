"""Decides which stored coach a row of a staff file describes. The file has no ids, and spellings get corrected."""

from collections.abc import Sequence
from difflib import SequenceMatcher

from directory.models import StaffMember
from directory.search_text import split_words
from tables.model_fields import FieldValues

# "Jhon" and "John" score 0.75; "Tim" and "Tom" score 0.67.
MIN_WORD_SIMILARITY = 0.75
MIN_PREFIX_LENGTH = 3


def match_staff(rows: Sequence[FieldValues], stored_members: Sequence[StaffMember]) -> list[StaffMember | None]:
    """Return the stored member for each of one program's `rows`, or None for a new coach. No member matches twice."""
    matches: list[StaffMember | None] = [None] * len(rows)
    unmatched_members = sorted(stored_members, key=lambda member: not member.active)
    for is_match in (_has_same_name, _is_correction):
        for index, values in enumerate(rows):
            candidates = (member for member in unmatched_members if is_match(member, values))
            if matches[index] is None and (member := next(candidates, None)):
                matches[index] = member
                unmatched_members.remove(member)
    return matches


def get_name_key(name: str) -> str:
    return "".join(split_words(name))


def are_names_similar(name: str, other_name: str) -> bool:
    """Return whether the names have the same words, or each word of the shorter resembles a different one, in order."""
    shorter_words, longer_words = sorted((_split_name(name), _split_name(other_name)), key=len)
    if sorted(shorter_words) == sorted(longer_words):
        return True
    # Each search resumes after the previous match, so "John" and "Johnson" cannot both match one "Johnson".
    remaining_words = iter(longer_words)
    return all(any(_are_words_similar(word, other) for other in remaining_words) for word in shorter_words)


def _split_name(name: str) -> list[str]:
    """Return the words of `name`, with "Smith, John" in the order of "John Smith"."""
    before_comma, _, after_comma = name.partition(",")
    return split_words(after_comma) + split_words(before_comma)


def _has_same_name(member: StaffMember, values: FieldValues) -> bool:
    return get_name_key(member.name) == get_name_key(values["name"])


def _is_correction(member: StaffMember, values: FieldValues) -> bool:
    start_dates = {member.started_at, values.get("started_at")} - {None}
    if not member.active or len(start_dates) > 1:
        return False
    return are_names_similar(member.name, values["name"]) or _has_same_personal_email(member, values)


def _has_same_personal_email(member: StaffMember, values: FieldValues) -> bool:
    # A team address such as baseball@ passes to a successor, so the address must contain a word of both names.
    shared_words = set(split_words(member.name)) & set(split_words(values["name"]))
    email = member.email.casefold()
    is_personal = any(len(word) >= MIN_PREFIX_LENGTH and word in email.partition("@")[0] for word in shared_words)
    return is_personal and email == values.get("email", "").casefold()


def _are_words_similar(word: str, other_word: str) -> bool:
    shorter_word, longer_word = sorted((word, other_word), key=len)
    if len(shorter_word) >= MIN_PREFIX_LENGTH and longer_word.startswith(shorter_word):
        return True
    return SequenceMatcher(None, shorter_word, longer_word).ratio() >= MIN_WORD_SIMILARITY
