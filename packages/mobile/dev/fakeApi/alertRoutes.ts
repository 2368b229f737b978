import { filterVisibleAlerts } from '@/domain/alerts/alerts';
import type { PipelineEntry } from '@/domain/records';

import type { FakeAccount } from './database';
import { createJsonResponse, NO_CONTENT } from './responses';
import type { FakeRoute, Schemas } from './types';

function listPipelineEntries(account: FakeAccount): PipelineEntry[] {
    const rows = [...account.rows.values()].filter((row) => row.type === 'pipelineEntries' && row.value !== null);
    return rows.map((row) => row.value as PipelineEntry);
}

export const alertRoutes: FakeRoute[] = [
    {
        endpoint: 'GET /alerts',
        handleRequest({ account, database }) {
            const alerts = filterVisibleAlerts(database.alerts, listPipelineEntries(account));
            return createJsonResponse<Schemas['AlertList']>({
                results: alerts.sort((first, second) => second.publishedAt - first.publishedAt),
            });
        },
    },
    // The fake sends no pushes, so it keeps no tokens.
    { endpoint: 'PUT /devices/current', handleRequest: () => NO_CONTENT },
    { endpoint: 'DELETE /devices/current', handleRequest: () => NO_CONTENT },
];
