import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

const MAX_SHOWN_COUNT = 9;

export function AlertBell() {
    const router = useRouter();
    const { colors } = useAppTheme();
    const unreadCount = useAppSelector((state) => selectUnreadAlerts(state).length);

    return (
        <View>
            <IconButton
                icon="bell-outline"
                label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
                onPress={() => router.navigate('/alerts')}
            />
            {unreadCount > 0 && (
                <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.header }]}>
                    <AppText variant="smallStrong" color="onAccent" allowFontScaling={false}>
                        {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: 1,
        left: 23,
        minWidth: 20,
        alignItems: 'center',
        paddingHorizontal: 3,
        borderWidth: 2,
        borderRadius: radius.pill,
        pointerEvents: 'none',
    },
});
