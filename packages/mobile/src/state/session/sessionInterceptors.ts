import { CanceledError, isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { toApiError } from '@/services/apiError';

import type { AppThunk } from '../types';
import { endSession } from './sessionLifecycle';
import { selectSession } from './sessionSelectors';

// Sign-in and analytics send no token, and a revocation sends the token of a session that has ended.
const SESSIONLESS_PATH_PATTERN = /^\/(auth|analytics)\//;

function isSessionRequest(config: InternalAxiosRequestConfig): boolean {
    return !SESSIONLESS_PATH_PATTERN.test(config.url ?? '');
}

/** Sends the bearer token, discards a response whose session has ended, and ends the session on status 401. */
export function installSessionInterceptors(): AppThunk {
    return (dispatch, getState, { httpClient }) => {
        function getAuthorization(): string | undefined {
            const session = selectSession(getState());
            return session ? `Bearer ${session.token}` : undefined;
        }

        function addAuthorization(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
            config.headers.Authorization = getAuthorization();
            return config;
        }

        function assertSessionIsCurrent(config: InternalAxiosRequestConfig): void {
            if (isSessionRequest(config) && config.headers.Authorization !== getAuthorization()) {
                throw new CanceledError(`The session that requested ${config.url} has ended`);
            }
        }

        function handleResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
            assertSessionIsCurrent(response.config);
            return response;
        }

        function handleError(error: unknown): never {
            if (isAxiosError(error) && error.config && isSessionRequest(error.config)) {
                assertSessionIsCurrent(error.config);
                const { status, code } = toApiError(error);
                // A 401 without the API's error body comes from a proxy or a captive portal.
                if (status === 401 && code !== 'invalid_response') {
                    void dispatch(endSession(code === 'account_deleted' ? 'deleted' : 'expired'));
                }
            }
            throw error;
        }

        // Synchronous, so that no change of account can come between building a request and adding its token.
        httpClient.interceptors.request.use(addAuthorization, null, { synchronous: true, runWhen: isSessionRequest });
        httpClient.interceptors.response.use(handleResponse, handleError);
    };
}
