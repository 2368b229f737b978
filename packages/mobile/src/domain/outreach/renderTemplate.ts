import { formatPlaceholder, getMergeText, isMergeToken, type MergeValues } from './mergeFields';
import { findMergeTokens, FRAGMENT_PATTERN, TOKEN_PATTERN } from './templateSyntax';

/**
 * Replaces each `{token}` with its value, or with a `[Label]` placeholder when the value is empty.
 * A `[[fragment]]` that contains an empty token is dropped. Values are never parsed as template syntax.
 */
export function renderTemplate(template: string, values: MergeValues): string {
    return splitAtDroppedFragments(template, values).reduce(joinAroundDroppedFragment);
}

/** Returns the rendered text before, between and after the dropped fragments. Adjacent dropped fragments count as one. */
function splitAtDroppedFragments(template: string, values: MergeValues): string[] {
    const chunks: string[] = [];
    let chunk = '';
    // String.split puts captured groups, here the fragments, at odd indexes.
    template.split(FRAGMENT_PATTERN).forEach((part, index) => {
        const isDropped = index % 2 === 1 && findMergeTokens(part).some((token) => getMergeText(values, token) === null);
        if (!isDropped) {
            chunk += replaceTokens(part, values);
        } else if (chunks.length === 0 || /[^ \t]/.test(chunk)) {
            chunks.push(chunk);
            chunk = '';
        }
    });
    return [...chunks, chunk];
}

function replaceTokens(text: string, values: MergeValues): string {
    return text.replace(TOKEN_PATTERN, (source, name: string, index: number) => {
        if (!isMergeToken(name)) return source;
        return removeDoubledPeriod(getMergeText(values, name) ?? formatPlaceholder(name), text.slice(index + source.length));
    });
}

/** A value such as "Lake H.S." already has the period that ends its sentence. */
function removeDoubledPeriod(text: string, followingText: string): string {
    return followingText.startsWith('.') ? text.replace(/\.$/, '') : text;
}

function joinAroundDroppedFragment(left: string, right: string): string {
    // The lookbehind keeps the search linear on a long run of spaces.
    const before = left.replace(/(?<![ \t])[ \t]+$/, '');
    const after = right.replace(/^[ \t]+/, '');
    const isAtLineStart = before === '' || before.endsWith('\n');
    const isAtLineEnd = after === '' || after.startsWith('\n');

    if (isAtLineStart && isAtLineEnd) return joinAroundDroppedLine(before, after);
    if (isAtLineStart) return left + after;

    const hadSpace = before !== left || after !== right;
    const isNextToPunctuation = before.endsWith('(') || /^[.,;:!?)](?!\d)/.test(after);
    return hadSpace && !isAtLineEnd && !isNextToPunctuation ? `${before} ${after}` : removeDoubledPeriod(before, after) + after;
}

/** Keeps the longer of the two runs of line breaks, so that a paragraph break survives and none is doubled. */
function joinAroundDroppedLine(left: string, right: string): string {
    const before = left.replace(/\n+$/, '');
    const after = right.replace(/^\n+/, '');
    if (left === '' || right === '') return before + after;

    const lineBreakCount = Math.max(left.length - before.length, right.length - after.length);
    return before + '\n'.repeat(lineBreakCount) + after;
}
