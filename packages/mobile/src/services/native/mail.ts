import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailService } from '../types';

export const nativeMail: MailService = {
    isAvailable: () => MailComposer.isAvailableAsync(),

    async composeMessage({ recipient, subject, htmlBody }) {
        const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body: htmlBody, isHtml: true });
        // Android resolves with status 'sent' even after a cancel.
        if (Platform.OS === 'android' || status === MailComposer.MailComposerStatus.UNDETERMINED) {
            return 'unknown';
        }
        return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'notSent';
    },
};
