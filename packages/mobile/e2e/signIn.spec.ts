import { expect } from '@playwright/test';

import { signIn, signInAs, test } from './support/fixtures';
import { requestSignInEmail } from './support/signInEmail';

test('a new player signs in with the emailed code and reaches Discover', async ({ page }) => {
    const { code } = await requestSignInEmail(page);

    await page.getByRole('textbox', { name: 'Code' }).fill(code.toLowerCase());
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'First name' }).fill('Alex');
    await page.getByRole('textbox', { name: 'Last name' }).fill('O’Neil');
    await page.getByRole('radio', { name: String(new Date().getFullYear() + 1) }).click();
    await page.getByRole('checkbox', { name: 'I’m 13 or older' }).click();
    await page.getByRole('button', { name: 'Find programs' }).click();

    await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('the emailed link signs in the phone that requested it, from a cold start', async ({ page }) => {
    const { linkRoute } = await requestSignInEmail(page);

    await page.goto(linkRoute);

    await expect(page.getByRole('heading', { name: 'Welcome to Leadoff' })).toBeVisible();
});

test('a link that another phone used no longer works', async ({ page, secondDevice }) => {
    const { linkRoute } = await requestSignInEmail(page);
    await secondDevice.goto(linkRoute);
    await secondDevice.getByRole('button', { name: 'Yes, sign me in' }).click();
    await secondDevice.waitForURL('/onboarding');

    await page.goto(linkRoute);

    await expect(page.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
});

test('a transfer’s onboarding answers reach a second phone, which skips onboarding', async ({ page, secondDevice }) => {
    const { email } = await signIn(page, { records: { profiles: [] } });
    await page.getByRole('radio', { name: 'Transfer portal' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'First name' }).fill('Jordan');
    await page.getByRole('textbox', { name: 'Last name' }).fill('Reyes');
    await page.getByRole('radio', { name: String(new Date().getFullYear() + 2) }).click();
    await page.getByRole('checkbox', { name: 'I’m 13 or older' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'Current college' }).fill('Cisco College');
    await page.getByRole('radio', { name: '2', exact: true }).click();
    await page.getByRole('button', { name: 'Find programs' }).click();

    await signInAs(secondDevice, email);
    await secondDevice.getByRole('tab', { name: 'Profile' }).click();

    await expect(secondDevice.getByText('Cisco College · 2 years left')).toBeVisible();
});
