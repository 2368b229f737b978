import { formatLongDate, type CalendarDate } from '@/domain/dates';
import type { Division } from '@/domain/programs';
import type { Profile } from '@/domain/records';

interface ContactContext {
    profile: Profile | null;
    division: Division | null | undefined;
    today: CalendarDate;
}

/** Returns the first day on which a coach in `division` may reply (NCAA D1 baseball rule of April 2023), or null if no rule applies. */
export function getEarliestReplyDate(profile: Profile | null, division: Division | null | undefined): CalendarDate | null {
    return profile?.mode === 'highSchool' && profile.gradYear && division === 'D1' ? `${profile.gradYear - 2}-08-01` : null;
}

/** Returns advice on a recruiting rule that keeps coaches from answering on `today`. It never blocks an action. */
export function getContactNotice({ profile, division, today }: ContactContext): string | null {
    if (profile?.mode === 'portal' && profile.portalEntryDate && today < profile.portalEntryDate) {
        return `NCAA coaches may not talk to you until you’re in the portal. You enter on ${formatLongDate(profile.portalEntryDate)}.`;
    }
    const earliestReplyDate = getEarliestReplyDate(profile, division);
    if (earliestReplyDate && today < earliestReplyDate) {
        return `D1 coaches may not reply to you before ${formatLongDate(earliestReplyDate)}. They can still read what you send.`;
    }
    return null;
}
