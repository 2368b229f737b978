import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
    children: ReactNode;
    /** Makes the whole card one control, which must then contain no other. */
    onPress?: () => void;
    isSelected?: boolean;
    hasPadding?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isSelected, hasPadding = true, style, ...viewProps }: CardProps) {
    const { colors } = useAppTheme();
    const cardStyle = [
        styles.card,
        hasPadding && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        // A spread shadow thickens the border without moving the content.
        isSelected && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
        style,
    ];
    return onPress ? <Touchable onPress={onPress} style={cardStyle} {...viewProps} /> : <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
    padded: { padding: sizes.cardPadding, gap: spacing.sm },
});
