import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatRelativeDay, toCalendarDate } from '@/domain/dates';
import type { ContactLog } from '@/domain/records';
import { formatCount } from '@/domain/text';

import type { Alert } from './alerts';

/** "Just now", "5 minutes ago", "2 hours ago", "Yesterday", "3 days ago" or "Dec 12". */
export function formatAlertAge(publishedAt: number, now: number): string {
    const minuteCount = differenceInMinutes(now, publishedAt);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) return 'Just now';
    if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;
    if (hourCount < 24) return `${formatCount(hourCount, 'hour')} ago`;
    const day = formatRelativeDay(toCalendarDate(publishedAt), toCalendarDate(now));
    return day.charAt(0).toUpperCase() + day.slice(1);
}

/** Returns the title as a sentence, whether or not the maintainer typed its final punctuation. */
export function formatAlertTitle({ title }: Alert): string {
    return /[.!?]$/.test(title) ? title : `${title}.`;
}

/** Adds how often the player was in contact with a coach who left. */
export function formatAlertMessage({ message, oldStaffId, newStaffId }: Alert, logs: readonly ContactLog[]): string {
    const contactCount = oldStaffId === null ? 0 : logs.filter((log) => log.staffId === oldStaffId).length;
    if (contactCount === 0) {
        return message;
    }
    return `${message} You had ${formatCount(contactCount, 'contact')} with ${newStaffId ? 'the former' : 'this'} coach.`;
}
