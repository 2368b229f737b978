import { matchesSearchText } from '../textMatch';

it.each([
    ["St. Edward's", 'st edward’s', true],
    ["St. Mary's", 'Saint Mary’s', true],
    ["Saint Mary's", 'st marys', true],
    ['Cañada', 'CANADA', true],
    ['Lone Star Conference', 'star lo', true],
    ['Lone Star Conference', '', true],
    ['Arkansas', 'kansas', false],
])('matching %s against "%s" gives %s', (field, searchText, expected) => {
    expect(matchesSearchText([field], searchText)).toBe(expected);
});
