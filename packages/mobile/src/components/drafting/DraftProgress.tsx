import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

export function DraftProgress() {
    const { colors } = useAppTheme();
    return (
        <View accessible role="status" aria-live="polite" style={styles.container}>
            <ActivityIndicator aria-hidden size="large" color={colors.accentIcon} />
            <AppText variant="heading" align="center">
                Writing your draft
            </AppText>
            <AppText variant="caption" color="muted" align="center">
                Every number and link gets checked against your profile. This can take up to a minute.
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.sm, padding: spacing.xxl },
});
