import { createChartScale } from '../chartScale';

const RANGE = { lower: 2, median: 3, upper: 6 };

it('centres the span of all ranges', () => {
    expect(createChartScale([RANGE, { lower: 4, median: 7, upper: 10 }])(6)).toBe(0.5);
});

it.each([
    [-100, 0],
    [100, 1],
])('keeps %d at the edge of the chart', (value, expectedPosition) => {
    expect(createChartScale([RANGE])(value)).toBe(expectedPosition);
});

it('centres a range of zero width', () => {
    expect(createChartScale([{ lower: 0, median: 0, upper: 0 }])(0)).toBe(0.5);
});
