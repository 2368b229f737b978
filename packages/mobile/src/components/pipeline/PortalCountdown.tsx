import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { getPortalCountdown, getPortalTimeline } from '@/domain/pipeline/portalCountdown';
import type { Profile } from '@/domain/records';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { radius, spacing } from '@/styles/tokens';

interface PortalCountdownProps {
    profile: Profile;
}

export function PortalCountdown({ profile }: PortalCountdownProps) {
    const router = useRouter();
    const today = useAppSelector(selectToday);
    const { dayCount, title, detail } = getPortalCountdown(profile, today);
    const { labels, progress } = getPortalTimeline(profile, today);
    const figure = dayCount === 0 ? 'Today' : dayCount;

    return (
        <View style={styles.container}>
            <Touchable
                aria-label={`${figure ?? ''} ${title}. ${detail}`.trim()}
                accessibilityHint="Opens your portal dates"
                style={styles.countdown}
                onPress={() => router.push('/profile/portal')}
            >
                {figure === null ? (
                    <IconCircle icon="calendar-clock-outline" />
                ) : (
                    <AppText variant={dayCount === 0 ? 'largeTitle' : 'hero'} color="accent">
                        {figure}
                    </AppText>
                )}
                <View style={styles.text}>
                    <AppText variant="heading">{title}</AppText>
                    <AppText variant="caption" color="muted">
                        {detail}
                    </AppText>
                </View>
                {figure === null && <Icon name="chevron-right" color="muted" />}
            </Touchable>
            {progress !== null && <ProgressBar label="Portal timeline" progress={progress} />}
            {labels.length > 0 && (
                <Row justify="space-between" align="flex-start">
                    {labels.map((label) => (
                        <AppText key={label} variant="small" color="muted" style={styles.milestone}>
                            {label}
                        </AppText>
                    ))}
                </Row>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.sm },
    countdown: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radius.badge },
    text: { flex: 1 },
    milestone: { flexShrink: 1, marginTop: 2 },
});
