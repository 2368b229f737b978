import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { toneColors, type Tone } from '@/styles/palettes';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { TextLink } from './TextLink';

const TONE_ICONS: Record<Tone, IconName> = {
    neutral: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
};

interface NoticeProps {
    tone?: Tone;
    icon?: IconName;
    title?: string;
    message?: string;
    action?: { label: string; onPress: () => void };
    /** Shown under the text, at full width. */
    children?: ReactNode;
}

export function Notice({ tone = 'neutral', icon = TONE_ICONS[tone], title, message, action, children }: NoticeProps) {
    const { colors } = useAppTheme();
    const { fill, foreground } = toneColors[tone];
    useAnnouncement(tone === 'error' ? (message ?? title) : undefined);
    return (
        <View
            role={tone === 'error' ? 'alert' : undefined}

            style={[styles.notice, { backgroundColor: colors[fill] }]}
        >
            <Row align={title && message ? 'flex-start' : 'center'}>
                <Icon name={icon} color={foreground} />
                <View style={styles.text}>
                    {Boolean(title) && (
                        <AppText variant="bodyStrong" color={foreground}>
                            {title}
                        </AppText>
                    )}
                    {Boolean(message) && (
                        <AppText variant="caption" color={foreground}>
                            {message}
                        </AppText>
                    )}
                </View>
                {action && <TextLink color={tone === 'neutral' ? 'link' : foreground} {...action} />}
            </Row>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: spacing.sm, paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md, borderRadius: radius.card },
    text: { flex: 1, gap: 2 },
});
