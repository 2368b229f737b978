import { createApi, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import { toApiError, type ApiError } from '@/services/apiError';

import type { ThunkExtra } from '../types';

type ApiRequest = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data' | 'timeout'>;

export type ApiResult<Data> = { data: Data; error?: undefined } | { error: ApiError; data?: undefined };

export async function sendRequest<Data>(request: ApiRequest, { extra, signal }: BaseQueryApi): Promise<ApiResult<Data>> {
    try {
        const response = await (extra as ThunkExtra).httpClient.request<Data>({ ...request, signal });
        return { data: response.data };
    } catch (error) {
        return { error: toApiError(error) };
    }
}

/** Each domain adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
    baseQuery: sendRequest<unknown>,
    tagTypes: ['Alerts'],
    refetchOnReconnect: true,
    endpoints: () => ({}),
});
