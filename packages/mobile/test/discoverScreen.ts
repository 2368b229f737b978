import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export function renderDiscover(options: Parameters<typeof renderApp>[0] = {}) {
    return renderApp({ route: '/discover', ...options });
}

/** In alphabetical order, because the list recycles rows, so their order in the tree is not their order on screen. */
export function listProgramNames(): string[] {
    const rows = screen.queryAllByRole('button', { name: /, (D1|D2|D3|NAIA|JUCO) · / });
    return rows.map((row) => String(row.props.accessibilityLabel ?? row.props['aria-label']).replace(/, .*/, '')).sort();
}
