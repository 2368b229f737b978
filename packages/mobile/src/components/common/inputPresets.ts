import type { TextInputProps } from 'react-native';

/** Keyboard settings by kind of value, to spread into a TextField. */
export const inputPresets = {
    name: { autoCapitalize: 'words', autoCorrect: false },
    email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
    // An iOS number pad has no return key; `returnKeyType` adds a Done bar above it.
    phone: { inputMode: 'tel', returnKeyType: 'done' },
    url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
    integer: { inputMode: 'numeric', returnKeyType: 'done' },
    decimal: { inputMode: 'decimal', returnKeyType: 'done' },
} satisfies Record<string, TextInputProps>;

/** Returns the props that make the return key call `focusNextField` without closing the keyboard. */
export function createNextKeyProps(focusNextField: () => void) {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField } satisfies TextInputProps;
}
