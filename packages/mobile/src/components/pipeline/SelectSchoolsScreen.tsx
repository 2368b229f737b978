import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { listSchoolGroups, toggleProgramIds } from '@/domain/pipeline/selection';
import { STAGE_LABELS } from '@/domain/pipeline/stages';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';

import { GroupedList } from './GroupedList';
import { PipelineMonogram } from './PipelineMonogram';
import { SelectionActions } from './SelectionActions';

export function SelectSchoolsScreen() {
    const router = useRouter();
    const schools = useAppSelector(selectPipelineSchools);
    const [selection, setSelection] = useState<ReadonlySet<string>>(new Set());
    const selectedIds = schools.map((school) => school.programId).filter((programId) => selection.has(programId));
    const groups = listSchoolGroups(schools);

    const header = (
        <ScreenHeader title="Select schools" navigation="back">
            {groups.length > 0 && (
                <ChipRow isScrollable>
                    {groups.map(({ label, programIds }) => (
                        <Chip
                            key={label}
                            role="checkbox"
                            label={label}
                            isSelected={programIds.every((programId) => selection.has(programId))}
                            onPress={() => setSelection(toggleProgramIds(selection, programIds))}
                        />
                    ))}
                </ChipRow>
            )}
        </ScreenHeader>
    );

    if (schools.length === 0) {
        return (
            <Screen header={header}>
                <EmptyState
                    title="No schools to select"
                    message="Add a few programs to your pipeline first."
                    action={{ label: 'Find programs', icon: 'magnify', onPress: () => router.dismissTo('/discover') }}
                />
            </Screen>
        );
    }
    return (
        <Screen isScrollable={false} header={header} footer={<SelectionActions programIds={selectedIds} />}>
            <GroupedList
                items={schools}
                getKey={(school) => school.programId}
                renderRow={(school) => (
                    <ChoiceRow
                        role="checkbox"
                        title={school.name}
                        subtitle={joinFacts([school.program?.division, STAGE_LABELS[school.stage]])}
                        leading={<PipelineMonogram school={school} />}
                        isSelected={selection.has(school.programId)}
                        onPress={() => setSelection(toggleProgramIds(selection, [school.programId]))}
                    />
                )}
            />
        </Screen>
    );
}
