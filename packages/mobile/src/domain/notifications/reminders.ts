import { setHours } from 'date-fns/setHours';

import { addCalendarDays, formatRelativeDay, parseCalendarDate, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { getFollowUpDate } from '@/domain/pipeline/followUps';
import { groupByProgram, type PipelineSchool } from '@/domain/pipeline/schools';
import { getActiveSchools } from '@/domain/pipeline/upNext';
import type { Offer, Profile } from '@/domain/records';
import { formatList } from '@/domain/text';

import type { NotificationTarget } from './notificationTarget';

/** iOS discards scheduled notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;
const DEADLINE_LEAD_DAYS = [3, 0];
const DEADLINE_HOUR = 9;
// After school, when a player has time to write.
const FOLLOW_UP_HOUR = 17;
const MAX_NAMED_SCHOOL_COUNT = 3;

export interface Reminder {
    title: string;
    body: string;
    /** UTC milliseconds. */
    triggerAt: number;
    data: NotificationTarget;
}

interface ReminderSources {
    schools: readonly PipelineSchool[];
    offers: readonly Offer[];
    profile: Profile | null;
}

function getLocalTime(date: CalendarDate, hour: number): number {
    return setHours(parseCalendarDate(date), hour).getTime();
}

/** Each title is `content.title` followed by "in 3 days" or "today". */
function buildDeadlineReminders(deadline: CalendarDate | null, content: Omit<Reminder, 'triggerAt'>): Reminder[] {
    if (deadline === null) {
        return [];
    }
    return DEADLINE_LEAD_DAYS.map((dayCount) => {
        const date = addCalendarDays(deadline, -dayCount);
        return {
            ...content,
            title: `${content.title} ${formatRelativeDay(deadline, date)}`,
            triggerAt: getLocalTime(date, DEADLINE_HOUR),
        };
    });
}

function buildOfferReminders({ programId, name }: PipelineSchool, programOffers: readonly Offer[]): Reminder[] {
    const openOffers = programOffers.filter((offer) => offer.status === 'open');
    return [...new Set(openOffers.map((offer) => offer.deadline))].flatMap((deadline) =>
        buildDeadlineReminders(deadline, {
            title: `${name} offer ends`,
            body: 'Look it over and give the coach your answer.',
            data: { kind: 'offerDeadline', programId },
        })
    );
}

function buildPortalReminders(profile: Profile | null): Reminder[] {
    if (profile?.mode !== 'portal') {
        return [];
    }
    const { portalEntryDate, portalWindowClose, commitmentDeadline } = profile;
    const data = { kind: 'portalDeadline' } as const;
    const windowReminders = buildDeadlineReminders(portalWindowClose, {
        title: 'Your portal window closes',
        body: 'Make sure your school has entered your name.',
        data,
    });
    const commitmentReminders = buildDeadlineReminders(commitmentDeadline, {
        title: 'Your commitment deadline is',
        body: 'Compare your offers and make your choice.',
        data,
    });
    // The window limits only entering the portal.
    const enteredAt = portalEntryDate ? getLocalTime(portalEntryDate, DEADLINE_HOUR) : Infinity;
    return [...windowReminders.filter((reminder) => reminder.triggerAt <= enteredAt), ...commitmentReminders];
}

function describeFollowUps(firstSchool: PipelineSchool, otherSchools: readonly PipelineSchool[]): Omit<Reminder, 'triggerAt'> {
    if (otherSchools.length === 0) {
        return {
            title: `Follow up with ${firstSchool.name}`,
            body: 'A short message keeps you on their list.',
            data: { kind: 'followUp', programId: firstSchool.programId },
        };
    }
    const names = [firstSchool, ...otherSchools].map((school) => school.name);
    const unnamedCount = names.length - MAX_NAMED_SCHOOL_COUNT;
    const listedNames = unnamedCount > 0 ? [...names.slice(0, MAX_NAMED_SCHOOL_COUNT), `${unnamedCount} more`] : names;
    return { title: `Follow up with ${names.length} schools`, body: formatList(listedNames), data: { kind: 'upNext' } };
}

/** Schools that are due on the same day share one reminder, so writing to 40 schools does not cause 40 notifications. */
function buildFollowUpReminders(schools: readonly PipelineSchool[], profile: Profile | null, today: CalendarDate): Reminder[] {
    const schoolsByDate = new Map<CalendarDate, [PipelineSchool, ...PipelineSchool[]]>();
    for (const school of schools) {
        const date = getFollowUpDate(school, profile);
        if (date !== null && date >= today) {
            const earlierSchools = schoolsByDate.get(date);
            schoolsByDate.set(date, earlierSchools ? [...earlierSchools, school] : [school]);
        }
    }
    return [...schoolsByDate].map(([date, [firstSchool, ...otherSchools]]) => ({
        ...describeFollowUps(firstSchool, otherSchools),
        triggerAt: getLocalTime(date, FOLLOW_UP_HOUR),
    }));
}

/** Returns the earliest reminders after `now`, and none after a commitment. */
export function buildReminders({ schools, offers, profile }: ReminderSources, now: number): Reminder[] {
    if (schools.some((school) => school.stage === 'committed')) {
        return [];
    }
    const activeSchools = getActiveSchools(schools);
    const offersByProgram = groupByProgram(offers);
    const reminders = [
        ...activeSchools.flatMap((school) => buildOfferReminders(school, offersByProgram.get(school.programId) ?? [])),
        ...buildPortalReminders(profile),
        ...buildFollowUpReminders(activeSchools, profile, toCalendarDate(now)),
    ];
    return reminders
        .filter((reminder) => reminder.triggerAt > now)
        .sort((first, second) => first.triggerAt - second.triggerAt)
        .slice(0, MAX_REMINDER_COUNT);
}
