import type { Profile } from '@/domain/records';
import { buildProfile } from '@test/builders';

import { listSharedFacts, pickSharedProfile } from '../sharedProfile';

function listSharedValues(overrides: Partial<Profile>) {
    const profile = pickSharedProfile(buildProfile(overrides));
    return listSharedFacts({ profile, programName: 'Angelo State', coachName: '', coachTitle: '' }).map((fact) => fact.value);
}

it.each([
    'phone',
    'contactEmail',
    'hsCoachName',
    'hsCoachEmail',
    'hsCoachPhone',
    'travelCoachEmail',
    'travelCoachPhone',
    'socialUrls',
])('does not share %s', (field) => {
    expect(pickSharedProfile(buildProfile())).not.toHaveProperty(field);
});

it('lists only the values that are present, formatted', () => {
    expect(listSharedValues({ heightIn: 73, gpa: 4 })).toEqual(['Angelo State', 'Alex Demo', '2028', `6'1"`, '4.0']);
});

it('lists zero as a value', () => {
    expect(listSharedValues({ mode: 'portal', eligibilityYears: 0 })).toContain('0');
});

it.each([
    ['highSchool', 'Example College'],
    ['portal', 'Lake High'],
] as const)('in %s mode does not share %s', (mode, otherSchool) => {
    expect(listSharedValues({ mode, highSchool: 'Lake High', currentCollege: 'Example College' })).not.toContain(otherSchool);
});
