import { createContext, useContext, useEffect } from 'react';

/** Adds `delta` to the number of open sheets. */
export const OpenSheetContext = createContext<((delta: 1 | -1) => void) | null>(null);

export function useOpenSheetRegistration(isOpen: boolean): void {
    const changeOpenSheetCount = useContext(OpenSheetContext);
    useEffect(() => {
        if (isOpen) {
            changeOpenSheetCount?.(1);
            return () => changeOpenSheetCount?.(-1);
        }
    }, [isOpen, changeOpenSheetCount]);
}
