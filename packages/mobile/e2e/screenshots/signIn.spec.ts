import { randomUUID } from 'node:crypto';

import { requestApi } from '../support/api';
import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { requestSignInEmail } from '../support/signInEmail';

test('sign-in', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('textbox', { name: 'Email' }).waitFor();
    await captureScreen(page, 'auth-sign-in');

    await page.route('**/auth/email', (route) => route.abort(), { times: 1 });
    await page.getByRole('textbox', { name: 'Email' }).fill('alex@example.com');
    await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'auth-unreachable');
});

test('code entry and first sync', async ({ page }) => {
    const { code } = await requestSignInEmail(page);
    await captureScreen(page, 'auth-check-email');

    await page.getByRole('textbox', { name: 'Code' }).fill('ABCD2345');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'auth-wrong-code');

    await page.route('**/sync', (route) => route.abort());
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByText('Couldn’t load your account').waitFor();
    await captureScreen(page, 'auth-first-sync-error');

    await page.route('**/sync', () => undefined);
    await page.getByRole('button', { name: 'Retry' }).click();
    await captureScreen(page, 'auth-first-sync');
});

test('sign-in link', async ({ page }) => {
    await page.goto(`/verify?email=alex%40example.com&token=${randomUUID()}`);
    await page.getByText('Is this your email?').waitFor();
    await captureScreen(page, 'auth-link-confirmation');

    await page.getByRole('button', { name: 'Yes, sign me in' }).click();
    await page.getByText('This link doesn’t work').waitFor();
    await captureScreen(page, 'auth-link-invalid');
});

test('expired session', async ({ page }) => {
    const sessionResponse = page.waitForResponse((response) => response.url().endsWith('/dev/sessions'), { timeout: 0 });
    await signIn(page);
    await requestApi('DELETE', '/auth/session', { token: (await (await sessionResponse).json()).token });
    await page.getByText('Your session expired').waitFor();
    await captureScreen(page, 'auth-session-expired');
});

test('storage failure', async ({ page }) => {
    await page.addInitScript(() => {
        Storage.prototype.setItem = () => {
            throw new Error('Storage quota exceeded');
        };
    });
    await page.goto('/');
    await page.getByText('Couldn’t open your saved data').waitFor();
    await captureScreen(page, 'auth-storage-failure');
});

test('unknown route', async ({ page }) => {
    await page.goto('/unknown');
    await page.getByText('Page not found').waitFor();
    await captureScreen(page, 'not-found');
});

test('onboarding', async ({ page }) => {
    await signIn(page, { records: { profiles: [] } });
    await captureScreen(page, 'onboarding-mode');

    await page.getByRole('radio', { name: 'Transfer portal' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'First name' }).fill('Jordan');
    await page.getByRole('button', { name: 'Continue' }).click();
    await captureScreen(page, 'onboarding-errors');

    await page.getByRole('textbox', { name: 'Last name' }).fill('Reyes');
    await page.getByRole('radio').nth(2).click();
    await page.getByRole('checkbox').click();
    await captureScreen(page, 'onboarding-identity');

    await page.getByRole('button', { name: 'Continue' }).click();
    await captureScreen(page, 'onboarding-portal');
});
