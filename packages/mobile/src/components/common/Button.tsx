import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'accent' | 'tonal' | 'danger' | 'text';

const BUTTON_COLORS: Record<ButtonVariant | 'disabled', { fill: ColorName; foreground: ColorName }> = {
    primary: { fill: 'primary', foreground: 'onPrimary' },
    accent: { fill: 'accent', foreground: 'onAccent' },
    tonal: { fill: 'tonal', foreground: 'text' },
    danger: { fill: 'errorFill', foreground: 'error' },
    text: { fill: 'surface', foreground: 'link' },
    disabled: { fill: 'divider', foreground: 'muted' },
};

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    icon?: IconName;
    /** 44 points high instead of 50, for buttons inside cards. */
    isCompact?: boolean;
    isDisabled?: boolean;
    isLoading?: boolean;
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    variant = 'primary',
    icon,
    isCompact,
    isDisabled,
    isLoading,
    style,
    ...touchableProps
}: ButtonProps) {
    const { colors } = useAppTheme();
    const { fill, foreground } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            style={[styles.button, isCompact && styles.compact, variant !== 'text' && { backgroundColor: colors[fill] }, style]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
            {icon && !isLoading && <Icon name={icon} size={isCompact ? 20 : 22} color={foreground} />}
            <AppText variant={isCompact ? 'controlStrong' : 'heading'} color={foreground} align="center" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: 18,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
    label: { flexShrink: 1 },
});
