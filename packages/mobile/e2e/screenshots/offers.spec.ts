import { expect } from '@playwright/test';

import { ANGELO_STATE, buildOffer, buildPipelineEntry, ST_EDWARDS, UT_TYLER, WEST_TEXAS_AM } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('offer list and Compare', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/offers' });
    await expect(page.getByText('UT Tyler')).toBeVisible();
    await captureScreen(page, 'offers-list');
    await page.getByRole('button', { name: 'Select all' }).click();
    await captureScreen(page, 'offers-selected');
    await page.getByRole('button', { name: 'Compare 3 offers' }).click();
    await captureScreen(page, 'compare-offers');
    await page.getByRole('button', { name: 'Share as PDF' }).click();
    await captureScreen(page, 'compare-pdf');
});

test('four schools in Compare', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: `/compare?programIds=${[ANGELO_STATE, UT_TYLER, WEST_TEXAS_AM, ST_EDWARDS]}` });
    await expect(page.getByText('UT Tyler')).toBeVisible();
    await captureScreen(page, 'compare-schools');
    await captureScreen(page, 'compare-schools-facts', page.getByRole('button', { name: 'Share with family' }));
});

test('empty offers and the editor', async ({ page }) => {
    await signIn(page, {
        route: '/offers',
        records: { pipelineEntries: [buildPipelineEntry({ programId: 'trinity-university-tx' })] },
    });
    await expect(page.getByText('No offers yet')).toBeVisible();
    await captureScreen(page, 'offers-empty');
    await page.getByRole('button', { name: 'Add offer' }).click();
    await page.getByRole('button', { name: /^Trinity/ }).click();
    await page.getByLabel('Amount per year').fill('150,000');
    await page.getByRole('button', { name: 'Save offer' }).click();
    await captureScreen(page, 'offer-editor-error');
    await page.getByLabel('Amount per year').fill('35%');
    await page.getByRole('button', { name: /^Use \$/ }).click();
    await captureScreen(page, 'offer-editor-percent');
});

test('committing', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/offers' });
    await page.getByRole('button', { name: /^Angelo State offer/ }).click();
    await captureScreen(page, 'offer-detail');
    await page.getByRole('button', { name: 'Accept and commit' }).click();
    await captureScreen(page, 'offer-commit-confirmation');
    await page.getByRole('button', { name: 'Commit', exact: true }).click();
    await captureScreen(page, 'offer-committed');
});

test('expired offer while offline', async ({ page, context }) => {
    await signIn(page, { route: '/offers', records: { offers: [buildOffer({ deadline: '2026-01-15' })] } });
    await expect(page.getByText('Angelo State', { exact: true })).toBeVisible();
    await context.setOffline(true);
    await captureScreen(page, 'offers-expired-offline');
});
