import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirm } from './useConfirm';

/** Asks for confirmation before the screen is removed with unsaved changes. Call `allowLeaving` before navigating after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
    const navigation = useNavigation();
    const { confirmDiscard } = useConfirm();
    const isLeavingAllowedRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (isLeavingAllowedRef.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    const allowLeaving = useCallback(() => {
        isLeavingAllowedRef.current = true;
    }, []);

    return { allowLeaving };
}
