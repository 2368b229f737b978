import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { describeLine, formatMetric } from '@/domain/stats/metrics';
import type { Metric, StatLine } from '@/domain/stats/types';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { useTableLayout } from './useTableLayout';

interface StatTableRowProps {
    label: string;
    details?: string;
    line: StatLine;
    columns: readonly Metric[];
    selectedMetric: Metric;
    isHighlighted?: boolean;
}

export function StatTableRow({ label, details, line, columns, selectedMetric, isHighlighted }: StatTableRowProps) {
    const { colors } = useAppTheme();
    const { layoutStyles, textVariant, strongTextVariant, textProps } = useTableLayout(columns.length);
    const strongColor = isHighlighted ? 'warning' : 'text';
    const name = details ? `${label} ${details}` : label;
    return (
        <View
            accessible
            role="group"
            aria-label={`${name}: ${describeLine(line, columns)}`}
            style={[
                layoutStyles.row,
                styles.row,
                { borderColor: colors.divider },
                isHighlighted && { backgroundColor: colors.warningFill },
            ]}
        >
            <View style={layoutStyles.label}>
                <AppText {...textProps} variant="controlStrong" color={strongColor}>
                    {label}
                </AppText>
                {Boolean(details) && (
                    <AppText {...textProps} variant="small" color={isHighlighted ? 'warning' : 'muted'}>
                        {details}
                    </AppText>
                )}
            </View>
            <View style={layoutStyles.cells}>
                {columns.map((metric) => (
                    <AppText
                        key={metric}
                        {...textProps}
                        variant={metric === selectedMetric || isHighlighted ? strongTextVariant : textVariant}
                        color={strongColor}
                        align="right"
                        isTabular
                        adjustsFontSizeToFit
                        style={[layoutStyles.cell, styles.value]}
                    >
                        {formatMetric(line, metric)}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { borderTopWidth: 1, paddingVertical: spacing.xs },
    value: { letterSpacing: -0.4 },
});
