import { expect } from '@playwright/test';

import { buildDraft, buildPipelineEntry, ST_EDWARDS } from '@test/builders';

import { requestApi } from './support/api';
import { signIn, test } from './support/fixtures';

test('acceptance 12: AI Generate asks for a connection offline and leaves saved drafts unchanged', async ({ page, context }) => {
    const draft = buildDraft({ body: 'My own words.' });
    const records = { pipelineEntries: [buildPipelineEntry()], drafts: [draft] };
    const { token } = await signIn(page, { records, route: `/compose?draftId=${draft.id}` });
    await expect(page.getByText(draft.body)).toBeVisible();
    await context.setOffline(true);

    await page.getByRole('button', { name: 'AI Generate' }).click();

    await expect(page.getByText('Connect to generate a draft')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Generate draft' })).toBeDisabled();
    await expect(page.getByText(draft.body)).toBeVisible();

    await Promise.all([page.waitForResponse('**/sync'), context.setOffline(false)]);

    const { changes } = await requestApi('PUT', '/sync', { token, body: { cursor: 0, changes: {} } });
    expect(changes.drafts).toEqual([draft]);
});

test('a generated draft opens in Compose after consent and counts against the limit', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: `/compose?programId=${ST_EDWARDS}` });

    await page.getByRole('button', { name: 'AI Generate' }).click();
    await page.getByRole('radio', { name: 'Confident' }).click();
    await page.getByRole('button', { name: 'Generate draft' }).click();
    await page.getByRole('button', { name: 'Agree and generate' }).click();

    await expect(page.getByText(/I believe I can help St\. Edward's.* win games/)).toBeVisible();
    await page.getByRole('button', { name: 'AI Generate' }).click();
    await expect(page.getByText('29 of 30 left today')).toBeVisible();
});
