import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/common/Figure';
import { Row } from '@/components/common/Row';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { STAGE_LABELS, STAGES, type Stage } from '@/domain/pipeline/stages';
import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

interface PipelineFiguresProps {
    schools: readonly PipelineSchool[];
}

export function PipelineFigures({ schools }: PipelineFiguresProps) {
    const { stageColors } = useAppTheme();
    const offerCount = schools.reduce((total, school) => total + school.offerCount, 0);
    const countSchools = (stage: Stage) => schools.filter((school) => school.stage === stage).length;
    const segments = STAGES.map((stage) => ({ stage, schoolCount: countSchools(stage) })).filter(
        ({ schoolCount }) => schoolCount > 0
    );

    return (
        <>
            <Row gap="xs">
                <Figure label={schools.length === 1 ? 'School' : 'Schools'} value={schools.length} />
                <Row style={styles.wideFigure}>
                    <Figure label="In conversation" value={countSchools('inConversation')} />
                </Row>
                <Figure label={offerCount === 1 ? 'Offer' : 'Offers'} color="accent" value={offerCount} />
            </Row>
            <View
                accessible
                role="img"
                aria-label={segments.map(({ stage, schoolCount }) => `${STAGE_LABELS[stage]}: ${schoolCount}`).join(', ')}
                style={styles.bar}
            >
                {segments.map(({ stage, schoolCount }) => (
                    <View key={stage} style={[styles.segment, { flex: schoolCount, backgroundColor: stageColors[stage] }]} />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    wideFigure: { flex: 1, minWidth: 120 },
    bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
    segment: { minWidth: 6 },
});
