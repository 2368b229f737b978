import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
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

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
