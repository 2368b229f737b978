import { screen, within } from '@testing-library/react-native';

import { enterText, getButton, pressButton, pressControl } from './screenActions';

/** Replaces the body on the Compose screen, and returns to the preview. */
export async function editBody(body: string) {
    await pressControl('tab', 'Edit');
    await enterText('Message', body);
    await pressControl('tab', 'Preview');
}

export async function chooseCoach(name: string) {
    await pressButton(/^Recipient/);
    await pressControl('radio', name);
}

export function getPreviewBody() {
    return screen.getByTestId('message-body');
}

export function queryWithinButton(name: string | RegExp) {
    return within(getButton(name));
}
