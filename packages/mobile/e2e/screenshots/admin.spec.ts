import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { signInToAdmin } from '../support/admin';
import { test } from '../support/fixtures';
import { API_URL, REPOSITORY_ROOT } from '../support/servers';

const PAGE_PATHS = {
    overview: '',
    programs: 'directory/program/?q=texas',
    program: 'directory/program/angelo-state-university-tx/change/',
    alerts: 'alerts/coachchangealert/',
    'import-form': 'maintenance/upload/add/',
};

const STAFF_ROWS = {
    'import-dry-run': 'Angelo State,Riley Example,Head Coach,riley@example.edu,7/1/2026',
    'import-errors': 'Angello State,Riley Example,Head Coach,riley@,25/06/2026',
};

async function captureAdminPage(page: Page, name: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const outputPath = path.join(REPOSITORY_ROOT, 'screenshots', 'admin', `${name}.${colorScheme}.png`);
        await page.screenshot({ path: outputPath, fullPage: true, animations: 'disabled' });
    }
}

test.use({ viewport: { width: 1280, height: 800 } });

test('admin sign-in', async ({ page }) => {
    await page.goto(`${API_URL}/admin/`);
    await captureAdminPage(page, 'sign-in');
});

for (const [name, pagePath] of Object.entries(PAGE_PATHS)) {
    test(`admin ${name}`, async ({ page }) => {
        await signInToAdmin(page);
        await page.goto(`${API_URL}/admin/${pagePath}`);
        await captureAdminPage(page, name);
    });
}

for (const [name, row] of Object.entries(STAFF_ROWS)) {
    test(`admin ${name}`, async ({ page }) => {
        const buffer = Buffer.from(`School,Name,Title,Email,Start date\n${row}`);
        await signInToAdmin(page);
        await page.getByRole('link', { name: 'Import a CSV file' }).click();
        await page.getByRole('radio', { name: 'Staff' }).check();
        await page.getByLabel('CSV file').setInputFiles({ name: 'spring-staff.csv', mimeType: 'text/csv', buffer });
        await page.getByRole('button', { name: 'Upload' }).click();
        await expect(page.getByRole('heading', { name: 'spring-staff.csv' })).toBeVisible();
        await captureAdminPage(page, name);
    });
}
