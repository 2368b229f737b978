import { createContext, useContext } from 'react';

export interface SnackbarAction {
    label: string;
    onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);
export const SnackbarVisibilityContext = createContext(false);

/** Returns `showSnackbar(message, action?)`. A new message replaces the visible one. */
export function useSnackbar(): ShowSnackbar {
    const showSnackbar = useContext(SnackbarContext);
    if (!showSnackbar) {
        throw new Error('useSnackbar requires a UiProviders ancestor');
    }
    return showSnackbar;
}

export function useIsSnackbarVisible(): boolean {
    return useContext(SnackbarVisibilityContext);
}
