import { expect, type Page } from '@playwright/test';

import { ANGELO_STATE, buildPipelineEntry } from '@test/builders';

import { signIn, signInAs, test } from './support/fixtures';

const ACTIVITY_ROUTE = `/program/${ANGELO_STATE}?section=activity`;
const VISIT_NOTES = 'Toured the new hitting facility';

async function logVisit(page: Page) {
    await page.getByRole('button', { name: 'Log contact' }).first().click();
    const sheet = page.getByRole('dialog', { name: 'Log contact' });
    await sheet.getByRole('radio', { name: 'Visit' }).click();
    await sheet.getByLabel('Notes').fill(VISIT_NOTES);
    await sheet.getByRole('button', { name: 'Save contact' }).click();
    await expect(sheet).toBeHidden();
}

function getVisit(page: Page) {
    return page.getByRole('listitem').filter({ hasText: VISIT_NOTES });
}

test.beforeEach(async ({ page, secondDevice }) => {
    const { email } = await signIn(page, { records: { pipelineEntries: [buildPipelineEntry()] }, route: ACTIVITY_ROUTE });
    await signInAs(secondDevice, email, ACTIVITY_ROUTE);
    await expect(secondDevice.getByRole('button', { name: 'Log contact' }).first()).toBeVisible();
});

test('acceptance 11: a visit logged in airplane mode is saved, and reaches a second device after reconnecting', async ({
    page,
    secondDevice,
}) => {
    await page.context().setOffline(true);
    await logVisit(page);
    await expect(getVisit(page)).toBeVisible();
    await expect(getVisit(secondDevice)).toBeHidden();

    await page.context().setOffline(false);

    await expect(getVisit(secondDevice)).toBeVisible();
});

test('an edit appears on an open second device without any action there', async ({ page, secondDevice }) => {
    await logVisit(page);

    await expect(getVisit(secondDevice)).toBeVisible();
});

test('a visit logged behind a captive portal is sent after a restart', async ({ page, secondDevice }) => {
    await page.route('**/sync', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Stadium Wi-Fi</h1>' }));
    await logVisit(page);
    await expect(page.getByText(/This network is blocking Leadoff.*1 change is saved/)).toBeVisible();

    await page.goto('about:blank');
    await page.unroute('**/sync');
    await page.goto('/');

    await expect(getVisit(secondDevice)).toBeVisible();
});
