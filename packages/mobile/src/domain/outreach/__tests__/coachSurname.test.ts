import { getCoachSurname } from '../coachSurname';

it.each([
    ['Pat Example', 'Example'],
    ['  Pat   J. Example ', 'Example'],
    ['Example', 'Example'],
    ['Coach Example', 'Example'],
    ['Pat Example Jr.', 'Example'],
    ['Pat Example, III', 'Example'],
    ["Pat Example '09", 'Example'],
    ['Dr. Pat Example, Ph.D.', 'Example'],
    ['Example, Pat', 'Example'],
    ['Pat Example (pitching)', 'Example'],
    ["Pat O'Neil-Smith", "O'Neil-Smith"],
    ['Pat Van Sample', 'Van Sample'],
    ['Luis de la Cruz', 'de la Cruz'],
    ['Pat St. John', 'St. John'],
    ['Van Example', 'Example'],
    ['', ''],
])('getCoachSurname(%p) is %p', (fullName, expected) => {
    expect(getCoachSurname(fullName)).toBe(expected);
});
