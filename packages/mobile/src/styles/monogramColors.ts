import { calculateContrastRatio } from './contrast';

const FALLBACK_FILLS = ['#245397', '#1E3A8A', '#155E75', '#854D0E', '#1D4ED8', '#C2410C', '#6B1220', '#166534', '#5B21B6'] as const;
const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

function pickFallbackFill(programId: string): string {
    const checksum = [...programId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return FALLBACK_FILLS[checksum % FALLBACK_FILLS.length] ?? FALLBACK_FILLS[0];
}

export function getMonogramColors(programId: string, primaryColor?: string | null): { fill: string; foreground: string } {
    const fill = primaryColor || pickFallbackFill(programId);
    return { fill, foreground: calculateContrastRatio(fill, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK };
}
