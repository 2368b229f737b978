import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '@/components/common/ListGroupItem';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { HistoryItem } from '@/domain/outreach/history';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectHistoryItems } from '@/state/outreach/outreachSelectors';
import { sizes, spacing } from '@/styles/tokens';

import { DraftRow } from './DraftRow';

interface HistoryListProps {
    /** Scrolls with the rows. */
    header: ReactNode;
}

export function HistoryList({ header }: HistoryListProps) {
    const items = useAppSelector(selectHistoryItems);
    const { isRefreshing, refresh } = useSyncRefresh();
    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
            // The default keeps the first visible row in place, which would hide a draft added above it.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            refreshing={isRefreshing}
            onRefresh={refresh}
        />
    );
}

function renderItem({ item }: ListRenderItemInfo<HistoryItem>) {
    return item.type === 'header' ? (
        <View style={styles.sectionHeader}>
            <SectionHeader title={item.title} />
        </View>
    ) : (
        <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <DraftRow draft={item.draft} />
        </ListGroupItem>
    );
}

const styles = StyleSheet.create({
    content: { padding: spacing.lg, paddingBottom: sizes.floatingButtonClearance },
    listHeader: { gap: spacing.md },
    sectionHeader: { paddingVertical: spacing.md },
});
