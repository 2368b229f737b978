import { selectHasWriteFailed } from '../device/deviceSelectors';
import { storageWriteSettled } from '../device/deviceSlice';
import type { AppThunk } from '../types';

/** Stores every buffered value. A failure is shown to the player, and the next flush tries the same values again. */
export function flushStorage(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { storageWriter }) => {
        const hasFailed = await storageWriter.flush().then(
            () => false,
            () => true
        );
        if (hasFailed !== selectHasWriteFailed(getState())) {
            dispatch(storageWriteSettled({ hasFailed }));
        }
    };
}
