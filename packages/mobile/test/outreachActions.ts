import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Longer than a sheet's closing animation and a draft's save interval. */
const SETTLE_TIME_MS = 500;

export async function pressControl(role: string, name: string | RegExp) {
    await userEvent.setup().press(screen.getByRole(role, { name }));
    await advanceTime(SETTLE_TIME_MS);
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(SETTLE_TIME_MS);
}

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
    return within(screen.getByRole('button', { name }));
}
