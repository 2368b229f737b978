import { escapeHtml } from '@/domain/html';
import { nativeAppState } from '@/services/native/appState';
import { nativeLinks } from '@/services/native/links';
import type { Services } from '@/services/types';

import { showSystemDialog } from './systemDialog';

/** A dialog stands for the other app. Leadoff is in the background while it is open, as it would be on a phone. */
export function createExternalAppStandIns(): Pick<Services, 'appState' | 'links'> {
    const listeners = new Set<(isForeground: boolean) => void>();

    async function showExternalApp(target: string): Promise<void> {
        listeners.forEach((listener) => listener(false));
        await showSystemDialog({
            title: 'Another app',
            contentHtml: `<p>A phone would open <b>${escapeHtml(target)}</b></p>`,
            actions: ['Return to Leadoff'],
        });
        listeners.forEach((listener) => listener(true));
    }

    return {
        appState: {
            subscribe(listener) {
                listeners.add(listener);
                const unsubscribeFromTab = nativeAppState.subscribe(listener);
                return () => {
                    listeners.delete(listener);
                    unsubscribeFromTab();
                };
            },
        },
        links: {
            openWebPage: nativeLinks.openWebPage,
            openSystemSettings: () => showExternalApp('system settings'),
            openUrl(url) {
                void showExternalApp(url);
                return Promise.resolve(true);
            },
        },
    };
}
