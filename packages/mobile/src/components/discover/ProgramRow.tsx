import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { StageDiamond } from '@/components/common/StageDiamond';
import type { ProgramSort } from '@/domain/discover/search';
import { formatSortValue } from '@/domain/discover/sort';
import { STAGE_LABELS } from '@/domain/pipeline/stages';
import { formatProgramFacts, type ProgramSummary } from '@/domain/programs';
import { useAddSchool } from '@/hooks/useAddSchool';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { selectHomeState } from '@/state/records/recordSelectors';
import { sizes } from '@/styles/tokens';

import { ProgramFacts } from './ProgramFacts';

interface ProgramRowProps {
    program: ProgramSummary;
    sort: ProgramSort;
}

export const ProgramRow = memo(function ProgramRow({ program, sort }: ProgramRowProps) {
    const router = useRouter();
    const addSchool = useAddSchool();
    const stage = useAppSelector((state) => selectPipelineSchool(state, program.id)?.stage);
    const sortValue = useAppSelector((state) => formatSortValue(program, sort, selectHomeState(state)));
    const labelParts = [
        program.shortName,
        formatProgramFacts(program),
        sortValue,
        stage && `in your pipeline: ${STAGE_LABELS[stage]}`,
    ];

    return (
        <ListRow
            aria-label={labelParts.filter(Boolean).join(', ')}
            title={program.shortName}
            subtitle={<ProgramFacts program={program} />}
            leading={<SchoolMonogram program={program} />}
            trailing={
                stage && (
                    <View style={styles.stage}>
                        <StageDiamond stage={stage} size={28} />
                    </View>
                )
            }
            actions={
                !stage && (
                    <IconButton
                        icon="plus"
                        variant="tonal"
                        label={`Add ${program.shortName} to pipeline`}
                        onPress={() => addSchool(program)}
                    />
                )
            }
            onPress={() => router.push(`/program/${program.id}`)}
        >
            {sortValue !== null && <AppText variant="captionStrong">{sortValue}</AppText>}
        </ListRow>
    );
});

const styles = StyleSheet.create({
    stage: { width: sizes.touchTarget, alignItems: 'center' },
});
