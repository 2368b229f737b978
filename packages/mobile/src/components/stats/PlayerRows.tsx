import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { TableRow } from '@/domain/stats/tableRows';
import type { Metric } from '@/domain/stats/types';
import { useAppTheme } from '@/styles/theme';

import { StatTableRow } from './StatTableRow';
import { useTableLayout } from './useTableLayout';

interface PlayerRowsProps {
    rows: readonly TableRow[];
    columns: readonly Metric[];
    selectedMetric: Metric;
    unqualifiedHeading: string;
}

/** Lists qualified players first, so that a 1-for-1 hitter never leads the table. */
export function PlayerRows({ rows, columns, selectedMetric, unqualifiedHeading }: PlayerRowsProps) {
    const { colors } = useAppTheme();
    const { layoutStyles } = useTableLayout(columns.length);
    const unqualifiedRows = rows.filter((row) => !row.isQualified);
    const renderRow = ({ id, label, details, line }: TableRow) => (
        <StatTableRow key={id} label={label} details={details} line={line} columns={columns} selectedMetric={selectedMetric} />
    );
    return (
        <>
            {rows.filter((row) => row.isQualified).map(renderRow)}
            {unqualifiedRows.length > 0 && (
                <View style={[layoutStyles.row, styles.heading, { backgroundColor: colors.tonal }]}>
                    <AppText role="heading" variant="smallStrong" color="muted">
                        {unqualifiedHeading}
                    </AppText>
                </View>
            )}
            {unqualifiedRows.map(renderRow)}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: 30 },
});
