import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { ANGELO_STATE, buildPipelineEntry } from '@test/builders';

import { addRecruitingCoach, publishAlertAbout, signInToAdmin } from './support/admin';
import { signIn, signInAs, test } from './support/fixtures';
import { setNotificationPermission } from './support/notifications';
import { getSchoolCard } from './support/pipeline';

// No other test uses this school, because its alert reaches every account that has it.
const WHITWORTH = 'whitworth-university-wa';

test('acceptance 10: a published coach change sends a push, flags the card and opens the staff', async ({
    page,
    secondDevice: adminPage,
}) => {
    const coachName = `Casey ${randomUUID().slice(0, 8)}`;
    const pipelineEntries = [buildPipelineEntry({ programId: WHITWORTH, createdAt: Date.now() })];
    await signIn(page, { records: { pipelineEntries } });
    await Promise.all([page.waitForResponse('**/devices/current'), page.goto('/pipeline')]);
    await signInToAdmin(adminPage);
    await addRecruitingCoach(adminPage, { programId: WHITWORTH, name: coachName });
    await expect(getSchoolCard(page, 'Whitworth')).not.toContainText('Coach change');

    await publishAlertAbout(adminPage, coachName);

    const push = page.getByRole('complementary', { name: 'Notification' });
    await expect(push).toContainText(`Coach change at Whitworth New recruiting coordinator. ${coachName} has joined the staff.`);
    await expect(getSchoolCard(page, 'Whitworth')).toContainText('Coach change');
    await expect(page.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();

    await push.getByText('Coach change at Whitworth').click();

    await expect(page).toHaveURL(`/program/${WHITWORTH}?section=staff`);
    await expect(page.getByText(coachName, { exact: true })).toBeVisible();
});

test('Review staff opens the staff and clears the alert on a second device', async ({ page, secondDevice }) => {
    const { email } = await signIn(page, { demo: 'highSchool' });
    await signInAs(secondDevice, email);
    await expect(secondDevice.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();

    await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
    await page.getByRole('button', { name: 'Review staff at Angelo State' }).click();

    await expect(page.getByRole('heading', { name: 'Coaching staff' })).toBeVisible();
    await expect(secondDevice.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('adding the first school explains notifications before the system asks', async ({ page }) => {
    await signIn(page);
    await setNotificationPermission(page, 'undetermined');
    await page.goto(`/program/${ANGELO_STATE}`);

    await page.getByRole('button', { name: 'Add to pipeline' }).click();
    await page.getByRole('button', { name: 'Turn on notifications' }).click();
    const registration = page.waitForResponse(
        (response) => response.url().endsWith('/devices/current') && response.request().method() === 'PUT'
    );
    await page.getByRole('button', { name: 'Allow', exact: true }).click();

    expect((await registration).status()).toBe(204);
});
