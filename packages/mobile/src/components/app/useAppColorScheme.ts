import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import type { ColorScheme } from '@/styles/theme';

export function useAppColorScheme(): ColorScheme {
    const { appearance } = useServices();
    const themeMode = useAppSelector((state) => selectPreferences(state).themeMode);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

    useEffect(() => {
        appearance.setThemeMode(themeMode);
    }, [appearance, themeMode]);

    return themeMode === 'system' ? systemScheme : themeMode;
}
