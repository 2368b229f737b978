import { useCallback } from 'react';

import type { RecordChange } from '@/domain/records';
import { applyRecordChanges } from '@/state/records/recordThunks';
import { selectAccountId } from '@/state/session/sessionSelectors';
import type { AppThunk } from '@/state/types';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useSnackbar } from './useSnackbar';

// A snackbar can outlive its session, and its changes must not reach the next account.
function applyChangesToAccount(accountId: string | null, changes: readonly RecordChange[]): AppThunk {
    return (dispatch, getState) => {
        if (selectAccountId(getState()) === accountId) {
            dispatch(applyRecordChanges(changes));
        }
    };
}

/** Returns `showUndo(message, inverseChanges)`. */
export function useUndoSnackbar(): (message: string, inverseChanges: readonly RecordChange[]) => void {
    const dispatch = useAppDispatch();
    const accountId = useAppSelector(selectAccountId);
    const showSnackbar = useSnackbar();

    return useCallback(
        (message, inverseChanges) =>
            showSnackbar(message, { label: 'Undo', onPress: () => dispatch(applyChangesToAccount(accountId, inverseChanges)) }),
        [accountId, dispatch, showSnackbar]
    );
}
