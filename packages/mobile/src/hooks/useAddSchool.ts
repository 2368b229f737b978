import type { ProgramSummary } from '@/domain/programs';
import { addSchool } from '@/state/pipeline/pipelineThunks';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';
import { useUndoSnackbar } from './useUndoSnackbar';

/** Returns a function that adds a program to the pipeline and offers Undo. */
export function useAddSchool(): (program: ProgramSummary) => void {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const { haptics } = useServices();

    return (program) => {
        haptics.playFeedback('success');
        showUndo(`Added ${program.shortName} to your pipeline`, dispatch(addSchool(program)));
    };
}
