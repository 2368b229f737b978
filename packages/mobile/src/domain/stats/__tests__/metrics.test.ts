import { formatMetric, formatShare } from '../metrics';

it.each([
    ['avg', 0.311, '.311'],
    ['avg', 0.3, '.300'],
    ['avg', 0, '.000'],
    ['avg', 0.2875, '.288'],
    ['slg', 1.25, '1.250'],
    ['era', 0.9, '0.90'],
    ['era', null, '—'],
    ['ip', 45.2, '45.2'],
    ['ip', 119, '119.0'],
    ['hr', 0, '0'],
] as const)('formats %s of %s as %s', (metric, value, expected) => {
    expect(formatMetric({ [metric]: value }, metric)).toBe(expected);
});

it.each([
    [0, '0%'],
    [0.002, '<1%'],
    [0.143, '14%'],
    [0.997, '>99%'],
    [1, '100%'],
    [null, '—'],
])('formats a share of %s as %s', (share, expected) => {
    expect(formatShare(share)).toBe(expected);
});
