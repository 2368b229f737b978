import { PROFILE_FIELDS } from '@/domain/profile/fields';
import type { ProgramDetail } from '@/domain/programs';
import type { Profile } from '@/domain/records';
import { buildEvent, buildProgram } from '@test/builders';
import { FULL_PROFILE } from '@test/fullProfile';

import { getMergeText, MERGE_TOKENS, type MergeToken } from '../mergeFields';
import { buildMergeValues, EXAMPLE_RECIPIENT_VALUES } from '../mergeValues';

function buildValues(profileFields: Partial<Profile>, program: ProgramDetail | null = null) {
    return buildMergeValues({ profile: { ...FULL_PROFILE, ...profileFields }, program, coach: null, today: '2027-01-09' });
}

describe('buildMergeValues', () => {
    it('has a token for every profile field', () => {
        expect(MERGE_TOKENS).toEqual(expect.arrayContaining(Object.keys(PROFILE_FIELDS)));
    });

    it('fills every token from a full profile and the example recipient', () => {
        const values = { ...buildValues({}), ...EXAMPLE_RECIPIENT_VALUES };

        expect(MERGE_TOKENS.filter((token) => getMergeText(values, token) === null)).toEqual([]);
    });

    it.each<[MergeToken, Partial<Profile>, string | null]>([
        ['heightIn', { heightIn: 73 }, `6'1"`],
        ['batsThrows', { bats: 'L', throws: 'R' }, 'L/R'],
        ['batsThrows', { throws: null }, null],
        ['positions', { positions: ['RHP', 'SS'] }, 'RHP/SS'],
        ['positionName', { positions: ['RHP', 'SS', 'OF'] }, 'right-handed pitcher and shortstop'],
        ['gpa', { gpa: 4 }, '4.0'],
        ['gpa', { gpa: 0 }, '0.0'],
        ['sixtyYard', { sixtyYard: 7 }, '7.0'],
        ['eligibilityLeft', { eligibilityYears: 1 }, '1 year'],
        ['portalEntryDate', { portalEntryDate: '2027-06-01' }, 'June 1'],
        ['hsCoachContact', { hsCoachPhone: '' }, 'Chris Lake, clake@example.edu'],
        ['hsCoachContact', { hsCoachName: ' ' }, null],
        ['recruitClass', { mode: 'portal' }, 'transfer'],
        ['currentSchool', { mode: 'portal' }, 'Example College'],
    ])('formats %s for %j as %p', (token, profileFields, expected) => {
        expect(getMergeText(buildValues(profileFields), token)).toBe(expected);
    });

    it('drops the state from the name of a school', () => {
        expect(buildValues({}, buildProgram({ shortName: 'Bethel (TN)' })).schoolName).toBe('Bethel');
    });

    it('does not call a showcase a camp', () => {
        const events = [buildEvent({ kind: 'showcase', name: 'Winter Showcase' }), buildEvent({ name: 'Prospect Camp' })];

        expect(buildValues({}, buildProgram({ events })).campName).toBe('Prospect Camp');
    });

    it('skips a camp that is over', () => {
        const events = [buildEvent({ startDate: '2027-01-02' }), buildEvent({ startDate: '2027-01-23' })];

        expect(buildValues({}, buildProgram({ events })).campDate).toBe('January 23');
    });
});
