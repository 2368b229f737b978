import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeServices } from '@/services/native/createNativeServices';
import type { Services } from '@/services/types';

import { DemoLogins } from './demo/DemoLogins';
import { createFakeApi } from './fakeApi/createFakeApi';
import { buildSampleAlerts } from './fakeApi/sampleAlerts';
import { createBrowserStandIns } from './standIns/createBrowserStandIns';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle, so a phone on the same network needs no configuration. */
function getApiBaseUrl(): string {
    const hostname = isBrowser ? window.location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
    return `http://${hostname}:${API_PORT}`;
}

function createFakeApiServices(): Partial<Services> {
    const fakeApi = createFakeApi();
    fakeApi.database.alerts = buildSampleAlerts(fakeApi.database);
    return {
        httpAdapter: fakeApi.adapter,
        openSocket: fakeApi.openSocket,
        network: {
            subscribe(listener) {
                listener(true);
                return () => undefined;
            },
        },
    };
}

export function createDevServices(): Services {
    const apiBaseUrl = getApiBaseUrl();
    return {
        ...createNativeServices(apiBaseUrl),
        ...(process.env.EXPO_PUBLIC_FAKE_API === '1' && createFakeApiServices()),
        ...(isBrowser && createBrowserStandIns(apiBaseUrl)),
        SignInAccessory: DemoLogins,
    };
}
