import type { MergeToken } from './mergeFields';
import { findMergeTokens, FRAGMENT_PATTERN, TOKEN_PATTERN } from './templateSyntax';
import { containsRange, findRanges, replaceRange, type TextRange } from './textRanges';

export interface TextEdit {
    text: string;
    cursorIndex: number;
}

export function insertToken(text: string, selection: TextRange, token: MergeToken): TextEdit {
    return applyEdit(text, expandToWholeTokens(text, selection), `{${token}}`);
}

export function findEnclosingFragment(text: string, selection: TextRange): TextRange | null {
    const isInside = (fragment: TextRange) =>
        containsRange(fragment, selection) && selection.start < fragment.end && selection.end > fragment.start;
    return findRanges(text, FRAGMENT_PATTERN).find(isInside) ?? null;
}

/**
 * Removes the `[[ ]]` around `selection`, or else adds them; an empty selection stands for the sentence at the cursor.
 * Returns null when the phrase has no token, since it could never be dropped, or when it overlaps another fragment.
 */
export function toggleOptionalPhrase(text: string, selection: TextRange): TextEdit | null {
    const fragment = findEnclosingFragment(text, selection);
    if (fragment) return applyEdit(text, fragment, text.slice(fragment.start + 2, fragment.end - 2));

    const range = selection.start === selection.end ? findSentence(text, selection) : expandToWholeTokens(text, selection);
    const phrase = text.slice(range.start, range.end);
    const overlapsFragment = findRanges(text, FRAGMENT_PATTERN).some(({ start, end }) => start < range.end && range.start < end);
    return findMergeTokens(phrase).length === 0 || overlapsFragment ? null : applyEdit(text, range, `[[${phrase}]]`);
}

function applyEdit(text: string, range: TextRange, replacement: string): TextEdit {
    return { text: replaceRange(text, range, replacement), cursorIndex: range.start + replacement.length };
}

function expandToWholeTokens(text: string, selection: TextRange): TextRange {
    const tokens = findRanges(text, TOKEN_PATTERN);
    const findTokenAround = (index: number) => tokens.find(({ start, end }) => start < index && index < end);
    return {
        start: findTokenAround(selection.start)?.start ?? selection.start,
        end: findTokenAround(selection.end)?.end ?? selection.end,
    };
}

function findSentence(text: string, cursor: TextRange): TextRange {
    return findRanges(text, /\S.*?(?:[.!?](?=\s)|$)/gm).find((sentence) => containsRange(sentence, cursor)) ?? cursor;
}
