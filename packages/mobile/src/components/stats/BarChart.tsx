import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { MISSING_VALUE } from '@/domain/text';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

const MAX_FONT_SCALE = 1.4;
const VALUE_WIDTH = 52;

interface BarChartProps {
    /** What the values measure, for screen readers. */
    label: string;
    bars: readonly { label: string; value: number | null; isReference?: boolean }[];
    formatValue: (value: number) => string;
    /** The value of a full bar, unless one of `bars` is larger. */
    fullValue: number;
    labelWidth?: number;
}

export function BarChart({ label, bars, formatValue, fullValue, labelWidth = 44 }: BarChartProps) {
    const { colors } = useAppTheme();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const maximum = Math.max(fullValue, ...bars.map((bar) => bar.value ?? 0));
    const textProps = { variant: 'controlStrong', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
    return (
        <View style={styles.chart}>
            {bars.map((bar) => {
                const valueText = bar.value === null ? MISSING_VALUE : formatValue(bar.value);
                const backgroundColor = bar.isReference ? colors.chartBand : colors.accent;
                return (
                    <Row key={bar.label} accessible role="img" aria-label={`${label}, ${bar.label}: ${valueText}`}>
                        <AppText {...textProps} style={{ width: labelWidth * fontScale }}>
                            {bar.label}
                        </AppText>
                        <View style={styles.plot}>
                            <View style={[styles.bar, { width: `${((bar.value ?? 0) / maximum) * 100}%`, backgroundColor }]} />
                        </View>
                        <AppText {...textProps} align="right" isTabular style={{ minWidth: VALUE_WIDTH * fontScale }}>
                            {valueText}
                        </AppText>
                    </Row>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: spacing.sm },
    // A visible track would be read as 100%, which the scale does not reach.
    plot: { flex: 1 },
    bar: { height: 16, minWidth: 2, borderTopRightRadius: spacing.xs, borderBottomRightRadius: spacing.xs },
});
