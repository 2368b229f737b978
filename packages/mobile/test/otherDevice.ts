import { act } from '@testing-library/react-native';

import type { components } from '@/services/api.generated';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';

import { advanceTime, TEST_EMAIL } from './renderApp';

const LIVE_UPDATE_DELAY_MS = 1_000;

/** Sends `changes` from a second session of the account, and lets the rendered app pull them. */
export async function syncFromOtherDevice(api: FakeApi, changes: components['schemas']['PartialSyncChanges']) {
    const { token } = api.createSession(TEST_EMAIL);
    const body = { cursor: 0, changes };
    await act(async () => api.handleRequest({ method: 'PUT', path: '/sync', token, query: new URLSearchParams(), body }));
    await advanceTime(LIVE_UPDATE_DELAY_MS);
}
