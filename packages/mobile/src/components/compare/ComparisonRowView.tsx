import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { PipelineMonogram } from '@/components/pipeline/PipelineMonogram';
import type { ComparisonColumn, ComparisonRow } from '@/domain/comparison/types';
import { MISSING_VALUE } from '@/domain/text';

import { ComparisonCellView } from './ComparisonCellView';
import { useColumnLayout } from './useColumnLayout';

interface ComparisonRowViewProps {
    row: ComparisonRow;
    columns: ComparisonColumn[];
}

export function ComparisonRowView({ row, columns }: ComparisonRowViewProps) {
    const { isNarrow, gap, paddingHorizontal } = useColumnLayout(columns.length);
    const entries = columns.flatMap(({ school }, index) => {
        const cell = row.cells[index];
        return cell ? [{ school, cell }] : [];
    });

    return (
        <View role="row" aria-label={row.label} style={[styles.row, { paddingHorizontal }]}>
            <AppText role="rowheader" variant="overline" color="muted">
                {row.label}
            </AppText>
            {row.kind === 'prose' ? (
                entries
                    .filter(({ cell }) => cell.text !== MISSING_VALUE)
                    .map(({ school, cell }, index) => (
                        <Row key={index} accessible role="cell" aria-label={`${school.name}: ${cell.text}`} align="flex-start">
                            <PipelineMonogram school={school} size={26} />
                            <AppText style={styles.prose}>{cell.text}</AppText>
                        </Row>
                    ))
            ) : (
                <Row align="flex-start" gap={gap}>
                    {entries.map(({ school, cell }, index) => (
                        <ComparisonCellView
                            key={index}
                            schoolName={school.name}
                            cell={cell}
                            isFigure={row.kind === 'figure'}
                            isNarrow={isNarrow}
                        />
                    ))}
                </Row>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 6, paddingVertical: 10 },
    prose: { flex: 1, paddingTop: 2 },
});
