import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { StageDiamond } from '@/components/common/StageDiamond';
import { StagePickerSheet } from '@/components/pipeline/StagePickerSheet';
import { formatRelativeDay } from '@/domain/dates';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { STAGE_LABELS } from '@/domain/pipeline/stages';
import type { ProgramDetail } from '@/domain/programs';
import { useAddSchool } from '@/hooks/useAddSchool';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { spacing } from '@/styles/tokens';

interface PipelineStatusProps {
    program: ProgramDetail;
    school: PipelineSchool | undefined;
}

export function PipelineStatus({ program, school }: PipelineStatusProps) {
    const today = useAppSelector(selectToday);
    const addToPipeline = useAddSchool();
    const [isPickerVisible, setIsPickerVisible] = useState(false);

    if (!school) {
        return (
            <View style={styles.row}>
                <Chip isSelected icon="plus" label="Add to pipeline" onPress={() => addToPipeline(program)} />
            </View>
        );
    }
    return (
        <View style={styles.row}>
            <Chip
                label={STAGE_LABELS[school.stage]}
                aria-label={`Stage: ${STAGE_LABELS[school.stage]}`}
                leading={<StageDiamond stage={school.stage} size={19} />}
                trailingIcon="chevron-down"
                onPress={() => setIsPickerVisible(true)}
            />
            <AppText variant="caption" color="muted">
                {school.latestLog ? `Last contact ${formatRelativeDay(school.latestLog.date, today)}` : 'No contact yet'}
            </AppText>
            <StagePickerSheet isVisible={isPickerVisible} school={school} onDismiss={() => setIsPickerVisible(false)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
