import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { CATEGORIES } from '@/domain/stats/categories';
import { formatSampleSize } from '@/domain/stats/notes';
import { buildTableRows, createSortOrder, sortTableRows, toggleSortOrder } from '@/domain/stats/tableRows';
import type { LevelStats, PlayerStat, PositionGroup, RosterSummary, StatCategory } from '@/domain/stats/types';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Footnote } from './Footnote';
import { PlayerRows } from './PlayerRows';
import { PositionFilter } from './PositionFilter';
import { RosterComparisonCard } from './RosterComparisonCard';
import { RosterFooter } from './RosterFooter';
import { StatTableHeader } from './StatTableHeader';
import { StatTableRow } from './StatTableRow';

const TABLE_HEADER_INDEX = 2;

interface PlayerTableTabProps {
    category: StatCategory;
    players: readonly PlayerStat[];
    roster: RosterSummary;
    level: LevelStats;
    isRefreshing: boolean;
    onRefresh: () => void;
}

export function PlayerTableTab({ category, players, roster, level, ...refreshProps }: PlayerTableTabProps) {
    const { colors } = useAppTheme();
    const { columns, primaryMetric, playerNoun, workloadNoun } = CATEGORIES[category];
    const [sortOrder, setSortOrder] = useState(createSortOrder(primaryMetric));
    const [group, setGroup] = useState<PositionGroup | null>(null);

    const { quartiles, qualifyingMinimum } = level[category];
    const rows = sortTableRows(buildTableRows(players, category), sortOrder);
    const columnProps = { columns, selectedMetric: sortOrder.metric };
    if (rows.length === 0) {
        return <EmptyState icon="baseball" title={`No ${playerNoun}s on record`} message="Try another season." />;
    }
    return (
        <ScreenScrollView stickyHeaderIndices={[TABLE_HEADER_INDEX]} {...refreshProps}>
            <RosterComparisonCard category={category} rosterMedian={roster[category].median} level={level} />
            <PositionFilter groups={roster[category].groups} value={group} onChange={setGroup} />
            <View style={{ backgroundColor: colors.background }}>
                <Card hasPadding={false} style={styles.tableHeader}>
                    <StatTableHeader
                        {...columnProps}
                        label="Player"
                        actionLabel="Sort by"
                        sortDirection={sortOrder.isAscending ? 'ascending' : 'descending'}
                        onSelect={(metric) => setSortOrder(toggleSortOrder(sortOrder, metric))}
                    />
                    {quartiles && (
                        <StatTableRow
                            {...columnProps}
                            isHighlighted
                            label={level.division}
                            details="median"
                            line={quartiles.median}
                        />
                    )}
                </Card>
            </View>
            <Card hasPadding={false} style={styles.tableBody}>
                <PlayerRows
                    {...columnProps}
                    rows={rows.filter((row) => group === null || row.group === group)}
                    unqualifiedHeading={`Under ${qualifyingMinimum} ${workloadNoun}`}
                />
            </Card>
            <Footnote>
                The {level.division} median covers {formatSampleSize(level, category)}. Medians are nearly equal at every level,
                because each level plays itself. Don’t measure high-school numbers against them.
            </Footnote>
            <RosterFooter roster={roster} level={level} />
        </ScreenScrollView>
    );
}

// The pinned header must be a direct child of the scroll view, so the table is two cards that meet without a gap.
const styles = StyleSheet.create({
    tableHeader: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    tableBody: { marginTop: -spacing.md, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
