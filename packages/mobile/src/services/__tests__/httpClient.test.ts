import { createAxiosAdapter, type FakeOutcome } from '@dev/fakeApi/axiosAdapter';
import { CAPTIVE_PORTAL_RESPONSE } from '@test/fakeServer';

import { toApiError } from '../apiError';
import { createHttpClient } from '../httpClient';

function createClient(outcome: FakeOutcome) {
    return createHttpClient({ apiBaseUrl: 'https://api.leadoff.test', httpAdapter: createAxiosAdapter(() => outcome) });
}

it.each([
    ['a lost connection', 'networkError' as const, { status: null, code: 'unreachable' }],
    ['a timeout', 'timeout' as const, { status: null, code: 'timeout' }],
    ["a captive portal's page", CAPTIVE_PORTAL_RESPONSE, { status: null, code: 'invalid_response' }],
    ["a proxy's error page", { status: 502, body: '<html>Bad Gateway</html>' }, { status: 502, code: 'invalid_response' }],
    ['an API error', { status: 404, body: { code: 'not_found', message: 'Not found.' } }, { status: 404, code: 'not_found' }],
])('describes %s', async (_description, outcome, expected) => {
    expect(await createClient(outcome).get('/programs').catch(toApiError)).toMatchObject(expected);
});

it('rethrows an error that did not come from a request', () => {
    expect(() => toApiError(new TypeError('undefined is not a function'))).toThrow(TypeError);
});

it('repeats the key of an array parameter', () => {
    const uri = createClient('networkError').getUri({ url: '/programs', params: { division: ['D1', 'D2'] } });

    expect(uri).toBe('https://api.leadoff.test/programs?division=D1&division=D2');
});
