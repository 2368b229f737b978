import { isAnyOf } from '@reduxjs/toolkit';

import { calculateBackoffMs } from '@/domain/sync/backoff';

import { baseApi } from '../api/baseApi';
import { selectIsForeground, selectIsOnline } from '../device/deviceSelectors';
import { addAppListener } from '../listeners';
import { selectPendingRecords } from '../records/recordSelectors';
import { recordsWritten } from '../records/recordsSlice';
import { revokeEndedSessions } from '../session/revocation';
import { accountOpened, sessionEnded } from '../session/sessionActions';
import type { AppThunk, RootState } from '../types';
import { selectSyncFailure } from './syncSelectors';
import { syncFailed, syncSucceeded } from './syncSlice';
import { requestSync } from './syncThunks';

// Drafts save as they are typed, and a request per keystroke would be wasteful.
const EDIT_DEBOUNCE_MS = 400;

function canSendEdits(state: RootState): boolean {
    return selectIsOnline(state) && selectSyncFailure(state) !== 'rateLimited' && selectPendingRecords(state).length > 0;
}

const syncOnAccountOpened = () =>
    addAppListener({
        actionCreator: accountOpened,
        effect: (_action, { dispatch }) => dispatch(requestSync()),
    });

const syncAfterEdit = () =>
    addAppListener({
        predicate: (action) => recordsWritten.match(action) && action.payload.some((record) => record.isPending),
        effect: async (_action, { cancelActiveListeners, condition, dispatch, getState }) => {
            cancelActiveListeners();
            // Timers pause in the background, so leaving the app ends the debounce.
            await condition((_nextAction, state) => !selectIsForeground(state), EDIT_DEBOUNCE_MS);
            if (canSendEdits(getState())) {
                await dispatch(requestSync());
            }
        },
    });

const retryAfterFailure = () =>
    addAppListener({
        matcher: isAnyOf(syncFailed, syncSucceeded, sessionEnded),
        effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
            cancelActiveListeners();
            if (syncFailed.match(action)) {
                await delay(
                    action.payload.retryAfterMs + calculateBackoffMs(getState().sync.consecutiveFailureCount, Math.random())
                );
                await dispatch(requestSync());
            }
        },
    });

const syncOnResume = () =>
    addAppListener({
        predicate: (_action, state, previousState) =>
            [selectIsOnline, selectIsForeground].some((selectFlag) => selectFlag(state) && !selectFlag(previousState)),
        effect: async (_action, { dispatch }) => {
            dispatch(baseApi.util.invalidateTags(['Alerts']));
            await Promise.all([dispatch(requestSync()), dispatch(revokeEndedSessions())]);
        },
    });

/** Syncs at sign-in and launch, after an edit or a failure, on reconnect and on foreground. Returns a function that stops. */
export function watchSyncTriggers(): AppThunk<() => void> {
    return (dispatch) => {
        const listeners = [syncOnAccountOpened(), syncAfterEdit(), retryAfterFailure(), syncOnResume()];
        const unsubscribeFunctions = listeners.map((listener) => dispatch(listener));
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe({ cancelActive: true }));
    };
}
