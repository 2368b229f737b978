import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
    touchTarget: 44,
    button: 50,
    field: 58,
    cardPadding: 14,
    maxContentWidth: 600,
    /** Bottom padding that lets the last row of a list scroll clear of a FloatingButton. */
    floatingButtonClearance: 88,
} as const;

export const fontFamilies = {
    display: 'BarlowCondensed_700Bold',
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
    hero: { fontFamily: fontFamilies.display, fontSize: 54, lineHeight: 60 },
    largeTitle: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 41 },
    headline: { fontFamily: fontFamilies.display, fontSize: 30, lineHeight: 36 },
    figure: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 31 },
    title: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 29 },
    heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
    bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
    control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
    controlStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
    small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
    smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
    overline: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Full width on a phone; a centred column from `sizes.maxContentWidth`. */
export const centeredContent = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } satisfies ViewStyle;

export const shadows = {
    raised: { boxShadow: '0 1px 3px rgba(7, 15, 28, 0.18)' },
    floating: { boxShadow: '0 6px 16px rgba(7, 15, 28, 0.28)' },
} satisfies Record<string, ViewStyle>;
