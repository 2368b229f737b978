import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/styles/tokens';

const MIN_REGULAR_COLUMN_WIDTH = 100;

/** The spacing that keeps the header's columns and the table's columns aligned. */
export function useColumnLayout(columnCount: number) {
    const tableWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.lg;
    const isNarrow = tableWidth / columnCount < MIN_REGULAR_COLUMN_WIDTH;
    return isNarrow
        ? ({ isNarrow, gap: 'xs', paddingHorizontal: spacing.sm } as const)
        : ({ isNarrow, gap: 'sm', paddingHorizontal: sizes.cardPadding } as const);
}
