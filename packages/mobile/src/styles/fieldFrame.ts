import type { ViewStyle } from 'react-native';

import type { Palette } from './palettes';
import { radius, sizes } from './tokens';

/** Returns the outlined box that text fields and picker fields share. */
export function getFieldFrameStyle(colors: Palette, state: { hasError: boolean; isFocused?: boolean }): ViewStyle {
    const validBorderColor = state.isFocused ? colors.primary : colors.border;
    const borderColor = state.hasError ? colors.error : validBorderColor;
    return {
        minHeight: sizes.field,
        borderWidth: 1,
        borderRadius: radius.input,
        borderColor,
        backgroundColor: colors.surface,
        boxShadow: state.isFocused ? `0 0 0 1px ${borderColor}` : undefined,
    };
}
