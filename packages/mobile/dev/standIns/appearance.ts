import type { AppearanceService } from '@/services/types';

export function createBrowserAppearance(): AppearanceService {
    // A multiline input grows with its text on a phone.
    document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');
    return {
        setThemeMode(themeMode) {
            document.documentElement.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode;
        },
    };
}
