import { addCalendarDays } from '@/domain/dates';
import type { PipelineSources } from '@/domain/pipeline/schools';
import { buildContactLog, buildOffer, buildPipelineEntry, buildProfile, UT_TYLER } from '@test/builders';
import { buildSchools } from '@test/pipelineSchools';
import { setTimeZone } from '@test/timeZone';

import { buildReminders } from '../reminders';

const NOW = Date.parse('2027-01-09T12:00:00-06:00');
const OPEN_OFFER = buildOffer({ deadline: '2027-01-20' });

function listReminders(sources: Partial<PipelineSources>, profile = buildProfile()) {
    return buildReminders({ schools: buildSchools(sources), offers: sources.offers ?? [], profile }, NOW);
}

function listTitles(sources: Partial<PipelineSources>, profile = buildProfile()) {
    return listReminders(sources, profile).map((reminder) => reminder.title);
}

function listTriggerTimes(sources: Partial<PipelineSources>) {
    return listReminders(sources).map((reminder) => reminder.triggerAt);
}

describe('offer deadlines', () => {
    it('reminds three days ahead and on the day', () => {
        expect(listTitles({ offers: [OPEN_OFFER] })).toEqual([
            'Angelo State offer ends in 3 days',
            'Angelo State offer ends today',
        ]);
    });

    it('omits a reminder whose time has passed', () => {
        expect(listTitles({ offers: [buildOffer({ deadline: '2027-01-12' })] })).toEqual(['Angelo State offer ends today']);
    });

    it('reminds once about two offers with the same school and deadline', () => {
        expect(listTitles({ offers: [OPEN_OFFER, buildOffer({ deadline: OPEN_OFFER.deadline })] })).toHaveLength(2);
    });

    it('ignores a declined offer', () => {
        expect(listTitles({ offers: [{ ...OPEN_OFFER, status: 'declined' }] })).toEqual([]);
    });

    it('ignores a declined school', () => {
        expect(listTitles({ offers: [OPEN_OFFER], entries: [buildPipelineEntry({ stage: 'declined' })] })).toEqual([]);
    });

    it.each([
        ['America/Los_Angeles', '2027-03-15', ['2027-03-12T09:00-08:00', '2027-03-15T09:00-07:00']],
        ['Pacific/Auckland', '2027-04-04', ['2027-04-01T09:00+13:00', '2027-04-04T09:00+12:00']],
    ])('stays at 9:00 local time across the daylight-saving change in %s', (timeZone, deadline, expectedTimes) => {
        setTimeZone(timeZone);

        expect(listTriggerTimes({ offers: [buildOffer({ deadline })] })).toEqual(expectedTimes.map(Date.parse));
    });
});

describe('follow-ups', () => {
    it('reminds on the afternoon of the chosen date', () => {
        const entries = [buildPipelineEntry({ followUpDate: '2027-01-09' })];

        expect(listTriggerTimes({ entries })).toEqual([Date.parse('2027-01-09T17:00-06:00')]);
    });

    it('reminds 14 days after an unanswered message', () => {
        expect(listTriggerTimes({ logs: [buildContactLog({ date: '2027-01-05' })] })).toEqual([
            Date.parse('2027-01-19T17:00-06:00'),
        ]);
    });

    it('groups the schools that are due on one day', () => {
        const entries = ['alpha', 'beta', 'gamma', 'delta', 'omega'].map((programId, priority) =>
            buildPipelineEntry({ programId, priority, followUpDate: '2027-01-15' })
        );

        expect(listReminders({ entries })).toMatchObject([
            { title: 'Follow up with 5 schools', body: 'Alpha, Beta, Gamma and 2 more', data: { kind: 'upNext' } },
        ]);
    });
});

describe('portal dates', () => {
    const portalDates = { portalWindowClose: '2027-06-30', commitmentDeadline: '2027-07-10' };

    it('reminds about the window and the commitment deadline', () => {
        expect(listTitles({}, buildProfile({ mode: 'portal', ...portalDates }))).toEqual([
            'Your portal window closes in 3 days',
            'Your portal window closes today',
            'Your commitment deadline is in 3 days',
            'Your commitment deadline is today',
        ]);
    });

    it('omits the window once the player has entered the portal', () => {
        const profile = buildProfile({ mode: 'portal', portalEntryDate: '2027-06-01', portalWindowClose: '2027-06-30' });

        expect(listTitles({}, profile)).toEqual([]);
    });

    it('ignores the dates in high-school mode', () => {
        expect(listTitles({}, buildProfile(portalDates))).toEqual([]);
    });
});

it('returns nothing after a commitment', () => {
    const entries = [
        buildPipelineEntry({ followUpDate: '2027-01-15' }),
        buildPipelineEntry({ programId: UT_TYLER, stage: 'committed' }),
    ];
    const profile = buildProfile({ mode: 'portal', commitmentDeadline: '2027-07-10' });

    expect(listTitles({ entries, offers: [OPEN_OFFER] }, profile)).toEqual([]);
});

it('keeps the 64 earliest reminders', () => {
    const entries = Array.from({ length: 70 }, (_, index) =>
        buildPipelineEntry({ programId: `school-${index}`, priority: -index, followUpDate: addCalendarDays('2027-04-01', index) })
    );

    const triggerTimes = listTriggerTimes({ entries });

    expect([triggerTimes.length, triggerTimes.at(-1)]).toEqual([64, Date.parse('2027-06-03T17:00-05:00')]);
});
