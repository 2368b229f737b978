import type { NotificationPermission } from '@/services/notificationService';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import type { AppThunk } from '@/state/types';

import { permissionRead } from './notificationsSlice';

/** A failure of the notification service counts as a refusal: alerts then appear only in the app. */
function storePermission(permission: Promise<NotificationPermission>): AppThunk<Promise<void>> {
    return async (dispatch) => {
        dispatch(permissionRead(await permission.catch(() => 'denied' as const)));
    };
}

export function refreshPermission(): AppThunk<Promise<void>> {
    return (dispatch, _getState, { services }) => dispatch(storePermission(services.notifications.getPermission()));
}

/** Switches notifications on. The system shows its prompt if the player has not answered it yet. */
export function enableNotifications(): AppThunk<Promise<void>> {
    return (dispatch, _getState, { services }) => {
        dispatch(updatePreferences({ areNotificationsEnabled: true, hasSeenNotificationPrompt: true }));
        return dispatch(storePermission(services.notifications.requestPermission()));
    };
}
