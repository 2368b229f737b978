import { toCalendarDate } from '@/domain/dates';
import type { DraftFields } from '@/domain/outreach/composition';
import { getDraftTime } from '@/domain/outreach/history';
import { buildMailHtml, buildMailtoUrl } from '@/domain/outreach/mail';
import type { MailResult, Services } from '@/services/types';

import { trackEvent } from '../analytics/analyticsThunks';
import { logContact } from '../contacts/contactThunks';
import { selectRecordById } from '../records/recordSelectors';
import { saveRecord, updateRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { setBatchDraftStatus } from './batchThunks';

/** `copied`: the player has to paste the body from the clipboard. `failed`: the clipboard refused it. */
export type DeliveryResult = MailResult | 'copied' | 'failed';

/** A sent message is never overwritten: text that was typed while another device sent it becomes a new draft. */
export function saveDraft(draft: DraftFields): AppThunk {
    return (dispatch, getState, { services }) => {
        const isSent = selectRecordById(getState(), 'drafts', draft.id)?.status === 'sent';
        dispatch(saveRecord('drafts', isSent ? { ...draft, id: services.createUuid() } : draft));
    };
}

/** Hands the text of `draft` to a mail or social app. */
export function deliverDraft(draft: DraftFields): AppThunk<Promise<DeliveryResult>> {
    return (_dispatch, _getState, { services }) =>
        draft.channel === 'email' ? deliverEmail(draft, services) : deliverDm(draft, services);
}

export function markDraftSent(draftId: string): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(updateRecord('drafts', draftId, { status: 'sent', sentAt: services.clock.getTime() }));
        dispatch(setBatchDraftStatus(draftId, 'sent'));
        dispatch(trackEvent('message_sent'));
    };
}

export function markDraftUnsent(draftId: string): AppThunk {
    return (dispatch) => {
        dispatch(updateRecord('drafts', draftId, { status: 'draft', sentAt: null, recipient: '' }));
        dispatch(setBatchDraftStatus(draftId, 'pending'));
    };
}

/** Logs a sent draft as an outbound contact on the day it was sent. */
export function logDraftContact(draftId: string): AppThunk {
    return (dispatch, getState) => {
        const draft = selectRecordById(getState(), 'drafts', draftId);
        if (!draft?.programId) return;
        const { programId, channel, staffId, customStaffId, coachName } = draft;
        const date = toCalendarDate(getDraftTime(draft));
        dispatch(logContact({ programId, type: channel, date, draftId, staffId, customStaffId, coachName }));
    };
}

async function deliverEmail(draft: DraftFields, services: Services): Promise<DeliveryResult> {
    const composerResult = await openMailComposer(draft, services);
    if (composerResult !== null) return composerResult;
    return (await services.links.openUrl(buildMailtoUrl(draft))) ? 'unknown' : copyBody(draft, services);
}

/** Resolves to null when the phone has no working composer. */
async function openMailComposer({ recipient, subject, body }: DraftFields, { mail }: Services): Promise<MailResult | null> {
    const htmlBody = buildMailHtml(body);
    try {
        return (await mail.isAvailable()) ? await mail.composeMessage({ recipient, subject, htmlBody }) : null;
    } catch {
        // iOS throws when Apple Mail has no account.
        return null;
    }
}

async function deliverDm(draft: DraftFields, services: Services): Promise<DeliveryResult> {
    const result = await copyBody(draft, services);
    if (result === 'copied' && draft.recipient !== '') await services.links.openUrl(draft.recipient);
    return result;
}

async function copyBody({ body }: DraftFields, { clipboard }: Services): Promise<DeliveryResult> {
    try {
        await clipboard.copyText(body);
        return 'copied';
    } catch {
        return 'failed';
    }
}
