import { expect } from '@playwright/test';

import { ANGELO_STATE } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { captureScreen } from '../support/screenshots';
import { API_URL } from '../support/servers';

test('Alerts: list, push and offline', async ({ page, context }) => {
    await signIn(page, { demo: 'highSchool' });
    const push = { title: 'Coach change at Angelo State', body: 'New head coach. Sam Sample replaces Pat Example.' };
    await page.route('**/dev/pushes*', (route) => route.fulfill({ json: { results: [push] } }), { times: 1 });
    await expect(page.getByText(push.title)).toBeVisible();
    await captureScreen(page, 'alerts-push');
    await page.getByRole('button', { name: 'Clear notification' }).click();

    await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
    await expect(page.getByRole('button', { name: /^Write to coach/ })).toBeVisible();
    await captureScreen(page, 'alerts-list');

    await context.setOffline(true);
    await captureScreen(page, 'alerts-offline');
});

test('Alerts: loading, error and empty pipeline', async ({ page }) => {
    let releaseRequests = () => {};
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await page.route(`${API_URL}/alerts`, (route) => release.then(() => route.abort()));
    await signIn(page);
    await page.getByRole('button', { name: 'Alerts' }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading alerts' })).toBeVisible();
    await captureScreen(page, 'alerts-loading');

    releaseRequests();
    await expect(page.getByText('Can’t load alerts')).toBeVisible();
    await captureScreen(page, 'alerts-error');

    await page.unroute(`${API_URL}/alerts`);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('No schools to watch yet')).toBeVisible();
    await captureScreen(page, 'alerts-no-schools');
});

test('Alerts: permission prompt, no alerts and refusal', async ({ page }) => {
    await signIn(page);
    await setNotificationPermission(page, 'undetermined');
    await page.goto(`/program/${ANGELO_STATE}`);
    await page.getByRole('button', { name: 'Add to pipeline' }).click();
    await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
    await captureScreen(page, 'alerts-permission');
    await page.getByRole('button', { name: 'Not now' }).click();

    await page.goto('/alerts');
    await expect(page.getByText('No coach changes')).toBeVisible();
    await captureScreen(page, 'alerts-empty');

    await setNotificationPermission(page, 'denied');
    await page.goto('/settings');
    await expect(page.getByText('Open phone settings')).toBeVisible();
    await captureScreen(page, 'alerts-settings-denied');
});
