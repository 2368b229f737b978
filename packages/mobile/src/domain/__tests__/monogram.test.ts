import { getMonogram } from '../monogram';

it.each([
    ['Angelo State', 'AS'],
    ["St. Edward's", 'SE'],
    ['West Texas A&M', 'WT'],
    ['UT Tyler', 'UT'],
    ['LSU', 'LSU'],
    ['UCLA', 'UCLA'],
    ['Rice', 'R'],
    ['Bethel (TN)', 'B'],
    ['College of the Canyons', 'C'],
    ['William & Mary', 'WM'],
    ['Hardin–Simmons', 'HS'],
])('abbreviates %s as %s', (schoolName, expected) => {
    expect(getMonogram(schoolName)).toBe(expected);
});
