import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { CATEGORIES } from '@/domain/stats/categories';
import { createChartScale, getMetricRange } from '@/domain/stats/chartScale';
import { formatMetric, METRICS } from '@/domain/stats/metrics';
import type { LevelStats, StatCategory } from '@/domain/stats/types';

import { ChartCard } from './ChartCard';
import { Footnote } from './Footnote';
import { RangeBar } from './RangeBar';
import { StatTableHeader } from './StatTableHeader';
import { StatTableRow } from './StatTableRow';

interface TypicalLinesSectionProps {
    category: StatCategory;
    levels: readonly LevelStats[];
}

export function TypicalLinesSection({ category, levels }: TypicalLinesSectionProps) {
    const { columns, primaryMetric, playerNoun } = CATEGORIES[category];
    const [metric, setMetric] = useState(primaryMetric);
    const rows = levels.flatMap((level) => {
        const { quartiles } = level[category];
        return quartiles ? { division: level.division, quartiles, range: getMetricRange(quartiles, metric) } : [];
    });
    if (rows.length === 0) {
        return <Footnote>Too few {playerNoun}s are on record for a typical line.</Footnote>;
    }
    const scale = createChartScale(rows.map((row) => row.range));
    return (
        <>
            <Card hasPadding={false}>
                <StatTableHeader
                    label="Typical"
                    actionLabel="Chart"
                    columns={columns}
                    selectedMetric={metric}
                    onSelect={setMetric}
                />
                {rows.map(({ division, quartiles }) => (
                    <StatTableRow
                        key={division}
                        label={division}
                        line={quartiles.median}
                        columns={columns}
                        selectedMetric={metric}
                    />
                ))}
            </Card>
            <ChartCard title={METRICS[metric].name}>
                {rows.map(({ division, quartiles, range }) => (
                    <RangeBar
                        key={division}
                        label={division}
                        valueText={formatMetric(quartiles.median, metric)}
                        detail={`middle half ${formatMetric(quartiles.lower, metric)}–${formatMetric(quartiles.upper, metric)}`}
                        range={range}
                        scale={scale}
                        dotValue={range.median}
                    />
                ))}
                <Footnote>
                    Dot: the typical (median) {playerNoun}. {METRICS[metric].isLowerBetter && 'Lower is better. '}
                    Tap a column above to chart it.
                </Footnote>
            </ChartCard>
        </>
    );
}
