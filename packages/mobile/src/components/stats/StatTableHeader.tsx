import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { METRICS } from '@/domain/stats/metrics';
import type { Metric } from '@/domain/stats/types';
import { radius, sizes } from '@/styles/tokens';

import { useTableLayout } from './useTableLayout';

interface StatTableHeaderProps {
    label: string;
    columns: readonly Metric[];
    selectedMetric: Metric;
    /** Starts each column's accessible name: "Sort by". */
    actionLabel: string;
    sortDirection?: 'ascending' | 'descending';
    onSelect: (metric: Metric) => void;
}

export function StatTableHeader({ label, columns, selectedMetric, actionLabel, sortDirection, onSelect }: StatTableHeaderProps) {
    const { layoutStyles, textProps } = useTableLayout(columns.length);
    return (
        <View style={layoutStyles.row}>
            <AppText {...textProps} variant="smallStrong" color="muted" style={layoutStyles.label}>
                {label}
            </AppText>
            <View style={layoutStyles.cells}>
                {columns.map((metric) => {
                    const isSelected = metric === selectedMetric;
                    const state = isSelected ? `, ${sortDirection ?? 'selected'}` : '';
                    return (
                        <Touchable
                            key={metric}
                            aria-label={`${actionLabel} ${METRICS[metric].name}${state}`}
                            onPress={() => onSelect(metric)}
                            style={[layoutStyles.cell, styles.column]}
                        >
                            <AppText {...textProps} variant="smallStrong" color={isSelected ? 'text' : 'muted'}>
                                {metric.toUpperCase()}
                            </AppText>
                            {isSelected && (
                                <View style={styles.marker}>
                                    <Icon name={sortDirection === 'ascending' ? 'menu-up' : 'menu-down'} size={20} />
                                </View>
                            )}
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { minHeight: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center', borderRadius: radius.badge },
    // Under the label, since a narrow column has no room beside it.
    marker: { position: 'absolute', right: 0, bottom: 0 },
});
