import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { CLASS_YEARS } from '@/domain/stats/classYears';
import type { PositionGroupSummary, RosterSummary } from '@/domain/stats/types';
import { formatCount } from '@/domain/text';
import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

interface ClassBreakdownProps {
    classCounts: PositionGroupSummary['classCounts'];
    finalClass: RosterSummary['finalClass'];
}

export function ClassBreakdown({ classCounts, finalClass }: ClassBreakdownProps) {
    const { colors } = useAppTheme();
    return (
        <Row>
            {Object.entries(CLASS_YEARS).map(([classYear, { singular, plural }]) => {
                const isFinal = classYear === finalClass;
                return (
                    <View
                        key={classYear}
                        accessible
                        role="group"
                        aria-label={formatCount(classCounts[singular], singular, plural)}
                        style={[styles.tile, { backgroundColor: isFinal ? colors.warningFill : colors.tonal }]}
                    >
                        <AppText variant="figure" color={isFinal ? 'warning' : 'text'}>
                            {classCounts[singular]}
                        </AppText>
                        <AppText variant="smallStrong" color={isFinal ? 'warning' : 'muted'}>
                            {classYear}
                        </AppText>
                    </View>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.sm, borderRadius: radius.input },
});
