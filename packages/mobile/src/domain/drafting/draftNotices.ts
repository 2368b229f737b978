import { format } from 'date-fns/format';

import { formatRelativeDay, toCalendarDate, type CalendarDate } from '@/domain/dates';
import type { components } from '@/services/api.generated';

export type DraftingStatus = components['schemas']['DraftingStatus'];

export interface DraftNotice {
    /** Only after a `failure` can the player try again at once. */
    kind: 'offline' | 'noModel' | 'limit' | 'failure';
    title: string;
    message: string;
}

interface DraftingConditions {
    isOnline: boolean;
    status: DraftingStatus | undefined;
    /** The error code of the latest generation, if it failed. */
    errorCode: string | undefined;
    today: CalendarDate;
}

function describeFailure(errorCode: string): Omit<DraftNotice, 'kind'> {
    switch (errorCode) {
        case 'timeout':
        case 'draft_model_timeout':
            return { title: 'That took too long', message: 'Your message is unchanged. Try again.' };
        case 'draft_model_unavailable':
            return { title: 'The AI writer is busy', message: 'That try was not counted. Give it a minute and try again.' };
        case 'unreachable':
            return { title: 'Can’t reach Leadoff', message: 'Your message is unchanged. Check your connection and try again.' };
        default:
            return { title: 'No draft this time', message: 'Your message is unchanged. Try again.' };
    }
}

/** Returns why a draft cannot be generated or why the latest one failed, or null. */
export function getDraftNotice({ isOnline, status, errorCode, today }: DraftingConditions): DraftNotice | null {
    if (!isOnline) {
        return { kind: 'offline', title: 'Connect to generate a draft', message: 'Your templates and saved drafts work offline.' };
    }
    if (status?.isModelConfigured === false) {
        return {
            kind: 'noModel',
            title: 'AI drafts aren’t set up yet',
            message: 'Start from a template. It fills in your profile too.',
        };
    }
    if (status?.remaining === 0) {
        const resetDay = formatRelativeDay(toCalendarDate(status.resetsAt), today);
        return {
            kind: 'limit',
            title: `You’ve used all ${status.limit} drafts`,
            message: `You get ${status.limit} more ${resetDay} at ${format(status.resetsAt, 'h:mm\u00a0a')}. Templates have no limit.`,
        };
    }
    return errorCode === undefined ? null : { kind: 'failure', ...describeFailure(errorCode) };
}
