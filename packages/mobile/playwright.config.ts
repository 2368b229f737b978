import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { APP_URL, getWebServers } from './e2e/support/servers';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'tests', testIgnore: ['screenshots/**', 'benchmarks/**'] },
        {
            name: 'screenshots',
            testDir: 'e2e/screenshots',
            timeout: 300_000,
            use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
        },
        { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000, workers: 1 },
    ],
    webServer: getWebServers(),
});
