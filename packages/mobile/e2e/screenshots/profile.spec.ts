import type { Page } from '@playwright/test';

import { buildProfile } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureEditor(page: Page, rowName: RegExp, screenshotName: string) {
    await page.getByRole('button', { name: rowName }).click();
    await captureScreen(page, screenshotName);
    await page.getByRole('button', { name: 'Back' }).click();
}

test('high-school profile and editors', async ({ page }) => {
    await signIn(page, { demo: 'highSchool' });
    await page.getByRole('tab', { name: 'Profile' }).click();
    await captureScreen(page, 'profile');

    await captureEditor(page, /^Athletic/, 'profile-athletic');
    await captureEditor(page, /^Academic/, 'profile-academic');
    await captureEditor(page, /^Name and contact/, 'profile-contact');
    await captureEditor(page, /^Video and social/, 'profile-links');
    await captureEditor(page, /^My coaches/, 'profile-coaches');

    await page.getByRole('button', { name: /^Mode/ }).click();
    await captureScreen(page, 'profile-mode');

    await page.getByRole('radio', { name: 'Transfer portal' }).click();
    await captureScreen(page, 'profile-mode-changed');
});

test('portal profile', async ({ page }) => {
    await signIn(page, { demo: 'portal' });
    await page.getByRole('tab', { name: 'Profile' }).click();
    await captureScreen(page, 'profile-portal');

    await page.getByRole('button', { name: /^Transfer portal/ }).click();
    await captureScreen(page, 'profile-portal-editor');

    await page.getByRole('button', { name: /^Window close date/ }).click();
    await captureScreen(page, 'profile-date-picker');
});

test('new profile with a long name', async ({ page }) => {
    await signIn(page, { records: { profiles: [buildProfile({ firstName: 'Maximiliano', lastName: 'Villanueva-Richardson' })] } });
    await page.getByRole('tab', { name: 'Profile' }).click();
    await captureScreen(page, 'profile-new');

    await page.getByRole('button', { name: 'Add GPA' }).click();
    await page.getByRole('textbox', { name: 'GPA' }).fill('5.2');
    await page.getByRole('textbox', { name: 'SAT score' }).fill('1700');
    await page.getByRole('button', { name: 'Save' }).click();
    await captureScreen(page, 'profile-errors');

    await page.getByRole('button', { name: 'Back' }).click();
    await captureScreen(page, 'profile-discard');

    await page.getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('button', { name: /^Name and contact/ }).click();
    await page.getByRole('button', { name: 'State: Choose' }).click();
    await captureScreen(page, 'profile-state-picker');
});
