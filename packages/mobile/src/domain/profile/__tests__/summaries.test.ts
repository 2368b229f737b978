import { buildProfile } from '@test/builders';

import { formatGpa } from '../format';
import { describePlayer, describeSection, listCardFigures } from '../summaries';

it.each([
    [4, '4.0'],
    [3.8, '3.8'],
    [3.85, '3.85'],
    [0, '0.0'],
])('formats a GPA of %d as %s', (gpa, expected) => {
    expect(formatGpa(gpa)).toBe(expected);
});

describe('describePlayer', () => {
    it('lists class, positions, sides and size', () => {
        const profile = buildProfile({ positions: ['RHP', 'SS'], bats: 'S', throws: 'R', heightIn: 73, weightLb: 180 });

        expect(describePlayer(profile)).toBe('Class of 2028 · RHP/SS · S/R · 6\'1"\u00a0180\u00a0lb');
    });

    it('leaves no separator for a blank field', () => {
        expect(describePlayer(buildProfile({ mode: 'portal', bats: 'R' }))).toBe('Transfer');
    });
});

it('shows a dash for a missing card figure', () => {
    expect(listCardFigures(buildProfile())).toContainEqual({ label: 'GPA', value: '—' });
});

it('counts the links of the video and social section', () => {
    const profile = buildProfile({ videoUrl: 'https://example.com/v', socialUrls: ['https://x.com/a', 'https://instagram.com/a'] });

    expect(describeSection(profile, 'links')).toBe('1 video · 2 profiles');
});
