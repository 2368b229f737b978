import { escapeHtml } from '@/domain/html';

import { findLinks } from './links';
import { splitByRanges } from './textRanges';

const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;
// With the u flag, a surrogate pair is one code point outside this range.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Converts plain text to HTML with the same text. An anchor shows its full URL, because Android mail apps can drop the tag. */
export function buildMailHtml(body: string): string {
    const html = splitByRanges(body, findLinks(body))
        .map(({ text, range: link }) => (link ? `<a href="${escapeHtml(link.url)}">${escapeHtml(text)}</a>` : escapeHtml(text)))
        .join('')
        .replace(LINE_BREAK_PATTERN, '<br>');
    return `<div style="white-space: pre-wrap">${html}</div>`;
}

/** Builds an RFC 6068 URL, which requires CRLF line breaks and `%20` for a space. */
export function buildMailtoUrl({ recipient, subject, body }: { recipient: string; subject: string; body: string }): string {
    const address = encodeComponent(recipient).replace('%40', '@');
    return `mailto:${address}?subject=${encodeComponent(subject)}&body=${encodeComponent(body.replace(LINE_BREAK_PATTERN, '\r\n'))}`;
}

/** encodeURIComponent throws on half of a surrogate pair, which a length limit can leave at the end of an input. */
function encodeComponent(text: string): string {
    return encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, ''));
}
