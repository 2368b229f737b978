import type { z } from 'zod';

import {
    createDollarSchema,
    createNumberSchema,
    emailSchema,
    phoneSchema,
    requireValue,
    textSchema,
    urlSchema,
} from '../fieldSchemas';

function getErrorMessage(schema: z.ZodType, text: string): string | undefined {
    return schema.safeParse(text).error?.issues[0]?.message;
}

describe('createDollarSchema', () => {
    const schema = createDollarSchema({ max: 100_000 });

    it.each([
        ['$20,000', 20_000],
        [' $ 1,250.50 ', 1250.5],
        ['0', 0],
        ['100000', 100_000],
        ['', null],
    ])('parses "%s" as %s', (text, expected) => {
        expect(schema.parse(text)).toBe(expected);
    });

    it.each([
        ['150,000', 'The maximum is 100,000.'],
        ['-5', 'The minimum is 0.'],
        ['10.005', 'Use at most 2 decimal places.'],
        ['50%', 'Enter a dollar amount like 12,500.'],
        ['20,00', 'Enter a dollar amount like 12,500.'],
        ['1e3', 'Enter a dollar amount like 12,500.'],
    ])('rejects "%s" with "%s"', (text, expected) => {
        expect(getErrorMessage(schema, text)).toBe(expected);
    });
});

describe('createNumberSchema', () => {
    const schema = createNumberSchema({ min: 0, max: 5, decimalPlaces: 2 });

    it.each([
        [' 3.80 ', 3.8],
        ['3,85', 3.85],
        ['4.', 4],
        [' ', null],
    ])('parses "%s" as %s', (text, expected) => {
        expect(schema.parse(text)).toBe(expected);
    });

    it.each([
        ['5.01', 'The maximum is 5.'],
        ['A+', 'Enter one number, without units.'],
        ['0x1', 'Enter one number, without units.'],
    ])('rejects "%s" with "%s"', (text, expected) => {
        expect(getErrorMessage(schema, text)).toBe(expected);
    });

    it('rejects a fraction when no decimal places are allowed', () => {
        expect(getErrorMessage(createNumberSchema({ min: 1, max: 36 }), '27.5')).toBe('Enter a whole number.');
    });
});

describe('urlSchema', () => {
    it.each([
        ['youtu.be/abc?t=5', 'https://youtu.be/abc?t=5'],
        [' http://example.com/v?id=1&t=5 ', 'http://example.com/v?id=1&t=5'],
        ['Https://example.com/Video', 'https://example.com/Video'],
        ['example.com:8080/v', 'https://example.com:8080/v'],
        ['', ''],
    ])('parses "%s" as "%s"', (text, expected) => {
        expect(urlSchema.parse(text)).toBe(expected);
    });

    it.each([
        'javascript:alert(1)',
        'https:example.com',
        'ftp://example.com',
        'my video',
        '@alexdemo',
        'alex@example.com',
        'https://',
    ])('rejects "%s"', (text) => {
        expect(getErrorMessage(urlSchema, text)).toBe('Enter a web link like example.com/your-page.');
    });

    it('counts the added scheme towards the length limit', () => {
        expect(getErrorMessage(urlSchema, 'example.com/'.padEnd(1995, 'a'))).toBe('The maximum is 2,000 characters.');
    });
});

describe('phoneSchema', () => {
    it.each(['(512) 555-0100', '+1 512.555.0100', '5125550100', '512-555-0100 x12', ''])('keeps "%s" as typed', (text) => {
        expect(phoneSchema.parse(text)).toBe(text);
    });

    it('removes the directional marks around a number pasted from Contacts', () => {
        expect(phoneSchema.parse('\u202d(512) 555-0100\u202c')).toBe('(512) 555-0100');
    });

    it.each(['555', 'call me', '1234567890123456'])('rejects "%s"', (text) => {
        expect(getErrorMessage(phoneSchema, text)).toBe('Enter a phone number like (512) 555-0100.');
    });
});

describe('emailSchema', () => {
    it('trims the address', () => {
        expect(emailSchema.parse(" o'neil+28@example.com ")).toBe("o'neil+28@example.com");
    });

    it.each(['alex', 'alex@example', 'a@example.com, b@example.com'])('rejects "%s"', (text) => {
        expect(getErrorMessage(emailSchema, text)).toBe('Enter an email address like name@example.com.');
    });
});

describe('textSchema', () => {
    it('names the length limit', () => {
        expect(getErrorMessage(textSchema, 'a'.repeat(201))).toBe('The maximum is 200 characters.');
    });
});

describe('requireValue', () => {
    it('rejects white space', () => {
        expect(getErrorMessage(requireValue(textSchema, 'Enter a name.'), '  ')).toBe('Enter a name.');
    });

    it('accepts zero', () => {
        expect(requireValue(createDollarSchema({ max: 10 }), 'Enter an amount.').parse('0')).toBe(0);
    });
});
