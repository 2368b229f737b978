import { calculateContrastRatio } from './contrast';

const FALLBACK_FILLS = ['#245397', '#1E3A8A', '#155E75', '#854D0E', '#1D4ED8', '#C2410C', '#6B1220', '#166534', '#5B21B6'] as const;
const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;
const BRIGHTNESS_FACTORS = [1, 0.9, 0.8, 0.75];

function scaleBrightness(hexColor: string, factor: number): string {
    return hexColor.replace(/[\da-f]{2}/gi, (channel) =>
        Math.round(parseInt(channel, 16) * factor)
            .toString(16)
            .padStart(2, '0')
    );
}

function pickFallbackFill(programId: string): string {
    const checksum = [...programId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return FALLBACK_FILLS[checksum % FALLBACK_FILLS.length] ?? FALLBACK_FILLS[0];
}

/** A mid-tone school colour is darkened until white letters are readable on it. A light one gets black letters. */
export function getMonogramColors(programId: string, primaryColor?: string | null): { fill: string; foreground: string } {
    const schoolColor = primaryColor || pickFallbackFill(programId);
    const shades = BRIGHTNESS_FACTORS.map((factor) => scaleBrightness(schoolColor, factor));
    const darkShade = shades.find((shade) => calculateContrastRatio(shade, WHITE) >= MIN_TEXT_CONTRAST);
    return darkShade ? { fill: darkShade, foreground: WHITE } : { fill: schoolColor, foreground: BLACK };
}
