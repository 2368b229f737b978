import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_CHECKPOINT, type SyncCheckpoint } from '@/domain/sync/syncRequest';

import { accountOpened } from '../session/sessionActions';

export type SyncFailure = 'unreachable' | 'invalidResponse' | 'rateLimited' | 'serverError';

interface SyncState {
    checkpoint: SyncCheckpoint;
    failure: SyncFailure | null;
    consecutiveFailureCount: number;
    corruptRecordCount: number;
}

const initialState: SyncState = {
    checkpoint: INITIAL_CHECKPOINT,
    failure: null,
    consecutiveFailureCount: 0,
    corruptRecordCount: 0,
};

const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        checkpointChanged(state, action: PayloadAction<SyncCheckpoint>) {
            state.checkpoint = action.payload;
        },
        syncSucceeded(state) {
            state.failure = null;
            state.consecutiveFailureCount = 0;
        },
        syncFailed(state, action: PayloadAction<{ failure: SyncFailure; retryAfterMs: number }>) {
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

export const { checkpointChanged, syncSucceeded, syncFailed, corruptionDismissed } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
