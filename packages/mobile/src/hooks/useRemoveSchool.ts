import type { PipelineSchool } from '@/domain/pipeline/schools';
import { describeRemoval } from '@/domain/pipeline/schoolText';
import { removeSchool } from '@/state/pipeline/pipelineThunks';

import { useAppDispatch } from './useAppStore';
import { useConfirm } from './useConfirm';
import { useUndoSnackbar } from './useUndoSnackbar';

/** Returns a function that asks for confirmation, removes a school and offers Undo. */
export function useRemoveSchool(): (school: PipelineSchool) => Promise<void> {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const { confirm } = useConfirm();

    return async (school) => {
        const title = `Remove ${school.name}?`;
        if (await confirm({ title, message: describeRemoval(school), confirmLabel: 'Remove', isDestructive: true })) {
            showUndo(`Removed ${school.name}`, dispatch(removeSchool(school.programId)));
        }
    };
}
