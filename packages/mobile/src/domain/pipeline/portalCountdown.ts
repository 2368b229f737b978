import { compareDates, countDaysBetween, formatCalendarDate, type CalendarDate } from '@/domain/dates';
import type { Profile } from '@/domain/records';

type PortalDates = Pick<Profile, 'portalEntryDate' | 'portalWindowClose' | 'commitmentDeadline'>;

interface PortalCountdown {
    /** Days until the next deadline: 0 on its day, and null if no deadline is ahead. */
    dayCount: number | null;
    /** Continues the sentence that `dayCount` starts, or stands alone if `dayCount` is null. */
    title: string;
    detail: string;
}

interface PortalTimeline {
    labels: string[];
    /** The elapsed fraction from the first to the last date, or null without two distinct dates. */
    progress: number | null;
}

function buildCountdown(date: CalendarDate, today: CalendarDate, titles: { beforeDate: string; onDate: string }): PortalCountdown {
    const dayCount = countDaysBetween(today, date);
    const title = dayCount === 0 ? titles.onDate : `${dayCount === 1 ? 'day' : 'days'} ${titles.beforeDate}`;
    return { dayCount, title, detail: formatCalendarDate(date, 'EEEE, MMMM d') };
}

/** The window limits entering the portal, not committing, so the countdown continues to `commitmentDeadline`. */
export function getPortalCountdown({ portalWindowClose, commitmentDeadline }: PortalDates, today: CalendarDate): PortalCountdown {
    if (portalWindowClose && today <= portalWindowClose) {
        return buildCountdown(portalWindowClose, today, { beforeDate: 'until your window closes', onDate: 'your window closes' });
    }
    if (commitmentDeadline && today <= commitmentDeadline) {
        return buildCountdown(commitmentDeadline, today, { beforeDate: 'left to commit', onDate: 'is your last day to commit' });
    }
    if (commitmentDeadline) {
        return { dayCount: null, title: 'Your commitment date has passed', detail: 'Still deciding? Set a new date.' };
    }
    if (portalWindowClose) {
        return { dayCount: null, title: 'Your window has closed', detail: 'If you entered in time, you can still commit.' };
    }
    return { dayCount: null, title: 'Start your portal countdown', detail: 'Add the day your window closes.' };
}

export function getPortalTimeline(dates: PortalDates, today: CalendarDate): PortalTimeline {
    const milestones = [
        { date: dates.portalEntryDate, futureLabel: 'Enter', pastLabel: 'Entered' },
        { date: dates.portalWindowClose, futureLabel: 'Closes', pastLabel: 'Closed' },
        { date: dates.commitmentDeadline, futureLabel: 'Commit by', pastLabel: 'Commit by' },
    ]
        .flatMap(({ date, futureLabel, pastLabel }) => (date ? { date, label: date < today ? pastLabel : futureLabel } : []))
        .sort((first, second) => compareDates(first.date, second.date));

    const startDate = milestones[0]?.date ?? today;
    const totalDayCount = countDaysBetween(startDate, milestones.at(-1)?.date ?? today);
    return {
        labels: milestones.map(({ date, label }) => `${label} ${formatCalendarDate(date, 'MMM d')}`),
        progress: totalDayCount > 0 ? Math.min(1, Math.max(0, countDaysBetween(startDate, today) / totalDayCount)) : null,
    };
}
