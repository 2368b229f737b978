import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/styles/tokens';

/** Under 100, so that rounding cannot wrap the last column. */
const ROW_WIDTH_PERCENT = 99.9;

interface ChipGridProps extends AccessibilityProps {
    columnCount: number;
    children: ReactNode;
}

export function ChipGrid({ columnCount, children, ...accessibilityProps }: ChipGridProps) {
    return (
        <View style={styles.grid} {...accessibilityProps}>
            {Children.map(children, (chip) => (
                <View style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}>{chip}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { paddingHorizontal: spacing.xs },
});
