import { STAGE_LABELS, suggestStage } from '@/domain/pipeline/stages';
import type { ContactLog } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { logContact } from '@/state/contacts/contactThunks';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { updateSchool } from '@/state/pipeline/pipelineThunks';

/** Returns a function that logs a contact and offers the stage that it points to, or else Undo. */
export function useLogContact(programId: string) {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const showUndo = useUndoSnackbar();
    const currentStage = useAppSelector((state) => selectPipelineSchool(state, programId)?.stage ?? 'researching');

    return (fields: Pick<ContactLog, 'type' | 'direction'> & Partial<ContactLog>) => {
        const inverseChanges = dispatch(logContact({ ...fields, programId }));
        const stage = suggestStage(fields, currentStage);
        if (stage) {
            const handleMove = () => showUndo(`Moved to ${STAGE_LABELS[stage]}`, dispatch(updateSchool(programId, { stage })));
            showSnackbar(`Contact logged. Move to “${STAGE_LABELS[stage]}”?`, { label: 'Move', onPress: handleMove });
        } else {
            showUndo('Contact logged', inverseChanges);
        }
    };
}
