import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_ACCOUNT_PREFERENCES, DEFAULT_DEVICE_PREFERENCES, type Preferences } from './preferences';
import { accountOpened, sessionEnded } from '../session/sessionActions';

const initialState: Preferences = { ...DEFAULT_DEVICE_PREFERENCES, ...DEFAULT_ACCOUNT_PREFERENCES };

const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({ ...state, ...action.payload }),
    },
    extraReducers: (builder) => {
        builder
            .addCase(accountOpened, (state, action) => ({ ...state, ...action.payload.preferences }))
            .addCase(sessionEnded, (state) => ({ ...state, ...DEFAULT_ACCOUNT_PREFERENCES }));
    },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
