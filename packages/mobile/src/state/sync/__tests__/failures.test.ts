import { selectPendingRecords } from '@/state/records/recordSelectors';
import { saveRecord } from '@/state/records/recordThunks';
import type { FakeOutcome } from '@dev/fakeApi/axiosAdapter';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { createErrorResponse } from '@dev/fakeApi/responses';
import { buildTemplate } from '@test/builders';
import { CAPTIVE_PORTAL_RESPONSE, listServerRecords, listSyncRequests, startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp, type TestPhone } from '@test/testPhone';

import { selectSyncFailure } from '../syncSelectors';
import type { SyncFailure } from '../syncSlice';

const MINUTE_MS = 60_000;
let api: FakeApi;
let phone: TestPhone;

/** Returns a function that ends the failure. */
async function saveDuringFailure(outcome: FakeOutcome) {
    const endFailure = api.overrideEndpoint('PUT /sync', () => outcome);
    phone.dispatch(saveRecord('templates', buildTemplate()));
    await settleApp();
    return endFailure;
}

beforeEach(async () => {
    api = startFakeServer();
    phone = await launchSignedInPhone(api);
});

describe.each<[string, FakeOutcome, SyncFailure]>([
    ['a network error', 'networkError', 'unreachable'],
    ['a timeout', 'timeout', 'unreachable'],
    ['status 500', createErrorResponse(500, 'server_error'), 'serverError'],
    ['status 502 with an HTML body', { status: 502, body: '<html>Bad Gateway</html>' }, 'serverError'],
    ['status 429', createErrorResponse(429, 'throttled'), 'rateLimited'],
    ['a captive portal’s HTML with status 200', CAPTIVE_PORTAL_RESPONSE, 'invalidResponse'],
    ['a captive portal’s HTML with status 401', { ...CAPTIVE_PORTAL_RESPONSE, status: 401 }, 'invalidResponse'],
    ['unrelated JSON with status 200', { status: 200, body: { login: 'required' } }, 'invalidResponse'],
])('a sync that ends in %s', (_description, outcome, expectedFailure) => {
    it('keeps the queue', async () => {
        await saveDuringFailure(outcome);

        expect(phone.select(selectPendingRecords)).toHaveLength(1);
    });

    it('reports the cause', async () => {
        await saveDuringFailure(outcome);

        expect(phone.select(selectSyncFailure)).toBe(expectedFailure);
    });

    it('is retried without any action of the player', async () => {
        const endFailure = await saveDuringFailure(outcome);

        endFailure();
        await jest.advanceTimersByTimeAsync(2_000);

        expect(listServerRecords(api, 'templates')).toHaveLength(1);
    });
});

it('still retries after an outage of three hours', async () => {
    const endFailure = await saveDuringFailure('networkError');
    await jest.advanceTimersByTimeAsync(180 * MINUTE_MS);

    endFailure();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(phone.select(selectSyncFailure)).toBeNull();
});

it('backs off during an outage', async () => {
    await saveDuringFailure('networkError');
    const previousCount = listSyncRequests(api).length;

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listSyncRequests(api).length - previousCount).toBeLessThanOrEqual(5);
});

it('sends no edit before the Retry-After delay has passed', async () => {
    const endFailure = await saveDuringFailure({ ...createErrorResponse(429, 'throttled'), headers: { 'retry-after': '90' } });
    endFailure();

    phone.dispatch(saveRecord('templates', buildTemplate()));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listServerRecords(api, 'templates')).toEqual([]);
});
