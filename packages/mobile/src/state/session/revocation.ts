import type { AxiosInstance } from 'axios';

import { toApiError } from '@/services/apiError';

import type { AppThunk } from '../types';
import { readCredentials, updateCredentials } from './credentials';

async function revokeToken(httpClient: AxiosInstance, token: string): Promise<void> {
    try {
        await httpClient.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
        // Status 401 means that the session has already ended.
        if (toApiError(error).status !== 401) {
            throw error;
        }
    }
}

/** Revokes the sessions that were signed out on this phone, including those signed out while offline. */
export function revokeEndedSessions(): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { services, httpClient, sessionQueue }) => {
        const removeToken = (revokedToken: string) =>
            updateCredentials(services.secureStorage, ({ tokensToRevoke }) => ({
                tokensToRevoke: tokensToRevoke.filter((token) => token !== revokedToken),
            }));
        try {
            for (const token of (await readCredentials(services.secureStorage)).tokensToRevoke) {
                await revokeToken(httpClient, token);
                await sessionQueue.enqueue(() => removeToken(token));
            }
        } catch {
            // The token stays stored, and the next launch, foreground or reconnect tries again.
        }
    };
}
