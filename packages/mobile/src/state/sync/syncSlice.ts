import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_CHECKPOINT, type SyncCheckpoint } from '@/domain/sync/syncRequest';

import { accountOpened } from '../session/sessionActions';

export type SyncFailure = 'unreachable' | 'invalidResponse' | 'rateLimited' | 'serverError';

interface SyncState {
    checkpoint: SyncCheckpoint;
    isSyncing: boolean;
    failure: SyncFailure | null;
    consecutiveFailureCount: number;
    corruptRecordCount: number;
}

const initialState: SyncState = {
    checkpoint: INITIAL_CHECKPOINT,
    isSyncing: false,
    failure: null,
    consecutiveFailureCount: 0,
    corruptRecordCount: 0,
};

const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        syncStarted(state) {
            state.isSyncing = true;
        },
        checkpointChanged(state, action: PayloadAction<SyncCheckpoint>) {
            state.checkpoint = action.payload;
        },
        syncSucceeded(state) {
            state.isSyncing = false;
            state.failure = null;
            state.consecutiveFailureCount = 0;
        },
        syncFailed(state, action: PayloadAction<{ failure: SyncFailure; retryAfterMs: number }>) {
            state.isSyncing = false;
            state.failure = action.payload.failure;
            state.consecutiveFailureCount += 1;
        },
        corruptionDismissed(state) {
            state.corruptRecordCount = 0;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(accountOpened, (_state, { payload: { checkpoint, corruptRecordCount } }) => ({
            ...initialState,
            checkpoint,
            corruptRecordCount,
        }));
    },
});

export const { syncStarted, checkpointChanged, syncSucceeded, syncFailed, corruptionDismissed } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
