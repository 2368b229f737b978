import type { Metric, StatCategory } from './types';

interface CategoryDefinition {
    playerNoun: string;
    /** The unit of playing time. */
    workloadNoun: string;
    columns: readonly Metric[];
    chartedMetrics: readonly Metric[];
    primaryMetric: Metric;
}

export const CATEGORIES: Record<StatCategory, CategoryDefinition> = {
    hitting: {
        playerNoun: 'hitter',
        workloadNoun: 'at-bats',
        columns: ['ab', 'avg', 'obp', 'slg', 'hr', 'sb'],
        chartedMetrics: ['avg', 'obp', 'slg'],
        primaryMetric: 'avg',
    },
    pitching: {
        playerNoun: 'pitcher',
        workloadNoun: 'innings',
        columns: ['era', 'ip', 'k', 'bb', 'whip'],
        chartedMetrics: ['era', 'whip', 'k'],
        primaryMetric: 'era',
    },
};

export const CATEGORY_OPTIONS = [
    { value: 'hitting', label: 'Hitters' },
    { value: 'pitching', label: 'Pitchers' },
] as const;
