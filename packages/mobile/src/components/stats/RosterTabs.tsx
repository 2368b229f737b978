import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CATEGORY_OPTIONS } from '@/domain/stats/categories';
import type { LevelStats, PlayerStat, RosterSummary } from '@/domain/stats/types';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { FreshmanShareCard } from './FreshmanShareCard';
import { PlayerTableTab } from './PlayerTableTab';
import { PositionRoomCard } from './PositionRoomCard';
import { RosterFooter } from './RosterFooter';

const TAB_OPTIONS = [...CATEGORY_OPTIONS, { value: 'playingTime', label: 'Your spot' }] as const;

export type RosterTab = (typeof TAB_OPTIONS)[number]['value'];

interface RosterTabsProps {
    banner: ReactNode;
    players: readonly PlayerStat[];
    roster: RosterSummary;
    level: LevelStats;
    tab: RosterTab;
    isRefreshing: boolean;
    onChangeTab: (tab: RosterTab) => void;
    onRefresh: () => void;
}

export function RosterTabs({ banner, players, roster, level, tab, onChangeTab, ...refreshProps }: RosterTabsProps) {
    const { colors } = useAppTheme();
    return (
        <>
            <View style={[styles.tabs, { borderColor: colors.divider }]}>
                {banner}
                <SegmentedControl label="Stats" options={TAB_OPTIONS} value={tab} onChange={onChangeTab} />
            </View>
            {tab === 'playingTime' ? (
                <ScreenScrollView {...refreshProps}>
                    <PositionRoomCard roster={roster} season={level.season} />
                    <FreshmanShareCard roster={roster} level={level} />
                    <RosterFooter roster={roster} level={level} />
                </ScreenScrollView>
            ) : (
                // The key resets the sort order and position filter, whose options differ by category and season.
                <PlayerTableTab
                    key={`${tab} ${level.season}`}
                    category={tab}
                    players={players}
                    roster={roster}
                    level={level}
                    {...refreshProps}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    tabs: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg, borderBottomWidth: 1 },
});
