import { watchDevice } from './device/deviceThunks';
import { restoreSession } from './session/sessionLifecycle';
import { watchLiveChanges } from './sync/liveChanges';
import { watchSyncTriggers } from './sync/syncTriggers';
import type { AppThunk } from './types';

/** Restores the stored session and starts the background work. Returns a function that stops that work. */
export function startApp(): AppThunk<() => void> {
    return (dispatch) => {
        const stopFunctions = [dispatch(watchDevice()), dispatch(watchSyncTriggers()), dispatch(watchLiveChanges())];
        void dispatch(restoreSession());
        return () => stopFunctions.forEach((stopWatching) => stopWatching());
    };
}
