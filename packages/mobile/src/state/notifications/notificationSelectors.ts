import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import type { RootState } from '@/state/types';

export const selectNotificationPermission = (state: RootState) => state.notifications.permission;

/** True if the system allows notifications and the player has not switched them off. */
export function selectCanNotify(state: RootState): boolean {
    return selectNotificationPermission(state) === 'granted' && selectPreferences(state).areNotificationsEnabled;
}

export function selectCanRequestPermission(state: RootState): boolean {
    return selectNotificationPermission(state) === 'undetermined' && selectPreferences(state).areNotificationsEnabled;
}

export function selectShouldPromptForPermission(state: RootState): boolean {
    return selectCanRequestPermission(state) && !selectPreferences(state).hasSeenNotificationPrompt;
}
