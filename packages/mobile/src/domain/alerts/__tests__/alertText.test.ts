import { buildAlert } from '@test/alerts';
import { buildContactLog } from '@test/builders';

import { formatAlertAge, formatAlertMessage, formatAlertTitle } from '../alertText';

describe('formatAlertAge', () => {
    it.each([
        ['2027-01-09T12:05', 'Just now'],
        ['2027-01-09T11:59:30', 'Just now'],
        ['2027-01-09T11:59', '1 minute ago'],
        ['2027-01-09T09:30', '2 hours ago'],
        ['2027-01-08T11:00', 'Yesterday'],
        ['2027-01-06T23:00', '3 days ago'],
        ['2026-12-12T23:30', 'Dec 12, 2026'],
    ])('formats %s as "%s" at noon on January 9', (localTime, expected) => {
        expect(formatAlertAge(Date.parse(localTime), Date.parse('2027-01-09T12:00'))).toBe(expected);
    });
});

describe('formatAlertTitle', () => {
    it.each(['New head coach', 'New head coach.'])('ends "%s" with one period', (title) => {
        expect(formatAlertTitle(buildAlert({ title }))).toBe('New head coach.');
    });
});

describe('formatAlertMessage', () => {
    const logs = [buildContactLog({ staffId: 'lee' }), buildContactLog({ staffId: 'lee' }), buildContactLog({ staffId: null })];

    it('counts the contacts with a coach who left', () => {
        const alert = buildAlert({ message: 'Lee left.', oldStaffId: 'lee' });

        expect(formatAlertMessage(alert, logs)).toBe('Lee left. You had 2 contacts with this coach.');
    });

    it('says which coach is meant in a replacement', () => {
        const alert = buildAlert({ message: 'Sam replaces Lee.', oldStaffId: 'lee', newStaffId: 'sam' });

        expect(formatAlertMessage(alert, logs)).toBe('Sam replaces Lee. You had 2 contacts with the former coach.');
    });

    it('does not count logs without a coach for an arrival', () => {
        expect(formatAlertMessage(buildAlert({ message: 'Sam joined.' }), logs)).toBe('Sam joined.');
    });
});
