import { findTemplateError } from '../templateValidation';

describe('findTemplateError', () => {
    it.each([
        '',
        'Coach {coachLastName},',
        '[[{city}]][[{state}]]',
        'At [Event name]',
        '[[{city} at [Event]]]',
        '[[[Event] in {city}]]',
    ])('accepts %p', (template) => {
        expect(findTemplateError(template)).toBeNull();
    });

    it.each([
        ['My {whip}', '{whip} isn’t a field. Remove it, or pick one with Insert field.'],
        ['{toString}', '{toString} isn’t a field. Remove it, or pick one with Insert field.'],
        ['Hi [[from {city}\nBye', '“[[from {city}” has no closing ]].'],
        ['from {city}]] Bye', '“from {city}]]” has no opening [[.'],
        ['[[a [[{city}]] b]]', 'An optional phrase can’t be inside another. Close “[[a [[{city}]] b]]” with ]] first.'],
        ['My {gpa is good', '“{gpa is good” has no closing }.'],
        ['My gpa} is good', '“My gpa}” has no opening {.'],
        ['[[{city}]] at [Event', '“[Event” has no closing ].'],
        ['At Event] today', '“At Event]” has no opening [.'],
    ])('names the error in %p', (template, expected) => {
        expect(findTemplateError(template)).toBe(expected);
    });

    it.each([
        ['{firstname}', '{firstName}'],
        ['{First Name}', '{firstName}'],
        ['{GPA}', '{gpa}'],
    ])('suggests a spelling for %s', (template, expectedToken) => {
        expect(findTemplateError(template)).toBe(`${template} isn’t a field. Did you mean ${expectedToken}?`);
    });
});
