import type { ProgramSummary } from '@/domain/programs';

import { findLinks, findMalformedUrls } from './links';
import { getMergeText, MERGE_TOKENS, type MergeValues } from './mergeFields';
import { getSchoolName } from './mergeValues';
import type { Message } from './message';
import { containsRange, findRanges, type TextRange } from './textRanges';

const GREETING_PATTERN = /^\s*(?:(?:[Dd]ear|[Hh]i|[Hh]ello|[Hh]ey|[Gg]ood \w+),? )?[Cc]oach (\p{Lu}[\p{L}'’-]*)/u;
const WORD_CHARACTER_PATTERN = /[\p{L}\d]/u;

/**
 * Describes text in `message` that is probably a mistake. Each can also be intended ("I have an offer from UT Tyler"),
 * so a warning asks for confirmation where a placeholder blocks.
 */
export function listMessageWarnings(message: Message, values: MergeValues, otherSchoolNames: readonly string[]): string[] {
    const text = `${message.subject}\n${message.body}`;
    const otherCoachName = findOtherCoachInGreeting(message.body, values);
    return [
        ...(otherCoachName ? [`It greets Coach ${otherCoachName}, but it’s going to ${values.coachName}.`] : []),
        ...findOtherSchools(text, values, otherSchoolNames).map(
            (name) => `It mentions ${name}, but it’s going to ${values.schoolName}.`
        ),
        ...[...new Set(findMalformedUrls(text))].map((url) => `The link ${url} may not open.`),
    ];
}

/** Lists the phrases that identify one of `programs` and do not also identify `recipientProgram`. */
export function listOtherSchoolNames(recipientProgram: ProgramSummary, programs: readonly ProgramSummary[]): string[] {
    const recipientNames = listSchoolNames(recipientProgram);
    return programs.flatMap(listSchoolNames).filter((name) => !recipientNames.includes(name));
}

/** A nickname counts only as a cheer, because high-school and travel teams have the same nicknames. */
function listSchoolNames(program: ProgramSummary): string[] {
    const shortName = getSchoolName(program);
    const fullName = program.name.replace(/^The /, '');
    return [shortName, fullName.includes(shortName) ? '' : fullName, program.nickname && `Go ${program.nickname}`].filter(Boolean);
}

function findOtherCoachInGreeting(body: string, values: MergeValues): string | null {
    const greetedName = GREETING_PATTERN.exec(body)?.[1];
    const coachName = getMergeText(values, 'coachName');
    if (!greetedName || !coachName) return null;
    return findPhrase(coachName.toLowerCase(), greetedName.toLowerCase()).length === 0 ? greetedName : null;
}

/** A name inside a link or a merge value does not count: "Texas" in "West Texas A&M", or "Tyler" as the player's name. */
function findOtherSchools(text: string, values: MergeValues, schoolNames: readonly string[]): string[] {
    const valueRanges = MERGE_TOKENS.flatMap((token) => getMergeText(values, token) ?? []).flatMap((value) =>
        findPhrase(text, value)
    );
    const ignoredRanges = [...findLinks(text), ...valueRanges];
    const isIgnored = (range: TextRange) => ignoredRanges.some((ignoredRange) => containsRange(ignoredRange, range));
    return [...new Set(schoolNames)].filter((name) => !findPhrase(text, name).every(isIgnored));
}

/** Finds `phrase` as whole words, with straight and curly apostrophes treated as equal. */
function findPhrase(text: string, phrase: string): TextRange[] {
    const source = phrase.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/['’]/g, "['’]");
    return findRanges(text, new RegExp(source, 'g')).filter(
        ({ start, end }) => !WORD_CHARACTER_PATTERN.test(text.charAt(start - 1) + text.charAt(end))
    );
}
