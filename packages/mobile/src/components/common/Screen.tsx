import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/styles/theme';
import { centeredContent, sizes, spacing } from '@/styles/tokens';

import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';
import { StickyFooter } from './StickyFooter';

interface ScreenProps extends Omit<ScreenScrollViewProps, 'paddingBottom'> {
    header: ReactNode;
    /** Pinned under the content. */
    footer?: ReactNode;
    floatingButton?: ReactNode;
    /** False when the child is a list that scrolls and pads itself. */
    isScrollable?: boolean;
}

export function Screen({ header, footer, floatingButton, isScrollable = true, children, ...scrollViewProps }: ScreenProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const paddingBottom = (footer ? 0 : insets.bottom) + (floatingButton ? sizes.floatingButtonClearance : spacing.lg);
    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            {header}
            <View style={styles.fill}>
                {isScrollable ? (
                    <ScreenScrollView paddingBottom={paddingBottom} {...scrollViewProps}>
                        {children}
                    </ScreenScrollView>
                ) : (
                    <View style={[styles.fill, centeredContent]}>{children}</View>
                )}
                {floatingButton}
            </View>
            {Boolean(footer) && <StickyFooter>{footer}</StickyFooter>}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
