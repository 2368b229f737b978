import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import {
    darkPalette,
    darkStageColors,
    headerPalette,
    lightPalette,
    lightStageColors,
    type Palette,
    type StageColors,
} from './palettes';
import { fontFamilies } from './tokens';

export type ColorScheme = 'light' | 'dark';

interface AppTheme extends MD3Theme {
    colorScheme: ColorScheme;
    isHeader: boolean;
    colors: MD3Theme['colors'] & Palette;
    stageColors: StageColors;
}

// Each weight is a font family of its own; any other fontWeight makes Android fall back to the system font.
const regularFonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } });
const fonts = { ...regularFonts, labelLarge: { ...regularFonts.labelLarge, fontFamily: fontFamilies.semibold } };

function mapMaterialRoles(palette: Palette): MD3Theme['colors'] {
    const { surface } = palette;
    return {
        primary: palette.primary,
        onPrimary: palette.onPrimary,
        primaryContainer: palette.accent,
        onPrimaryContainer: palette.onAccent,
        secondary: palette.accent,
        onSecondary: palette.onAccent,
        secondaryContainer: palette.tonal,
        onSecondaryContainer: palette.text,
        tertiary: palette.link,
        onTertiary: surface,
        tertiaryContainer: palette.warningFill,
        onTertiaryContainer: palette.warning,
        error: palette.error,
        onError: surface,
        errorContainer: palette.errorFill,
        onErrorContainer: palette.error,
        background: palette.background,
        onBackground: palette.text,
        surface,
        onSurface: palette.text,
        surfaceVariant: palette.tonal,
        onSurfaceVariant: palette.muted,
        surfaceDisabled: palette.divider,
        onSurfaceDisabled: palette.muted,
        outline: palette.border,
        outlineVariant: palette.divider,
        inverseSurface: headerPalette.surface,
        inverseOnSurface: headerPalette.text,
        inversePrimary: headerPalette.primary,
        shadow: darkPalette.background,
        scrim: darkPalette.background,
        backdrop: palette.backdrop,
        elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface },
    };
}

function createTheme(colorScheme: ColorScheme, palette: Palette, stageColors: StageColors): AppTheme {
    const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        colorScheme,
        isHeader: palette === headerPalette,
        fonts,
        stageColors,
        colors: { ...mapMaterialRoles(palette), ...palette },
    };
}

export const themes = {
    light: {
        content: createTheme('light', lightPalette, lightStageColors),
        header: createTheme('light', headerPalette, darkStageColors),
    },
    dark: {
        content: createTheme('dark', darkPalette, darkStageColors),
        header: createTheme('dark', headerPalette, darkStageColors),
    },
};

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
