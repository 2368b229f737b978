import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { deviceReducer } from './device/deviceSlice';
import { directoryReducer } from './directory/directorySlice';
import { notificationsReducer } from './notifications/notificationsSlice';
import { preferencesReducer } from './preferences/preferencesSlice';
import { recordsReducer } from './records/recordsSlice';
import { sessionEnded } from './session/sessionActions';
import { sessionReducer } from './session/sessionSlice';
import { syncReducer } from './sync/syncSlice';

const combinedReducer = combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    device: deviceReducer,
    directory: directoryReducer,
    notifications: notificationsReducer,
    preferences: preferencesReducer,
    records: recordsReducer,
    session: sessionReducer,
    sync: syncReducer,
});

type State = ReturnType<typeof combinedReducer>;

/** The end of a session resets every slice that is not named here, so a new slice cannot leak into the next account. */
export function rootReducer(state: Partial<State> | undefined, action: UnknownAction): State {
    const retainedState = sessionEnded.match(action) ? { device: state?.device, preferences: state?.preferences } : state;
    return combinedReducer(retainedState, action);
}
