import { useCallback, useState } from 'react';

/** The state of a sheet that opens for one `target`. The target outlives the closing animation, so the content does not change. */
export function useSheetState<Target>() {
    const [target, setTarget] = useState<Target>();
    const [isVisible, setIsVisible] = useState(false);

    const openSheet = useCallback((nextTarget: Target) => {
        setTarget(nextTarget);
        setIsVisible(true);
    }, []);

    return { target, openSheet, sheetProps: { isVisible, onDismiss: () => setIsVisible(false) } };
}
