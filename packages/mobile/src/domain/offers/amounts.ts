import { formatUsd, toCents } from '../money';
import type { Offer } from '../records';
import { MISSING_VALUE } from '../text';

type OfferAmounts = Pick<Offer, 'amountPerYearUsd' | 'costOfAttendanceUsd'>;

// Dividing first would round 28.75 down, because its nearest double is 28.749999999999996.
function divideRoundingHalfUp(dividend: number, divisor: number): number {
    return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Returns null if the cost is missing or zero. The result is negative if the aid exceeds the cost. */
export function calculateNetCost(amountUsd: number, costUsd: number | null): number | null {
    return costUsd ? (toCents(costUsd) - toCents(amountUsd)) / 100 : null;
}

/** Returns a percent with one decimal place, or null if the cost is missing or zero. */
export function calculatePercentCovered(amountUsd: number, costUsd: number | null): number | null {
    return costUsd ? divideRoundingHalfUp(toCents(amountUsd) * 1000, toCents(costUsd)) / 10 : null;
}

/** `percent` has at most two decimal places. The result is rounded to whole dollars. */
export function calculateAmountFromPercent(percent: number, baseUsd: number): number {
    return divideRoundingHalfUp(toCents(baseUsd) * Math.round(percent * 100), 1_000_000);
}

export function formatNetCost({ amountPerYearUsd, costOfAttendanceUsd }: OfferAmounts): string {
    const netCostUsd = calculateNetCost(amountPerYearUsd, costOfAttendanceUsd);
    return netCostUsd === null ? MISSING_VALUE : formatUsd(netCostUsd);
}

export function formatPercentCovered(percent: number | null): string {
    return percent === null ? MISSING_VALUE : `${percent.toFixed(1)}%`;
}
