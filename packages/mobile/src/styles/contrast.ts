function linearizeChannel(hexColor: string, offset: number): number {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(hexColor: string): number {
    return 0.2126 * linearizeChannel(hexColor, 1) + 0.7152 * linearizeChannel(hexColor, 3) + 0.0722 * linearizeChannel(hexColor, 5);
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function calculateContrastRatio(firstColor: string, secondColor: string): number {
    const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
