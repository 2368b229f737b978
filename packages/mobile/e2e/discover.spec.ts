import { expect, type Page } from '@playwright/test';

import { signIn, test } from './support/fixtures';

function getProgramRows(page: Page) {
    return page.getByRole('button', { name: /, (D1|D2|D3|NAIA|JUCO) · / });
}

test.beforeEach(async ({ page }) => {
    await signIn(page, { route: '/discover' });
    await expect(page.getByRole('heading', { name: '1,645 programs' })).toBeVisible();
});

test('acceptance 2: D2 in Texas lists only those programs, and clearing the filters restores the full count', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1400 });
    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('checkbox', { name: 'D2' }).click();
    await page.getByRole('button', { name: 'State: Any' }).click();
    await page.getByLabel('Search states').fill('tx');
    await page.getByRole('checkbox', { name: 'Texas' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Show 11 programs' }).click();

    await expect(getProgramRows(page)).toHaveText(Array<RegExp>(11).fill(/D2\s·\s.*,\sTX$/));

    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('button', { name: 'Reset' }).click();
    await page.getByRole('button', { name: 'Show 1,645 programs' }).click();

    await expect(page.getByRole('heading', { name: '1,645 programs' })).toBeVisible();
});

test('a search lists its best match first', async ({ page }) => {
    await page.getByLabel('Search programs').fill('lsu');

    await expect(page.getByRole('button', { name: /^LSU, D1/ })).toBeVisible();
    const bestMatch = await page.getByRole('button', { name: /^LSU, D1/ }).boundingBox();
    const otherMatch = await page.getByRole('button', { name: /^LSU Eunice, JUCO/ }).boundingBox();
    expect(bestMatch?.y).toBeLessThan(Number(otherMatch?.y));
});

test('scrolling to the end loads the next page', async ({ page }) => {
    await page.getByRole('button', { name: 'State', exact: true }).click();
    await page.getByRole('checkbox', { name: 'Florida' }).click();
    await page.getByRole('button', { name: 'Show 59 programs' }).click();

    await expect(async () => {
        await page.getByTestId('program-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
        await expect(page.getByRole('button', { name: /^West Florida,/ })).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
});

test('a new sort order starts at the top of the list', async ({ page }) => {
    await page.getByRole('button', { name: 'Sort: Name' }).click();
    await page.getByRole('radio', { name: 'Largest school' }).click();

    await expect(page.getByRole('button', { name: /^Arizona State,.* students$/ })).toBeInViewport();
});

test('a launch without the server shows the saved results', async ({ page }) => {
    await page.route('**/programs?*', (request) => request.abort());
    await page.reload();

    await expect(page.getByText('Can’t reach Leadoff. Showing saved results.')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Abilene Christian,/ })).toBeVisible();
});
