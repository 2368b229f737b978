import { useState } from 'react';

import { isDeliveryUnconfirmed, type DraftFields } from '@/domain/outreach/composition';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { deliverDraft, logDraftContact, markDraftSent, markDraftUnsent, type DeliveryResult } from '@/state/outreach/draftThunks';

import type { Composer } from './useComposer';

export type SendOutcome = 'logged' | 'sentWithoutLog';

const LOG_CHOICES = [
    { value: 'logged', label: 'Log it' },
    { value: 'sentWithoutLog', label: 'Sent, don’t log' },
    { value: 'notSent', label: 'I didn’t send it' },
] as const;

const UNSENT_MESSAGES = {
    failed: 'The message could not be opened or copied. It’s saved as a draft.',
    notSent: 'Not sent. It’s saved as a draft.',
};

/** Hands the composer's message to another app, then asks whether it was sent and should be logged. */
export function useSendMessage(composer: Composer, onSent?: (outcome: SendOutcome) => void) {
    const dispatch = useAppDispatch();
    const { haptics } = useServices();
    const { confirm, choose } = useConfirm();
    const showSnackbar = useSnackbar();
    const [isSending, setIsSending] = useState(false);
    const { savedDraft } = composer;
    const unconfirmedDraft = savedDraft && isDeliveryUnconfirmed(savedDraft) ? savedDraft : null;

    const confirmWarnings = async () =>
        composer.warnings.length === 0 ||
        confirm({
            title: 'Send it like this?',
            message: composer.warnings.join(' '),
            confirmLabel: 'Send anyway',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });

    const recordOutcome = async (draft: DraftFields, result: DeliveryResult) => {
        const isReportedSent = result === 'sent';
        if (isReportedSent) dispatch(markDraftSent(draft.id));

        const choice = await choose({
            title: 'Log this contact?',
            message: describeDelivery(draft, result),
            choices: LOG_CHOICES,
            cancelLabel: null,
        });
        // Closing the dialog without an answer leaves the status that the phone reported.
        if (choice === null && !isReportedSent) return;
        const outcome = choice ?? 'sentWithoutLog';
        if (outcome === 'notSent') return dispatch(markDraftUnsent(draft.id));

        if (!isReportedSent) dispatch(markDraftSent(draft.id));
        if (outcome === 'logged') dispatch(logDraftContact(draft.id));
        haptics.playFeedback('success');
        onSent?.(outcome);
    };

    const sendMessage = async () => {
        setIsSending(true);
        if (await confirmWarnings()) {
            const draft = composer.saveForSending();
            const result = await dispatch(deliverDraft(draft));
            if (result === 'failed' || result === 'notSent') {
                dispatch(markDraftUnsent(draft.id));
                showSnackbar(UNSENT_MESSAGES[result]);
            } else {
                await recordOutcome(draft, result);
            }
        }
        setIsSending(false);
    };

    const markAsSent = () => recordOutcome(unconfirmedDraft ?? composer.saveForSending(), 'unknown');

    return { isSending, isUnconfirmed: unconfirmedDraft !== null && !isSending, sendMessage, markAsSent };
}

function describeDelivery({ channel, coachName, recipient, subject }: DraftFields, result: DeliveryResult): string {
    if (result === 'sent') return `Your email to ${coachName} is on its way. Log it, and Leadoff tells you when to follow up.`;
    if (result !== 'copied') return `If your message to ${coachName} went out, log it, and Leadoff tells you when to follow up.`;
    return channel === 'dm'
        ? `Your message is copied. Paste it into a DM to ${coachName}, then come back and log it.`
        : `No mail app opened, so your message is copied. Paste it into an email to ${recipient} with the subject “${subject}”.`;
}
