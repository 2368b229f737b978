import * as fc from 'fast-check';

import { buildMailHtml, buildMailtoUrl } from '../mail';

/** Marks any `<` outside the three tags that a message may contain, so that missing escaping changes the result. */
function extractText(html: string): string {
    return html
        .replace(/<br>/g, '\n')
        .replace(/<div style="[^"<>]*">|<\/div>|<a href="https?:\/\/[^"<>]*">|<\/a>/gi, '')
        .replace(/</g, 'UNESCAPED')
        .replace(/&lt;/g, '<')
        .replace(/&gt;/g, '>')
        .replace(/&quot;/g, '"')
        .replace(/&#39;/g, "'")
        .replace(/&amp;/g, '&');
}

const SYNTAX_SAMPLES = ['\n', '  ', '<br>', '</a>', '&amp;', '"', "'", '.', 'https://example.com/v?a=1&b=2', 'www.example.com'];
const bodyArbitrary = fc
    .array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.constantFrom(...SYNTAX_SAMPLES)))
    .map((parts) => parts.join(''));

describe('buildMailHtml', () => {
    it('links a URL with both parameters and without the final period', () => {
        expect(buildMailHtml('Video: https://example.com/v?id=1&t=5.')).toContain(
            'Video: <a href="https://example.com/v?id=1&amp;t=5">https://example.com/v?id=1&amp;t=5</a>.'
        );
    });

    it('escapes text once', () => {
        expect(buildMailHtml("O'Neil to Texas A&M <b>")).toContain('O&#39;Neil to Texas A&amp;M &lt;b&gt;');
    });

    it('keeps line breaks', () => {
        expect(buildMailHtml('A\n\nB\r\nC')).toContain('A<br><br>B<br>C');
    });

    it('has the text of any body', () => {
        fc.assert(
            fc.property(bodyArbitrary, (body) => {
                expect(extractText(buildMailHtml(body))).toBe(body);
            }),
            { seed: 1, numRuns: 500 }
        );
    });
});

describe('buildMailtoUrl', () => {
    const recipient = 'pat@example.edu';

    it('percent-encodes the subject', () => {
        expect(buildMailtoUrl({ recipient, subject: 'A&M 88+ mph', body: 'Hi' })).toBe(
            'mailto:pat@example.edu?subject=A%26M%2088%2B%20mph&body=Hi'
        );
    });

    it('encodes a line break as CRLF', () => {
        expect(buildMailtoUrl({ recipient, subject: '', body: 'A\nB' })).toContain('body=A%0D%0AB');
    });

    it('keeps the recipient from adding a header', () => {
        expect(buildMailtoUrl({ recipient: 'pat@example.edu?bcc=x@example.com', subject: '', body: '' })).toContain(
            'mailto:pat@example.edu%3Fbcc%3Dx%40example.com?'
        );
    });

    it('drops half of a surrogate pair and keeps a whole pair', () => {
        expect(buildMailtoUrl({ recipient, subject: '\ud83d\udd25\ud83d', body: '' })).toContain('subject=%F0%9F%94%A5&');
    });
});
