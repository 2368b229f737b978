import { pickChangedFields } from '@/domain/changedFields';
import { createRecordChange, type RecordChange } from '@/domain/records';

import { selectAccountId } from '../session/sessionSelectors';
import type { AppThunk, RootState } from '../types';
import { selectRecordById } from './recordSelectors';
import { applyRecordChanges } from './recordThunks';

/** Returns `inverseChange` adjusted to keep what was written since `stateAfterAction`, or null if nothing of it can be applied. */
function rebaseChange(inverseChange: RecordChange, stateAfterAction: RootState, currentState: RootState): RecordChange | null {
    const { type, id, fields: fieldsBeforeAction } = inverseChange;
    const recordAfterAction = selectRecordById(stateAfterAction, type, id);
    const currentRecord = selectRecordById(currentState, type, id);

    if (!recordAfterAction || recordAfterAction.updatedAt === currentRecord?.updatedAt) {
        return inverseChange;
    }
    // A new record that has been edited stays, and so does the deletion of an edited record.
    if (!fieldsBeforeAction || !currentRecord) {
        return null;
    }
    return createRecordChange(type, id, { ...currentRecord, ...pickChangedFields(recordAfterAction, fieldsBeforeAction) });
}

/**
 * Dispatch this right after the action that returned `inverseChanges`. The returned function undoes that action without
 * losing later edits, and returns whether it changed anything.
 */
export function prepareUndo(inverseChanges: readonly RecordChange[]): AppThunk<() => boolean> {
    return (dispatch, getState) => {
        const stateAfterAction = getState();

        return () => {
            // A snackbar can outlive its session, and its changes must not reach the next account.
            if (selectAccountId(getState()) !== selectAccountId(stateAfterAction)) {
                return false;
            }
            const changes = inverseChanges.flatMap((change) => rebaseChange(change, stateAfterAction, getState()) ?? []);
            dispatch(applyRecordChanges(changes));
            return changes.length > 0;
        };
    };
}
