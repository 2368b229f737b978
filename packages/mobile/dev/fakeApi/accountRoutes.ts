import { NO_CONTENT } from './responses';
import type { FakeRoute } from './types';

export const accountRoutes: FakeRoute[] = [
    {
        endpoint: 'DELETE /account',
        handleRequest({ account, database }) {
            account.isDeleted = true;
            account.rows.clear();
            database.socketServer.closeEndedSessions();
            return NO_CONTENT;
        },
    },
    { endpoint: 'POST /analytics/events', isPublic: true, handleRequest: () => NO_CONTENT },
];
