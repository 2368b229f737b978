import { MISSING_VALUE } from '../text';
import type { Metric, StatLine } from './types';

interface MetricDefinition {
    name: string;
    format: (value: number) => string;
    isLowerBetter?: boolean;
}

// toFixed alone rounds 0.2875 down, because its binary value is slightly less.
function formatDecimal(value: number, decimalPlaces: number): string {
    const factor = 10 ** decimalPlaces;
    return (Math.round(value * factor) / factor).toFixed(decimalPlaces);
}

const formatAverage = (value: number) => formatDecimal(value, 3).replace(/^0/, '');
const formatRate = (value: number) => formatDecimal(value, 2);
const formatInnings = (value: number) => value.toFixed(1);

export const METRICS: Record<Metric, MetricDefinition> = {
    ab: { name: 'at-bats', format: String },
    avg: { name: 'batting average', format: formatAverage },
    obp: { name: 'on-base percentage', format: formatAverage },
    slg: { name: 'slugging percentage', format: formatAverage },
    hr: { name: 'home runs', format: String },
    sb: { name: 'stolen bases', format: String },
    era: { name: 'earned run average', format: formatRate, isLowerBetter: true },
    ip: { name: 'innings pitched', format: formatInnings },
    k: { name: 'strikeouts', format: String },
    bb: { name: 'walks', format: String, isLowerBetter: true },
    whip: { name: 'walks and hits per inning', format: formatRate, isLowerBetter: true },
};

/** ".311", "45.2", or a dash if `line` has no value for `metric`. */
export function formatMetric(line: StatLine | null, metric: Metric): string {
    const value = line?.[metric] ?? null;
    return value === null ? MISSING_VALUE : METRICS[metric].format(value);
}

/** For screen readers: "at-bats 180, batting average .311". */
export function describeLine(line: StatLine, metrics: readonly Metric[]): string {
    return metrics.map((metric) => `${METRICS[metric].name} ${formatMetric(line, metric)}`).join(', ');
}

/** "14%". A `share` that is neither 0 nor 1 is never shown as 0% or 100%. */
export function formatShare(share: number | null): string {
    if (share === null) {
        return MISSING_VALUE;
    }
    const percent = Math.round(share * 100);
    if (percent === 0 && share > 0) {
        return '<1%';
    }
    return percent === 100 && share < 1 ? '>99%' : `${percent}%`;
}
