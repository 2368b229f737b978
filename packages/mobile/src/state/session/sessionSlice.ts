import { createSlice } from '@reduxjs/toolkit';

import type { Session } from './credentials';
import { accountOpened, sessionEnded, type SessionEndReason } from './sessionActions';

interface SessionState {
    status: 'starting' | 'storageFailed' | 'signedOut' | 'signedIn';
    current: Session | null;
    endReason: SessionEndReason | null;
}

const initialState: SessionState = { status: 'starting', current: null, endReason: null };

const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        noSessionFound(state) {
            state.status = 'signedOut';
        },
        sessionStorageFailed(state) {
            // Retry does not read an open account again, so it could not leave this status.
            if (state.current === null) {
                state.status = 'storageFailed';
            }
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(accountOpened, (_state, action) => ({ status: 'signedIn', current: action.payload.session, endReason: null }))
            .addCase(sessionEnded, (_state, action) => ({ status: 'signedOut', current: null, endReason: action.payload }));
    },
});

export const { noSessionFound, sessionStorageFailed } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
