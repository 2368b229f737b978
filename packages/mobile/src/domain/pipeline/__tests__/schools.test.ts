import { buildContactLog, buildOffer, buildPipelineEntry, buildProgram } from '@test/builders';
import { buildSchools } from '@test/pipelineSchools';

describe('buildPipelineSchools', () => {
    it('derives the stage and the last contact from the logs', () => {
        const [school] = buildSchools({ logs: [buildContactLog({ date: '2027-01-07' }), buildContactLog({ date: '2027-01-02' })] });

        expect(school).toMatchObject({ stage: 'contacted', logCount: 2, latestLog: { date: '2027-01-07' } });
    });

    it('stays committed through its accepted offer when a stale phone has overwritten the entry', () => {
        const [school] = buildSchools({ offers: [buildOffer({ status: 'accepted' })] });

        expect(school?.stage).toBe('committed');
    });

    it('ignores the records of other programs', () => {
        const [school] = buildSchools({
            logs: [buildContactLog({ programId: 'other' })],
            offers: [buildOffer({ programId: 'other' })],
            unreadAlerts: [{ programId: 'other' }],
        });

        expect(school).toMatchObject({ stage: 'researching', latestLog: null, hasCoachChange: false });
    });

    it('takes the earliest deadline among offers that are still open', () => {
        const offers = [
            buildOffer({ deadline: '2027-01-08' }),
            buildOffer({ deadline: '2027-01-10', status: 'declined' }),
            buildOffer({ deadline: '2027-03-01' }),
            buildOffer({ deadline: '2027-02-01' }),
            buildOffer({ deadline: null }),
        ];

        expect(buildSchools({ offers, today: '2027-01-09' })[0]?.nextDueOffer?.deadline).toBe('2027-02-01');
    });

    it('flags a school with an unread alert', () => {
        expect(buildSchools({ unreadAlerts: [{ programId: buildProgram().id }] })[0]?.hasCoachChange).toBe(true);
    });

    it('sorts by furthest stage, then by priority, with declined schools last', () => {
        const entries = [
            buildPipelineEntry({ programId: 'declined', stage: 'declined', priority: 1 }),
            buildPipelineEntry({ programId: 'second', stage: 'researching', priority: 3 }),
            buildPipelineEntry({ programId: 'first', stage: 'researching', priority: 2 }),
            buildPipelineEntry({ programId: 'visited', stage: 'visited', priority: 4 }),
        ];

        expect(buildSchools({ entries }).map((school) => school.programId)).toEqual(['visited', 'first', 'second', 'declined']);
    });

    it('names a school by its slug until the program is downloaded', () => {
        const entries = [buildPipelineEntry({ programId: 'university-of-texas-at-tyler-tx' })];

        expect(buildSchools({ entries })[0]?.name).toBe('University of Texas at Tyler');
    });
});
