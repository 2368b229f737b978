import { buildContactLog, buildOffer, buildPipelineEntry } from '@test/builders';
import { buildSchools } from '@test/pipelineSchools';

import { describeLastContact, describeOfferDeadline, describeRemoval } from '../schoolText';

const TODAY = '2027-01-09';

describe('describeLastContact', () => {
    it.each([
        [[], 'No contact yet'],
        [['2027-01-09'], 'Last contact today'],
        [['2026-12-19'], 'Last contact Dec 19'],
        [['2026-01-05'], 'Last contact Jan 2026'],
    ])('describes logs dated %j as "%s"', (dates, expected) => {
        const schools = buildSchools({ logs: dates.map((date) => buildContactLog({ date })) });

        expect(schools.map((school) => describeLastContact(school, TODAY))).toEqual([expected]);
    });
});

describe('describeOfferDeadline', () => {
    it.each([
        ['2027-01-09', 'Offer ends today'],
        ['2027-01-12', 'Offer ends in 3 days'],
        ['2027-01-16', 'Offer ends Jan 16'],
        ['2027-01-17', null],
    ])('describes a deadline of %s as %s', (deadline, expected) => {
        const schools = buildSchools({ offers: [buildOffer({ deadline })], today: TODAY });

        expect(schools.map((school) => describeOfferDeadline(school, TODAY))).toEqual([expected]);
    });
});

describe('describeRemoval', () => {
    it('names the logs, offers and notes', () => {
        const schools = buildSchools({
            entries: [buildPipelineEntry({ notes: 'Good field' })],
            logs: [buildContactLog(), buildContactLog()],
            offers: [buildOffer()],
        });

        expect(schools.map(describeRemoval)).toEqual(['This also deletes 2 logged contacts, 1 offer and your notes.']);
    });

    it('names a commitment', () => {
        const schools = buildSchools({ entries: [buildPipelineEntry({ stage: 'committed' })] });

        expect(schools.map(describeRemoval)).toEqual(['This also deletes your commitment.']);
    });

    it('says how to restore a school that has no other records', () => {
        expect(buildSchools().map(describeRemoval)).toEqual(['You can add it again from Discover.']);
    });
});
