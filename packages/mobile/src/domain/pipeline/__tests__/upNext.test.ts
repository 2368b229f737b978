import { buildContactLog, buildEvent, buildOffer, buildPipelineEntry, buildProfile, buildProgram } from '@test/builders';
import { buildSchools } from '@test/pipelineSchools';
import { setTimeZone } from '@test/timeZone';

import type { PipelineSources } from '../schools';
import { buildUpNextItems } from '../upNext';
import { describeUpNextItem } from '../upNextText';

const TODAY = '2027-01-09';
const PROGRAM_ID = buildProgram().id;

function buildItems(sources: Partial<PipelineSources>, eventDates: string[] = []) {
    const events = eventDates.map((startDate) => buildEvent({ kind: 'camp', location: 'San Angelo, TX', startDate }));
    const schools = buildSchools({ today: TODAY, ...sources }, buildProgram({ events }));
    return buildUpNextItems(schools, buildProfile({ mode: 'highSchool' }), TODAY);
}

function describeItems(sources: Partial<PipelineSources>, eventDates: string[] = []) {
    return buildItems(sources, eventDates).map((item) => describeUpNextItem(item, TODAY));
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('Up next in %s', (zone) => {
    beforeEach(() => setTimeZone(zone));

    it.each([
        ['2027-01-09', 'Angelo State offer ends today', 'Last day to answer'],
        ['2027-01-10', 'Angelo State offer ends tomorrow', '1 day left'],
        ['2027-01-15', 'Angelo State offer ends Friday', '6 days left'],
        ['2027-01-23', 'Angelo State offer ends Jan 23', '14 days left'],
    ])('lists an offer due on %s', (deadline, title, detail) => {
        expect(describeItems({ offers: [buildOffer({ deadline })] })).toEqual([{ title, detail }]);
    });

    it.each(['2027-01-08', '2027-01-24'])('omits an offer due on %s', (deadline) => {
        expect(describeItems({ offers: [buildOffer({ deadline })] })).toEqual([]);
    });

    it('lists a follow-up on the day it is due', () => {
        const logs = [buildContactLog({ type: 'email', direction: 'outbound', date: '2026-12-26' })];

        expect(describeItems({ logs })).toEqual([{ title: 'Follow up with Angelo State', detail: 'No reply in 14 days' }]);
    });

    it('omits a follow-up on the day before it is due', () => {
        expect(describeItems({ logs: [buildContactLog({ direction: 'outbound', date: '2026-12-27' })] })).toEqual([]);
    });

    it('lists only the next camp of a school', () => {
        expect(describeItems({}, ['2027-01-08', '2027-01-23', '2027-01-30'])).toEqual([
            { title: 'Angelo State camp', detail: 'Starts Jan 23 · San Angelo, TX' },
        ]);
    });

    it('omits a camp more than three weeks away', () => {
        expect(describeItems({}, ['2027-01-31'])).toEqual([]);
    });
});

describe('Up next', () => {
    const overdueLog = buildContactLog({ direction: 'outbound', date: '2026-12-01' });
    const inboundLog = buildContactLog({ type: 'text', direction: 'inbound', date: '2027-01-07', coachName: 'Pat Example' });

    it('lists a coach who has had no answer', () => {
        expect(describeItems({ logs: [inboundLog] })).toEqual([
            { title: 'Reply to Angelo State', detail: 'Pat Example texted you 2 days ago' },
        ]);
    });

    it('drops the reply once the player has answered', () => {
        expect(buildItems({ logs: [inboundLog, buildContactLog({ direction: 'outbound', date: '2027-01-08' })] })).toEqual([]);
    });

    it('lists no follow-up beside a pending reply', () => {
        const items = buildItems({ entries: [buildPipelineEntry({ followUpDate: TODAY })], logs: [inboundLog] });

        expect(items.map((item) => item.kind)).toEqual(['reply']);
    });

    it("lists the player's own follow-up date without any log", () => {
        expect(describeItems({ entries: [buildPipelineEntry({ followUpDate: '2027-01-08' })] })).toEqual([
            { title: 'Follow up with Angelo State', detail: 'Was due yesterday' },
        ]);
    });

    it('omits a snoozed follow-up', () => {
        expect(buildItems({ entries: [buildPipelineEntry({ followUpDate: '2027-01-10' })], logs: [overdueLog] })).toEqual([]);
    });

    it('lists a coach change', () => {
        expect(describeItems({ unreadAlerts: [{ programId: PROGRAM_ID }] })).toEqual([
            { title: 'Review Angelo State staff', detail: 'The staff has changed' },
        ]);
    });

    it('orders the kinds by urgency', () => {
        const sources = {
            entries: [buildPipelineEntry(), buildPipelineEntry({ programId: 'other' })],
            logs: [overdueLog, { ...inboundLog, programId: 'other' }],
            offers: [buildOffer({ deadline: '2027-01-20' })],
            unreadAlerts: [{ programId: PROGRAM_ID }],
        };

        const kinds = buildItems(sources, ['2027-01-10']).map((item) => item.kind);

        expect(kinds).toEqual(['offerDeadline', 'reply', 'followUp', 'coachChange', 'event']);
    });

    it('orders items of one kind by date', () => {
        const items = buildItems({
            entries: [buildPipelineEntry({ priority: 1 }), buildPipelineEntry({ programId: 'other', priority: 2 })],
            offers: [buildOffer({ deadline: '2027-01-20' }), buildOffer({ programId: 'other', deadline: '2027-01-11' })],
        });

        expect(items.map((item) => item.date)).toEqual(['2027-01-11', '2027-01-20']);
    });

    it('omits a declined school', () => {
        expect(buildItems({ entries: [buildPipelineEntry({ stage: 'declined' })], logs: [overdueLog] })).toEqual([]);
    });

    it('is empty after a commitment to any school', () => {
        const entries = [buildPipelineEntry(), buildPipelineEntry({ programId: 'other', stage: 'committed' })];

        expect(buildItems({ entries, logs: [overdueLog] })).toEqual([]);
    });
});
