import { useCallback } from 'react';

import type { RecordChange } from '@/domain/records';
import { prepareUndo } from '@/state/records/undoThunks';

import { useAppDispatch } from './useAppStore';
import { useSnackbar } from './useSnackbar';

/** Returns `showUndo(message, inverseChanges)`. Call it right after the action that returned `inverseChanges`. */
export function useUndoSnackbar(): (message: string, inverseChanges: readonly RecordChange[]) => void {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();

    return useCallback(
        (message, inverseChanges) => {
            const undoAction = dispatch(prepareUndo(inverseChanges));
            const handleUndo = () => {
                const isUndone = undoAction();
                if (!isUndone) {
                    showSnackbar('Couldn’t undo that, because it has changed since.');
                }
            };
            showSnackbar(message, { label: 'Undo', onPress: handleUndo });
        },
        [dispatch, showSnackbar]
    );
}
