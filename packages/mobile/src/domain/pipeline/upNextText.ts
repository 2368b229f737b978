import { countDaysBetween, formatCalendarDate, formatRelativeDay, type CalendarDate } from '@/domain/dates';
import { formatCount, joinFacts } from '@/domain/text';

import { describeContact } from './contactLogs';
import { getChosenFollowUpDate } from './followUps';
import type { UpNextItem } from './upNext';

interface UpNextText {
    title: string;
    detail: string;
}

/** Names a day of the coming week by its weekday. */
function formatUpcomingDay(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    return dayCount > 1 && dayCount < 7 ? formatCalendarDate(date, 'EEEE') : formatRelativeDay(date, today);
}

function describeFollowUp({ school, date }: UpNextItem, today: CalendarDate): string {
    const { latestLog } = school;
    if (!latestLog || getChosenFollowUpDate(school)) {
        return `${date < today ? 'Was due' : 'Due'} ${formatRelativeDay(date, today)}`;
    }
    const duration = formatCount(countDaysBetween(latestLog.date, today), 'day');
    return latestLog.type === 'phone' || latestLog.type === 'visit' ? `No contact in ${duration}` : `No reply in ${duration}`;
}

export function describeUpNextItem(item: UpNextItem, today: CalendarDate): UpNextText {
    const { school, date } = item;
    switch (item.kind) {
        case 'offerDeadline':
            return {
                title: `${school.name} offer ends ${formatUpcomingDay(date, today)}`,
                detail: date === today ? 'Last day to answer' : `${formatCount(countDaysBetween(today, date), 'day')} left`,
            };
        case 'reply':
            return {
                title: `Reply to ${school.name}`,
                detail: `${describeContact(item.log)} ${formatRelativeDay(date, today)}`,
            };
        case 'followUp':
            return { title: `Follow up with ${school.name}`, detail: describeFollowUp(item, today) };
        case 'coachChange':
            return { title: `Review ${school.name} staff`, detail: 'The staff has changed' };
        case 'event':
            return {
                title: `${school.name} ${item.event.kind}`,
                detail: joinFacts([`Starts ${formatUpcomingDay(date, today)}`, item.event.location]),
            };
    }
}
