import * as fc from 'fast-check';

import { STAGES } from '@/domain/pipeline/stages';

import { calculateContrastRatio } from '../contrast';
import { getMonogramColors } from '../monogramColors';
import type { ColorName } from '../palettes';
import { themes } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_COLORS: ColorName[] = ['text', 'muted', 'link', 'success', 'warning', 'error'];
const NEUTRAL_FILLS: ColorName[] = ['background', 'surface', 'tonal'];
const TEXT_PAIRS: [ColorName, ColorName][] = [
    ...TEXT_COLORS.flatMap((foreground) => NEUTRAL_FILLS.map((fill): [ColorName, ColorName] => [foreground, fill])),
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['success', 'successFill'],
    ['warning', 'warningFill'],
    ['error', 'errorFill'],
    ['muted', 'divider'],
];

describe('calculateContrastRatio', () => {
    it.each([
        ['#000000', '#FFFFFF', 21],
        ['#FFFFFF', '#767676', 4.54],
        ['#0B1F3A', '#0B1F3A', 1],
    ])('gives %s against %s a ratio of %d', (firstColor, secondColor, expected) => {
        expect(calculateContrastRatio(firstColor, secondColor)).toBeCloseTo(expected);
    });
});

describe.each([
    ['light', themes.light.content],
    ['dark', themes.dark.content],
    ['header', themes.light.header],
])('the %s theme', (_name, { colors, stageColors }) => {
    it.each(TEXT_PAIRS)('has readable %s text on %s', (foreground, fill) => {
        expect(calculateContrastRatio(colors[foreground], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(['inverseOnSurface', 'inversePrimary'] as const)('has readable %s text on the snackbar', (foreground) => {
        expect(calculateContrastRatio(colors[foreground], colors.inverseSurface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(STAGES)('has a visible %s diamond', (stage) => {
        expect(calculateContrastRatio(stageColors[stage], colors.background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    });
});

describe('getMonogramColors', () => {
    it('gives readable letters on any school colour', () => {
        const hexColors = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);

        fc.assert(
            fc.property(hexColors, (schoolColor) => {
                const { fill, foreground } = getMonogramColors('rice-university-tx', schoolColor);
                expect(calculateContrastRatio(fill, foreground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
            }),
            { seed: 1, numRuns: 500 }
        );
    });

    it('picks a fill for a school without a colour', () => {
        expect(getMonogramColors('cisco-college-tx', '').fill).toMatch(/^#[0-9a-f]{6}$/);
    });
});
