import { escapeHtml } from '@/domain/html';
import type { MailService } from '@/services/types';

import { showSystemDialog } from './systemDialog';

/** Shows the message as the coach would get it. Nothing is sent. */
export const browserMail: MailService = {
    isAvailable: () => Promise.resolve(true),

    async composeMessage({ recipient, subject, htmlBody }) {
        const action = await showSystemDialog({
            title: 'Mail composer',
            contentHtml: `
                <dl><dt>To:</dt><dd aria-label="To">${escapeHtml(recipient)}</dd></dl>
                <dl><dt>Subject:</dt><dd aria-label="Subject">${escapeHtml(subject)}</dd></dl>
                <article>${htmlBody}</article>`,
            actions: ['Cancel', 'Send'],
        });
        return action === 'Send' ? 'sent' : 'notSent';
    },
};
