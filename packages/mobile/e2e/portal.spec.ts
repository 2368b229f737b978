import { expect, type Page } from '@playwright/test';

import { buildEntries } from '@dev/demo/buildEntries';
import { ANGELO_STATE, buildProfile, UT_TYLER } from '@test/builders';

import { signIn, test } from './support/fixtures';
import { getSchoolCard } from './support/pipeline';

test.use({ timezoneId: 'America/Chicago' });

async function relaunchOn(page: Page, date: string) {
    await page.clock.setSystemTime(`${date}T12:00:00-05:00`);
    await page.goto('/pipeline');
}

async function pickDate(page: Page, label: string, date: string) {
    await page.getByRole('button', { name: `${label}: ` }).click();
    await page.getByLabel('Calendar').fill(date);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByLabel('Calendar')).toBeHidden();
}

test('a portal player goes from entry to commitment', async ({ page }) => {
    test.slow();
    await page.clock.setSystemTime('2027-05-31T12:00:00-05:00');
    const pipelineEntries = buildEntries({ [ANGELO_STATE]: 'researching', [UT_TYLER]: 'researching' });
    await signIn(page, { records: { profiles: [buildProfile({ mode: 'portal' })], pipelineEntries }, route: '/pipeline' });

    await test.step('enter the dates', async () => {
        await page.getByRole('button', { name: /^Start your portal countdown/ }).click();
        await pickDate(page, 'Portal entry date', '2027-06-01');
        await pickDate(page, 'Window close date', '2027-06-30');
        await pickDate(page, 'Commitment deadline', '2027-07-10');
        await page.getByRole('button', { name: 'Save' }).click();
        await expect(page.getByRole('button', { name: /^30 days until your window closes/ })).toBeVisible();
    });

    await test.step('read the notice before entry', async () => {
        await getSchoolCard(page, 'UT Tyler').click();
        await page.getByRole('button', { name: 'Write to coach' }).click();
        await expect(page.getByText(/NCAA coaches may not talk to you/).last()).toBeVisible();
    });

    await test.step('call a coach on the day of entry', async () => {
        await relaunchOn(page, '2027-06-01');
        await page.getByRole('button', { name: 'Options for UT Tyler' }).click();
        await page.getByRole('button', { name: 'Log contact' }).click();
        await page.getByRole('button', { name: 'Save contact' }).click();
        await expect(getSchoolCard(page, 'UT Tyler')).toContainText('Last contact today');
    });

    await test.step('get a follow-up two days later', async () => {
        await relaunchOn(page, '2027-06-03');
        await expect(page.getByText('Follow up with UT Tyler')).toBeVisible();
    });

    await test.step('record an offer on the last day of the window', async () => {
        await relaunchOn(page, '2027-06-30');
        await expect(page.getByRole('button', { name: /^Today your window closes/ })).toBeVisible();
        await getSchoolCard(page, 'UT Tyler').click();
        await page.getByRole('button', { name: 'Add offer' }).click();
        await page.getByLabel('Amount per year').fill('14,000');
        await page.getByRole('button', { name: 'Save offer' }).click();
        await expect(page.getByRole('button', { name: 'Stage: Offered' })).toBeVisible();
    });

    await test.step('commit after the window', async () => {
        await relaunchOn(page, '2027-07-01');
        await expect(page.getByRole('button', { name: /^9 days left to commit/ })).toBeVisible();
        await page.getByRole('button', { name: 'Options for UT Tyler' }).click();
        await page.getByRole('button', { name: 'Change stage' }).click();
        await page.getByRole('radio', { name: 'Committed' }).click();
        await page.getByRole('button', { name: 'Commit', exact: true }).click();
        await page.getByRole('button', { name: 'Done' }).click();
    });

    await expect(page.getByRole('img', { name: 'Committed to UT Tyler' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Up next' })).toBeHidden();
});
