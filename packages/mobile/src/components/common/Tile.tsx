import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TileProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    /** Fills the tile with the primary colour: the checked radio, or the main action among buttons. */
    isSelected?: boolean;
    role?: 'button' | 'radio';
    'aria-label'?: string;
}

/** An icon over a label. Tiles share the width of their Row equally. */
export function Tile({ icon, label, isSelected = false, role = 'button', ...touchableProps }: TileProps) {
    const { colors } = useAppTheme();
    const foreground = isSelected ? 'onPrimary' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'radio' ? isSelected : undefined}
            style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.tonal }]}
            {...touchableProps}
        >
            <Icon name={icon} color={foreground} />
            <AppText variant="smallStrong" color={foreground} align="center" maxFontSizeMultiplier={1.3}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignSelf: 'stretch',
        minHeight: 60,
        alignItems: 'center',
        gap: 2,
        paddingTop: 10,
        paddingBottom: spacing.sm,
        borderRadius: radius.button,
    },
});
