import { formatConference } from '../conferences';

it.each([
    ['Lone Star Conference', 'Lone Star'],
    ['Conference USA', 'Conference USA'],
    ['Rocky Mountain Athletic Conference', 'RMAC'],
    ['Mid-America Intercollegiate Athletics Association', 'MIAA'],
    ['Southeastern Conference', 'SEC'],
    ['NJCAA Region 14', 'Region 14'],
    ['NWAC East Region', 'NWAC East Region'],
    ['', ''],
])('formats "%s" as "%s"', (conference, expectedText) => {
    expect(formatConference(conference)).toBe(expectedText);
});
