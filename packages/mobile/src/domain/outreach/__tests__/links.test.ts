import { findLinks, findMalformedUrls } from '../links';

describe('findLinks', () => {
    it.each([
        ['Video: https://example.com/v?id=1&t=5.', 'https://example.com/v?id=1&t=5'],
        ['My video (https://example.com/v), thanks', 'https://example.com/v'],
        ['https://example.com/alex_\nThanks', 'https://example.com/alex_'],
        ['See example.com/alex.', 'https://example.com/alex'],
        ['See www.example.com', 'https://www.example.com'],
    ])('finds the link in %p', (text, expectedUrl) => {
        expect(findLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
    });

    it.each([
        'alex.co@example.com',
        'Ask my coach.It helps',
        'RHP/SS',
        'javascript:alert(1)',
        'ftp://example.com/a',
        'https://youtube',
    ])('finds none in %p', (text) => {
        expect(findLinks(text)).toEqual([]);
    });
});

describe('findMalformedUrls', () => {
    it.each(['https://', 'https://youtube', 'https:/example', 'https://example.com/a(b', 'videohttps://example.com'])(
        'finds %p',
        (url) => {
            expect(findMalformedUrls(`Video: ${url} thanks`)).toEqual([url]);
        }
    );

    it('accepts a link that has another URL in its query', () => {
        expect(findMalformedUrls('(https://example.com/?next=https://example.org/v).')).toEqual([]);
    });
});
