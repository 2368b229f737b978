import { buildProfile } from '@test/builders';

import { getContactNotice } from '../contactRules';

describe('getContactNotice in high-school mode', () => {
    const profile = buildProfile({ mode: 'highSchool', gradYear: 2029, portalEntryDate: '2028-06-01' });

    it('names August 1 of gradYear - 2 for a D1 school', () => {
        expect(getContactNotice({ profile, division: 'D1', today: '2027-07-31' })).toContain('before August 1, 2027');
    });

    it('returns null from that day on', () => {
        expect(getContactNotice({ profile, division: 'D1', today: '2027-08-01' })).toBeNull();
    });

    it.each(['D2', 'D3', 'NAIA', 'JUCO', null] as const)('returns null for division %s', (division) => {
        expect(getContactNotice({ profile, division, today: '2027-07-31' })).toBeNull();
    });
});

describe('getContactNotice in portal mode', () => {
    const profile = buildProfile({ mode: 'portal', gradYear: 2030, portalEntryDate: '2027-06-01' });

    it('names the entry date before it', () => {
        expect(getContactNotice({ profile, division: 'D2', today: '2027-05-31' })).toContain('You enter on June 1, 2027');
    });

    it('returns null from the entry date on, even for D1', () => {
        expect(getContactNotice({ profile, division: 'D1', today: '2027-06-01' })).toBeNull();
    });

    it('returns null without an entry date', () => {
        expect(
            getContactNotice({ profile: { ...profile, portalEntryDate: null }, division: 'D1', today: '2027-05-31' })
        ).toBeNull();
    });
});
