import { StyleSheet } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { radius, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextLinkProps {
    label: string;
    onPress: () => void;
    trailingIcon?: IconName;
    color?: ColorName;
    role?: 'button' | 'link';
    'aria-label'?: string;
}

/** A text action that takes one line in the layout; negative margins absorb the rest of its 44-point target. */
export function TextLink({ label, trailingIcon, color = 'link', ...touchableProps }: TextLinkProps) {
    return (
        <Touchable aria-label={label} style={styles.link} {...touchableProps}>
            <AppText variant="controlStrong" color={color} style={styles.label}>
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        marginHorizontal: -spacing.sm,
        paddingVertical: spacing.md,
        marginVertical: -spacing.md,
        borderRadius: radius.input,
    },
    label: { flexShrink: 1 },
});
