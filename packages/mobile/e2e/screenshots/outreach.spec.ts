import type { Page } from '@playwright/test';

import { ANGELO_STATE, buildDraft, buildProfile, buildStaffMember, LUBBOCK_CHRISTIAN, ST_EDWARDS, UT_TYLER } from '@test/builders';
import { FULL_PROFILE } from '@test/fullProfile';

import { signIn, test } from '../support/fixtures';
import { editBody, getButton, getMailComposer, getMessageInput, getPreviewBody, sendAndLog } from '../support/outreach';
import { captureScreen } from '../support/screenshots';

function waitForRecipient(page: Page) {
    return getButton(page, /^Recipient/).waitFor();
}

test('Outreach tab', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/outreach' });
    await getButton(page, /^Summer schedule/).waitFor();
    await captureScreen(page, 'outreach-templates');
    await getButton(page, /^Summer schedule/).click();
    await captureScreen(page, 'outreach-template-sheet');
    await getButton(page, 'Use template').click();
    await editBody(page, 'Coach,\n\nHere is where I play in June.');
    await getButton(page, 'Close').click();
    await page.getByRole('tab', { name: 'History' }).click();
    await captureScreen(page, 'outreach-history');
    await getButton(page, /^St\. Edward/).click();
    await captureScreen(page, 'outreach-sent-message');
});

test('Outreach on a new account', async ({ page }) => {
    await signIn(page, { route: '/outreach' });
    await getButton(page, 'New template').waitFor();
    await captureScreen(page, 'outreach-templates-new-account');
    await page.getByRole('tab', { name: 'History' }).click();
    await captureScreen(page, 'outreach-history-empty');
    await getButton(page, 'Write to a coach').click();
    await captureScreen(page, 'compose-no-school');
});

test('template editor', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: '/template/new?sourceId=follow-up-dm' });
    await getPreviewBody(page).waitFor();
    await captureScreen(page, 'template-editor');
    await getButton(page, 'Insert field').click();
    await captureScreen(page, 'template-field-picker');
    await getButton(page, 'Coach title').click();
    await page.getByRole('radio', { name: 'Email' }).click();
    await getMessageInput(page).fill('My ERA is {era}.');
    await getButton(page, 'Save template').click();
    await captureScreen(page, 'template-editor-errors');
});

test('Compose', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: `/compose?programId=${ST_EDWARDS}&templateId=pitcher-introduction` });
    await waitForRecipient(page);
    await captureScreen(page, 'compose-missing-info');
    await getButton(page, /^Recipient/).click();
    await captureScreen(page, 'compose-coach-picker');
    await page.getByRole('radio').first().click();
    await getButton(page, /^Template/).click();
    await captureScreen(page, 'compose-template-picker');
    await page.getByRole('radio', { name: 'Follow-up' }).click();
    await captureScreen(page, 'compose-ready');
    await page.getByRole('tab', { name: 'Edit' }).click();
    await captureScreen(page, 'compose-edit');
    await getButton(page, 'Send').click();
    await captureScreen(page, 'compose-mail-stand-in');
    await getButton(getMailComposer(page), 'Send').click();
    await captureScreen(page, 'compose-log-prompt');
});

test('Compose notices', async ({ page }) => {
    const draft = buildDraft({
        staffId: buildStaffMember().id,
        coachName: 'Dana Example',
        body: 'Coach Example,\n\nThanks for the call.',
    });
    const records = { profiles: [buildProfile({ gradYear: new Date().getFullYear() + 4 })], drafts: [draft] };
    await signIn(page, { demo: 'highSchool', records, route: '/compose?programId=texas-am-university-tx&templateId=follow-up-dm' });
    await waitForRecipient(page);
    await captureScreen(page, 'compose-dm-d1-notice');
    await editBody(page, 'Coach Example, I would love to play at UT Tyler. https://youtube');
    await page.getByRole('tab', { name: 'Preview' }).click();
    await captureScreen(page, 'compose-warnings');
    await page.goto(`/compose?draftId=${draft.id}`);
    await waitForRecipient(page);
    await captureScreen(page, 'compose-coach-departed');
});

test('Compose in portal mode', async ({ page }) => {
    await signIn(page, { demo: 'portal', route: `/compose?programId=${UT_TYLER}&templateId=transfer-introduction` });
    await waitForRecipient(page);
    await captureScreen(page, 'compose-portal');
    await getButton(page, 'AI Generate').click();
    await getButton(page, 'Generate draft').click();
    await getButton(page, 'Agree and generate').click();
    await getButton(page, 'Undo').waitFor();
    await captureScreen(page, 'compose-ai-draft');
    await getButton(page, 'More actions').click();
    await captureScreen(page, 'compose-menu');
});

test('writing to several schools', async ({ page }) => {
    const programIds = [ANGELO_STATE, LUBBOCK_CHRISTIAN, 'cisco-college-tx', 'university-of-tampa-fl'].join(',');
    const route = `/batch?programIds=${programIds}&templateId=camp-interest`;
    await signIn(page, { demo: 'highSchool', records: { profiles: [FULL_PROFILE] }, route });
    await page
        .getByText(/Recruiting Coordinator/)
        .first()
        .waitFor();
    await captureScreen(page, 'batch-setup');
    await getButton(page, 'Start writing').click();
    await sendAndLog(page);
    await captureScreen(page, 'batch-step');
    await sendAndLog(page);
    await captureScreen(page, 'batch-no-coach');
    await getButton(page, 'Skip').click();
    await editBody(page, 'Come see me at [Event name].');
    await getButton(page, 'Fill in event name').click();
    await page.getByRole('textbox', { name: 'Event name' }).fill('Spring Showcase');
    await captureScreen(page, 'batch-placeholder');
    await getButton(page, 'Use for every school').click();
    await sendAndLog(page);
    await captureScreen(page, 'batch-summary');
});
