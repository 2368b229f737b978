import { calculateBackoffMs } from '../backoff';

it.each([
    [1, 1_000],
    [2, 2_000],
    [5, 16_000],
])('doubles the delay with each failure: failure %i waits %i ms without jitter', (failureCount, expectedMs) => {
    expect(calculateBackoffMs(failureCount, 0)).toBe(expectedMs);
});

it('lengthens the delay by the jitter', () => {
    expect(calculateBackoffMs(2, 0.5)).toBe(3_000);
});

it('never waits more than two minutes', () => {
    expect(calculateBackoffMs(5_000, 0.999)).toBeLessThanOrEqual(120_000);
});
