import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { SheetBody } from './SheetBody';

export interface SheetContent {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Shown opposite the title. */
    headerAction?: ReactNode;
    /** Stays between the title and the scrolling body. */
    pinnedContent?: ReactNode;
    /** Stays under the scrolling body, and above the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
}

interface SheetLayoutProps extends SheetContent {
    /** Receives the height at which the body needs no scrolling. */
    onHeightChange: (height: number) => void;
}

export function SheetLayout({
    title,
    subtitle,
    icon,
    headerAction,
    pinnedContent,
    footer,
    children,
    onHeightChange,
}: SheetLayoutProps) {
    const { colors } = useAppTheme();
    const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [bodyHeight, setBodyHeight] = useState(0);
    const [footerHeight, setFooterHeight] = useState(0);

    useEffect(() => {
        if (headerHeight > 0 && bodyHeight > 0 && footerHeight > 0) {
            onHeightChange(Math.ceil(headerHeight + bodyHeight + footerHeight + bottomInset));
        }
    }, [headerHeight, bodyHeight, footerHeight, bottomInset, onHeightChange]);

    return (
        <View role="dialog" aria-label={title} testID="sheet" style={styles.fill}>
            <View style={styles.header} onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
                <View style={[styles.handle, { backgroundColor: colors.border }]} />
                <Row>
                    {icon && <Icon name={icon} size={24} color="accentIcon" />}
                    <View style={styles.fill}>
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        {Boolean(subtitle) && (
                            <AppText variant="caption" color="muted">
                                {subtitle}
                            </AppText>
                        )}
                    </View>
                    {headerAction}
                </Row>
                {pinnedContent}
            </View>
            <SheetBody onHeightChange={setBodyHeight}>{children}</SheetBody>
            <View
                style={[styles.footer, { marginBottom: bottomInset }]}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
                {footer}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.sm },
    handle: { width: 38, height: 4, alignSelf: 'center', borderRadius: radius.pill },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 10 },
});
