const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/**
 * Doubles the delay with each consecutive failure, up to a maximum. `jitter`, in [0, 1), selects a point in the upper
 * half of that delay, so that phones do not all return at once after an outage.
 */
export function calculateBackoffMs(failureCount: number, jitter: number): number {
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
    return Math.round((delayMs * (1 + jitter)) / 2);
}
