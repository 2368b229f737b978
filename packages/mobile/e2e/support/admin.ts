import { expect, type Page } from '@playwright/test';

import { API_URL } from './servers';

export async function signInToAdmin(page: Page) {
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto(`${API_URL}/admin/`);
    await page.getByLabel('Username').fill('maintainer');
    await page.getByLabel('Password').fill('leadoff-dev');
    await page.getByRole('button', { name: 'Log in' }).click();
    await page.waitForURL(`${API_URL}/admin/`);
}

export async function addRecruitingCoach(page: Page, { programId, name }: { programId: string; name: string }) {
    await page.goto(`${API_URL}/admin/directory/staffmember/add/?program=${programId}`);
    await page.getByLabel('Name:').fill(name);
    await page.getByLabel('Title:').fill('Recruiting Coordinator');
    await page.getByLabel('Role:').selectOption('Recruiting coach');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('was added successfully')).toBeVisible();
}

export async function publishAlertAbout(page: Page, coachName: string) {
    await page.goto(`${API_URL}/admin/alerts/coachchangealert/`);
    await page.getByRole('row').filter({ hasText: coachName }).getByRole('checkbox').check();
    await page.getByRole('combobox', { name: 'Action:' }).selectOption('Publish selected alerts');
    await page.getByRole('button', { name: 'Go', exact: true }).click();
    await expect(page.getByText('Published 1 alert.')).toBeVisible();
}
