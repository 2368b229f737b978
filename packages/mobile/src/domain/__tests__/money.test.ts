import { formatCompactUsd, formatUsd, toCents } from '../money';

it('converts dollars to cents without a floating-point remainder', () => {
    expect(toCents(19.99)).toBe(1999);
});

it.each([
    [0, '$0'],
    [20_000, '$20,000'],
    [149.5, '$149.50'],
    [-2000, '-$2,000'],
])('formats %d as %s', (amountUsd, expected) => {
    expect(formatUsd(amountUsd)).toBe(expected);
});

it.each([
    [950, '$950'],
    [22_440, '$22.4k'],
    [29_990, '$30k'],
])('formats %d compactly as %s', (amountUsd, expected) => {
    expect(formatCompactUsd(amountUsd)).toBe(expected);
});
