import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { buildOffer } from '@test/builders';

import { createClient, createSignedInClient, describeContract, putSync, test } from './backend';

async function getSyncError(client: AxiosInstance) {
    const { status, data } = await client.put('/sync', { cursor: 0 });
    return { status, code: data.code };
}

describeContract('email sign-in', () => {
    test.beforeEach(async ({ backend, email }) => {
        const response = await createClient(backend).post('/auth/email', { email });
        expect(response.status).toBe(204);
    });

    test('exchanges the code for a session', async ({ backend, email }) => {
        const body = { email: email.toUpperCase(), code: await backend.readSignInCode(email) };

        const response = await createClient(backend).post('/auth/email/verify', body);

        expect(response.data).toEqual({ token: expect.any(String), accountId: expect.any(String), email });
    });

    test('refuses a code the second time', async ({ backend, email }) => {
        const body = { email, code: await backend.readSignInCode(email) };
        await createClient(backend).post('/auth/email/verify', body);

        const response = await createClient(backend).post('/auth/email/verify', body);

        expect([response.status, response.data.code]).toEqual([400, 'sign_in_token_invalid']);
    });

    test('names the field of an invalid address', async ({ backend }) => {
        const response = await createClient(backend).post('/auth/email', { email: 'not an address' });

        expect(response.data).toMatchObject({ code: 'validation_error', fields: { email: [expect.any(String)] } });
    });
});

describeContract('sessions', () => {
    test('refuses a request without a token', async ({ backend }) => {
        expect(await getSyncError(createClient(backend))).toEqual({ status: 401, code: 'not_authenticated' });
    });

    test('refuses a revoked token', async ({ ownerClient }) => {
        await ownerClient.delete('/auth/session');

        expect(await getSyncError(ownerClient)).toEqual({ status: 401, code: 'session_expired' });
    });

    test('keeps the session of another device when one is revoked', async ({ backend, email, ownerClient }) => {
        const secondClient = await createSignedInClient(backend, email);

        await ownerClient.delete('/auth/session');

        expect((await secondClient.put('/sync', { cursor: 0 })).status).toBe(200);
    });
});

describeContract('DELETE /account', () => {
    test('reports the deletion to another device', async ({ backend, email, ownerClient }) => {
        const secondClient = await createSignedInClient(backend, email);

        await ownerClient.delete('/account');

        expect(await getSyncError(secondClient)).toEqual({ status: 401, code: 'account_deleted' });
    });

    test('leaves an empty account for the next sign-in at that address', async ({ backend, email, ownerClient }) => {
        await putSync(ownerClient, { changes: { offers: [buildOffer()] } });

        await ownerClient.delete('/account');

        expect((await putSync(await createSignedInClient(backend, email))).changes.offers).toEqual([]);
    });
});
