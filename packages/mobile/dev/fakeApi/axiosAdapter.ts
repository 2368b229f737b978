import { AxiosError, AxiosHeaders, create, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { FakeRequest, FakeResponse } from './types';

/** A response, or the way in which none arrives. */
export type FakeOutcome = FakeResponse | 'networkError' | 'timeout';

const TRANSPORT_ERROR_CODES = { networkError: AxiosError.ERR_NETWORK, timeout: AxiosError.ETIMEDOUT };

const uriBuilder = create();

function parseRequest({ method = 'get', url, params, paramsSerializer, data, headers }: InternalAxiosRequestConfig): FakeRequest {
    const [path = '', queryString] = uriBuilder.getUri({ url, params, paramsSerializer }).split('?');
    return {
        method: method.toUpperCase(),
        path,
        query: new URLSearchParams(queryString),
        body: data ? JSON.parse(data) : undefined,
        token: typeof headers.Authorization === 'string' ? headers.Authorization.replace('Bearer ', '') : null,
    };
}

/** Bodies pass through JSON text in both directions, so the app and the fake share no object. */
export function createAxiosAdapter(handleRequest: (request: FakeRequest) => FakeOutcome | Promise<FakeOutcome>): AxiosAdapter {
    return async (config) => {
        const outcome = await handleRequest(parseRequest(config));
        if (typeof outcome === 'string') {
            throw new AxiosError(`Request failed with ${outcome}`, TRANSPORT_ERROR_CODES[outcome], config);
        }
        const { status, body, headers } = outcome;
        const response = { status, statusText: '', data: JSON.stringify(body) ?? '', headers: new AxiosHeaders(headers), config };
        if (config.validateStatus && !config.validateStatus(status)) {
            throw new AxiosError(`Request failed with status ${status}`, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
        }
        return response;
    };
}
