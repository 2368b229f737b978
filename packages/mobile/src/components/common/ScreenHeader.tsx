import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { useAppTheme } from '@/styles/theme';
import { centeredContent, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ThemeScope } from './ThemeScope';

const NAVIGATION_BUTTONS = {
    back: { icon: 'arrow-left', label: 'Back' },
    close: { icon: 'close', label: 'Close' },
} as const;

/** The distance from the edge of an IconButton to its glyph, which must align with the screen margin. */
const ICON_BUTTON_INSET = 10;

interface ScreenHeaderProps {
    title?: string;
    /** Omitted on a tab, which gets the large title. */
    navigation?: 'back' | 'close';
    /** Replaces the default action of the navigation button, which is to go back. */
    onNavigate?: () => void;
    actions?: ReactNode;
    /** Shown under the title. Common components and useAppTheme give the header colours here and in `actions`. */
    children?: ReactNode;
}

export function ScreenHeader({ title, navigation, onNavigate, actions, children }: ScreenHeaderProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const goBack = useGoBack();
    return (
        <ThemeScope scope="header">
            <View style={{ backgroundColor: colors.header, paddingTop: Math.max(insets.top, spacing.md) }}>
                <View style={styles.content}>
                    <View style={styles.titleBar}>
                        {navigation && (
                            <View style={styles.navigation}>
                                <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={onNavigate ?? goBack} />
                            </View>
                        )}
                        <View style={styles.title}>
                            {Boolean(title) && (
                                <AppText role="heading" variant={navigation ? 'title' : 'largeTitle'} numberOfLines={2}>
                                    {title}
                                </AppText>
                            )}
                        </View>
                        <View style={styles.actions}>{actions}</View>
                    </View>
                    {Boolean(children) && <View style={styles.details}>{children}</View>}
                </View>
            </View>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    content: { ...centeredContent, paddingHorizontal: spacing.lg, paddingBottom: 10 },
    titleBar: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
    navigation: { marginLeft: -ICON_BUTTON_INSET },
    title: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.sm, marginRight: -ICON_BUTTON_INSET },
    details: { gap: spacing.md, paddingVertical: 6 },
});
