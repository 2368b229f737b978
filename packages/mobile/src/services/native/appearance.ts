import { Appearance } from 'react-native';

import type { AppearanceService } from '../types';

export const nativeAppearance: AppearanceService = {
    setThemeMode: (themeMode) => Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
};
