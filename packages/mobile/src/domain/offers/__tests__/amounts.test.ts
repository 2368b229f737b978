import { assert, integer, property } from 'fast-check';

import { calculateAmountFromPercent, calculateNetCost, calculatePercentCovered } from '../amounts';

describe('calculateNetCost', () => {
    it.each([
        [20_000, 50_000, 30_000],
        [0, 30_000, 30_000],
        [0.1, 0.3, 0.2],
        [30_000, 28_000, -2000],
    ])('subtracts %d from %d', (amountUsd, costUsd, expected) => {
        expect(calculateNetCost(amountUsd, costUsd)).toBe(expected);
    });

    it.each([null, 0])('returns null when the cost is %s', (costUsd) => {
        expect(calculateNetCost(20_000, costUsd)).toBeNull();
    });
});

describe('calculatePercentCovered', () => {
    it.each([
        [20_000, 50_000, 40],
        [0, 30_000, 0],
        [11_500, 40_000, 28.8],
        [12_000, 26_000, 46.2],
    ])('returns the percent for %d of %d', (amountUsd, costUsd, expected) => {
        expect(calculatePercentCovered(amountUsd, costUsd)).toBe(expected);
    });

    it.each([null, 0])('returns null when the cost is %s', (costUsd) => {
        expect(calculatePercentCovered(20_000, costUsd)).toBeNull();
    });

    it('rounds every exact half up', () => {
        const halfProperty = property(integer({ min: 0, max: 999 }), integer({ min: 1, max: 50 }), (tenths, scale) => {
            expect(calculatePercentCovered((2 * tenths + 1) * scale, 2000 * scale)).toBe((tenths + 1) / 10);
        });

        assert(halfProperty, { seed: 1 });
    });
});

describe('calculateAmountFromPercent', () => {
    it.each([
        [25, 40_000, 10_000],
        [33.33, 10_001, 3333],
        [50, 25_785, 12_893],
    ])('takes %d percent of %d', (percent, baseUsd, expected) => {
        expect(calculateAmountFromPercent(percent, baseUsd)).toBe(expected);
    });
});
