import { LinkifyIt } from 'linkify-it';

import type { TextRange } from './textRanges';

interface Link extends TextRange {
    url: string;
}

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false }).add('ftp:', null).add('mailto:', null).add('//', null);

const URL_WITH_DOTTED_HOST_PATTERN = /^https?:\/\/[^/?#]+\.[^/?#]/i;
// Without "www." or a path, a missing space ("my coach.He") or part of an email address would count as a link.
const SCHEMELESS_URL_PATTERN = /^www\.|^[^/:]+\//i;

/** Finds http(s) links. A link typed without its scheme gets `https://` in `url`. */
export function findLinks(text: string): Link[] {
    return (linkify.match(text) ?? [])
        .filter(({ schema, raw }) => (schema ? URL_WITH_DOTTED_HOST_PATTERN : SCHEMELESS_URL_PATTERN).test(raw))
        .map(({ schema, raw, index, lastIndex }) => ({ start: index, end: lastIndex, url: schema ? raw : `https://${raw}` }));
}

/** Finds text that starts like a URL, but that `findLinks` rejects (`https://youtube`) or cuts short (`https://example.com/a(b`). */
export function findMalformedUrls(text: string): string[] {
    return (text.match(/\b\w*https?:\/\S*/gi) ?? []).filter((candidate) => {
        const [link] = findLinks(candidate);
        return link === undefined || /\w/.test(candidate.slice(link.end));
    });
}

/** True for a single word that is not a host name with a common top-level domain: `@alex` or `alex.demo`, but not `alex.com`. */
export function isUsername(text: string): boolean {
    return /^@?[\w.]+$/.test(text) && !linkify.test(text);
}
