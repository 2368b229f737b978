import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/styles/theme';
import { centeredContent, spacing } from '@/styles/tokens';

interface StickyFooterProps {
    children: ReactNode;
}

export function StickyFooter({ children }: StickyFooterProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: insets.bottom }]}
        >
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { borderTopWidth: 1 },
    content: { ...centeredContent, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
