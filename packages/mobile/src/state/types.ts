import type { Action, ThunkDispatch, UnknownAction, UnsubscribeListener } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Services } from '@/services/types';

import type { rootReducer } from './rootReducer';
import type { StorageWriter } from './storage/storageWriter';
import type { TaskQueue } from './taskQueue';

export interface ThunkExtra {
    services: Services;
    httpClient: AxiosInstance;
    storageWriter: StorageWriter;
    /** Serializes launch, sign-in and sign-out, which all read and then write the stored credentials. */
    sessionQueue: TaskQueue;
    /** Keeps one sync request in flight at a time. */
    syncQueue: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;

type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = (dispatch: AppDispatch, getState: () => RootState, extra: ThunkExtra) => Result;
