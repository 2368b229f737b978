import { createContext, useContext, useEffect } from 'react';

export interface SnackbarAction {
    label: string;
    onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);
export const SnackbarVisibilityContext = createContext(false);
/** Adds `delta` to the number of components that need the snackbar at the top. */
export const SnackbarPlacementContext = createContext<((delta: 1 | -1) => void) | null>(null);

/** Returns `showSnackbar(message, action?)`. A new message replaces the visible one. */
export function useSnackbar(): ShowSnackbar {
    const showSnackbar = useContext(SnackbarContext);
    if (!showSnackbar) {
        throw new Error('useSnackbar requires a UiProviders ancestor');
    }
    return showSnackbar;
}

/** While `isEnabled`, the snackbar shows at the top of the screen, where it covers no button of a sheet. */
export function useSnackbarAtTop(isEnabled: boolean): void {
    const changeTopRequestCount = useContext(SnackbarPlacementContext);
    useEffect(() => {
        if (isEnabled) {
            changeTopRequestCount?.(1);
            return () => changeTopRequestCount?.(-1);
        }
    }, [isEnabled, changeTopRequestCount]);
}

export function useIsSnackbarVisible(): boolean {
    return useContext(SnackbarVisibilityContext);
}
