import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { ListGroupItem } from '@/components/common/ListGroupItem';
import type { ProgramSearch, ProgramSort } from '@/domain/discover/search';
import type { ProgramSummary } from '@/domain/programs';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ProgramListFooter } from './ProgramListFooter';
import { ProgramListHeader } from './ProgramListHeader';
import { ProgramRow } from './ProgramRow';

const PREFETCH_SCREEN_COUNT = 2;

interface ProgramListProps {
    search: ProgramSearch;
    result: ProgramSearchResult;
    onSortChange: (sort: ProgramSort) => void;
}

export function ProgramList({ search, result, onSortChange }: ProgramListProps) {
    const { colors } = useAppTheme();
    const isFocused = useIsFocused();
    const listRef = useRef<FlashListRef<ProgramSummary>>(null);
    const { isRefreshing, refresh } = usePullToRefresh(result.refetch);
    useScrollToTop(listRef);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [search]);

    const handleEndReached = () => {
        // A covered screen can measure its rows at height 0, which puts the end of the list in range.
        if (isFocused && result.hasNextPage) {
            result.fetchNextPage();
        }
    };

    return (
        <FlashList
            ref={listRef}
            testID="program-list"
            data={result.programs}
            keyExtractor={(program) => program.id}
            renderItem={({ item, index }) => (
                <ListGroupItem isFirst={index === 0} isLast={index === result.programs.length - 1}>
                    <ProgramRow program={item} sort={search.sort} />
                </ListGroupItem>
            )}
            ListHeaderComponent={<ProgramListHeader search={search} result={result} onSortChange={onSortChange} />}
            ListFooterComponent={<ProgramListFooter result={result} />}
            // By default the list would follow its first visible row to wherever a new sort order moves it.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={handleEndReached}
            onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
            refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.muted} />}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { padding: spacing.lg },
});
