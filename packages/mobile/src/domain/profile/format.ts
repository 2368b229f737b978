import type { ProfileFields } from './fields';

export const INCHES_PER_FOOT = 12;

export function formatFullName({ firstName, lastName }: Pick<ProfileFields, 'firstName' | 'lastName'>): string {
    return `${firstName.trim()} ${lastName.trim()}`;
}

/** Returns "" for a blank field. */
export function formatNullable<Value>(value: Value | null, formatValue: (value: Value) => string = String): string {
    return value === null ? '' : formatValue(value);
}

/** 6'1" */
export function formatHeight(heightIn: number): string {
    return `${Math.floor(heightIn / INCHES_PER_FOOT)}'${heightIn % INCHES_PER_FOOT}"`;
}

/** "RHP/SS" */
export function formatPositions(positions: ProfileFields['positions']): string {
    return positions.join('/');
}

/** "R/R", or "" unless both sides are known. */
export function formatBatsThrows({ bats, throws }: Pick<ProfileFields, 'bats' | 'throws'>): string {
    return bats && throws ? `${bats}/${throws}` : '';
}

function formatDecimal(value: number): string {
    return value.toFixed(2).replace(/0$/, '');
}

/** "4.0", "3.8", "3.85" */
export function formatGpa(gpa: number): string {
    return formatDecimal(gpa);
}

/** "7.0", "6.8", "1.95" */
export function formatSeconds(seconds: number): string {
    return formatDecimal(seconds);
}
