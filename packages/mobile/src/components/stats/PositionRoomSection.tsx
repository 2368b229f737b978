import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { CATEGORIES } from '@/domain/stats/categories';
import { CLASS_YEARS } from '@/domain/stats/classYears';
import { formatShare } from '@/domain/stats/metrics';
import { GROUP_NAMES, type PositionRoom } from '@/domain/stats/positionGroups';
import type { RosterSummary } from '@/domain/stats/types';
import { formatCount } from '@/domain/text';
import { spacing } from '@/styles/tokens';

import { ClassBreakdown } from './ClassBreakdown';
import { Footnote } from './Footnote';

interface PositionRoomSectionProps {
    room: PositionRoom;
    finalClass: RosterSummary['finalClass'];
}

export function PositionRoomSection({ room: { group, category, summary }, finalClass }: PositionRoomSectionProps) {
    const shareDescription = `of their ${CATEGORIES[category].workloadNoun} went to ${CLASS_YEARS[finalClass].plural}`;
    return (
        <View role="group" aria-label={GROUP_NAMES[group]} style={styles.section}>
            <Row justify="space-between">
                <AppText variant="heading" style={styles.name}>
                    {GROUP_NAMES[group]}
                </AppText>
                {summary && <Footnote>{formatCount(summary.playerCount, 'player')}</Footnote>}
            </Row>
            {summary === null || summary.finalClassShare === null ? (
                <Footnote>{summary ? 'Their class years aren’t on record.' : 'Nobody is listed at this position.'}</Footnote>
            ) : (
                <>
                    <ClassBreakdown classCounts={summary.classCounts} finalClass={finalClass} />
                    <ProgressBar progress={summary.finalClassShare} label={`Share ${shareDescription}`} />
                    <AppText variant="caption">
                        <AppText variant="captionStrong">{formatShare(summary.finalClassShare)}</AppText> {shareDescription}
                    </AppText>
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm, marginBottom: spacing.xs },
    name: { flexShrink: 1 },
});
