import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/styles/tokens';

interface ChipRowProps extends AccessibilityProps {
    /** Scrolls on one line, through the screen margins, instead of wrapping. */
    isScrollable?: boolean;
    /** Starts a scrollable row at its last chip. */
    isScrolledToEnd?: boolean;
    children: ReactNode;
}

export function ChipRow({ isScrollable, isScrolledToEnd, ...viewProps }: ChipRowProps) {
    const scrollViewRef = useRef<ScrollView>(null);
    if (!isScrollable) {
        return <View style={styles.wrapping} {...viewProps} />;
    }
    return (
        <ScrollView
            ref={scrollViewRef}
            onLayout={() => isScrolledToEnd && scrollViewRef.current?.scrollToEnd({ animated: false })}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, marginVertical: -spacing.xs },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
