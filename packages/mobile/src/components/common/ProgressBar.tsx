import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

interface ProgressBarProps {
    /** Clamped to the range 0 to 1. */
    progress: number;
    /** The accessible name. */
    label: string;
    color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'accent' }: ProgressBarProps) {
    const { colors } = useAppTheme();
    const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.tonal }]}
        >
            <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 8, alignSelf: 'stretch', flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
