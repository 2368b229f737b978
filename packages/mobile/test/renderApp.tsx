import path from 'node:path';

import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import type { components } from '@/services/api.generated';
import { restoreSession, startSession } from '@/state/session/sessionLifecycle';
import { createStore } from '@/state/store';
import { requestSync } from '@/state/sync/syncThunks';
import { createFakeApi, type FakeApi } from '@dev/fakeApi/createFakeApi';

import { buildProfile } from './builders';
import { createTestServices, type TestServices } from './testServices';

const APP_DIRECTORY = path.resolve(__dirname, '../app');
const DEFAULT_NOW = '2027-01-09T12:00:00-06:00';

export const TEST_EMAIL = 'alex@example.com';

interface RenderAppOptions {
    route?: string;
    /** The account's records, on the server and on the phone. `profiles` defaults to one `buildProfile()`. */
    records?: components['schemas']['PartialSyncChanges'];
    isSignedIn?: boolean;
    /** An ISO 8601 instant. */
    now?: string;
    /** Runs after the account is stored and before the app launches. */
    beforeLaunch?: (environment: { api: FakeApi; services: TestServices }) => unknown;
}

/** Advances Jest's fake timers, and lets the promises that they release settle. */
export function advanceTime(durationMs = 0) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Leaves the phone's storage as an earlier, signed-in run of the app would. */
async function storeAccount(api: FakeApi, services: TestServices, records: RenderAppOptions['records']) {
    const session = api.createSession(TEST_EMAIL);
    const body = { cursor: 0, changes: { profiles: [buildProfile()], ...records } };
    await api.handleRequest({ method: 'PUT', path: '/sync', token: session.token, query: new URLSearchParams(), body });
    const store = createStore(services);
    await store.dispatch(restoreSession());
    await store.dispatch(startSession(session));
    await store.dispatch(requestSync());
}

/** Starts the app on the storage of `services`. After `unmount()`, a second call is a restart. */
export async function launchApp(services: TestServices, route = '/') {
    const store = createStore(services);
    const view = renderRouter(APP_DIRECTORY, {
        initialUrl: route,
        wrapper: ({ children }) => (
            <AppProviders services={services} store={store}>
                {children}
            </AppProviders>
        ),
    });
    await advanceTime();
    await advanceTime();
    const { getPathname, getSearchParams, unmount } = view;
    return { store, user: userEvent.setup(), getPathname, getSearchParams, unmount };
}

/** Renders the real routes and store on the fake API, with fake timers. */
export async function renderApp({ route, records, isSignedIn = true, now = DEFAULT_NOW, beforeLaunch }: RenderAppOptions = {}) {
    jest.useFakeTimers({ now: new Date(now) });
    const api = createFakeApi();
    const services = createTestServices(api);
    if (isSignedIn) {
        await storeAccount(api, services, records);
    }
    await beforeLaunch?.({ api, services });
    return { api, services, ...(await launchApp(services, route)) };
}
