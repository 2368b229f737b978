import { z } from 'zod';

import { formatCount, formatInteger } from '../text';
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH, MAX_URL_LENGTH } from './limits';

// Every schema here parses the text of an input and accepts a blank one, as "" or null. requireValue rejects blanks.

const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER_PATTERN = /^-?\d{1,3}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA_PATTERN = /,(?=\d{1,2}$)/;
const PHONE_PATTERN = /^\+?(?:[\s().‐-―-]*\d){7,15}(?:\s*(?:x|ext\.?)\s*\d{1,6})?$/i;
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const WEB_URL_PATTERN = /^https?:\/\/(?:[a-z\d-]+\.)+[a-z][a-z\d-]+(?::\d{1,5})?(?:[/?#]\S*)?$/i;

interface NumberRules {
    min: number;
    max: number;
    /** The default, 0, accepts only integers. */
    decimalPlaces?: number;
}

export function createTextSchema(maxLength = MAX_TEXT_LENGTH) {
    return z
        .string()
        .trim()
        .max(maxLength, `The maximum is ${formatInteger(maxLength)} characters.`);
}

export const textSchema = createTextSchema();

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const emailSchema = textSchema.refine(
    (text) => text === '' || z.regexes.email.test(text),
    'Enter an email address like name@example.com.'
);

export const phoneSchema = textSchema
    // A number copied from iOS Contacts is wrapped in invisible directional marks.
    .overwrite((text) => text.replace(/[\u200e\u200f\u202a-\u202e]/g, ''))
    .refine((text) => text === '' || PHONE_PATTERN.test(text), 'Enter a phone number like (512) 555-0100.');

function normalizeUrl(text: string): string {
    if (text === '') return text;
    return URL_SCHEME_PATTERN.test(text) ? text.replace(URL_SCHEME_PATTERN, (scheme) => scheme.toLowerCase()) : `https://${text}`;
}

export const urlSchema = z
    .string()
    .trim()
    .overwrite(normalizeUrl)
    .pipe(createTextSchema(MAX_URL_LENGTH))
    .refine((url) => url === '' || WEB_URL_PATTERN.test(url), 'Enter a web link like example.com/your-page.');

function removeThousandsSeparators(text: string): string {
    return GROUPED_NUMBER_PATTERN.test(text) ? text.replaceAll(',', '') : text;
}

function createRangeSchema({ min, max, decimalPlaces = 0 }: NumberRules) {
    const precisionMessage =
        decimalPlaces === 0 ? 'Enter a whole number.' : `Use at most ${formatCount(decimalPlaces, 'decimal place')}.`;
    return z
        .number('Enter one number, without units.')
        .min(min, `The minimum is ${min.toLocaleString('en-US')}.`)
        .max(max, `The maximum is ${max.toLocaleString('en-US')}.`)
        .refine((value) => Number(value.toFixed(decimalPlaces)) === value, precisionMessage);
}

function createNumericTextSchema(rules: NumberRules, normalizeText: (text: string) => string, formatMessage: string) {
    return z
        .string()
        .trim()
        .overwrite((text) => removeThousandsSeparators(normalizeText(text)))
        .refine((text) => text === '' || NUMBER_PATTERN.test(text), formatMessage)
        .transform((text) => (text === '' ? null : Number(text)))
        .pipe(createRangeSchema(rules).nullable());
}

/** Accepts a decimal comma too, because the decimal keypad of some regions has no period. */
export function createNumberSchema(rules: NumberRules) {
    return createNumericTextSchema(rules, (text) => text.replace(DECIMAL_COMMA_PATTERN, '.'), 'Enter one number, without units.');
}

export function createDollarSchema({ max }: { max: number }) {
    return createNumericTextSchema(
        { min: 0, max, decimalPlaces: 2 },
        (text) => text.replace(/^\$\s*/, ''),
        'Enter a dollar amount like 12,500.'
    );
}

export function requireValue<Output, Input>(schema: z.ZodType<Output, Input>, message: string) {
    return schema.transform((value, context) => {
        if (value === null || value === undefined || value === '') {
            context.addIssue({ code: 'custom', message });
            return z.NEVER;
        }
        return value;
    });
}

/** The inverse of a number schema: the text that an input shows for a stored value. */
export function formatNumberInput(value: number | null): string {
    return value === null ? '' : String(value);
}
