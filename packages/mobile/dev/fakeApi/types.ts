import type { components } from '@/services/api.generated';

import type { FakeAccount, FakeDatabase } from './database';

export type Schemas = components['schemas'];

export interface FakeRequest {
    method: string;
    path: string;
    query: URLSearchParams;
    /** The parsed JSON body, or undefined. */
    body: unknown;
    token: string | null;
}

export interface FakeResponse {
    status: number;
    body?: unknown;
    headers?: Record<string, string>;
}

export interface RouteContext extends FakeRequest {
    /** The value of `{id}` in the route's path, or ''. */
    pathId: string;
    database: FakeDatabase;
}

/** `endpoint` is a method and a path, such as `GET /programs/{id}`. A route that is not public needs a session. */
export type FakeRoute =
    | { endpoint: string; isPublic: true; handleRequest(context: RouteContext): FakeResponse }
    | { endpoint: string; isPublic?: undefined; handleRequest(context: RouteContext & { account: FakeAccount }): FakeResponse };
