import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsDirectoryRestored } from '@/state/directory/directorySlice';
import { selectSessionPhase } from '@/state/session/sessionSelectors';
import type { RootState } from '@/state/types';
import { fontAssets } from '@/styles/fonts';

void preventAutoHideAsync();

function selectIsStorageRestored(state: RootState): boolean {
    const phase = selectSessionPhase(state);
    return phase === 'ready' ? selectIsDirectoryRestored(state) : phase !== 'starting';
}

/** Holds the splash screen until the fonts and the stored data have loaded. Returns true from then on. */
export function useLaunch(): boolean {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isStorageRestored = useAppSelector(selectIsStorageRestored);
    const [hasLaunched, setHasLaunched] = useState(false);

    if (!hasLaunched && isStorageRestored && (areFontsLoaded || fontError)) {
        setHasLaunched(true);
    }

    useEffect(() => {
        if (hasLaunched) {
            hideSplashScreen();
        }
    }, [hasLaunched]);

    return hasLaunched;
}
