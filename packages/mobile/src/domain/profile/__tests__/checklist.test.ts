import { buildProfile } from '@test/builders';

import { getProfileChecklist, listKeyMeasurables } from '../checklist';
import type { ProfileFields } from '../fields';

describe('listKeyMeasurables', () => {
    it.each<[ProfileFields['positions'], string[]]>([
        [[], ['exitVelo', 'sixtyYard']],
        [['LHP'], ['fastballMph']],
        [['C'], ['popTime', 'exitVelo', 'sixtyYard']],
        [
            ['SS', 'RHP'],
            ['fastballMph', 'exitVelo', 'sixtyYard'],
        ],
    ])('gives %j the measurables %j', (positions, expected) => {
        expect(listKeyMeasurables(positions)).toEqual(expected);
    });
});

describe('getProfileChecklist', () => {
    it('asks a transfer for his college', () => {
        expect(getProfileChecklist(buildProfile({ mode: 'portal' })).missingFields).toContain('currentCollege');
    });

    it('counts zero as a value', () => {
        expect(getProfileChecklist(buildProfile({ mode: 'portal', eligibilityYears: 0 })).missingFields).not.toContain(
            'eligibilityYears'
        );
    });

    it('counts white space as missing', () => {
        expect(getProfileChecklist(buildProfile({ city: ' ' })).missingFields).toContain('city');
    });

    it('accepts a travel coach as the reference', () => {
        expect(getProfileChecklist(buildProfile({ travelCoachName: 'Dana Cruz' })).missingFields).not.toContain('hsCoachName');
    });

    it('starts a new profile at no progress', () => {
        expect(getProfileChecklist(buildProfile()).progress).toBe(0);
    });
});
