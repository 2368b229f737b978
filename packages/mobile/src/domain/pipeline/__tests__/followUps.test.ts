import type { ContactLog } from '@/domain/records';
import { buildContactLog, buildPipelineEntry, buildProfile, buildProgram } from '@test/builders';
import { buildSchools } from '@test/pipelineSchools';
import { setTimeZone } from '@test/timeZone';

import { getFollowUpDate } from '../followUps';

function getDates({
    logs = [] as ContactLog[],
    followUpDate = null as string | null,
    profile = buildProfile({ mode: 'highSchool', gradYear: 2029 }),
    program = buildProgram({ division: 'D2' }),
}) {
    const schools = buildSchools({ entries: [buildPipelineEntry({ followUpDate })], logs }, program);
    return schools.flatMap((school) => getFollowUpDate(school, profile) ?? []);
}

const buildOutboundLog = (date: string) => buildContactLog({ direction: 'outbound', date });

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('getFollowUpDate in %s', (zone) => {
    beforeEach(() => setTimeZone(zone));

    it.each([
        ['within a month', '2027-01-02', '2027-01-16'],
        ['across the start of US daylight-saving time', '2027-03-05', '2027-03-19'],
        ['across the end of US daylight-saving time', '2027-10-30', '2027-11-13'],
        ['across the end of New Zealand daylight-saving time', '2027-03-28', '2027-04-11'],
    ])('is 14 days after an outbound log %s', (_, logDate, expected) => {
        expect(getDates({ logs: [buildOutboundLog(logDate)] })).toEqual([expected]);
    });

    it('is 2 days after an outbound log in portal mode', () => {
        expect(getDates({ logs: [buildOutboundLog('2027-06-01')], profile: buildProfile({ mode: 'portal' }) })).toEqual([
            '2027-06-03',
        ]);
    });
});

describe('getFollowUpDate', () => {
    const d1Program = buildProgram({ division: 'D1' });

    it('is absent without a log', () => {
        expect(getDates({})).toEqual([]);
    });

    it('is absent when the coach wrote last', () => {
        const logs = [buildOutboundLog('2027-01-02'), buildContactLog({ direction: 'inbound', date: '2027-01-03' })];

        expect(getDates({ logs })).toEqual([]);
    });

    it("prefers the player's own date", () => {
        expect(getDates({ logs: [buildOutboundLog('2027-01-02')], followUpDate: '2027-02-01' })).toEqual(['2027-02-01']);
    });

    it("treats the player's own date as fulfilled by a contact on that day", () => {
        expect(getDates({ logs: [buildOutboundLog('2027-02-01')], followUpDate: '2027-02-01' })).toEqual(['2027-02-15']);
    });

    it('is deferred until D1 coaches may reply', () => {
        expect(getDates({ logs: [buildOutboundLog('2027-01-02')], program: d1Program })).toEqual(['2027-08-01']);
    });

    it("keeps the player's own date before D1 coaches may reply", () => {
        expect(getDates({ followUpDate: '2027-02-01', program: d1Program })).toEqual(['2027-02-01']);
    });
});
