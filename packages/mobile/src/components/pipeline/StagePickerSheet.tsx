import { OptionSheet } from '@/components/common/OptionSheet';
import { StageDiamond } from '@/components/common/StageDiamond';
import { useCommitFlow } from '@/components/offers/useCommitFlow';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { describeStageChange } from '@/domain/pipeline/schoolText';
import { getStageRestriction, STAGE_LABELS, STAGES, type Stage } from '@/domain/pipeline/stages';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { changeStage } from '@/state/pipeline/pipelineThunks';

interface StagePickerSheetProps {
    isVisible: boolean;
    school: PipelineSchool;
    onDismiss: () => void;
}

export function StagePickerSheet({ school, ...sheetProps }: StagePickerSheetProps) {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const { haptics } = useServices();
    const { startCommit, withdrawCommitment } = useCommitFlow();

    const options = STAGES.map((stage) => {
        const restriction = getStageRestriction(stage, school);
        return {
            value: stage,
            label: STAGE_LABELS[stage],
            description: restriction ?? undefined,
            leading: <StageDiamond stage={stage} />,
            isDisabled: restriction !== null,
        };
    });

    const handleSelect = (stage: Stage) => {
        if (stage === school.stage) {
            return;
        }
        if (stage === 'committed') {
            void startCommit(school.programId);
        } else if (school.stage === 'committed') {
            void withdrawCommitment(school.programId, stage);
        } else {
            showUndo(describeStageChange(school, stage), dispatch(changeStage(school.programId, stage)));
            haptics.playFeedback('selection');
        }
    };

    return (
        <OptionSheet
            title="Stage"
            subtitle={school.name}
            options={options}
            value={school.stage}
            onSelect={handleSelect}
            {...sheetProps}
        />
    );
}
