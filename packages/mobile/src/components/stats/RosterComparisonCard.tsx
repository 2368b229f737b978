import { CATEGORIES } from '@/domain/stats/categories';
import { createChartScale, getMetricRange } from '@/domain/stats/chartScale';
import { formatMetric } from '@/domain/stats/metrics';
import { formatQualification } from '@/domain/stats/notes';
import type { LevelStats, StatCategory, StatLine } from '@/domain/stats/types';

import { ChartCard } from './ChartCard';
import { Footnote } from './Footnote';
import { RangeBar } from './RangeBar';

interface RosterComparisonCardProps {
    category: StatCategory;
    rosterMedian: StatLine | null;
    level: LevelStats;
}

export function RosterComparisonCard({ category, rosterMedian, level }: RosterComparisonCardProps) {
    const { chartedMetrics, playerNoun } = CATEGORIES[category];
    const { quartiles } = level[category];
    // A level of one program would compare the roster with itself.
    if (quartiles === null || level.programCount === 1) {
        return null;
    }
    return (
        <ChartCard title={`This roster against all of ${level.division}`}>
            {chartedMetrics.map((metric) => {
                const range = getMetricRange(quartiles, metric);
                return (
                    <RangeBar
                        key={metric}
                        label={metric.toUpperCase()}
                        valueText={formatMetric(rosterMedian, metric)}
                        detail={`${level.division} median ${formatMetric(quartiles.median, metric)}`}
                        range={range}
                        scale={createChartScale([range])}
                        dotValue={rosterMedian?.[metric]}
                        hasMedianTick
                    />
                );
            })}
            <Footnote>
                Band: middle half of {level.division} {playerNoun}s with {formatQualification(level, category)}.{' '}
                {rosterMedian ? `Dot: this team’s median ${playerNoun}.` : 'Nobody here has that many on record.'}
                {category === 'pitching' && ' Lower is better for ERA and WHIP.'}
            </Footnote>
        </ChartCard>
    );
}
