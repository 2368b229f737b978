import type { components } from '@/services/api.generated';

import { listFilterOptions } from '../filterOptions';
import { EMPTY_FILTERS, type ProgramFilters } from '../search';

const DIRECTORY: components['schemas']['ProgramFilters'] = {
    states: ['NC', 'NE', 'TX'],
    conferences: [
        { name: 'Atlantic Coast Conference', divisions: ['D1'], states: ['NC'] },
        { name: 'Lone Star Conference', divisions: ['D2'], states: ['TX'] },
    ],
};

it('orders states by name, not by postal code', () => {
    expect(listFilterOptions('state', EMPTY_FILTERS, DIRECTORY).map(({ label }) => label)).toEqual([
        'Nebraska',
        'North Carolina',
        'Texas',
    ]);
});

it.each<[Partial<ProgramFilters>, string[]]>([
    [{}, ['ACC', 'LSC']],
    [{ division: ['D1'] }, ['ACC']],
    [{ state: ['TX'] }, ['LSC']],
    [{ division: ['JUCO'], conference: ['Lone Star Conference'] }, ['LSC']],
])('limits the conferences for %j to %j', (filters, expectedAbbreviations) => {
    const options = listFilterOptions('conference', { ...EMPTY_FILTERS, ...filters }, DIRECTORY);

    expect(options.map(({ abbreviation }) => abbreviation)).toEqual(expectedAbbreviations);
});
