import { escapeHtml } from '@/domain/html';
import type { SharingService } from '@/services/types';

import { showSystemDialog } from './systemDialog';

const PAGE_WIDTH = 816;
const MAX_PREVIEW_WIDTH = 520;
const DIALOG_INSET = 56;

export const browserSharing: SharingService = {
    async shareJson({ fileName, json }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },

    async sharePdf({ fileName, html }) {
        const zoom = Math.min(window.innerWidth - DIALOG_INSET, MAX_PREVIEW_WIDTH) / PAGE_WIDTH;
        await showSystemDialog({
            title: 'Share sheet',
            contentHtml: `<iframe sandbox title="${escapeHtml(fileName)}" style="zoom: ${zoom}" srcdoc="${escapeHtml(html)}"></iframe>`,
            actions: ['Done'],
        });
    },

    // The preview writes no file of its own.
    deleteExports: () => undefined,
};
