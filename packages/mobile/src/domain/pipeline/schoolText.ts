import { countDaysBetween, formatCalendarDate, formatRelativeDay, type CalendarDate } from '@/domain/dates';
import { isDeadlineUrgent } from '@/domain/offers/deadline';
import { formatCount, formatList } from '@/domain/text';

import type { PipelineSchool } from './schools';
import { STAGE_LABELS, type Stage } from './stages';

/** A date this recent is unambiguous without its year, which would not fit on a card. */
const MAX_DAYS_WITHOUT_YEAR = 300;

/** "Angelo State Rams" */
export function formatTeamName({ name, program }: PipelineSchool): string {
    return `${name} ${program?.nickname ?? ''}`.trim();
}

export function formatLastContactDate(date: CalendarDate, today: CalendarDate): string {
    const pattern = countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'MMM d';
    return date === today ? 'today' : formatCalendarDate(date, pattern);
}

export function describeLastContact({ latestLog }: PipelineSchool, today: CalendarDate): string {
    return latestLog ? `Last contact ${formatLastContactDate(latestLog.date, today)}` : 'No contact yet';
}

/** Returns null unless an open offer is due soon. */
export function describeOfferDeadline({ nextDueOffer: offer }: PipelineSchool, today: CalendarDate): string | null {
    return offer && isDeadlineUrgent(offer, today) ? `Offer ends ${formatRelativeDay(offer.deadline, today)}` : null;
}

export function describeStageChange({ name, openOfferCount }: PipelineSchool, stage: Stage): string {
    return stage === 'declined' && openOfferCount > 0
        ? `Declined ${name} and its ${openOfferCount === 1 ? 'offer' : 'offers'}`
        : `Moved ${name} to ${STAGE_LABELS[stage]}`;
}

/** Names what is deleted together with `school`. */
export function describeRemoval({ entry, logCount, offerCount, stage }: PipelineSchool): string {
    const deletedItems = [
        logCount > 0 && formatCount(logCount, 'logged contact'),
        offerCount > 0 && formatCount(offerCount, 'offer'),
        entry.notes.trim() !== '' && 'your notes',
        stage === 'committed' && 'your commitment',
    ].filter((item) => item !== false);
    return deletedItems.length > 0 ? `This also deletes ${formatList(deletedItems)}.` : 'You can add it again from Discover.';
}
