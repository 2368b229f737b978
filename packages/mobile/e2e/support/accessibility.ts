import type { Page } from '@playwright/test';

const CONTROL_SELECTOR = 'button, a[href], input, textarea, [tabindex="0"]';

/** Returns the markup of each visible control that lacks a role or an accessible name. */
export function findUnlabelledControls(page: Page) {
    return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
        controls
            .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
            .filter((control) => {
                const hasRole = control.matches('button, a, input, textarea, [role]');
                // An icon is a private-use character, which does not name a control.
                const hasName = /[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent ?? '');
                return !hasRole || !hasName;
            })
            .map((control) => control.outerHTML.slice(0, 300))
    );
}
