import type { Metric, StatLine } from './types';

export interface Quartiles<Value> {
    lower: Value;
    median: Value;
    upper: Value;
}

/** Maps a value to its position on a chart, from 0 to 1. */
export type ChartScale = (value: number) => number;

/** The share at which a freshman bar is full. Whole levels are between 10% and 20%, which a 100% scale would flatten. */
export const FULL_FRESHMAN_SHARE = 0.4;

/** The room on each side of the ranges, as a multiple of their span. */
const MARGIN_RATIO = 0.9;

export function getMetricRange({ lower, median, upper }: Quartiles<StatLine>, metric: Metric): Quartiles<number> {
    return { lower: lower[metric] ?? 0, median: median[metric] ?? 0, upper: upper[metric] ?? 0 };
}

/** Returns a scale that centres `ranges`. A value beyond the margins is drawn at the chart's edge. */
export function createChartScale(ranges: readonly Quartiles<number>[]): ChartScale {
    const lower = Math.min(...ranges.map((range) => range.lower));
    const upper = Math.max(...ranges.map((range) => range.upper));
    const width = (upper - lower || 1) * (1 + 2 * MARGIN_RATIO);
    return (value) => Math.min(Math.max(0.5 + (value - (lower + upper) / 2) / width, 0), 1);
}
