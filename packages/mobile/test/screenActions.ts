import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Longer than a sheet's closing animation, the search debounce and a draft's save interval. */
const SETTLE_TIME_MS = 500;

export function getButton(name: string | RegExp) {
    return screen.getByRole('button', { name });
}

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
    // A debounced value renders when the first wait ends, and only then starts its request.
    await advanceTime(SETTLE_TIME_MS);
}
