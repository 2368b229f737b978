import type { ApiError } from '@/services/apiError';

const MESSAGES_BY_CODE: Record<string, string> = {
    sign_in_rate_limited: 'That’s too many sign-in emails. Use one we already sent, or try again in an hour.',
    sign_in_token_invalid: 'That code doesn’t match, or it was already used.',
    sign_in_token_expired: 'That code has expired. Send a new email.',
    sign_in_attempts_exceeded: 'That’s too many wrong codes. Send a new email.',
    apple_credential_invalid: 'Apple couldn’t confirm it’s you. Try again, or use your email.',
    apple_unavailable: 'Sign in with Apple isn’t working right now. Try again, or use your email.',
    validation_error: 'Check what you entered and try again.',
};

export function describeSignInError(error: ApiError): string {
    const fallback =
        error.status === null ? 'Can’t reach Leadoff. Check your connection.' : 'Leadoff is having trouble. Try again in a moment.';
    return MESSAGES_BY_CODE[error.code] ?? fallback;
}

/** True if the same request may succeed later. */
export function isRetryableSignInError(error: ApiError): boolean {
    return !(error.code in MESSAGES_BY_CODE);
}
