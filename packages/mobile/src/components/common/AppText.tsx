import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { fontFamilies, typography, type TextVariant } from '@/styles/tokens';

/** For text that is already large, and for the header, which does not scroll. */
const MAX_DISPLAY_FONT_SCALE = 1.4;
const MAX_BODY_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
    /** Gives every digit the same width, for table columns. */
    isTabular?: boolean;
}

export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }: AppTextProps) {
    const { colors, isHeader } = useAppTheme();
    const font = typography[variant];
    return (
        <Text
            maxFontSizeMultiplier={
                isHeader || font.fontFamily === fontFamilies.display ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE
            }
            style={[font, { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    tabular: { fontVariant: ['tabular-nums'] },
});
