import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android Back calls `onBack` instead of navigating. The most recently enabled caller wins. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
}
