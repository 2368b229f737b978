import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A day on the player's calendar, as `YYYY-MM-DD`. It has no time zone, and two values compare as strings. */
export type CalendarDate = string;

const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';
const MAX_RELATIVE_DAY_COUNT = 6;

/** Returns the day on which `instant` falls in the phone's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
    return format(instant, CALENDAR_DATE_PATTERN);
}

/** Returns the start of `date` in the phone's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
    return parseISO(date);
}

// Day arithmetic runs for every school after each edit, where date-fns parsing and formatting are too slow.
// `Date.parse` reads a `CalendarDate` as UTC midnight, and all UTC days have the same length.
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
    return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, CALENDAR_DATE_PATTERN.length);
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
    return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Sorts the earlier date first. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
    if (first === second) return 0;
    return first < second ? -1 : 1;
}

export function getCalendarYear(date: CalendarDate): number {
    return Number(date.slice(0, 4));
}

/** Formats `date` with a date-fns `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
    return format(parseCalendarDate(date), pattern);
}

/** "Jan 7", or "Jan 7, 2026" outside the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
    return formatCalendarDate(date, getCalendarYear(date) === getCalendarYear(today) ? 'MMM d' : 'MMM d, yyyy');
}

/** "January 7, 2027" */
export function formatLongDate(date: CalendarDate): string {
    return formatCalendarDate(date, 'MMMM d, yyyy');
}

/** "today", "yesterday", "tomorrow", "3 days ago" or "in 3 days" within a week of `today`, otherwise the short date. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (Math.abs(dayCount) > MAX_RELATIVE_DAY_COUNT) return formatShortDate(date, today);
    if (dayCount === 0) return 'today';
    if (dayCount === -1) return 'yesterday';
    if (dayCount === 1) return 'tomorrow';
    return dayCount < 0 ? `${-dayCount} days ago` : `in ${dayCount} days`;
}
