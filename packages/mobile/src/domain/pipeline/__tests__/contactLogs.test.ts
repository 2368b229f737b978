import { buildContactLog } from '@test/builders';

import { describeContact, findLatestLog } from '../contactLogs';

describe('findLatestLog', () => {
    it('returns null without logs', () => {
        expect(findLatestLog([])).toBeNull();
    });

    it('prefers the later date to the later entry', () => {
        const recentLog = buildContactLog({ date: '2027-01-07', createdAt: 1 });
        const backdatedLog = buildContactLog({ date: '2026-12-01', createdAt: 2 });

        expect(findLatestLog([recentLog, backdatedLog])).toBe(recentLog);
    });

    it('takes the later entry among logs of one day', () => {
        const firstLog = buildContactLog({ date: '2027-01-07', createdAt: 1 });
        const secondLog = buildContactLog({ date: '2027-01-07', createdAt: 2 });

        expect(findLatestLog([secondLog, firstLog])).toBe(secondLog);
    });
});

describe('describeContact', () => {
    it.each([
        ['phone', 'outbound', 'Pat Example', 'You called Pat Example'],
        ['email', 'outbound', '', 'You emailed a coach'],
        ['visit', 'outbound', '', 'You visited campus'],
        ['text', 'inbound', 'Pat Example', 'Pat Example texted you'],
        ['dm', 'inbound', '', 'A coach messaged you'],
    ] as const)('describes %s, %s, coachName "%s"', (type, direction, coachName, expected) => {
        expect(describeContact(buildContactLog({ type, direction, coachName }))).toBe(expected);
    });
});
