import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';
import { create, type AxiosInstance, type CreateAxiosDefaults } from 'axios';

import type { SyncRequest } from '@/domain/sync/syncRequest';
import type { SyncResponse } from '@/domain/sync/syncResponse';
import { createFakeApi } from '@dev/fakeApi/createFakeApi';

import { requestApi } from '../support/api';
import { API_URL } from '../support/servers';

interface Backend {
    clientConfig: CreateAxiosDefaults;
    readSignInCode(email: string): Promise<string | undefined>;
}

const BACKEND_FACTORIES = {
    Django: (): Backend => ({
        clientConfig: { baseURL: API_URL, proxy: false },
        async readSignInCode(email) {
            const mail = await requestApi('GET', `/dev/mail?email=${email}`);
            return /code in the app:\n(.+)/.exec(mail.body)?.[1];
        },
    }),
    'the fake API': (): Backend => {
        const { adapter, database } = createFakeApi();
        return { clientConfig: { adapter }, readSignInCode: async (email) => database.signInEmails.get(email)?.code };
    },
};

type BackendName = keyof typeof BACKEND_FACTORIES;

/** The client resolves with every status. */
export function createClient(backend: Backend, token?: string): AxiosInstance {
    const headers = { Authorization: token && `Bearer ${token}` };
    return create({ ...backend.clientConfig, headers, validateStatus: () => true, paramsSerializer: { indexes: null } });
}

function createEmail(): string {
    return `contract-${randomUUID()}@example.com`;
}

export async function createSignedInClient(backend: Backend, email = createEmail()): Promise<AxiosInstance> {
    const response = await createClient(backend).post('/dev/sessions', { email });
    return createClient(backend, response.data.token);
}

export async function putSync(client: AxiosInstance, request: Partial<SyncRequest> = {}): Promise<SyncResponse> {
    const response = await client.put('/sync', { cursor: 0, ...request });
    expect(response.status).toBe(200);
    return response.data;
}

export const test = baseTest.extend<{ backendName: BackendName; backend: Backend; email: string; ownerClient: AxiosInstance }>({
    backendName: ['Django', { option: true }],
    backend: ({ backendName }, provide) => provide(BACKEND_FACTORIES[backendName]()),
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern as the first parameter.
    email: ({}, provide) => provide(createEmail()),
    ownerClient: async ({ backend, email }, provide) => provide(await createSignedInClient(backend, email)),
});

/** Declares the same tests for Django and for the fake, so that the two cannot drift apart. */
export function describeContract(title: string, declareTests: () => void): void {
    for (const backendName of Object.keys(BACKEND_FACTORIES) as BackendName[]) {
        test.describe(`${title} on ${backendName}`, () => {
            test.use({ backendName });
            declareTests();
        });
    }
}
