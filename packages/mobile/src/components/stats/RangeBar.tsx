import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import type { ChartScale, Quartiles } from '@/domain/stats/chartScale';
import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

const DOT_SIZE = 18;
const TICK_WIDTH = 2;
const TRACK_HEIGHT = 8;

interface RangeBarProps {
    label: string;
    valueText: string;
    detail: string;
    range: Quartiles<number>;
    scale: ChartScale;
    dotValue: number | null | undefined;
    hasMedianTick?: boolean;
}

/** A band from the lower to the upper quartile of `range`, under a line of text that gives the figures. */
export function RangeBar({ label, valueText, detail, range, scale, dotValue, hasMedianTick }: RangeBarProps) {
    const { colors } = useAppTheme();
    const getOffset = (value: number) => `${scale(value) * 100}%` as const;
    const bandWidth = `${(scale(range.upper) - scale(range.lower)) * 100}%` as const;
    const dotColors = { backgroundColor: colors.accent, borderColor: colors.onAccent };
    return (
        <View accessible role="img" aria-label={`${label}: ${valueText}, ${detail}`} style={styles.container}>
            <Row justify="space-between">
                <AppText variant="controlStrong">{label}</AppText>
                <AppText variant="caption" color="muted" align="right" style={styles.figures}>
                    <AppText variant="captionStrong">{valueText}</AppText> · {detail}
                </AppText>
            </Row>
            <View style={styles.chart}>
                <View style={[styles.track, { backgroundColor: colors.tonal }]} />
                <View
                    style={[styles.band, { left: getOffset(range.lower), width: bandWidth, backgroundColor: colors.chartBand }]}
                />
                {hasMedianTick && <View style={[styles.tick, { left: getOffset(range.median), backgroundColor: colors.text }]} />}
                {typeof dotValue === 'number' && <View style={[styles.dot, dotColors, { left: getOffset(dotValue) }]} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 3 },
    figures: { flexShrink: 1 },
    chart: { height: DOT_SIZE, justifyContent: 'center', marginHorizontal: DOT_SIZE / 2 },
    track: { height: TRACK_HEIGHT, marginHorizontal: -DOT_SIZE / 2, borderRadius: radius.pill },
    band: { position: 'absolute', height: TRACK_HEIGHT },
    tick: { position: 'absolute', width: TICK_WIDTH, height: DOT_SIZE, marginLeft: -TICK_WIDTH / 2 },
    dot: {
        position: 'absolute',
        width: DOT_SIZE,
        height: DOT_SIZE,
        marginLeft: -DOT_SIZE / 2,
        borderWidth: 2,
        borderRadius: radius.pill,
    },
});
