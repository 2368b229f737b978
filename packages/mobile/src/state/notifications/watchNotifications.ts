import { buildReminders } from '@/domain/notifications/reminders';
import { calculateBackoffMs } from '@/domain/sync/backoff';
import type { Services } from '@/services/types';
import { selectIsForeground, selectIsOnline } from '@/state/device/deviceSelectors';
import { addAppListener } from '@/state/listeners';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { selectOffers, selectProfile } from '@/state/records/recordSelectors';
import { selectSession } from '@/state/session/sessionSelectors';
import { createTaskQueue } from '@/state/taskQueue';
import type { AppThunk, RootState } from '@/state/types';

import { savePushToken } from './api/devicesApi';
import { selectCanNotify, selectNotificationPermission } from './notificationSelectors';
import { refreshPermission } from './permissionThunks';

const PERMISSION_TRIGGERS = [selectNotificationPermission, selectCanNotify, selectIsForeground];

/** Matches a change of any selector's value while the player is signed in and the permission is known. */
function createChangePredicate(selectors: ((state: RootState) => unknown)[]) {
    return (_action: unknown, state: RootState, previousState: RootState) =>
        selectSession(state) !== null &&
        selectNotificationPermission(state) !== null &&
        selectors.some((selectValue) => selectValue(state) !== selectValue(previousState));
}

/** Resolves to false if the server was not reached. */
function updatePushRegistration(): AppThunk<Promise<boolean>> {
    return async (_dispatch, getState, { services, httpClient }) => {
        const session = selectSession(getState());
        const canNotify = selectCanNotify(getState());
        const pushToken = canNotify ? await services.notifications.getPushToken() : null;
        // Without a token, an earlier registration stays in force.
        if ((canNotify && pushToken === null) || session === null || selectSession(getState()) !== session) {
            return true;
        }
        return savePushToken(httpClient, pushToken).then(
            () => true,
            () => false
        );
    };
}

// The player may have changed the permission in the system settings.
const refreshPermissionOnForeground = () =>
    addAppListener({
        predicate: (_action, state, previousState) => selectIsForeground(state) && !selectIsForeground(previousState),
        effect: (_action, { dispatch }) => dispatch(refreshPermission()),
    });

function registerPushTokenOnChange() {
    const queue = createTaskQueue();
    return addAppListener({
        predicate: createChangePredicate([...PERMISSION_TRIGGERS, selectIsOnline]),
        effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
            cancelActiveListeners();
            if (!selectIsOnline(getState()) || !selectIsForeground(getState())) {
                return;
            }
            let failureCount = 0;
            while (!(await queue.enqueue(() => dispatch(updatePushRegistration())))) {
                await delay(calculateBackoffMs(++failureCount, Math.random()));
            }
        },
    });
}

function scheduleRemindersOnChange({ clock, notifications }: Services) {
    let scheduledJson: string | null = null;
    return addAppListener({
        predicate: createChangePredicate([...PERMISSION_TRIGGERS, selectPipelineSchools, selectOffers, selectProfile]),
        effect: async (_action, { getState }) => {
            const state = getState();
            const sources = { schools: selectPipelineSchools(state), offers: selectOffers(state), profile: selectProfile(state) };
            const reminders = selectCanNotify(state) ? buildReminders(sources, clock.getTime()) : [];
            const remindersJson = JSON.stringify(reminders);
            if (remindersJson === scheduledJson) {
                return;
            }
            scheduledJson = remindersJson;
            try {
                await notifications.replaceReminders(reminders);
            } catch {
                // The next trigger schedules them again.
                scheduledJson = null;
            }
        },
    });
}

/** Keeps the permission, the push registration and the local reminders current. Returns a function that stops. */
export function watchNotifications(): AppThunk<() => void> {
    return (dispatch, _getState, { services }) => {
        const listeners = [refreshPermissionOnForeground(), registerPushTokenOnChange(), scheduleRemindersOnChange(services)];
        const unsubscribeFunctions = listeners.map((listener) => dispatch(listener));
        void dispatch(refreshPermission());
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe({ cancelActive: true }));
    };
}
