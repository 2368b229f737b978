import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/palettes';

import { AppText } from './AppText';

interface FigureProps {
    value: string | number;
    label: string;
    color?: ColorName;
    align?: 'left' | 'center';
}

/** A large number over its label. Figures share the width of their Row equally. */
export function Figure({ value, label, color, align }: FigureProps) {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
            <AppText variant="figure" color={color} align={align} numberOfLines={1} adjustsFontSizeToFit>
                {value}
            </AppText>
            <AppText variant="caption" color="muted" align={align} maxFontSizeMultiplier={1.4} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { flex: 1, alignSelf: 'flex-start' },
    label: { marginTop: -2 },
});
