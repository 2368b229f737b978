import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import type { ComparisonCell } from '@/domain/comparison/types';
import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const TEXT_COLORS = { best: 'success', muted: 'muted', none: 'text' } as const;

interface CellValueProps {
    cell: ComparisonCell;
    isFigure: boolean;
    /** Uses smaller type. */
    isNarrow: boolean;
}

function CellValue({ cell: { text, emphasis }, isFigure, isNarrow }: CellValueProps) {
    if (emphasis === 'urgent') {
        return <Badge label={text} tone="error" />;
    }
    if (emphasis === 'positive') {
        return (
            <Row gap="xs">
                <Icon name="check-circle" size={18} color="success" />
                <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'} color="success">
                    {text}
                </AppText>
            </Row>
        );
    }
    const color = TEXT_COLORS[emphasis ?? 'none'];
    if (isFigure) {
        return (
            <AppText variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit style={isNarrow && styles.narrowFigure}>
                {text}
            </AppText>
        );
    }
    return (
        <AppText variant={isNarrow ? 'caption' : 'body'} color={color} align="center">
            {text}
        </AppText>
    );
}

interface ComparisonCellViewProps extends CellValueProps {
    schoolName: string;
}

export function ComparisonCellView({ schoolName, ...valueProps }: ComparisonCellViewProps) {
    const { colors } = useAppTheme();
    const { text, detail, emphasis, progress } = valueProps.cell;
    const isBest = emphasis === 'best';
    return (
        <View
            accessible
            role="cell"
            aria-label={`${schoolName}: ${[text, detail].filter(Boolean).join(', ')}`}
            style={[styles.cell, valueProps.isFigure && styles.figureCell, isBest && { backgroundColor: colors.successFill }]}
        >
            <CellValue {...valueProps} />
            {detail !== undefined && (
                <AppText variant={isBest ? 'smallStrong' : 'small'} color={isBest ? 'success' : 'muted'} align="center">
                    {detail}
                </AppText>
            )}
            {progress !== undefined && <ProgressBar label="Cost covered" progress={progress} color="successBar" />}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, alignItems: 'center', gap: 2 },
    figureCell: { paddingTop: spacing.xs, paddingBottom: spacing.sm, borderRadius: radius.input },
    narrowFigure: { fontSize: 19, lineHeight: 25 },
});
