import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { buildContactLog, buildPipelineEntry } from '@test/builders';

import { signIn, signInAs, test } from './support/fixtures';

function openSettings(page: Page) {
    const records = { pipelineEntries: [buildPipelineEntry()], contactLogs: [buildContactLog({ date: '2026-11-02' })] };
    return signIn(page, { records, route: '/settings' });
}

function readStorage(page: Page) {
    return page.evaluate(() => JSON.stringify(localStorage));
}

async function deleteAccount(page: Page) {
    await page.getByRole('button', { name: /Delete account/ }).click();
    await page.getByRole('button', { name: 'Delete forever' }).click();
    await expect(page.getByText(/Your account was deleted/)).toBeVisible();
}

test('exports the account as JSON while offline', async ({ page }) => {
    await openSettings(page);
    await expect(page.getByText('Up to date')).toBeVisible();
    await page.context().setOffline(true);

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', { name: /Export my data/ }).click(),
    ]);

    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
        formatVersion: 1,
        pipelineEntries: [{ stage: 'contacted', lastContactAt: '2026-11-02' }],
    });
});

test('keeps the chosen appearance after a restart', async ({ page }) => {
    await openSettings(page);

    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.reload();

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('signing out leaves nothing of the account on the phone', async ({ page }) => {
    const { accountId, email } = await openSettings(page);

    await page.getByRole('button', { name: /Sign out/ }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

    await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`${accountId}|${email}|angelo`, 'i'));
});

test('deleting the account wipes an open second device', async ({ page, secondDevice }) => {
    const { accountId, email } = await openSettings(page);
    await signInAs(secondDevice, email);

    await deleteAccount(page);

    await expect.poll(() => readStorage(secondDevice)).not.toContain(accountId);
});

test('signing in after a deletion starts an empty account', async ({ page }) => {
    const { email } = await openSettings(page);
    await deleteAccount(page);

    await signInAs(page, email);

    await expect(page).toHaveURL(/onboarding$/);
});
