import { expect } from '@playwright/test';

import { ANGELO_STATE, UT_TYLER } from '@test/builders';

import { findUnlabelledControls } from './support/accessibility';
import { signIn, test } from './support/fixtures';

// Each route with a text that appears once its content has loaded. The screenshot run checks every other state.
const LOADED_TEXT_BY_ROUTE = {
    '/discover': 'Abilene Christian',
    '/pipeline': 'Up next',
    '/offers': 'Select all',
    '/outreach': 'Built in',
    '/profile': 'Video and social',
    '/profile/athletic': 'Positions',
    '/alerts': 'Earlier',
    '/levels': 'JUCO',
    '/settings': 'Sign out',
    '/template/new': 'Subject',
    [`/program/${ANGELO_STATE}`]: 'Head Coach',
    [`/program/${ANGELO_STATE}/stats`]: 'Hitters',
    [`/offer/new?programId=${ANGELO_STATE}`]: 'Cost of attendance',
    [`/compare?programIds=${ANGELO_STATE},${UT_TYLER}`]: 'Net cost per year',
    [`/compose?programId=${ANGELO_STATE}`]: 'AI Generate',
};

for (const [route, loadedText] of Object.entries(LOADED_TEXT_BY_ROUTE)) {
    test(`every control on ${route} has a role and a label`, async ({ page }) => {
        await signIn(page, { demo: 'highSchool', route });
        await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

        expect(await findUnlabelledControls(page)).toEqual([]);
    });
}
