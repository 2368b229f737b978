import { expect } from '@playwright/test';

import { ANGELO_STATE, buildContactLog, ST_EDWARDS } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { API_URL } from '../support/servers';

const route = `/program/${ANGELO_STATE}`;

test.describe('a pipeline school', () => {
    test.beforeEach(async ({ page }) => {
        await signIn(page, { demo: 'highSchool', route });
        await expect(page.getByRole('heading', { name: 'Coaching staff' })).toBeVisible();
    });

    test('tabs', async ({ page }) => {
        await captureScreen(page, 'program');
        await page.getByRole('tab', { name: /^Activity/ }).click();
        await captureScreen(page, 'program-activity');
        await page.getByRole('tab', { name: /^Offers/ }).click();
        await captureScreen(page, 'program-offers');
        await page.getByRole('tab', { name: 'Overview' }).click();
        await captureScreen(page, 'program-notes', page.getByLabel('Your notes'));
    });

    test('sheets', async ({ page }) => {
        await page.getByRole('button', { name: 'Stage: Offered' }).click();
        await captureScreen(page, 'program-stage');
        await page.getByRole('radio', { name: 'Offered' }).click();

        await page.getByRole('button', { name: 'Log contact' }).click();
        await page.getByLabel('Notes', { exact: true }).fill('Wants to see my spring schedule. Call back after the first start.');
        await page.getByLabel('Notes', { exact: true }).blur();
        await captureScreen(page, 'program-log-contact');
        await page.getByRole('button', { name: 'Save contact' }).click();
        await page.getByRole('button', { name: 'Undo' }).click();

        await page.getByText('Head Coach', { exact: true }).click();
        await captureScreen(page, 'program-coach-menu');
    });
});

test('a sent message in the activity, offline', async ({ page, context }) => {
    await signIn(page, { demo: 'highSchool', route: `/program/${ST_EDWARDS}?section=activity` });
    await expect(page.getByRole('link', { name: 'View message' })).toBeVisible();
    await context.setOffline(true);
    await captureScreen(page, 'program-offline');
});

test('a school without staff, camps or contacts', async ({ page }) => {
    await signIn(page, { route: '/program/adrian-college-mi' });
    await expect(page.getByText('No coaches listed yet')).toBeVisible();
    await captureScreen(page, 'program-not-added');
    await page.getByRole('tab', { name: 'Activity' }).click();
    await captureScreen(page, 'program-activity-empty');

    await page.getByRole('tab', { name: 'Overview' }).click();
    await page.getByRole('button', { name: 'Add a coach' }).click();
    await page.getByLabel('Email').fill('coach@');
    await page.getByRole('button', { name: 'Save coach' }).click();
    await captureScreen(page, 'program-coach-editor');
});

test('a school with long names', async ({ page }) => {
    await signIn(page, { route: '/program/calumet-college-of-st-joseph-in' });
    await page.getByRole('button', { name: 'Log contact' }).click();
    await page.getByRole('radio', { name: 'Coach reached out' }).click();
    await page.getByRole('button', { name: 'Save contact' }).click();
    await captureScreen(page, 'program-long-name');
    await page.goto('/pipeline');
    await expect(page.getByRole('heading', { name: 'Up next' })).toBeVisible();
    await captureScreen(page, 'pipeline-long-name');
});

test('loading, failure and an unknown school', async ({ page }) => {
    const programUrl = `${API_URL}/programs/${ANGELO_STATE}`;
    await page.route(programUrl, (request) => request.abort());
    await signIn(page, { route });
    await expect(page.getByText('Can’t load this school')).toBeVisible();
    await captureScreen(page, 'program-error');

    await page.route(programUrl, () => {});
    await page.getByRole('button', { name: 'Retry' }).click();
    await captureScreen(page, 'program-loading');

    await page.goto('/program/no-such-school');
    await expect(page.getByText('We can’t find this school')).toBeVisible();
    await captureScreen(page, 'program-unknown');
});

test('a pipeline school whose program cannot be loaded', async ({ page }) => {
    await page.route(`${API_URL}/programs/**`, (request) => request.abort());
    await signIn(page, { route, records: { contactLogs: [buildContactLog()] } });
    await expect(page.getByText('Your own records are below.')).toBeVisible();
    await captureScreen(page, 'program-records-only');
});
