import { expect, type Page } from '@playwright/test';

import { ANGELO_STATE, buildProfile } from '@test/builders';

import { signIn, test } from './support/fixtures';

// These tests hold for sample rosters and for the real seasons alike.

const STATS_ROUTE = `/program/${ANGELO_STATE}/stats`;

async function pickSeason(page: Page, season: number) {
    await page.getByRole('button', { name: /^Season:/ }).click();
    await page.getByRole('radio', { name: String(season) }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('School Detail opens the roster with its level median', async ({ page }) => {
    await signIn(page, { route: `/program/${ANGELO_STATE}` });

    await page.getByRole('button', { name: 'Stats' }).click();

    await expect(page.getByRole('group', { name: /^D2 median: at-bats [\d.]+, batting average \.\d{3}/ })).toBeVisible();
});

test('the level median stays pinned while the table scrolls', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(page, { route: STATS_ROUTE });

    await page.getByRole('group', { name: /^#/ }).last().scrollIntoViewIfNeeded();

    await expect(page.getByRole('group', { name: /^D2 median/ })).toBeInViewport();
});

test('a viewed season reopens offline', async ({ page, context }) => {
    await signIn(page, { route: STATS_ROUTE });
    await pickSeason(page, 2024);
    await page.getByText(/^2024 season\. Source:/).waitFor();
    await context.setOffline(true);
    await page.getByText('Offline. Showing saved stats.').waitFor();

    await pickSeason(page, 2025);

    await expect(page.getByText(/^2025 season\. Source:/)).toBeVisible();
});

test('a catcher sees the senior share at his position', async ({ page }) => {
    await signIn(page, { records: { profiles: [buildProfile({ positions: ['C'] })] }, route: STATS_ROUTE });

    await page.getByRole('tab', { name: 'Your spot' }).click();

    await expect(page.getByRole('group', { name: 'Catchers' })).toContainText(/\d+% of their at-bats went to seniors/);
});

test('Compare levels leads to Discover filtered to a level', async ({ page }) => {
    await signIn(page, { route: STATS_ROUTE });
    await page.getByRole('button', { name: /^Compare levels/ }).click();

    await page.getByRole('button', { name: /^Junior college/ }).click();

    await expect(page.getByRole('button', { name: /, JUCO/ }).first()).toBeVisible();
    await expect(page.getByRole('button', { name: /, (D[123]|NAIA)/ })).toHaveCount(0);
});
