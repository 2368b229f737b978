import { StyleSheet, View } from 'react-native';

import { toneColors, type Tone } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
    const { colors } = useAppTheme();
    const { fill, foreground } = toneColors[tone];
    return (
        <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
            {icon && <Icon name={icon} size={14} color={foreground} />}
            <AppText variant="smallStrong" color={foreground} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radius.badge,
    },
    label: { flexShrink: 1 },
});
