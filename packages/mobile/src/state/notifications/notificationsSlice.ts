import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/notificationService';

interface NotificationsState {
    /** Null until the system has been asked. */
    permission: NotificationPermission | null;
}

const initialState: NotificationsState = { permission: null };

const notificationsSlice = createSlice({
    name: 'notifications',
    initialState,
    reducers: {
        permissionRead(state, action: PayloadAction<NotificationPermission>) {
            state.permission = action.payload;
        },
    },
});

export const { permissionRead } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
