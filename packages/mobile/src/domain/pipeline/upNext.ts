import { addCalendarDays, compareDates, type CalendarDate } from '@/domain/dates';
import type { ProgramEvent } from '@/domain/programs';
import type { ContactLog, Offer, Profile } from '@/domain/records';

import { getFollowUpDate } from './followUps';
import type { PipelineSchool } from './schools';

const OFFER_DEADLINE_LEAD_DAYS = 14;
const EVENT_LEAD_DAYS = 21;

export type UpNextItem = { school: PipelineSchool; date: CalendarDate } & (
    | { kind: 'offerDeadline'; offer: Offer }
    | { kind: 'reply'; log: ContactLog }
    | { kind: 'followUp' | 'coachChange' }
    | { kind: 'event'; event: ProgramEvent }
);

export function getUpNextKey({ kind, school }: UpNextItem): string {
    return `${kind}/${school.programId}`;
}

/** Returns the schools that can still need an action: none after a commitment, and never a declined one. */
export function getActiveSchools(schools: readonly PipelineSchool[]): PipelineSchool[] {
    return schools.some((school) => school.stage === 'committed') ? [] : schools.filter((school) => school.stage !== 'declined');
}

function findOfferDeadline(school: PipelineSchool, lastDate: CalendarDate): UpNextItem | null {
    const offer = school.nextDueOffer;
    return offer && offer.deadline <= lastDate ? { kind: 'offerDeadline', school, date: offer.deadline, offer } : null;
}

function findReply(school: PipelineSchool): UpNextItem | null {
    const log = school.latestLog;
    return log?.direction === 'inbound' ? { kind: 'reply', school, date: log.date, log } : null;
}

function findFollowUp(school: PipelineSchool, profile: Profile | null, today: CalendarDate): UpNextItem | null {
    const date = getFollowUpDate(school, profile);
    // One message resolves both a pending reply and a due follow-up, so only the reply is listed.
    return date && date <= today && !findReply(school) ? { kind: 'followUp', school, date } : null;
}

function findCoachChange(school: PipelineSchool, today: CalendarDate): UpNextItem | null {
    return school.hasCoachChange ? { kind: 'coachChange', school, date: today } : null;
}

function findEvent(school: PipelineSchool, today: CalendarDate, lastDate: CalendarDate): UpNextItem | null {
    // The server lists events by start date.
    const event = school.program?.events.find(({ startDate }) => startDate >= today && startDate <= lastDate);
    return event ? { kind: 'event', school, date: event.startDate, event } : null;
}

/** Returns the pending actions by urgency: by kind, then earliest date, then in the order of `schools`. */
export function buildUpNextItems(schools: readonly PipelineSchool[], profile: Profile | null, today: CalendarDate): UpNextItem[] {
    const activeSchools = getActiveSchools(schools);
    const lastDeadline = addCalendarDays(today, OFFER_DEADLINE_LEAD_DAYS);
    const lastEventDate = addCalendarDays(today, EVENT_LEAD_DAYS);
    const collectItems = (findItem: (school: PipelineSchool) => UpNextItem | null) =>
        activeSchools.flatMap((school) => findItem(school) ?? []).sort((first, second) => compareDates(first.date, second.date));

    return [
        ...collectItems((school) => findOfferDeadline(school, lastDeadline)),
        ...collectItems(findReply),
        ...collectItems((school) => findFollowUp(school, profile, today)),
        ...collectItems((school) => findCoachChange(school, today)),
        ...collectItems((school) => findEvent(school, today, lastEventDate)),
    ];
}
