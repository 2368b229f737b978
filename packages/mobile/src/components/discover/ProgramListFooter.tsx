import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

interface ProgramListFooterProps {
    result: ProgramSearchResult;
}

export function ProgramListFooter({ result }: ProgramListFooterProps) {
    const { colors } = useAppTheme();
    if (!result.hasNextPage) {
        return null;
    }
    return (
        <View style={styles.footer}>
            {result.hasFailed ? (
                <OfflineBanner message="Can’t load more programs." onRetry={result.fetchNextPage} />
            ) : (
                <ActivityIndicator aria-label="Loading more programs" color={colors.muted} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { paddingTop: spacing.lg },
});
