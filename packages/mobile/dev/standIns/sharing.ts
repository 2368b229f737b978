import { escapeHtml } from '@/domain/html';
import type { SharingService } from '@/services/types';

import { showSystemDialog } from './systemDialog';

export const browserSharing: SharingService = {
    async shareJson({ fileName, json }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },

    async sharePdf({ fileName, html }) {
        await showSystemDialog({
            title: 'Share sheet',
            contentHtml: `<iframe sandbox title="${escapeHtml(fileName)}" srcdoc="${escapeHtml(html)}"></iframe>`,
            actions: ['Done'],
        });
    },

    // The preview writes no file of its own.
    deleteExports: () => undefined,
};
