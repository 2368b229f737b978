import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
    label: string;
    onPress: () => void;
    isSelected?: boolean;
    isDisabled?: boolean;
    /** For a ChipGrid, whose column sets the width. */
    isStretched?: boolean;
    icon?: IconName;
    leading?: ReactNode;
    trailingIcon?: IconName;
    /** The text colour while the chip is not selected. */
    color?: ColorName;
    role?: 'button' | 'radio' | 'checkbox';
    'aria-label'?: string;
}

/** A 36-point pill inside a 44-point target. */
export function Chip({
    label,
    onPress,
    isSelected = false,
    isDisabled,
    isStretched,
    icon,
    leading,
    trailingIcon,
    color = 'text',
    role = 'button',
    'aria-label': ariaLabel = label,
}: ChipProps) {
    const { colors } = useAppTheme();
    const foreground = isSelected ? 'onPrimary' : color;
    const colorStyle = isSelected
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { backgroundColor: colors.surface, borderColor: colors.divider };
    return (
        <Pressable
            role={role}
            aria-label={ariaLabel}
            aria-checked={role === 'button' ? undefined : isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, (pressed || isDisabled) && styles.dimmed]}
        >
            <View style={[styles.pill, colorStyle, isStretched && styles.stretched]}>
                {icon ? <Icon name={icon} size={16} color={foreground} /> : leading}
                <AppText variant="control" color={foreground} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { maxWidth: '100%', flexShrink: 1, paddingVertical: spacing.xs },
    dimmed: { opacity: 0.6 },
    pill: {
        minHeight: 36,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: 13,
        borderWidth: 1,
        borderRadius: radius.pill,
    },
    stretched: { paddingHorizontal: 0 },
    label: { flexShrink: 1 },
});
