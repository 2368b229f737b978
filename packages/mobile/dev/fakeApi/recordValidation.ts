import type { RejectedFields } from '@/domain/sync/localRecords';
import { MAX_BODY_LENGTH, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH, MAX_URL_LENGTH } from '@/domain/validation/limits';

const NUMBER_RANGES: Record<string, [minimum: number, maximum: number]> = {
    amountPerYearUsd: [0, 100_000],
    gpa: [0, 5],
    sixtyYard: [5.5, 10],
};
const MAX_LENGTHS: Record<string, number> = {
    notes: MAX_NOTES_LENGTH,
    nilNotes: MAX_NOTES_LENGTH,
    body: MAX_BODY_LENGTH,
    videoUrl: MAX_URL_LENGTH,
    social: MAX_URL_LENGTH,
    recipient: MAX_URL_LENGTH,
};

function findFieldError(name: string, value: unknown): string | null {
    if (typeof value === 'string') {
        const maxLength = MAX_LENGTHS[name] ?? MAX_TEXT_LENGTH;
        return [...value].length > maxLength ? `Ensure this field has no more than ${maxLength} characters.` : null;
    }
    const [minimum, maximum] = NUMBER_RANGES[name] ?? [-Infinity, Infinity];
    const isOutOfRange = typeof value === 'number' && (value < minimum || value > maximum);
    return isOutOfRange ? `Ensure this value is between ${minimum} and ${maximum}.` : null;
}

/** Checks text lengths and the main number ranges, a subset of the server's rules. Returns null for a valid `record`. */
export function findRejectedFields(record: object): RejectedFields | null {
    const errors = Object.entries(record).flatMap(([name, value]) => {
        const message = findFieldError(name, value);
        return message ? [[name, [message]]] : [];
    });
    return errors.length > 0 ? Object.fromEntries(errors) : null;
}
