import { useWindowDimensions, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/styles/tokens';

/** Window widths, divided by the font scale, below which six columns need smaller text, and then two lines. */
const COMPACT_WIDTH = 375;
const WRAPPING_WIDTH = 310;
const WRAPPED_COLUMN_COUNT = 3;
const MAX_FONT_SCALE = 1.6;

/** The measurements that keep a stat table's header and rows aligned. */
export function useTableLayout(columnCount: number) {
    const { width, fontScale: systemFontScale } = useWindowDimensions();
    const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
    const isCompact = width / fontScale < COMPACT_WIDTH;
    const cellsPerLine = width / fontScale < WRAPPING_WIDTH ? WRAPPED_COLUMN_COUNT : columnCount;
    const layoutStyles = {
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            minHeight: sizes.touchTarget,
            paddingHorizontal: isCompact ? spacing.sm : spacing.md,
        },
        label: { width: (isCompact ? 54 : 62) * fontScale },
        cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
        cell: { width: `${Math.floor(1000 / cellsPerLine) / 10}%` },
    } satisfies Record<string, ViewStyle>;
    return {
        layoutStyles,
        textVariant: isCompact ? 'small' : 'control',
        strongTextVariant: isCompact ? 'smallStrong' : 'controlStrong',
        textProps: { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 1 },
    } as const;
}
