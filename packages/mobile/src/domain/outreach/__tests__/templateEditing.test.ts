import { insertToken, toggleOptionalPhrase } from '../templateEditing';

describe('insertToken', () => {
    it('replaces the selection and moves the cursor past the token', () => {
        expect(insertToken('My X is good', { start: 3, end: 4 }, 'gpa')).toEqual({ text: 'My {gpa} is good', cursorIndex: 8 });
    });

    it('replaces the whole token that holds the cursor', () => {
        expect(insertToken('From {city}.', { start: 8, end: 8 }, 'state').text).toBe('From {state}.');
    });
});

describe('toggleOptionalPhrase', () => {
    it('wraps the selection', () => {
        expect(toggleOptionalPhrase('I live in {city}.', { start: 7, end: 16 })?.text).toBe('I live [[in {city}]].');
    });

    it('extends a selection that ends inside a token', () => {
        expect(toggleOptionalPhrase('I live in {city}.', { start: 7, end: 13 })?.text).toBe('I live [[in {city}]].');
    });

    it('wraps the sentence at the cursor when nothing is selected', () => {
        expect(toggleOptionalPhrase('Hi. I run a 6.8 in {city}. Bye.', { start: 6, end: 6 })?.text).toBe(
            'Hi. [[I run a 6.8 in {city}.]] Bye.'
        );
    });

    it('unwraps the fragment at the cursor', () => {
        expect(toggleOptionalPhrase('I live [[in {city}]].', { start: 10, end: 10 })?.text).toBe('I live in {city}.');
    });

    it('returns null for a phrase without a token', () => {
        expect(toggleOptionalPhrase('I live in {city}.', { start: 0, end: 6 })).toBeNull();
    });

    it('returns null for a selection that overlaps a fragment', () => {
        expect(toggleOptionalPhrase('{gpa} [[in {city}]]', { start: 0, end: 10 })).toBeNull();
    });
});
