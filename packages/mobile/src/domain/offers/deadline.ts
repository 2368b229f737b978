import { countDaysBetween, formatShortDate, type CalendarDate } from '../dates';
import type { Offer } from '../records';
import { formatCount } from '../text';
import { getOfferStatus, OFFER_STATUS_LABELS } from './status';

const URGENT_DAY_COUNT = 7;

export function isDeadlineUrgent(offer: Offer, today: CalendarDate): boolean {
    return (
        getOfferStatus(offer, today) === 'open' &&
        offer.deadline !== null &&
        countDaysBetween(today, offer.deadline) <= URGENT_DAY_COUNT
    );
}

/** Describes the deadline of an open offer: "Due today", "6 days left", "Due Feb 15" or "No deadline". */
export function describeDeadline(deadline: CalendarDate | null, today: CalendarDate): string {
    if (deadline === null) return 'No deadline';
    if (deadline === today) return 'Due today';
    const dayCount = countDaysBetween(today, deadline);
    return dayCount <= URGENT_DAY_COUNT ? `${formatCount(dayCount, 'day')} left` : `Due ${formatShortDate(deadline, today)}`;
}

/** Describes an open offer by its deadline, and any other by its status. */
export function describeOfferStatus(offer: Offer, today: CalendarDate): string {
    const status = getOfferStatus(offer, today);
    return status === 'open' ? describeDeadline(offer.deadline, today) : OFFER_STATUS_LABELS[status];
}
