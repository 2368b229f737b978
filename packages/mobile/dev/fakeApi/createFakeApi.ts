import type { Clock } from '@/services/types';

import { accountRoutes } from './accountRoutes';
import { alertRoutes } from './alertRoutes';
import { authRoutes } from './authRoutes';
import { createAxiosAdapter, type FakeOutcome } from './axiosAdapter';
import { createDatabase, createSession } from './database';
import { directoryRoutes } from './directoryRoutes';
import { createDraftingRoutes } from './draftingRoutes';
import { matchEndpoint, routeRequest } from './router';
import { statsRoutes } from './statsRoutes';
import { syncRoutes } from './syncRoutes';
import type { FakeRequest, FakeResponse } from './types';

/** `handleNormally` runs the real route, so an override can also delay or drop its response. */
type Override = (handleNormally: () => FakeResponse, request: FakeRequest) => FakeOutcome | Promise<FakeOutcome>;

/** An in-memory implementation of the HTTP API and the live socket. */
export function createFakeApi(clock: Clock = { getTime: () => Date.now() }) {
    const routes = [
        ...accountRoutes,
        ...alertRoutes,
        ...authRoutes,
        ...directoryRoutes,
        ...createDraftingRoutes(),
        ...statsRoutes,
        ...syncRoutes,
    ];
    const database = createDatabase(clock);
    const requests: FakeRequest[] = [];
    const overrides = new Map<string, Override>();

    function handleRequest(request: FakeRequest): FakeOutcome | Promise<FakeOutcome> {
        requests.push(request);
        const handleNormally = () => routeRequest(routes, database, request);
        const [, override] = [...overrides].find(([endpoint]) => matchEndpoint(endpoint, request) !== null) ?? [];
        return override ? override(handleNormally, request) : handleNormally();
    }

    return {
        adapter: createAxiosAdapter(handleRequest),
        openSocket: database.socketServer.openSocket,
        database,
        handleRequest,
        createSession: (email: string) => createSession(database, email),
        /** Returns the requests so far to `endpoint`, such as `PUT /sync`. */
        listRequests: (endpoint: string) => requests.filter((request) => matchEndpoint(endpoint, request) !== null),
        /** Answers `endpoint` with `override` until the returned function is called. */
        overrideEndpoint(endpoint: string, override: Override): () => void {
            overrides.set(endpoint, override);
            return () => void overrides.delete(endpoint);
        },
    };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
