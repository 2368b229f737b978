import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';

// Longer than the typing debounce and the closing animation of a sheet.
const SETTLE_DELAY_MS = 300;

export async function renderDiscover(options: Parameters<typeof renderApp>[0] = {}) {
    const app = await renderApp({ route: '/discover', ...options });

    async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
        await app.user.press(screen.getByRole(role, { name }));
        await advanceTime(SETTLE_DELAY_MS);
    }

    async function enterText(label: string, text: string) {
        await app.user.paste(screen.getByLabelText(label), text);
        await advanceTime(SETTLE_DELAY_MS);
        await advanceTime(SETTLE_DELAY_MS);
    }

    return { ...app, pressControl, enterText };
}

/** In alphabetical order, because the list recycles rows, so their order in the tree is not their order on screen. */
export function listProgramNames(): string[] {
    const rows = screen.queryAllByRole('button', { name: /, (D1|D2|D3|NAIA|JUCO) · / });
    return rows.map((row) => String(row.props.accessibilityLabel ?? row.props['aria-label']).replace(/, .*/, '')).sort();
}
