import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { LogContactSheet } from '@/components/program/LogContactSheet';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { STAGE_LABELS } from '@/domain/pipeline/stages';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useRemoveSchool } from '@/hooks/useRemoveSchool';
import { selectStageProgramIds } from '@/state/pipeline/pipelineSelectors';
import { moveSchool } from '@/state/pipeline/pipelineThunks';

import { StagePickerSheet } from './StagePickerSheet';

interface SchoolMenuProps {
    isVisible: boolean;
    school: PipelineSchool;
    onDismiss: () => void;
}

export function SchoolMenu({ school, ...sheetProps }: SchoolMenuProps) {
    const dispatch = useAppDispatch();
    const confirmRemoval = useRemoveSchool();
    const [nextSheet, setNextSheet] = useState<'logContact' | 'stage' | null>(null);
    const programIds = useAppSelector((state) => selectStageProgramIds(state, school.stage), shallowEqual);
    const index = programIds.indexOf(school.programId);

    const handleMove = (toIndex: number) => {
        dispatch(moveSchool(school.programId, toIndex));
        AccessibilityInfo.announceForAccessibility(`${school.name} is now ${toIndex + 1} of ${programIds.length}`);
    };

    const actions: SheetAction[] = [
        { label: 'Log contact', icon: 'phone-log-outline', onPress: () => setNextSheet('logContact') },
        { label: 'Change stage', icon: 'baseball-diamond-outline', onPress: () => setNextSheet('stage') },
        { label: 'Move up', icon: 'arrow-up', isDisabled: index === 0, onPress: () => handleMove(index - 1) },
        {
            label: 'Move down',
            icon: 'arrow-down',
            isDisabled: index === programIds.length - 1,
            onPress: () => handleMove(index + 1),
        },
        { label: 'Remove from pipeline', icon: 'trash-can-outline', isDestructive: true, onPress: () => confirmRemoval(school) },
    ];

    return (
        <>
            <ActionSheet title={school.name} subtitle={STAGE_LABELS[school.stage]} actions={actions} {...sheetProps} />
            <LogContactSheet
                isVisible={nextSheet === 'logContact'}
                programId={school.programId}
                onDismiss={() => setNextSheet(null)}
            />
            <StagePickerSheet isVisible={nextSheet === 'stage'} school={school} onDismiss={() => setNextSheet(null)} />
        </>
    );
}
