import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { requestApi } from './api';

/** Requests a sign-in email for a new address on the sign-in screen, and returns what Django mailed. */
export async function requestSignInEmail(page: Page) {
    const email = `alex+${randomUUID().slice(0, 8)}@example.com`;
    await page.goto('/');
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

    const { body }: { body: string } = await requestApi('GET', `/dev/mail?email=${encodeURIComponent(email)}`);
    const [code = ''] = /^[A-Z\d]{8}$/m.exec(body) ?? [];
    // The emailed page hands its URL fragment to the app as the query of /verify.
    const [fragment = ''] = /token=\S+/.exec(body) ?? [];
    return { email, code, linkRoute: `/verify?${fragment}` };
}
