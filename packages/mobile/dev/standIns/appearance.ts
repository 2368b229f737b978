import type { AppearanceService } from '@/services/types';

// On a phone, a multiline input grows with its text, and a covered screen keeps its layout and scroll offset.
const PHONE_BEHAVIOUR_STYLESHEET = `
textarea { field-sizing: content; }
div[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

export function createBrowserAppearance(): AppearanceService {
    document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_BEHAVIOUR_STYLESHEET}</style>`);
    return {
        setThemeMode(themeMode) {
            document.documentElement.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode;
        },
    };
}
