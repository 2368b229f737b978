import { expect, type Page } from '@playwright/test';

import type { RecordChange } from '@/domain/records';
import { createPendingRecord, getRecordKey } from '@/domain/sync/localRecords';
import { serializeStoredValue } from '@/state/storage/storageFormat';
import { getRecordKeyPrefix } from '@/state/storageKeys';
import { buildContactLog, buildOffer, buildTemplate, UT_TYLER } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { API_URL } from '../support/servers';

const invalidOffer = buildOffer({ programId: UT_TYLER, amountPerYearUsd: 150_000 });
const log = buildContactLog();
const UNSENT_CHANGES: RecordChange[] = [
    { type: 'offers', id: invalidOffer.id, fields: invalidOffer },
    { type: 'contactLogs', id: log.id, fields: log },
    { type: 'templates', id: buildTemplate().id, fields: null },
];

/** Writes to storage directly, because the offer editor would refuse the invalid offer. */
async function signInWithUnsentChanges(page: Page) {
    const { accountId } = await signIn(page, { demo: 'highSchool' });
    const entries = UNSENT_CHANGES.map((change) => ({
        key: getRecordKeyPrefix(accountId) + getRecordKey(change),
        text: serializeStoredValue(createPendingRecord(change, Date.now())),
    }));
    await page.evaluate((items) => items.forEach(({ key, text }) => localStorage.setItem(key, text)), entries);
}

async function captureDialog(page: Page, rowName: RegExp, screenshotName: string) {
    await page.getByRole('button', { name: rowName }).click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, screenshotName);
}

test('settings', async ({ page }) => {
    await signIn(page, { route: '/settings' });
    await expect(page.getByText('Up to date')).toBeVisible();
    await captureScreen(page, 'settings');

    await captureDialog(page, /Sign out/, 'settings-sign-out');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
    await captureDialog(page, /Delete account/, 'settings-delete-account');
});

test('settings subpages', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/settings' });
    await page.getByRole('button', { name: /Up to date/ }).click();
    await captureScreen(page, 'settings-sync');

    await page.goBack();
    await page.getByRole('button', { name: /Privacy/ }).click();
    await captureScreen(page, 'settings-privacy');

    await page.goBack();
    await page.getByRole('button', { name: /About Leadoff/ }).click();
    await captureScreen(page, 'settings-about');
});

test('unsent changes', async ({ page }) => {
    await signInWithUnsentChanges(page);
    await page.route(`${API_URL}/sync`, (route) => route.fulfill({ status: 503 }));
    await page.goto('/settings');
    await captureDialog(page, /Sign out/, 'settings-sign-out-unsent');

    await page.getByRole('button', { name: 'Stay signed in' }).click();
    await page.getByRole('button', { name: /3 changes waiting/ }).click();
    await captureScreen(page, 'settings-sync-failed');

    await page.context().setOffline(true);
    await captureScreen(page, 'settings-sync-offline');

    await page.unroute(`${API_URL}/sync`);
    await page.context().setOffline(false);
    await expect(page.getByRole('heading', { name: '1 change needs a fix' })).toBeVisible();
    await captureScreen(page, 'settings-sync-rejected');
});

test('full storage', async ({ page }) => {
    await signIn(page, { route: '/settings' });
    await expect(page.getByText('Up to date')).toBeVisible();
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('Storage quota exceeded');
        };
    });
    await page.getByRole('radio', { name: 'System' }).click();
    await expect(page.getByText('Couldn’t save to this phone')).toBeVisible();
    await captureScreen(page, 'settings-storage-full');
});
