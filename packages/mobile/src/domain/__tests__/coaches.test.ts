import { buildCustomStaffMember, buildStaffMember } from '@test/builders';

import { buildPhoneUrl, buildSocialUrl, isNewCoach, listCoaches, toCoachReference } from '../coaches';

describe('listCoaches', () => {
    it("lists directory staff by role, then the player's own coaches", () => {
        const staff = [
            buildStaffMember({ name: 'Assistant', role: 'other' }),
            buildStaffMember({ name: 'Recruiter', role: 'recruiting' }),
            buildStaffMember({ name: 'Head', role: 'head' }),
        ];

        const coaches = listCoaches(staff, [buildCustomStaffMember({ name: 'Added' })]);

        expect(coaches.map((coach) => coach.name)).toEqual(['Head', 'Recruiter', 'Assistant', 'Added']);
    });
});

describe('toCoachReference', () => {
    it('puts the id in the field for its source', () => {
        const coaches = listCoaches(
            [buildStaffMember({ id: 'a', name: 'Pat' })],
            [buildCustomStaffMember({ id: 'b', name: 'Lee' })]
        );

        expect([...coaches, null].map(toCoachReference)).toEqual([
            { staffId: 'a', customStaffId: null, coachName: 'Pat' },
            { staffId: null, customStaffId: 'b', coachName: 'Lee' },
            { staffId: null, customStaffId: null, coachName: '' },
        ]);
    });
});

describe('isNewCoach', () => {
    it('holds for 60 days after the start date', () => {
        const staff = ['2026-11-10', '2026-11-09', null].map((startedAt) => buildStaffMember({ startedAt }));

        expect(listCoaches(staff, []).map((coach) => isNewCoach(coach, '2027-01-09'))).toEqual([true, false, false]);
    });
});

describe('buildSocialUrl', () => {
    it.each([
        ['@coach_pat', 'https://x.com/coach_pat'],
        [' coach_pat ', 'https://x.com/coach_pat'],
        ['instagram.com/coach.pat', 'https://instagram.com/coach.pat'],
        ['https://example.com/pat?tab=1', 'https://example.com/pat?tab=1'],
        ['javascript:alert(1)', null],
        ['Coach Pat', null],
        ['', null],
    ])('turns "%s" into %s', (social, expected) => {
        expect(buildSocialUrl(social)).toBe(expected);
    });
});

describe('buildPhoneUrl', () => {
    it.each([
        ['tel', '(512) 555-0100', 'tel:5125550100'],
        ['sms', '+1 512.555.0100', 'sms:+15125550100'],
        ['tel', '512-555-0100 ext. 12', 'tel:5125550100'],
    ] as const)('builds the %s URL of %s', (scheme, phone, expected) => {
        expect(buildPhoneUrl(scheme, phone)).toBe(expected);
    });
});
