import { isMergeToken, type MergeToken } from './mergeFields';

/** Matches `{name}` and captures the name. */
export const TOKEN_PATTERN = /\{([^{}]*)\}/g;

/** Matches `[[text]]` and captures the text, which may end in a `[placeholder]` but may not contain `[[`. */
export const FRAGMENT_PATTERN = /\[\[((?:[^[]|\[(?!\[))*?)\]\](?!\])/g;

export function findMergeTokens(template: string): MergeToken[] {
    return Array.from(template.matchAll(TOKEN_PATTERN), ([, name = '']) => name).filter(isMergeToken);
}
