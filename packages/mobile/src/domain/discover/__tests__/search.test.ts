import { buildProgramQuery, DEFAULT_SEARCH, EMPTY_FILTERS, hasFilters, toggleFilterValue } from '../search';

it('counts Private as a filter', () => {
    expect(hasFilters({ ...EMPTY_FILTERS, public: false })).toBe(true);
});

it.each([
    ['OK', ['TX', 'OK']],
    ['TX', []],
])('toggles %s in a filter that holds TX', (value, expectedValues) => {
    expect(toggleFilterValue({ ...EMPTY_FILTERS, state: ['TX'] }, 'state', value).state).toEqual(expectedValues);
});

it('builds one query for searches that differ in case, padding and selection order', () => {
    const first = { ...DEFAULT_SEARCH, text: ' LSU ', filters: { ...EMPTY_FILTERS, state: ['TX', 'LA'] } };
    const second = { ...DEFAULT_SEARCH, text: 'lsu', filters: { ...EMPTY_FILTERS, state: ['LA', 'TX'] } };

    expect(buildProgramQuery(first, '')).toEqual(buildProgramQuery(second, ''));
});

it('omits the home state unless the order is by cost', () => {
    expect(buildProgramQuery(DEFAULT_SEARCH, 'TX').homeState).toBeUndefined();
});
