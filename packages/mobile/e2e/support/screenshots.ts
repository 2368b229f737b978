import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { findUnlabelledControls } from './accessibility';
import { REPOSITORY_ROOT } from './servers';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const LAYOUT_DELAY_MS = 500;
const THEME_DELAY_MS = 200;

const DEVICES = {
    tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
    small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
    phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
};

const selectedDevices = Object.entries(DEVICES).filter(
    ([deviceName]) => process.env.SCREENSHOT_DEVICES?.includes(deviceName) ?? true
);

/** Saves the current state as screenshots/DEVICE/NAME.SCHEME.png, and leaves the page at phone size in light mode. */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
    const devtools = await page.context().newCDPSession(page);
    await page.mouse.move(0, 0);
    for (const [deviceName, { viewport, insets }] of selectedDevices) {
        // The insets must apply first, because an open sheet recomputes its position only on a resize.
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.setViewportSize(viewport);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(THEME_DELAY_MS);
            await page.screenshot({
                animations: 'disabled',
                path: path.join(OUTPUT_DIRECTORY, deviceName, `${name}.${colorScheme}.png`),
            });
        }
    }
    expect.soft(await findUnlabelledControls(page), `Unlabelled controls in ${name}`).toEqual([]);
}
