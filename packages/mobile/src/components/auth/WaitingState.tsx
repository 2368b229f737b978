import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

interface WaitingStateProps {
    title: string;
    message: string;
}

export function WaitingState({ title, message }: WaitingStateProps) {
    const { colors } = useAppTheme();
    return (
        <EmptyState title={title} message={message}>
            <ActivityIndicator aria-label={title} size="large" color={colors.primary} style={styles.indicator} />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    indicator: { marginTop: spacing.lg },
});
