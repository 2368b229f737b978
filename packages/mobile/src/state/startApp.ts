import { trackEvent } from './analytics/analyticsThunks';
import { watchReconnect } from './api/watchReconnect';
import { watchDevice } from './device/deviceThunks';
import { watchSavedPrograms } from './directory/watchSavedPrograms';
import { restoreSession } from './session/sessionLifecycle';
import { watchLiveChanges } from './sync/liveChanges';
import { watchSyncTriggers } from './sync/syncTriggers';
import type { AppThunk } from './types';

const WATCHERS = [watchDevice, watchReconnect, watchSyncTriggers, watchLiveChanges, watchSavedPrograms];

/** Restores the stored session and starts the background work. Returns a function that stops that work. */
export function startApp(): AppThunk<() => void> {
    return (dispatch) => {
        const stopFunctions = WATCHERS.map((startWatcher) => dispatch(startWatcher()));
        void dispatch(restoreSession()).then(() => dispatch(trackEvent('app_opened')));
        return () => stopFunctions.forEach((stopWatching) => stopWatching());
    };
}
