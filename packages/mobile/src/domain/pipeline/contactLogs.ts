import { compareDates } from '@/domain/dates';
import type { ContactLog } from '@/domain/records';

export type ContactType = ContactLog['type'];

export const CONTACT_TYPES = ['email', 'phone', 'text', 'dm', 'visit'] as const satisfies readonly ContactType[];

export const CONTACT_TYPE_LABELS: Record<ContactType, string> = {
    email: 'Email',
    phone: 'Phone',
    text: 'Text',
    dm: 'DM',
    visit: 'Visit',
};

const CONTACT_VERBS: Record<ContactType, string> = {
    email: 'emailed',
    phone: 'called',
    text: 'texted',
    dm: 'messaged',
    visit: 'visited',
};

/** Sorts newest first. Logs of one day keep the order in which they were entered. */
export function compareLogsByRecency(first: ContactLog, second: ContactLog): number {
    return compareDates(second.date, first.date) || second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

export function findLatestLog(logs: readonly ContactLog[]): ContactLog | null {
    return logs.reduce<ContactLog | null>((latest, log) => (latest && compareLogsByRecency(latest, log) < 0 ? latest : log), null);
}

export function describeContact({ type, direction, coachName }: ContactLog): string {
    if (direction === 'inbound') {
        return `${coachName || 'A coach'} ${CONTACT_VERBS[type]} you`;
    }
    return `You ${CONTACT_VERBS[type]} ${coachName || (type === 'visit' ? 'campus' : 'a coach')}`;
}
