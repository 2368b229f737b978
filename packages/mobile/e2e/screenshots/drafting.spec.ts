import { expect, type Page } from '@playwright/test';

import { ST_EDWARDS } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

function pressButton(page: Page, name: string) {
    return page.getByRole('button', { name, exact: true }).click();
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
}

function overrideStatus(page: Page, fields: object) {
    return page.route('**/ai/status', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
}

test.beforeEach(({ page }) => signIn(page, { demo: 'highSchool', route: `/compose?programId=${ST_EDWARDS}` }));

test('AI Generate: first draft', async ({ page }) => {
    await pressButton(page, 'AI Generate');
    await captureWhenVisible(page, '30 of 30 left today', 'ai-options');
    await pressButton(page, 'See what is shared');
    await captureWhenVisible(page, 'Never shared', 'ai-shared');
    await pressButton(page, 'Done');
    await pressButton(page, 'Generate draft');
    await captureWhenVisible(page, 'Before your first AI draft', 'ai-consent');
    await pressButton(page, 'Agree and generate');
    await captureWhenVisible(page, /best way for your staff to see me play/, 'ai-draft');
});

test('AI Generate: slow, timed out and offline', async ({ page, context }) => {
    await page.route('**/ai/draft', () => undefined);
    await pressButton(page, 'AI Generate');
    await pressButton(page, 'Generate draft');
    await pressButton(page, 'Agree and generate');
    await captureWhenVisible(page, 'Writing your draft', 'ai-generating');
    await pressButton(page, 'Cancel');

    await page.route('**/ai/draft', (route) => route.fulfill({ status: 504, json: { code: 'draft_model_timeout', message: '' } }));
    await pressButton(page, 'Generate draft');
    await captureWhenVisible(page, 'That took too long', 'ai-timeout');

    await context.setOffline(true);
    await captureWhenVisible(page, 'Connect to generate a draft', 'ai-offline');
});

test('AI Generate: limit reached', async ({ page }) => {
    await overrideStatus(page, { remaining: 0 });
    await pressButton(page, 'AI Generate');
    await captureWhenVisible(page, 'You’ve used all 30 drafts', 'ai-limit');
});

test('AI Generate: no model', async ({ page }) => {
    await overrideStatus(page, { isModelConfigured: false });
    await pressButton(page, 'AI Generate');
    await captureWhenVisible(page, 'AI drafts aren’t set up yet', 'ai-no-model');
});
