import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorName, Tone } from '@/styles/palettes';
import { sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
    title: string;
    titleColor?: ColorName;
    /** Shown beside the title. */
    titleBadge?: ReactNode;
    /** A string, or inline text and icon elements. */
    subtitle?: ReactNode;
    /** Drawn in a circle tinted by `iconTone`. */
    icon?: IconName;
    iconTone?: Tone;
    leading?: ReactNode;
    /** Non-interactive content at the end of the pressable area. */
    trailing?: ReactNode;
    /** Controls at the end of the row, outside the pressable area. */
    actions?: ReactNode;
    hasChevron?: boolean;
    isDisabled?: boolean;
    onPress?: () => void;
    onLongPress?: () => void;
    /** Shown under the subtitle. */
    children?: ReactNode;
}

export function ListRow({
    title,
    titleColor,
    titleBadge,
    subtitle,
    icon,
    iconTone,
    leading,
    trailing,
    actions,
    hasChevron,
    isDisabled,
    onPress,
    onLongPress,
    children,
    ...accessibilityProps
}: ListRowProps) {
    const contentStyle = [styles.content, Boolean(actions) && styles.contentBeforeActions];
    const content = (
        <>
            {icon ? <IconCircle icon={icon} tone={iconTone} /> : leading}
            <View style={styles.text}>
                <View style={styles.titleLine}>
                    <AppText variant="heading" color={isDisabled ? 'muted' : titleColor} style={styles.title}>
                        {title}
                    </AppText>
                    {titleBadge}
                </View>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color="muted">
                        {subtitle}
                    </AppText>
                )}
                {children}
            </View>
            {Boolean(trailing) && <View>{trailing}</View>}
            {hasChevron && <Icon name="chevron-right" color="muted" />}
        </>
    );
    return (
        <View style={styles.row}>
            {onPress ? (
                <Touchable
                    onPress={onPress}
                    onLongPress={onLongPress}
                    isDisabled={isDisabled}
                    style={contentStyle}
                    {...accessibilityProps}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={contentStyle} {...accessibilityProps}>
                    {content}
                </View>
            )}
            {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    content: {
        flex: 1,
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: sizes.cardPadding,
        paddingRight: sizes.cardPadding,
        paddingVertical: spacing.md,
    },
    contentBeforeActions: { paddingRight: spacing.sm },
    text: { flex: 1, gap: 1 },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    title: { maxWidth: '100%' },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: sizes.cardPadding },
});
