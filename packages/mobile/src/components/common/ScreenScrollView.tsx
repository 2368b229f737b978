import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/styles/theme';
import { centeredContent, spacing } from '@/styles/tokens';

export interface ScreenScrollViewProps {
    isRefreshing?: boolean;
    onRefresh?: () => void;
    stickyHeaderIndices?: number[];
    /** The default is the screen margin above the bottom safe area. */
    paddingBottom?: number;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

export function ScreenScrollView({
    isRefreshing = false,
    onRefresh,
    paddingBottom,
    scrollRef,
    ...scrollViewProps
}: ScreenScrollViewProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: paddingBottom ?? insets.bottom + spacing.lg }]}
            refreshControl={
                onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.muted} />
            }
            {...scrollViewProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { ...centeredContent, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
