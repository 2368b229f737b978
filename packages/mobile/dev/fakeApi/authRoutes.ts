import { createSession } from './database';
import { createErrorResponse, createJsonResponse, NO_CONTENT } from './responses';
import type { FakeResponse, FakeRoute, RouteContext } from './types';

const SIGN_IN_EMAIL_LIFETIME_MS = 15 * 60_000;
const CODE_LENGTH = 8;
const APPLE_ACCOUNT_EMAIL = 'apple-player@example.com';

function getEmail(body: unknown): string {
    return (body as { email: string }).email.trim().toLowerCase();
}

function sendSignInEmail({ body, database }: RouteContext): FakeResponse {
    const email = getEmail(body);
    if (!/^\S+@\S+\.\S+$/.test(email)) {
        return createErrorResponse(400, 'validation_error', { email: ['Enter a valid email address.'] });
    }
    database.signInEmails.set(email, {
        token: database.createId(),
        code: database.createId().slice(0, CODE_LENGTH).toUpperCase(),
        expiresAt: database.clock.getTime() + SIGN_IN_EMAIL_LIFETIME_MS,
    });
    return NO_CONTENT;
}

function verifySignInEmail({ body, database }: RouteContext): FakeResponse {
    const email = getEmail(body);
    const { token, code } = body as { token?: string; code?: string };
    const signInEmail = database.signInEmails.get(email);
    if (!signInEmail || (token !== signInEmail.token && code?.replace(/[\s-]/g, '').toUpperCase() !== signInEmail.code)) {
        return createErrorResponse(400, 'sign_in_token_invalid');
    }
    if (signInEmail.expiresAt <= database.clock.getTime()) {
        return createErrorResponse(400, 'sign_in_token_expired');
    }
    database.signInEmails.delete(email);
    return createJsonResponse(createSession(database, email));
}

function revokeSession({ token, database }: RouteContext): FakeResponse {
    database.sessions.delete(token ?? '');
    database.socketServer.closeEndedSessions();
    return NO_CONTENT;
}

export const authRoutes: FakeRoute[] = [
    { endpoint: 'POST /auth/email', isPublic: true, handleRequest: sendSignInEmail },
    { endpoint: 'POST /auth/email/verify', isPublic: true, handleRequest: verifySignInEmail },
    {
        endpoint: 'POST /auth/apple',
        isPublic: true,
        handleRequest: ({ database }) => createJsonResponse(createSession(database, APPLE_ACCOUNT_EMAIL)),
    },
    { endpoint: 'DELETE /auth/session', handleRequest: revokeSession },
    {
        endpoint: 'POST /dev/sessions',
        isPublic: true,
        handleRequest: ({ body, database }) => createJsonResponse(createSession(database, getEmail(body))),
    },
];
