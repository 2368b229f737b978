import { ANGELO_STATE } from '@test/builders';
import { CAPTIVE_PORTAL_RESPONSE, startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, OTHER_EMAIL, settleApp, type TestPhone } from '@test/testPhone';

import { baseApi } from '../baseApi';
import { createCachedQuery, type CachedResponse } from '../cachedQuery';
import { MAX_CACHED_RESPONSE_COUNT } from '../responseCache';

const ENDPOINT = 'GET /programs/{id}';

const { endpoints } = baseApi.injectEndpoints({
    endpoints: (builder) => ({
        getSample: builder.query<CachedResponse<unknown>, { variant?: number; isPinned?: boolean }>({
            queryFn: createCachedQuery(({ variant, isPinned }) => ({
                url: `/programs/${ANGELO_STATE}`,
                params: { variant },
                isPinned,
            })),
        }),
    }),
});

async function fetchSample(phone: TestPhone, argument = {}) {
    const result = phone.dispatch(endpoints.getSample.initiate(argument, { forceRefetch: true }));
    await settleApp();
    return result;
}

async function launchWithCachedSample(argument = {}) {
    const api = startFakeServer();
    const phone = await launchSignedInPhone(api);
    await fetchSample(phone, argument);
    return { api, phone };
}

function fillCache(phone: TestPhone) {
    return Promise.all(Array.from({ length: MAX_CACHED_RESPONSE_COUNT }, (_, variant) => fetchSample(phone, { variant })));
}

it('returns the stored response offline after a restart', async () => {
    const { phone } = await launchWithCachedSample();

    await phone.setOnline(false);
    await phone.restartApp();

    expect((await fetchSample(phone)).data).toMatchObject({ isCached: true, value: { id: ANGELO_STATE } });
});

it.each([
    ['a timeout', 'timeout' as const],
    ['a 503', { status: 503, body: '' }],
    ['a captive portal', CAPTIVE_PORTAL_RESPONSE],
])('returns the stored response after %s', async (_description, outcome) => {
    const { api, phone } = await launchWithCachedSample();

    api.overrideEndpoint(ENDPOINT, () => outcome);

    expect((await fetchSample(phone)).data?.isCached).toBe(true);
});

it('reports a 404 instead of the stored response', async () => {
    const { api, phone } = await launchWithCachedSample();

    api.database.programs = [];

    expect((await fetchSample(phone)).error).toMatchObject({ status: 404 });
});

it('evicts the oldest response when the cache is full', async () => {
    const { phone } = await launchWithCachedSample();

    await fillCache(phone);
    await phone.setOnline(false);

    expect((await fetchSample(phone)).error).toMatchObject({ code: 'unreachable' });
});

it('keeps a pinned response when the cache is full', async () => {
    const { phone } = await launchWithCachedSample({ isPinned: true });

    await fillCache(phone);
    await phone.setOnline(false);

    expect((await fetchSample(phone, { isPinned: true })).data?.isCached).toBe(true);
});

it("does not return another account's stored response", async () => {
    const { phone } = await launchWithCachedSample();

    await phone.signIn(OTHER_EMAIL);
    await phone.setOnline(false);

    expect((await fetchSample(phone)).data).toBeUndefined();
});
