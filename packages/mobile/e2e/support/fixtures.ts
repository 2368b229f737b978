import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { toCalendarDate } from '@/domain/dates';
import { buildHighSchoolRecords } from '@dev/demo/highSchoolRecords';
import { buildPortalRecords } from '@dev/demo/portalRecords';
import { PERMISSION_STORAGE_KEY } from '@dev/standIns/notificationStorageKeys';
import { buildProfile } from '@test/builders';

import { createSession, storeRecords, type Records } from './api';

const DEMO_RECORD_BUILDERS = { highSchool: buildHighSchoolRecords, portal: buildPortalRecords };

interface SignInOptions {
    /** Starts from the records of a demo player. */
    demo?: keyof typeof DEMO_RECORD_BUILDERS;
    /** `profiles` defaults to one `buildProfile()`. An empty list leads to onboarding. */
    records?: Records;
    route?: string;
}

/** Grants notification permission, and fails the test on an uncaught exception in any page of `context`. */
async function prepareContext(context: BrowserContext) {
    await context.addInitScript((storageKey) => {
        if (location.protocol === 'http:') {
            localStorage[storageKey] ??= 'granted';
        }
    }, PERMISSION_STORAGE_KEY);
    context.on('weberror', (webError) => expect.soft(webError.error().stack).toBeUndefined());
}

export const test = baseTest.extend<{ secondDevice: Page }>({
    context: async ({ context }, provide) => {
        await prepareContext(context);
        await provide(context);
    },
    secondDevice: async ({ browser }, provide) => {
        const context = await browser.newContext();
        await prepareContext(context);
        await provide(await context.newPage());
        await context.close();
    },
});

/** Signs `page` in to the account of `email`, through the dev entry's demo login. */
export async function signInAs(page: Page, email: string, route?: string) {
    await page.route('**/dev/sessions', (request) => request.continue({ postData: { email } }), { times: 1 });
    await page.goto('/');
    await page.getByRole('button', { name: 'Demo login: New' }).click();
    await page.waitForURL(/\/(discover|pipeline|onboarding)$/);
    if (route && !page.url().endsWith(route)) {
        await page.goto(route);
    }
}

/** Creates an account of the test's own and signs `page` in to it. */
export async function signIn(page: Page, { demo, records, route }: SignInOptions = {}) {
    const session = await createSession(`alex-${randomUUID().slice(0, 8)}@example.com`);
    const demoRecords = demo && DEMO_RECORD_BUILDERS[demo](toCalendarDate(Date.now()));
    await storeRecords(session.token, { profiles: [buildProfile()], ...demoRecords, ...records });
    await signInAs(page, session.email, route);
    return session;
}
