import { Fragment } from 'react';

import { AppText } from '@/components/common/AppText';
import { CATEGORIES, CATEGORY_OPTIONS } from '@/domain/stats/categories';
import { FULL_FRESHMAN_SHARE } from '@/domain/stats/chartScale';
import { formatShare } from '@/domain/stats/metrics';
import type { LevelStats, RosterSummary } from '@/domain/stats/types';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

interface FreshmanShareCardProps {
    roster: RosterSummary;
    level: LevelStats;
}

export function FreshmanShareCard({ roster, level }: FreshmanShareCardProps) {
    return (
        <ChartCard title="Do freshmen play here?">
            {CATEGORY_OPTIONS.map(({ value: category }) => {
                const label = `Freshman share of ${CATEGORIES[category].workloadNoun}`;
                const bars = [
                    { label: 'This team', value: roster[category].freshmanShare },
                    { label: `All ${level.division}`, value: level[category].freshmanShare, isReference: true },
                ];
                return (
                    <Fragment key={category}>
                        <AppText variant="heading">{label}</AppText>
                        <BarChart
                            label={label}
                            bars={bars}
                            formatValue={formatShare}
                            fullValue={FULL_FRESHMAN_SHARE}
                            labelWidth={72}
                        />
                    </Fragment>
                );
            })}
        </ChartCard>
    );
}
