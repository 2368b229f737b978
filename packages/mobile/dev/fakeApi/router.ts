import type { FakeDatabase } from './database';
import { createErrorResponse } from './responses';
import type { FakeRequest, FakeResponse, FakeRoute } from './types';

/** Returns the value of `{id}` ('' if `endpoint` has none), or null if `request` is for another endpoint. */
export function matchEndpoint(endpoint: string, request: FakeRequest): string | null {
    const match = new RegExp(`^${endpoint.replace('{id}', '([^/]+)')}$`).exec(`${request.method} ${request.path}`);
    return match && decodeURIComponent(match[1] ?? '');
}

export function routeRequest(routes: readonly FakeRoute[], database: FakeDatabase, request: FakeRequest): FakeResponse {
    const route = routes.find(({ endpoint }) => matchEndpoint(endpoint, request) !== null);
    if (!route) {
        return createErrorResponse(404, 'not_found');
    }
    const context = { ...request, database, pathId: matchEndpoint(route.endpoint, request) ?? '' };
    if (route.isPublic) {
        return route.handleRequest(context);
    }
    if (request.token === null) {
        return createErrorResponse(401, 'not_authenticated');
    }
    const account = database.sessions.get(request.token);
    if (!account) {
        return createErrorResponse(401, 'session_expired');
    }
    return account.isDeleted ? createErrorResponse(401, 'account_deleted') : route.handleRequest({ ...context, account });
}
