import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { isTransientError, OFFLINE_ERROR } from '@/services/apiError';

import { selectIsOnline } from '../device/deviceSelectors';
import { selectAccountId } from '../session/sessionSelectors';
import type { RootState, ThunkExtra } from '../types';
import { sendRequest, type ApiResult } from './baseApi';
import { enqueueCacheWrite } from './cacheWrites';
import { readCachedResponse, writeCachedResponse } from './responseCache';

export interface CachedResponse<Value> {
    value: Value;
    /** True if `value` is the phone's stored copy, because the API did not answer. */
    isCached: boolean;
}

interface CachedRequest {
    url: string;
    params?: object;
    /** Exempts the response from eviction. Only for an endpoint without parameters. */
    isPinned?: boolean;
}

/** Returns a `queryFn` that stores each response, and returns the stored one when offline, after a timeout or on a 5xx. */
export function createCachedQuery<Value, Argument>(buildRequest: (argument: Argument) => CachedRequest) {
    return async (argument: Argument, api: BaseQueryApi): Promise<ApiResult<CachedResponse<Value>>> => {
        const { isPinned = false, ...request } = buildRequest(argument);
        const { services, httpClient } = api.extra as ThunkExtra;
        const state = api.getState() as RootState;
        const accountId = selectAccountId(state);
        const url = httpClient.getUri({ ...request, baseURL: '' });

        const result: ApiResult<Value> = selectIsOnline(state) ? await sendRequest<Value>(request, api) : { error: OFFLINE_ERROR };
        if (!result.error) {
            const entry = { url, value: result.data, isPinned };
            api.dispatch(enqueueCacheWrite((storage, ownerId) => writeCachedResponse(storage, ownerId, entry)));
            return { data: { value: result.data, isCached: false } };
        }
        if (accountId === null || !isTransientError(result.error)) {
            return result;
        }
        const storedValue = await readCachedResponse<Value>(services.storage, accountId, url).catch(() => null);
        return storedValue === null ? result : { data: { value: storedValue, isCached: true } };
    };
}
