import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createHttpClient } from '@/services/httpClient';
import type { Services } from '@/services/types';

import { baseApi } from './api/baseApi';
import { refreshToday } from './device/deviceThunks';
import { rootReducer } from './rootReducer';
import { installSessionInterceptors } from './session/sessionInterceptors';
import { createStorageWriter } from './storage/storageWriter';
import { createTaskQueue } from './taskQueue';
import type { ThunkExtra } from './types';

export function createStore(services: Services) {
    const extraArgument: ThunkExtra = {
        services,
        httpClient: createHttpClient(services),
        storageWriter: createStorageWriter(services.storage),
        sessionQueue: createTaskQueue(),
        syncQueue: createTaskQueue(),
    };
    const store = configureStore({
        reducer: rootReducer,
        // The state holds the session token.
        devTools: false,
        middleware: (getDefaultMiddleware) =>
            // Both checks traverse every record on every action.
            getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
                .prepend(createListenerMiddleware().middleware)
                .concat(baseApi.middleware),
    });
    store.dispatch(installSessionInterceptors());
    store.dispatch(refreshToday());
    return store;
}

export type AppStore = ReturnType<typeof createStore>;
