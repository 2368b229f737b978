import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../types';

export const nativeClipboard: ClipboardService = {
    async copyText(text) {
        await setStringAsync(text);
    },
};
