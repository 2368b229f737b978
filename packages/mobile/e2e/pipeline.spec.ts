import { expect } from '@playwright/test';

import { buildEntries } from '@dev/demo/buildEntries';
import { ANGELO_STATE, buildCustomStaffMember, buildOffer, UT_TYLER, WEST_TEXAS_AM } from '@test/builders';

import { signIn, signInAs, test } from './support/fixtures';
import { getSchoolCard, listSchoolNames, startCardDrag } from './support/pipeline';

const PROGRAM_ROUTE = `/program/${ANGELO_STATE}`;
const pipelineEntries = buildEntries({ [ANGELO_STATE]: 'researching', [UT_TYLER]: 'researching', [WEST_TEXAS_AM]: 'researching' });

test('acceptance 1: a new account has an empty Pipeline and no offers', async ({ page }) => {
    await signIn(page);

    await page.getByRole('tab', { name: 'Pipeline' }).click();
    await expect(page.getByRole('heading', { name: 'Add schools from Discover' })).toBeVisible();

    await page.getByRole('tab', { name: 'Offers' }).click();
    await expect(page.getByRole('heading', { name: 'No offers yet' })).toBeVisible();
});

test('acceptance 3: logging a phone contact makes a school contacted and sets its last contact to the log date', async ({
    page,
}) => {
    await page.clock.setSystemTime('2027-03-10T18:00:00Z');
    await signIn(page, { route: '/discover' });
    await page.getByLabel('Search programs').fill('angelo state');
    await page.getByRole('button', { name: 'Add Angelo State to pipeline' }).click();
    await page.getByRole('tab', { name: 'Pipeline' }).click();
    await getSchoolCard(page.getByRole('region', { name: 'Researching' }), 'Angelo State').click();

    await page.getByRole('button', { name: 'Log contact' }).click();
    await page.getByRole('radio', { name: 'Phone' }).click();
    await page.getByRole('radio', { name: 'Pick a date' }).click();
    await page.getByLabel('Calendar').fill('2027-03-02');
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Save contact' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getSchoolCard(page.getByRole('region', { name: 'Contacted' }), 'Angelo State')).toContainText(
        'Last contact Mar 2'
    );
});

test('a dragged order survives an edit, a restart and a sync to a second device', async ({ page, secondDevice }) => {
    const expectedNames = ['West Texas A&M', 'Angelo State', 'UT Tyler'];
    await page.setViewportSize({ width: 390, height: 1100 });
    const { email } = await signIn(page, { records: { pipelineEntries }, route: '/pipeline' });
    await expect.poll(() => listSchoolNames(page)).toEqual(['Angelo State', 'UT Tyler', 'West Texas A&M']);

    const endDrag = await startCardDrag(page, WEST_TEXAS_AM, ANGELO_STATE);
    await endDrag();
    await getSchoolCard(page, 'Angelo State').click();
    await page.getByLabel('Your notes').fill('Great field');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByLabel('Your notes')).toBeHidden();
    await page.reload();
    await signInAs(secondDevice, email, '/pipeline');

    await expect.poll(() => listSchoolNames(page)).toEqual(expectedNames);
    await expect.poll(() => listSchoolNames(secondDevice)).toEqual(expectedNames);
});

test.describe('late in the evening in Chicago', () => {
    test.use({ timezoneId: 'America/Chicago' });

    test.beforeEach(async ({ page }) => {
        await page.clock.setSystemTime('2027-06-15T21:30:00-05:00');
        await signIn(page, { records: { pipelineEntries, offers: [buildOffer({ deadline: '2027-06-15' })] }, route: '/pipeline' });
    });

    test('a call is logged on the local day', async ({ page }) => {
        await getSchoolCard(page, 'Angelo State').click();
        await page.getByRole('button', { name: 'Log contact' }).click();
        await page.getByRole('button', { name: 'Save contact' }).click();
        await page.getByRole('tab', { name: 'Activity 1' }).click();

        await expect(page.getByText('Phone · Tue, Jun 15')).toBeVisible();
    });

    test('an offer due that day is still open', async ({ page }) => {
        await expect(getSchoolCard(page, 'Angelo State')).toContainText('Offer ends today');
    });
});

test('returning from a call offers its log, filled in', async ({ page }) => {
    const customStaffMembers = [buildCustomStaffMember({ name: 'Jordan Custom', phone: '(512) 555-0100' })];
    await signIn(page, { records: { pipelineEntries, customStaffMembers }, route: PROGRAM_ROUTE });

    await page.getByRole('button', { name: 'Call Jordan Custom' }).click();
    await page.getByRole('button', { name: 'Return to Leadoff' }).click();

    await expect(page.getByRole('dialog', { name: 'Log this call?' }).getByRole('radio', { name: 'Jordan Custom' })).toBeChecked();
});

test('notes typed across several syncs keep every character', async ({ page }) => {
    await signIn(page, { records: { pipelineEntries }, route: PROGRAM_ROUTE });

    await page.getByLabel('Your notes').pressSequentially('a b c d', { delay: 700 });

    await expect(page.getByLabel('Your notes')).toHaveValue('a b c d');
});

test('section=staff scrolls the staff to the top', async ({ page }) => {
    await signIn(page, { records: { pipelineEntries }, route: `${PROGRAM_ROUTE}?section=staff` });

    await expect(page.getByRole('heading', { name: 'Coaching staff' })).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Overview' })).not.toBeInViewport();
});
