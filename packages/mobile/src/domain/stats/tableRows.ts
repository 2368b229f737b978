import { joinFacts } from '../text';
import { METRICS } from './metrics';
import type { Metric, PlayerStat, PositionGroup, StatCategory, StatLine } from './types';

export interface TableRow {
    id: string;
    label: string;
    /** "SS · Jr" */
    details: string;
    line: StatLine;
    group: PositionGroup;
    isQualified: boolean;
}

interface SortOrder {
    metric: Metric;
    isAscending: boolean;
}

/** Returns the order that puts the best value of `metric` first. */
export function createSortOrder(metric: Metric): SortOrder {
    return { metric, isAscending: METRICS[metric].isLowerBetter ?? false };
}

export function toggleSortOrder(current: SortOrder, metric: Metric): SortOrder {
    return metric === current.metric ? { metric, isAscending: !current.isAscending } : createSortOrder(metric);
}

export function buildTableRows(players: readonly PlayerStat[], category: StatCategory): TableRow[] {
    return players.flatMap((player) => {
        const line = player[category];
        if (line === null) {
            return [];
        }
        const details = joinFacts([category === 'hitting' ? player.position : line.group, player.class]);
        return { id: player.id, label: player.playerLabel, details, line, group: line.group, isQualified: line.isQualified };
    });
}

/** A row without a value for the metric comes last in either direction. */
export function sortTableRows(rows: readonly TableRow[], { metric, isAscending }: SortOrder): TableRow[] {
    const getSortKey = ({ line }: TableRow) => {
        const value = line[metric] ?? null;
        return value === null ? Number.MAX_VALUE : value * (isAscending ? 1 : -1);
    };
    return [...rows].sort((first, second) => getSortKey(first) - getSortKey(second));
}
