import { isMergeToken, MERGE_TOKENS } from './mergeFields';
import { FRAGMENT_PATTERN, TOKEN_PATTERN } from './templateSyntax';

const EXCERPT_LENGTH = 24;

/** Returns a message for the player that names the first syntax error in `template`, or null when there is none. */
export function findTemplateError(template: string): string | null {
    return findUnknownTokenError(template) ?? findFragmentError(template) ?? findUnpairedBracketError(template);
}

function findUnknownTokenError(template: string): string | null {
    const match = [...template.matchAll(TOKEN_PATTERN)].find(([, name = '']) => !isMergeToken(name));
    if (!match) return null;
    const similarToken = MERGE_TOKENS.find((token) => token.toLowerCase() === match[1]?.replace(/[\s_]/g, '').toLowerCase());
    const advice = similarToken ? `Did you mean {${similarToken}}?` : 'Remove it, or pick one with Insert field.';
    return `${match[0]} isn’t a field. ${advice}`;
}

function findFragmentError(template: string): string | null {
    let openIndex: number | null = null;
    for (const { 0: delimiter, index } of template.matchAll(/\[\[|\]\](?!\])/g)) {
        if (delimiter === '[[' && openIndex !== null) {
            return `An optional phrase can’t be inside another. Close ${quoteFrom(template, openIndex)} with ]] first.`;
        }
        if (delimiter === ']]' && openIndex === null) {
            return `${quoteUpTo(template, index + delimiter.length)} has no opening [[.`;
        }
        openIndex = delimiter === '[[' ? index : null;
    }
    return openIndex === null ? null : `${quoteFrom(template, openIndex)} has no closing ]].`;
}

function findUnpairedBracketError(template: string): string | null {
    // Paired brackets are replaced with spaces, so an index into the result is also an index into `template`.
    const unpaired = template
        .replace(FRAGMENT_PATTERN, '  $1  ')
        .replace(TOKEN_PATTERN, ' $1 ')
        .replace(/\[([^[\]]*)\]/g, ' $1 ');
    const match = /[[\]{}]/.exec(unpaired);
    switch (match?.[0]) {
        case '[':
            return `${quoteFrom(template, match.index)} has no closing ].`;
        case '{':
            return `${quoteFrom(template, match.index)} has no closing }.`;
        case ']':
            return `${quoteUpTo(template, match.index + 1)} has no opening [.`;
        case '}':
            return `${quoteUpTo(template, match.index + 1)} has no opening {.`;
        default:
            return null;
    }
}

function quoteFrom(text: string, start: number): string {
    return `“${text.slice(start, start + EXCERPT_LENGTH).split('\n')[0]}”`;
}

function quoteUpTo(text: string, end: number): string {
    const lines = text.slice(Math.max(0, end - EXCERPT_LENGTH), end).split('\n');
    return `“${lines.pop()}”`;
}
