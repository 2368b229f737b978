import type { RecordType } from '@/domain/records';
import { createFakeApi, type FakeApi } from '@dev/fakeApi/createFakeApi';
import type { FakeResponse, Schemas } from '@dev/fakeApi/types';

import { OWNER_EMAIL, settleApp } from './testPhone';

export const CAPTIVE_PORTAL_RESPONSE: FakeResponse = { status: 200, body: '<html>Sign in to Stadium Wi-Fi</html>' };

/** Resets Jest's fake timers to the ISO 8601 instant `now`, and returns an empty fake API. */
export function startFakeServer(now = '2027-01-09T12:00:00-06:00'): FakeApi {
    jest.useFakeTimers({ now: new Date(now) });
    return createFakeApi();
}

export function getServerAccount(api: FakeApi, email = OWNER_EMAIL) {
    const account = api.database.accounts.find((candidate) => candidate.email === email && !candidate.isDeleted);
    if (!account) {
        throw new Error(`The fake API has no account for email ${email}`);
    }
    return account;
}

export function listServerRecords(api: FakeApi, type: RecordType, email = OWNER_EMAIL) {
    return [...getServerAccount(api, email).rows.values()].flatMap((row) => (row.type === type && row.value ? [row.value] : []));
}

export function listSyncRequests(api: FakeApi) {
    return api.listRequests('PUT /sync').map((request) => request.body as Schemas['SyncRequest']);
}

/** Returns a function that resets the owner's records to their present state. */
export function createBackup(api: FakeApi): () => void {
    const account = getServerAccount(api);
    const { version } = account;
    const rows = [...account.rows];
    return () => void Object.assign(account, { version, rows: new Map(rows) });
}

/** The fake handles requests to `endpoint` at once, but their responses arrive only when the returned function is called. */
export function delayResponses(api: FakeApi, endpoint: string): () => Promise<void> {
    const sendFunctions: (() => void)[] = [];
    const removeOverride = api.overrideEndpoint(endpoint, (handleNormally) => {
        const response = handleNormally();
        return new Promise((resolve) => sendFunctions.push(() => resolve(response)));
    });
    return () => {
        removeOverride();
        sendFunctions.forEach((sendResponse) => sendResponse());
        return settleApp();
    };
}
