import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { centeredContent, radius, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

export const TABS = [
    { name: 'discover', label: 'Discover', icon: 'magnify' },
    { name: 'pipeline', label: 'Pipeline', icon: 'baseball-diamond-outline' },
    { name: 'offers', label: 'Offers', icon: 'file-sign' },
    { name: 'outreach', label: 'Outreach', icon: 'email-outline' },
    { name: 'profile', label: 'Profile', icon: 'account-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const { colors } = useAppTheme();

    const handlePress = (name: string) => {
        const target = state.routes.find((route) => route.name === name)?.key;
        const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        if (!event.defaultPrevented) {
            navigation.navigate(name);
        }
    };

    return (
        <View
            style={[
                styles.bar,
                {
                    backgroundColor: colors.surface,
                    borderColor: colors.divider,
                    paddingBottom: Math.max(insets.bottom, spacing.sm),
                },
            ]}
        >
            <View role="tablist" style={styles.tabs}>
                {TABS.map(({ name, label, icon }) => {
                    const isSelected = state.routes[state.index]?.name === name;
                    return (
                        <Pressable
                            key={name}
                            role="tab"
                            aria-label={label}
                            aria-selected={isSelected}
                            onPress={() => handlePress(name)}
                            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
                        >
                            <View collapsable={false} style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]}>
                                <Icon name={icon} color={isSelected ? 'onAccent' : 'muted'} />
                            </View>
                            <AppText
                                variant={isSelected ? 'controlStrong' : 'control'}
                                color={isSelected ? 'text' : 'muted'}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.25}
                                style={styles.label}
                            >
                                {label}
                            </AppText>
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    tabs: { ...centeredContent, flexDirection: 'row', paddingHorizontal: spacing.xs },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
    pressed: { opacity: 0.6 },
    indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    label: { fontSize: 11, lineHeight: 15 },
});
