import { findLinks } from './links';
import { formatPlaceholder, getMergeText, MERGE_TOKENS, type MergeToken, type MergeValues } from './mergeFields';
import { containsRange, findRanges, splitByRanges, type TextRange } from './textRanges';

interface Placeholder extends TextRange {
    text: string;
}

// In order: [[text]], a lone [[ or ]], [text], {text}, and a word whose closing or opening bracket was deleted.
const BRACKETED_TEXT_PATTERN = /\[\[[^[\]]*\]\]|\[\[|\]\]|\[[^[\]]*\]|\{[^{}]*\}|[[{][\w-]+|\b\w+[\]}](?!\])/g;
const LETTER_OR_DOUBLE_BRACKET_PATTERN = /\p{L}|\[\[|\]\]/u;

const TOKENS_BY_PLACEHOLDER = new Map(
    MERGE_TOKENS.flatMap((token) => [formatPlaceholder(token), `{${token}}`].map((text) => [text.toLowerCase(), token] as const))
);

/** Finds bracketed text with a letter in it, and leftover template syntax, outside URLs. */
export function findPlaceholders(text: string): Placeholder[] {
    const candidates = findRanges(text, BRACKETED_TEXT_PATTERN)
        .map((range) => ({ ...range, text: text.slice(range.start, range.end) }))
        .filter((candidate) => LETTER_OR_DOUBLE_BRACKET_PATTERN.test(candidate.text));
    if (candidates.length === 0) return [];

    const links = findLinks(text);
    return candidates.filter(
        (candidate) => isFieldPlaceholder(candidate.text) || !links.some((link) => containsRange(link, candidate))
    );
}

/** An empty field that a template put inside a URL would make a dead link, so it counts there too. */
function isFieldPlaceholder(text: string): boolean {
    const token = findPlaceholderToken(text);
    return token !== null && text === formatPlaceholder(token);
}

/** Returns the field that a placeholder such as `[GPA]` or `{gpa}` stands for. */
export function findPlaceholderToken(placeholderText: string): MergeToken | null {
    return TOKENS_BY_PLACEHOLDER.get(placeholderText.toLowerCase()) ?? null;
}

/** Replaces each placeholder whose field has a value in `values`, and changes nothing else. */
export function fillPlaceholders(text: string, values: MergeValues): string {
    return mapPlaceholders(text, (placeholderText) => {
        const token = findPlaceholderToken(placeholderText);
        return token && getMergeText(values, token);
    });
}

/** Replaces each placeholder that is a key of `replacements`, and changes nothing else. */
export function replacePlaceholders(text: string, replacements: Record<string, string>): string {
    return mapPlaceholders(text, (placeholderText) => replacements[placeholderText]);
}

/** A placeholder stays when `getReplacement` returns null or undefined for it. */
function mapPlaceholders(text: string, getReplacement: (placeholderText: string) => string | null | undefined): string {
    return splitByRanges(text, findPlaceholders(text))
        .map((segment) => (segment.range ? (getReplacement(segment.text) ?? segment.text) : segment.text))
        .join('');
}
