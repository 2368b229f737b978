import { AxiosError, create, type AxiosInstance, type AxiosResponse } from 'axios';

import type { Services } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

// A captive portal answers every request with status 200 and an HTML page.
function rejectNonJsonResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
    const isJson = typeof response.data === 'object' && response.data !== null;
    if (isJson || response.status === 204) {
        return response;
    }
    throw new AxiosError(`Response with status ${response.status} is not JSON`, AxiosError.ERR_BAD_RESPONSE, response.config);
}

export function createHttpClient(services: Pick<Services, 'apiBaseUrl' | 'httpAdapter'>): AxiosInstance {
    const httpClient = create({
        baseURL: services.apiBaseUrl,
        adapter: services.httpAdapter,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        // Repeats the key of an array parameter: `division=D1&division=D2`.
        paramsSerializer: { indexes: null },
    });
    httpClient.interceptors.response.use(rejectNonJsonResponse);
    return httpClient;
}
