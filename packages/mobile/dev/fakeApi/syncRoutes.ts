import { getRecordKey, type RecordVersion } from '@/domain/sync/localRecords';
import { groupVersions, listVersions } from '@/domain/sync/syncPayload';

import type { FakeAccount, FakeRow } from './database';
import { findRejectedFields } from './recordValidation';
import { createErrorResponse, createJsonResponse } from './responses';
import type { FakeRoute, Schemas } from './types';

const MAX_RECORD_COUNT = 500;

function storeVersions(account: FakeAccount, versions: RecordVersion[]) {
    const rejections: Schemas['Rejection'][] = [];
    const winningRows: FakeRow[] = [];
    for (const incoming of versions) {
        const fields = incoming.value && findRejectedFields(incoming.value);
        const storedRow = account.rows.get(getRecordKey(incoming));
        if (fields) {
            rejections.push({ type: incoming.type, id: incoming.id, fields });
        } else if (storedRow && storedRow.updatedAt >= incoming.updatedAt) {
            winningRows.push(storedRow);
        } else {
            account.version += 1;
            account.rows.set(getRecordKey(incoming), { ...incoming, version: account.version });
        }
    }
    return { rejections, winningRows };
}

function readPage(account: FakeAccount, cursor: number) {
    const unseenRows = [...account.rows.values()].filter((row) => row.version > cursor);
    const rows = unseenRows.sort((first, second) => first.version - second.version).slice(0, MAX_RECORD_COUNT);
    return { rows, cursor: rows.at(-1)?.version ?? cursor, hasMore: unseenRows.length > rows.length };
}

export const syncRoutes: FakeRoute[] = [
    {
        endpoint: 'PUT /sync',
        handleRequest({ account, body, database }) {
            const request = body as Schemas['SyncRequest'];
            const versions = listVersions(request);
            if (versions.length > MAX_RECORD_COUNT) {
                return createErrorResponse(400, 'too_many_records');
            }
            const previousVersion = account.version;
            const { rejections, winningRows } = storeVersions(account, versions);
            if (account.version > previousVersion) {
                database.socketServer.notifyAccount(account.id, 'recordsChanged');
            }
            const isCursorCurrent = (request.epoch ?? database.epoch) === database.epoch && request.cursor <= previousVersion;
            const { rows, cursor, hasMore } = readPage(account, isCursorCurrent ? request.cursor : 0);
            const payload = groupVersions([...new Set([...rows, ...winningRows])]);
            return createJsonResponse<Schemas['SyncResponse']>({ ...payload, cursor, epoch: database.epoch, hasMore, rejections });
        },
    },
];
