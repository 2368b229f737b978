import type { components } from '@/services/api.generated';
import { toApiError, type ApiError } from '@/services/apiError';
import type { AppleCredential } from '@/services/types';

import { trackEvent } from '../analytics/analyticsThunks';
import { updatePreferences } from '../preferences/preferenceThunks';
import type { AppThunk } from '../types';
import type { Session } from './credentials';
import { endSession, startSession } from './sessionLifecycle';
import { selectSessionEndReason } from './sessionSelectors';

/** Resolves to null on success. */
type SessionRequest = AppThunk<Promise<ApiError | null>>;

function signIn(path: string, body: components['schemas']['VerifyEmailRequest' | 'AppleSignInRequest']): SessionRequest {
    return async (dispatch, _getState, { httpClient }) => {
        try {
            const response = await httpClient.post<Session>(path, body);
            await dispatch(startSession(response.data));
            dispatch(updatePreferences({ requestedSignInEmail: null }));
            dispatch(trackEvent('signed_in'));
            return null;
        } catch (error) {
            return toApiError(error);
        }
    };
}

export function requestSignInEmail(email: string): SessionRequest {
    return async (dispatch, _getState, { httpClient }) => {
        try {
            await httpClient.post('/auth/email', { email });
            dispatch(updatePreferences({ requestedSignInEmail: email.toLowerCase() }));
            return null;
        } catch (error) {
            return toApiError(error);
        }
    };
}

export function signInWithCode(body: { email: string; code: string }): SessionRequest {
    return signIn('/auth/email/verify', body);
}

export function signInWithLink(body: { email: string; token: string }): SessionRequest {
    return signIn('/auth/email/verify', body);
}

export function signInWithApple(credential: AppleCredential): SessionRequest {
    return signIn('/auth/apple', credential);
}

/** Wipes the account from the phone, including changes that were never sent. */
export function signOut(): AppThunk<Promise<void>> {
    return endSession('signedOut');
}

/** Wipes the phone only after the server has confirmed the deletion. */
export function deleteAccount(): SessionRequest {
    return async (dispatch, getState, { httpClient }) => {
        try {
            await httpClient.delete('/account');
            await dispatch(endSession('deleted'));
            return null;
        } catch (error) {
            // A concurrent request can report the deletion first, which discards this response.
            return selectSessionEndReason(getState()) === 'deleted' ? null : toApiError(error);
        }
    };
}
