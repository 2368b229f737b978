import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import type { ColorScheme } from '@/styles/theme';

export function useAppColorScheme(): ColorScheme {
    const themeMode = useAppSelector((state) => selectPreferences(state).themeMode);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return themeMode === 'system' ? systemScheme : themeMode;
}
