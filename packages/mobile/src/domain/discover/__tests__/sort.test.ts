import { buildProgram } from '@test/builders';

import { formatSortValue, listSortOptions } from '../sort';

it.each([
    ['cost', 'TX', '$22,400 in-state cost'],
    ['-cost', 'OK', '$35,000 out-of-state cost'],
    ['enrollment', 'TX', '10,900 students'],
    ['name', 'TX', null],
] as const)('describes the %s order to a player from %s', (sort, homeState, expectedText) => {
    const program = buildProgram({ state: 'TX', costInStateUsd: 22_400, costOutOfStateUsd: 35_000, enrollment: 10_900 });

    expect(formatSortValue(program, sort, homeState)).toBe(expectedText);
});

it.each([
    ['cost', 'Cost not published'],
    ['enrollment', 'Enrollment not published'],
] as const)('says that the %s is unknown', (sort, expectedText) => {
    expect(formatSortValue(buildProgram({ costOutOfStateUsd: null, enrollment: null }), sort, '')).toBe(expectedText);
});

it('omits Best match without search text', () => {
    expect(listSortOptions(' ').map(({ label }) => label)).not.toContain('Best match');
});
