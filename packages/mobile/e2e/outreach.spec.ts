import { expect, type Page } from '@playwright/test';

import type { Profile } from '@/domain/records';
import { ANGELO_STATE } from '@test/builders';
import { FULL_PROFILE } from '@test/fullProfile';

import { signIn, test } from './support/fixtures';
import { editBody, getButton, getMailComposer, getMessageInput, getPreviewBody, sendAndLog } from './support/outreach';

function openCompose(page: Page, profileFields: Partial<Profile> = {}) {
    return signIn(page, {
        records: { profiles: [{ ...FULL_PROFILE, ...profileFields }] },
        route: `/compose?programId=${ANGELO_STATE}`,
    });
}

async function composeWithNewTemplate(page: Page, profileFields: Partial<Profile>, body: string) {
    await signIn(page, { records: { profiles: [{ ...FULL_PROFILE, ...profileFields }] }, route: '/outreach' });
    await getButton(page, 'New template').click();
    await page.getByLabel('Template name').fill('My own');
    await page.getByLabel('Subject').fill('Hello');
    await getMessageInput(page).fill(body);
    await getButton(page, 'Save template').click();
    await getButton(page, /^My own/).click();
    await getButton(page, 'Use template').click();
    await getButton(page, /^Recipient/).click();
    await page.getByLabel('Search schools').fill('Angelo State');
    await getButton(page, 'Angelo State').click();
}

test('acceptance 4: a missing GPA is highlighted, is listed in Missing Info and disables Send', async ({ page }) => {
    await composeWithNewTemplate(page, { gpa: null }, 'My GPA is {gpa}.');

    await expect(page.getByText('Fill in or remove 1 placeholder to send')).toBeVisible();
    await expect(getPreviewBody(page).getByText('[GPA]', { exact: true })).toHaveCSS('background-color', 'rgb(254, 243, 199)');
    await expect(page.getByText('Missing Info')).toBeVisible();
    await expect(getButton(page, 'Add GPA')).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();
});

test('acceptance 5: a blank city leaves no empty parentheses', async ({ page }) => {
    await composeWithNewTemplate(page, { city: '' }, 'I graduate from {highSchool} [[({city}, {state})]]');

    await expect(getPreviewBody(page)).toHaveText('I graduate from Lakeview High School');
});

test('acceptance 6: the mail composer has exactly the edited text', async ({ page }) => {
    const editedText = `Coach,\n\nI'm 6'1" & I throw <b>87</b>.  Two spaces stay.\nhttps://example.com/v?id=1&t=5.`;
    await openCompose(page);

    await editBody(page, editedText);
    await getButton(page, 'Send').click();

    await expect(getMailComposer(page).getByRole('article')).toHaveJSProperty('innerText', editedText);
});

test('acceptance 7: the mail composer shows the video as a link', async ({ page }) => {
    await openCompose(page);

    await getButton(page, 'Send').click();

    const { videoUrl } = FULL_PROFILE;
    await expect(getMailComposer(page).getByRole('link', { name: videoUrl })).toHaveAttribute('href', videoUrl);
});

test('a Missing Info item opens its profile field and returns to the edited text', async ({ page }) => {
    await openCompose(page, { gpa: null });
    await editBody(page, 'My own words, and a [GPA] GPA.');

    await getButton(page, 'Add GPA').click();
    await page.getByRole('textbox', { name: 'GPA' }).fill('3.8');
    await getButton(page, /^Save/).click();

    await expect(getMessageInput(page)).toHaveValue('My own words, and a 3.8 GPA.');
});

test('the contact log links to the message that was sent', async ({ page }) => {
    await signIn(page, { records: { profiles: [FULL_PROFILE] }, route: `/program/${ANGELO_STATE}` });
    await getButton(page, 'Write to coach').click();
    await editBody(page, 'My own words.');
    await sendAndLog(page);

    await page.getByRole('tab', { name: /^Activity/ }).click();
    await page.getByRole('link', { name: 'View message' }).click();

    await expect(getPreviewBody(page)).toHaveText('My own words.');
});

test('a field goes in at the cursor of the template editor', async ({ page }) => {
    await signIn(page, { route: '/template/new' });
    await getMessageInput(page).fill('I run a .');
    await getMessageInput(page).press('ArrowLeft');

    await getButton(page, 'Insert field').click();
    await page.getByLabel('Search fields').fill('60');
    await getButton(page, '60-yard time').click();
    await getButton(page, 'Make optional').click();

    await expect(getMessageInput(page)).toHaveValue('[[I run a {sixtyYard}.]]');
});
