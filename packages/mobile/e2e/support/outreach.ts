import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
    return scope.getByRole('button', { name, exact: true });
}

export function getMailComposer(page: Page): Locator {
    return page.getByRole('dialog', { name: 'Mail composer' });
}

export function getPreviewBody(page: Page): Locator {
    return page.getByTestId('message-body').filter({ visible: true });
}

export function getMessageInput(page: Page): Locator {
    return page.getByRole('textbox', { name: 'Message' });
}

export async function editBody(page: Page, body: string) {
    await page.getByRole('tab', { name: 'Edit' }).click();
    await getMessageInput(page).fill(body);
}

/** Two taps in the app, and one in the mail composer. */
export async function sendAndLog(page: Page) {
    await getButton(page, 'Send').click();
    const composer = getMailComposer(page);
    const recipient = await composer.getByLabel('To', { exact: true }).innerText();
    const body = await composer.getByRole('article').innerText();
    await getButton(composer, 'Send').click();
    await getButton(page, 'Log it').click();
    return { recipient, body };
}
