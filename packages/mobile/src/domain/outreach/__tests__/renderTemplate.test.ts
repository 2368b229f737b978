import { renderTemplate } from '../renderTemplate';

describe('renderTemplate', () => {
    it('replaces a token with its trimmed value', () => {
        expect(renderTemplate('I attend {highSchool}.', { highSchool: ' Lake High ' })).toBe('I attend Lake High.');
    });

    it.each([null, undefined, '', ' \t'])('renders a placeholder for the empty value %p', (gpa) => {
        expect(renderTemplate('My GPA is {gpa}.', { gpa })).toBe('My GPA is [GPA].');
    });

    it('treats zero as a value', () => {
        expect(renderTemplate('[[Years left: {eligibilityYears}]]', { eligibilityYears: 0 })).toBe('Years left: 0');
    });

    it('keeps a fragment whose tokens all have values', () => {
        const values = { highSchool: 'Lake High', city: 'Austin', state: 'TX' };

        expect(renderTemplate('I attend {highSchool} [[({city}, {state})]].', values)).toBe('I attend Lake High (Austin, TX).');
    });

    it('drops a fragment when one of its values is only white space', () => {
        const values = { highSchool: 'Lake High', city: ' ', state: 'TX' };

        expect(renderTemplate('I attend {highSchool} [[({city}, {state})]].', values)).toBe('I attend Lake High.');
    });

    it.each([
        ['between words', 'A [[{gpa}]] B', 'A B'],
        ['with its space inside', 'A[[ {gpa}]] B', 'A B'],
        ['next to another', 'A [[{gpa}]] [[{city}]] B', 'A B'],
        ['next to another, with the only space between them', 'A[[ {gpa}]] [[{city} ]]B', 'A B'],
        ['at the start of a line', 'A\n[[{gpa}.]] B', 'A\nB'],
        ['at the end of a line', 'A [[{gpa}]]\nB', 'A\nB'],
        ['before a comma', 'A [[{gpa}]], B', 'A, B'],
        ['after a parenthesis', 'A ([[{gpa},]] B)', 'A (B)'],
        ['before a batting average', 'I hit [[{gpa}]] .311', 'I hit .311'],
        ['on its own line', 'A\n[[{gpa}]]\nB', 'A\nB'],
        ['as a paragraph', 'A\n\n[[{gpa}]]\n[[{city}]]\n\nB', 'A\n\nB'],
        ['as the first line of a paragraph', 'A\n\n[[{gpa}]]\nB', 'A\n\nB'],
        ['as the last line of a paragraph', 'A\n[[{gpa}]]\n\nB', 'A\n\nB'],
        ['as the first lines', '[[{gpa}]]\n[[{city}]]\n\nA', 'A'],
        ['as the last lines', 'A\n\n[[{gpa}]]\n[[{city}]]', 'A'],
        ['across lines', 'A\n\n[[Video:\n{videoUrl}]]\n\nB', 'A\n\nB'],
        ['ending in a placeholder', 'A [[{gpa} at [Event]]] B', 'A B'],
    ])('leaves no extra white space for a dropped fragment %s', (_position, template, expected) => {
        expect(renderTemplate(template, {})).toBe(expected);
    });

    it('keeps white space that no dropped fragment touches', () => {
        expect(renderTemplate('A.  B\n\n\nC [[{gpa}]]', {})).toBe('A.  B\n\n\nC');
    });

    it.each(['{gpa}', '[[{gpa}]]', '$& $1'])('does not parse the value %p', (city) => {
        expect(renderTemplate('[[From {city}]] {city}', { city, gpa: '3.8' })).toBe(`From ${city} ${city}`);
    });

    it.each(['I attend {highSchool}.', 'I attend {highSchool} [[({city})]].'])(
        'writes one period after an abbreviation in %p',
        (template) => {
            expect(renderTemplate(template, { highSchool: 'Lake H.S.' })).toBe('I attend Lake H.S.');
        }
    );

    it.each(['{nickname}', '{constructor}'])('leaves the unknown token %s in the text', (template) => {
        expect(renderTemplate(template, {})).toBe(template);
    });
});
