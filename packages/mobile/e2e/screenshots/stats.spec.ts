import { ANGELO_STATE, buildProfile } from '@test/builders';

import { signIn, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const STATS_ROUTE = `/program/${ANGELO_STATE}/stats`;
const STATS_REQUEST = '**/programs/*/stats';

test('player stats', async ({ page }) => {
    await signIn(page, { demo: 'highSchool', route: STATS_ROUTE });
    await page.getByRole('tab', { name: 'Hitters' }).click();
    await captureScreen(page, 'stats-hitters');
    await captureScreen(page, 'stats-table-end', page.getByText(/median covers/));
    await page.getByRole('tab', { name: 'Pitchers' }).click();
    await captureScreen(page, 'stats-pitchers');
    await page.getByRole('tab', { name: 'Your spot' }).click();
    await captureScreen(page, 'stats-your-spot');
    await page.getByRole('button', { name: /^Season:/ }).click();
    await captureScreen(page, 'stats-seasons');
});

test('player stats offline, without positions', async ({ page, context }) => {
    await signIn(page, { records: { profiles: [buildProfile({ positions: [] })] }, route: STATS_ROUTE });
    await page.getByRole('tab', { name: 'Your spot' }).click();
    await context.setOffline(true);
    await page.getByText('Offline. Showing saved stats.').waitFor();
    await captureScreen(page, 'stats-offline');
});

test('program without stats', async ({ page }) => {
    await signIn(page, { route: '/program/louisiana-state-university-eunice-la/stats' });
    await page.getByRole('button', { name: 'Open athletics site' }).waitFor();
    await captureScreen(page, 'stats-empty');
});

test('player stats loading', async ({ page }) => {
    // The request's timeout would end the loading state between two captures.
    await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
    await page.route(STATS_REQUEST, () => {});
    await signIn(page, { route: STATS_ROUTE });
    await page.getByLabel('Loading stats').waitFor();
    await captureScreen(page, 'stats-loading');
});

test('player stats error', async ({ page }) => {
    await page.route(STATS_REQUEST, (route) => route.abort());
    await signIn(page, { route: STATS_ROUTE });
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'stats-error');
});

test('levels', async ({ page }) => {
    await signIn(page, { route: '/levels' });
    await page.getByRole('tab', { name: 'Hitters' }).click();
    await captureScreen(page, 'levels');
    await page.getByRole('tab', { name: 'Pitchers' }).click();
    await captureScreen(page, 'levels-freshmen', page.getByText('Freshman share of innings'));
    await captureScreen(page, 'levels-cost', page.getByText('Find programs'));
});
