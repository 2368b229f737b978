import { useState } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { formatCompactUsd } from '@/domain/money';
import type { Level } from '@/domain/stats/types';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { Footnote } from './Footnote';

const TITLE = 'Typical yearly cost';
const FULL_COST_USD = 70_000;
const COST_OPTIONS = [
    { value: 'medianCostInStateUsd', label: 'In-state' },
    { value: 'medianCostOutOfStateUsd', label: 'Out-of-state' },
] as const;

interface LevelCostCardProps {
    levels: readonly Level[];
}

export function LevelCostCard({ levels }: LevelCostCardProps) {
    const [costField, setCostField] = useState<(typeof COST_OPTIONS)[number]['value']>('medianCostInStateUsd');
    const costYear = levels.find((level) => level.costYear)?.costYear;
    return (
        <ChartCard title={TITLE}>
            <SegmentedControl role="radio" label="Residency" options={COST_OPTIONS} value={costField} onChange={setCostField} />
            <BarChart
                label={TITLE}
                bars={levels.map((level) => ({ label: level.division, value: level[costField] }))}
                formatValue={formatCompactUsd}
                fullValue={FULL_COST_USD}
            />
            <Footnote>
                Median published cost{costYear ? ` for ${costYear}` : ''}, with housing and before any aid. Source: US Department of
                Education.
            </Footnote>
        </ChartCard>
    );
}
