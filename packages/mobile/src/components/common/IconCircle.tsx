import { StyleSheet, View } from 'react-native';

import { toneColors, type Tone } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = sizes.touchTarget }: IconCircleProps) {
    const { colors } = useAppTheme();
    const { fill, foreground } = toneColors[tone];
    return (
        <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
            <Icon name={icon} size={size / 2} color={foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
