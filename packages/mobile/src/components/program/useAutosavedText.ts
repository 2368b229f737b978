import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/useServices';

const AUTOSAVE_DELAY_MS = 400;

/** Input state that calls `saveText` after a pause in typing, when the app leaves the foreground, and on unmount. */
export function useAutosavedText(savedText: string, saveText: (text: string) => void): [string, (text: string) => void] {
    const { appState } = useServices();
    const [unsavedText, setUnsavedText] = useState<string | null>(null);

    const flushText = useEffectEvent(() => {
        if (unsavedText !== null) {
            saveText(unsavedText);
            setUnsavedText(null);
        }
    });

    useEffect(() => {
        if (unsavedText !== null) {
            const timeoutId = setTimeout(() => flushText(), AUTOSAVE_DELAY_MS);
            return () => clearTimeout(timeoutId);
        }
    }, [unsavedText]);

    useEffect(() => {
        const unsubscribe = appState.subscribe(() => flushText());
        return () => {
            unsubscribe();
            flushText();
        };
    }, [appState]);

    return [unsavedText ?? savedText, setUnsavedText];
}
