import { AxiosError, isAxiosError } from 'axios';

import type { components } from './api.generated';

type ErrorBody = components['schemas']['Error'];

/** A serializable description of a failed request. */
export interface ApiError {
    /** The HTTP status, or null if the API did not answer. */
    status: number | null;
    /** The API's error code, or one of `timeout`, `cancelled`, `invalid_response` and `unreachable`. */
    code: string;
    fields: NonNullable<ErrorBody['fields']>;
}

const TRANSPORT_ERROR_CODES: Record<string, string> = {
    [AxiosError.ETIMEDOUT]: 'timeout',
    [AxiosError.ERR_CANCELED]: 'cancelled',
    [AxiosError.ERR_BAD_RESPONSE]: 'invalid_response',
};

/** Rethrows an `error` that did not come from the HTTP client, so that a defect is not reported as an outage. */
export function toApiError(error: unknown): ApiError {
    if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
        throw error;
    }
    if (!error.response) {
        return { status: null, code: TRANSPORT_ERROR_CODES[error.code ?? ''] ?? 'unreachable', fields: {} };
    }
    const { status, data } = error.response;
    return { status, code: data?.code ?? 'invalid_response', fields: data?.fields ?? {} };
}

export const OFFLINE_ERROR: ApiError = { status: null, code: 'unreachable', fields: {} };

/** True if the same request may succeed later. */
export function isTransientError({ status, code }: ApiError): boolean {
    return status === null ? code !== 'cancelled' : status >= 500 || status === 429 || code === 'invalid_response';
}
