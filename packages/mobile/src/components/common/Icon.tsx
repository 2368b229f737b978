import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
