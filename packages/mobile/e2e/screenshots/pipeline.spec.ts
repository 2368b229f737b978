import { expect } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '@/domain/dates';
import { buildPipelineEntry, buildProfile, UT_TYLER } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { getSchoolCard } from '../support/pipeline';
import { captureScreen } from '../support/screenshots';

test.describe('high-school player', () => {
    test.beforeEach(async ({ page }) => {
        await signIn(page, { demo: 'highSchool', route: '/pipeline' });
        await expect(getSchoolCard(page, 'UT Tyler')).toBeVisible();
    });

    test('pipeline and its sheets', async ({ page }) => {
        await captureScreen(page, 'pipeline');

        await page.getByRole('button', { name: 'Offered, 3 schools' }).click();
        await getSchoolCard(page, 'LSU').scrollIntoViewIfNeeded();
        await captureScreen(page, 'pipeline-stages');

        await page.getByRole('button', { name: 'Options for Cisco' }).click();
        await captureScreen(page, 'pipeline-menu');
        await page.getByRole('button', { name: 'Remove from pipeline' }).click();
        await captureScreen(page, 'pipeline-remove');
    });

    test('up next', async ({ page }) => {
        await page.getByRole('button', { name: /^See all/ }).click();
        await captureScreen(page, 'up-next');
        await page.getByRole('button', { name: /^Snooze/ }).click();
        await captureScreen(page, 'up-next-snooze');
    });

    test('selecting schools', async ({ page }) => {
        await page.getByRole('button', { name: /^Select schools/ }).click();
        await page.getByRole('checkbox', { name: 'All D2' }).click();
        await captureScreen(page, 'pipeline-select');
    });

    test('committed', async ({ page }) => {
        await page.getByRole('button', { name: 'Options for Angelo State' }).click();
        await page.getByRole('button', { name: 'Change stage' }).click();
        await page.getByRole('radio', { name: 'Committed' }).click();
        await page.getByRole('button', { name: 'Commit', exact: true }).click();
        await page.getByRole('button', { name: 'Done' }).click();
        await page.reload();
        await expect(page.getByRole('img', { name: 'Committed to Angelo State' })).toBeVisible();
        await captureScreen(page, 'pipeline-committed');
    });
});

test('empty pipeline', async ({ page }) => {
    await signIn(page, { route: '/up-next' });
    await expect(page.getByText('You’re all caught up')).toBeVisible();
    await captureScreen(page, 'up-next-empty');
    await page.getByRole('button', { name: 'Back to your pipeline' }).click();
    await captureScreen(page, 'pipeline-empty');
});

test('portal pipeline, offline', async ({ page, context }) => {
    await signIn(page, { demo: 'portal', route: '/pipeline' });
    await expect(getSchoolCard(page, 'UT Tyler')).toBeVisible();
    await context.setOffline(true);
    await captureScreen(page, 'pipeline-portal');
});

const DAYS_UNTIL_WINDOW_CLOSES = { 'before-entry': 30, 'last-day': 0, 'after-window': -3, 'after-deadline': -12, 'no-dates': null };

for (const [phase, dayCount] of Object.entries(DAYS_UNTIL_WINDOW_CLOSES)) {
    test(`portal countdown: ${phase}`, async ({ page }) => {
        const getDate = (dayOffset: number) =>
            dayCount === null ? null : addCalendarDays(toCalendarDate(Date.now()), dayCount + dayOffset);
        const dates = { portalEntryDate: getDate(-29), portalWindowClose: getDate(0), commitmentDeadline: getDate(10) };
        await signIn(page, {
            demo: 'portal',
            records: { profiles: [buildProfile({ mode: 'portal', ...dates })] },
            route: '/pipeline',
        });
        await expect(getSchoolCard(page, 'UT Tyler')).toBeVisible();
        await captureScreen(page, `pipeline-portal-${phase}`);
    });
}

test('commitments from two phones', async ({ page }) => {
    const pipelineEntries = [
        buildPipelineEntry({ stage: 'committed' }),
        buildPipelineEntry({ programId: UT_TYLER, stage: 'committed' }),
    ];
    await signIn(page, { route: '/pipeline', records: { pipelineEntries } });
    await expect(getSchoolCard(page, 'UT Tyler')).toBeVisible();
    await captureScreen(page, 'pipeline-commitment-conflict');
});
