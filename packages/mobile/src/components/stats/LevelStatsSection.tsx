import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CATEGORIES, CATEGORY_OPTIONS } from '@/domain/stats/categories';
import { FULL_FRESHMAN_SHARE } from '@/domain/stats/chartScale';
import { formatShare } from '@/domain/stats/metrics';
import { formatSampleSize, formatSources } from '@/domain/stats/notes';
import type { LevelStats, StatCategory } from '@/domain/stats/types';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { Footnote } from './Footnote';
import { TypicalLinesSection } from './TypicalLinesSection';

interface LevelStatsSectionProps {
    season: number;
    levels: readonly LevelStats[];
    category: StatCategory;
    onChangeCategory: (category: StatCategory) => void;
}

export function LevelStatsSection({ season, levels, category, onChangeCategory }: LevelStatsSectionProps) {
    const shareLabel = `Freshman share of ${CATEGORIES[category].workloadNoun}`;
    return (
        <>
            <Notice
                title="Each level plays itself"
                message="Typical numbers are nearly equal everywhere, and high-school numbers don’t translate. Playing time, cost and who writes back will tell you more."
            />
            <SegmentedControl label="Players" options={CATEGORY_OPTIONS} value={category} onChange={onChangeCategory} />
            <TypicalLinesSection key={category} category={category} levels={levels} />
            <ChartCard title={shareLabel}>
                <BarChart
                    label={shareLabel}
                    bars={levels.map((level) => ({ label: level.division, value: level[category].freshmanShare }))}
                    formatValue={formatShare}
                    fullValue={FULL_FRESHMAN_SHARE}
                />
            </ChartCard>
            <Footnote>{levels.map((level) => `${level.division}: ${formatSampleSize(level, category)}`).join('\n')}</Footnote>
            <Footnote>{formatSources(season, levels)}</Footnote>
        </>
    );
}
