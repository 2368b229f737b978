import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextLink } from './TextLink';

interface OfflineBannerProps {
    message: string;
    onRetry?: () => void;
}

export function OfflineBanner({ message, onRetry }: OfflineBannerProps) {
    const { colors } = useAppTheme();
    return (
        <Row role="status" aria-live="polite" style={[styles.banner, { backgroundColor: colors.tonal }]}>
            <Icon name="cloud-off-outline" size={16} color="muted" />
            <AppText variant="caption" color="muted" style={styles.message}>
                {message}
            </AppText>
            {onRetry && <TextLink label="Retry" onPress={onRetry} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radius.input },
    message: { flex: 1 },
});
