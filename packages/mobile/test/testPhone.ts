import type { Services } from '@/services/types';
import { startSession } from '@/state/session/sessionLifecycle';
import { startApp } from '@/state/startApp';
import { createStore } from '@/state/store';
import type { AppThunk, RootState } from '@/state/types';
import { createAxiosAdapter } from '@dev/fakeApi/axiosAdapter';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';

import { createTestServices } from './testServices';

export const OWNER_EMAIL = 'owner@example.com';
export const OTHER_EMAIL = 'other@example.com';

// Longer than the debounce after an edit, and shorter than the first retry delay.
const SETTLE_DURATION_MS = 500;

const offlineAdapter = createAxiosAdapter(() => 'networkError');

/** Lets storage writes and the sync that follows an edit finish. */
export function settleApp(): Promise<void> {
    return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
}

/** After `kill`, the calls that the process makes to storage and the network never settle. */
function startProcess(services: Services, isOnline: () => boolean) {
    let isRunning = true;
    const suspendAfterKill = <Target extends object>(target: Target) =>
        new Proxy(target, { get: (_target, name) => (isRunning ? Reflect.get(target, name) : () => new Promise(() => undefined)) });
    const store = createStore({
        ...services,
        storage: suspendAfterKill(services.storage),
        secureStorage: suspendAfterKill(services.secureStorage),
        httpAdapter: (config) => (isRunning && isOnline() && services.httpAdapter ? services.httpAdapter : offlineAdapter)(config),
    });
    const stopApp = store.dispatch(startApp());
    return {
        store,
        kill() {
            isRunning = false;
            stopApp();
        },
    };
}

/** Launches the real store and background work without screens. Requires Jest's fake timers. */
export async function launchPhone(api: FakeApi, services = createTestServices(api)) {
    const isOnline = () => services.network.isOnline;
    let appProcess = startProcess(services, isOnline);
    await settleApp();
    return {
        services,
        dispatch: <Result>(thunk: AppThunk<Result>) => appProcess.store.dispatch(thunk),
        select: <Result>(selector: (state: RootState) => Result) => selector(appProcess.store.getState()),
        async signIn(email = OWNER_EMAIL) {
            const session = api.createSession(email);
            void appProcess.store.dispatch(startSession(session));
            await settleApp();
            return session;
        },
        async setOnline(value: boolean) {
            services.network.setOnline(value);
            await settleApp();
        },
        /** Kills the app without letting it finish its work, and launches it again. */
        async restartApp() {
            appProcess.kill();
            await settleApp();
            appProcess = startProcess(services, isOnline);
            await settleApp();
        },
    };
}

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;

export async function launchSignedInPhone(api: FakeApi, services = createTestServices(api)) {
    const phone = await launchPhone(api, services);
    return { ...phone, session: await phone.signIn() };
}
