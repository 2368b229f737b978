import { StyleSheet } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    variant?: 'plain' | 'tonal';
    color?: ColorName;
    isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', color = 'text', isDisabled }: IconButtonProps) {
    const { colors } = useAppTheme();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            isDisabled={isDisabled}
            style={[styles.button, variant === 'tonal' && { backgroundColor: colors.tonal }]}
        >
            <Icon name={icon} size={variant === 'tonal' ? 22 : 24} color={isDisabled ? 'border' : color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
});
