import { expect } from '@playwright/test';

import { signIn, signInAs, test } from './support/fixtures';

test('a GPA added offline reaches a second phone after reconnecting', async ({ page, context, secondDevice }) => {
    const { email } = await signIn(page, { route: '/profile' });
    await page.getByRole('button', { name: 'Add GPA' }).click();
    await context.setOffline(true);
    await page.getByRole('textbox', { name: 'GPA' }).fill(' 3.80 ');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByLabel('GPA: 3.8').waitFor();

    await context.setOffline(false);
    await signInAs(secondDevice, email, '/profile');

    await expect(secondDevice.getByLabel('GPA: 3.8')).toBeVisible();
});

test('a missing detail opens its editor with that field focused', async ({ page }) => {
    await signIn(page, { route: '/profile' });

    await page.getByRole('button', { name: 'Add Exit velocity' }).click();

    await expect(page.getByRole('textbox', { name: 'Exit velocity' })).toBeFocused();
});

test('the home state is picked from a searchable list', async ({ page }) => {
    await signIn(page, { route: '/profile' });
    await page.getByRole('button', { name: /^Name and contact/ }).click();
    await page.getByRole('textbox', { name: 'City' }).fill('Austin');

    await page.getByRole('button', { name: 'State: Choose' }).click();
    await page.getByRole('textbox', { name: 'Search this list' }).pressSequentially('tex');
    await page.getByRole('radio', { name: 'Texas' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Austin, TX')).toBeVisible();
});

test('a sheet closes when it is dragged down', async ({ page }) => {
    await signIn(page, { route: '/profile' });
    await page.getByRole('button', { name: /^Mode/ }).click();

    await page.getByRole('heading', { name: 'Mode' }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 12 });
    await page.mouse.up();

    await expect(page.getByRole('dialog', { name: 'Mode' })).toBeHidden();
});
