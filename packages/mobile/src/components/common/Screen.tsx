import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/styles/theme';
import { centeredContent, sizes, spacing } from '@/styles/tokens';

import { StickyFooter } from './StickyFooter';

interface ScreenProps {
    header: ReactNode;
    /** Pinned under the content. */
    footer?: ReactNode;
    floatingButton?: ReactNode;
    /** False when the child is a list that scrolls and pads itself. */
    isScrollable?: boolean;
    isRefreshing?: boolean;
    onRefresh?: () => void;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

export function Screen({
    header,
    footer,
    floatingButton,
    isScrollable = true,
    isRefreshing = false,
    onRefresh,
    scrollRef,
    children,
}: ScreenProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const paddingBottom = (footer ? 0 : insets.bottom) + (floatingButton ? sizes.floatingButtonClearance : spacing.lg);
    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            {header}
            <View style={styles.fill}>
                {isScrollable ? (
                    <ScrollView
                        ref={scrollRef}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
                        refreshControl={
                            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.muted} />
                        }
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, centeredContent]}>{children}</View>
                )}
                {Boolean(floatingButton) && <View style={styles.overlay}>{floatingButton}</View>}
            </View>
            {Boolean(footer) && <StickyFooter>{footer}</StickyFooter>}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrollContent: { ...centeredContent, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    overlay: { ...centeredContent, position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
});
