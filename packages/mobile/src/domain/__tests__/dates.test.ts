import { setTimeZone } from '@test/timeZone';

import { addCalendarDays, countDaysBetween, formatLongDate, formatRelativeDay, formatShortDate, toCalendarDate } from '../dates';

describe('toCalendarDate', () => {
    it.each([
        ['America/Chicago', '2027-06-16T02:30:00Z', '2027-06-15'],
        ['Pacific/Guam', '2027-06-15T15:00:00Z', '2027-06-16'],
    ])('returns the local day in %s', (timeZone, instant, expected) => {
        setTimeZone(timeZone);

        expect(toCalendarDate(Date.parse(instant))).toBe(expected);
    });
});

describe.each(['America/Chicago', 'Australia/Sydney'])('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it('adds days across a daylight-saving change', () => {
        expect(addCalendarDays('2027-03-10', 30)).toBe('2027-04-09');
    });

    it('counts days across a daylight-saving change', () => {
        expect(countDaysBetween('2027-03-10', '2027-04-09')).toBe(30);
    });

    it('subtracts days across a leap day', () => {
        expect(addCalendarDays('2028-03-01', -2)).toBe('2028-02-28');
    });

    it('counts a negative number of days to an earlier year', () => {
        expect(countDaysBetween('2027-01-01', '2026-12-30')).toBe(-2);
    });

    it('formats the stored day', () => {
        expect(formatLongDate('2027-01-01')).toBe('January 1, 2027');
    });
});

describe('formatShortDate', () => {
    it.each([
        ['2027-01-07', 'Jan 7'],
        ['2026-12-19', 'Dec 19, 2026'],
    ])('formats %s as %s in 2027', (date, expected) => {
        expect(formatShortDate(date, '2027-01-09')).toBe(expected);
    });
});

describe('formatRelativeDay', () => {
    it.each([
        ['2027-01-02', 'Jan 2'],
        ['2027-01-03', '6 days ago'],
        ['2027-01-08', 'yesterday'],
        ['2027-01-09', 'today'],
        ['2027-01-10', 'tomorrow'],
        ['2027-01-12', 'in 3 days'],
    ])('formats %s as "%s" on January 9', (date, expected) => {
        expect(formatRelativeDay(date, '2027-01-09')).toBe(expected);
    });
});
