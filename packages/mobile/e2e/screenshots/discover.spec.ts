import { expect } from '@playwright/test';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('discover and its filters', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/discover' });
    await expect(page.getByText('1,645 programs')).toBeVisible();
    await captureScreen(page, 'discover-all');

    await page.getByRole('button', { name: 'Conference', exact: true }).click();
    await page.getByLabel('Search conferences').fill('new');
    await captureScreen(page, 'discover-conferences');
    await page.getByRole('button', { name: 'Show 1,645 programs' }).click();

    await page.getByRole('button', { name: 'Division', exact: true }).click();
    await page.getByRole('checkbox', { name: 'D2' }).click();
    await captureScreen(page, 'discover-divisions');
    await page.getByRole('button', { name: 'Show 253 programs' }).click();

    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('button', { name: 'State: Any' }).click();
    await page.getByRole('checkbox', { name: 'Texas' }).click();
    await captureScreen(page, 'discover-states');
    await page.getByRole('button', { name: 'Done' }).click();
    await captureScreen(page, 'discover-filters');
    await page.getByRole('button', { name: 'Show 11 programs' }).click();
    await captureScreen(page, 'discover-filtered');
});

test('discover search and sort', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/discover' });
    await page.getByLabel('Search programs').fill('community college');
    await page.getByRole('button', { name: 'Sort: Best match' }).click();
    await captureScreen(page, 'discover-sort');
    await page.getByRole('radio', { name: 'Lowest cost' }).click();
    await captureScreen(page, 'discover-by-cost');

    await page.getByLabel('Search programs').fill('hogwarts');
    await expect(page.getByText('No programs match')).toBeVisible();
    await captureScreen(page, 'discover-empty');
});

test('discover offline', async ({ page, context }) => {
    await signIn(page, { route: '/discover' });
    await page.getByLabel('Search programs').fill('institute');
    await expect(page.getByRole('button', { name: /^Georgia Tech,/ })).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText('Offline. Showing saved results.')).toBeVisible();
    await captureScreen(page, 'discover-offline');
});

test('discover without an answer', async ({ page }) => {
    await page.route('**/programs?*', () => undefined);
    await signIn(page, { route: '/discover' });
    await expect(page.getByLabel('Loading programs')).toBeVisible();
    await captureScreen(page, 'discover-loading');

    await expect(page.getByText('Can’t load programs')).toBeVisible();
    await captureScreen(page, 'discover-error');
});

test('school picker', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/offer/new' });
    await expect(page.getByRole('group', { name: 'Your pipeline' })).toBeVisible();
    await captureScreen(page, 'school-picker');

    await page.getByLabel('Search schools').fill('texas a&m');
    await expect(page.getByRole('group', { name: 'All programs' })).toBeVisible();
    await captureScreen(page, 'school-picker-search');
});
