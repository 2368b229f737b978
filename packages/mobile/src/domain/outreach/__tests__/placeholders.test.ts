import { formatPlaceholder, MERGE_TOKENS } from '../mergeFields';
import { fillPlaceholders, findPlaceholders, findPlaceholderToken } from '../placeholders';

describe('findPlaceholders', () => {
    it.each([
        ['I carry a [GPA] GPA', '[GPA]'],
        ['Thanks, [Your Name]', '[Your Name]'],
        ['I run a [60-yard time]', '[60-yard time]'],
        ['Hola [é]', '[é]'],
        ['My {gpa}', '{gpa}'],
        ['An [[ open fragment', '[['],
        ['A closed ]] fragment', ']]'],
        ['A [[whole fragment]]', '[[whole fragment]]'],
        ['A half-deleted [GPA here', '[GPA'],
        ['A half-deleted GPA] here', 'GPA]'],
        ['A half-deleted gpa} here', 'gpa}'],
        ['https://example.com/[video id]', '[video id]'],
        ['https://example.com/players/[City]', '[City]'],
    ])('finds the placeholder in %p', (text, expected) => {
        expect(findPlaceholders(text).map((placeholder) => placeholder.text)).toEqual([expected]);
    });

    it.each(['Ranked [1] in the state', 'An empty [] pair', 'https://example.com/v?filter[name]=alex&user={id}'])(
        'finds none in %p',
        (text) => {
            expect(findPlaceholders(text)).toEqual([]);
        }
    );
});

describe('findPlaceholderToken', () => {
    it('maps the placeholder of every field back to that field', () => {
        expect(MERGE_TOKENS.map(formatPlaceholder).map(findPlaceholderToken)).toEqual(MERGE_TOKENS);
    });
});

describe('fillPlaceholders', () => {
    it('replaces only the placeholders whose field has a value', () => {
        const text = 'My edit.  [GPA], again [GPA]; [60-yard time] at [Event name]';

        expect(fillPlaceholders(text, { gpa: '3.8' })).toBe('My edit.  3.8, again 3.8; [60-yard time] at [Event name]');
    });

    it('inserts a value literally', () => {
        expect(fillPlaceholders('[City]', { city: '$& [GPA]', gpa: '3.8' })).toBe('$& [GPA]');
    });
});
