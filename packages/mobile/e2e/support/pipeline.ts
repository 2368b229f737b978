import type { Locator, Page } from '@playwright/test';

const DRAG_HOLD_MS = 600;
const DRAG_STEP_COUNT = 12;
const DRAG_STEP_MS = 40;

export function getSchoolCard(scope: Page | Locator, name: string): Locator {
    return scope.getByRole('button', { name: new RegExp(`^${name}, `) });
}

/** Returns the names on the cards from top to bottom. The sortable grid positions cards independently of their DOM order. */
export function listSchoolNames(page: Page): Promise<string[]> {
    return page
        .getByRole('button', { name: /^Options for / })
        .evaluateAll((buttons) =>
            buttons
                .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
                .map((button) => String(button.ariaLabel).replace('Options for ', ''))
        );
}

function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    return locator.evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
    });
}

/** Drags one card's handle to another's with touch events, and returns the function that lifts the finger. */
export async function startCardDrag(page: Page, programId: string, targetProgramId: string) {
    const { x, y: startY } = await getCenter(page.getByTestId(`drag-handle-${programId}`));
    const { y: endY } = await getCenter(page.getByTestId(`drag-handle-${targetProgramId}`));
    const devtools = await page.context().newCDPSession(page);

    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: startY }] });
    await page.waitForTimeout(DRAG_HOLD_MS);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const y = startY + ((endY - startY) * step) / DRAG_STEP_COUNT;
        await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
        await page.waitForTimeout(DRAG_STEP_MS);
    }
    await page.waitForTimeout(DRAG_HOLD_MS);
    return () => devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
