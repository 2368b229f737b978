import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/domain/dates';

interface DeviceState {
    today: CalendarDate;
    isOnline: boolean;
    isForeground: boolean;
    hasWriteFailed: boolean;
    installationId: string | null;
}

const initialState: DeviceState = { today: '', isOnline: true, isForeground: true, hasWriteFailed: false, installationId: null };

const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        todayChanged(state, action: PayloadAction<CalendarDate>) {
            state.today = action.payload;
        },
        connectivityChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
            state.isOnline = action.payload.isOnline;
        },
        appStateChanged(state, action: PayloadAction<{ isForeground: boolean }>) {
            state.isForeground = action.payload.isForeground;
        },
        storageWriteSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
            state.hasWriteFailed = action.payload.hasFailed;
        },
        installationIdChanged(state, action: PayloadAction<string>) {
            state.installationId = action.payload;
        },
    },
});

export const { todayChanged, connectivityChanged, appStateChanged, storageWriteSettled, installationIdChanged } =
    deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
