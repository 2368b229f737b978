import { StyleSheet, Text, View } from 'react-native';

import { getMonogram } from '@/domain/monogram';
import { getMonogramColors } from '@/styles/monogramColors';
import { useAppTheme } from '@/styles/theme';
import { fontFamilies, sizes } from '@/styles/tokens';

interface SchoolMonogramProps {
    program: { id: string; shortName: string; primaryColor?: string | null };
    size?: number;
}

export function SchoolMonogram({ program, size = sizes.touchTarget }: SchoolMonogramProps) {
    const { colors } = useAppTheme();
    const { fill, foreground } = getMonogramColors(program.id, program.primaryColor);
    const monogram = getMonogram(program.shortName);
    const fontSize = size * (monogram.length > 3 ? 0.35 : 0.43);
    // The translucent border separates a navy school colour from the header and from dark surfaces.
    const tileStyle = { width: size, height: size, borderRadius: size * 0.27, backgroundColor: fill, borderColor: colors.pressed };
    return (
        <View aria-hidden style={[styles.tile, tileStyle]}>
            <Text allowFontScaling={false} style={[styles.letters, { color: foreground, fontSize }]}>
                {monogram}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
    letters: { fontFamily: fontFamilies.display, includeFontPadding: false },
});
