import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSnackbarVisible } from '@/hooks/useSnackbar';
import { centeredContent, radius, shadows, spacing } from '@/styles/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';

const SNACKBAR_CLEARANCE = 80;

interface FloatingButtonProps {
    label: string;
    icon: IconName;
    onPress: () => void;
    position?: 'end' | 'center';
    isDisabled?: boolean;
}

/** Goes in the `floatingButton` slot of Screen. */
export function FloatingButton({ position = 'end', ...buttonProps }: FloatingButtonProps) {
    const insets = useSafeAreaInsets();
    const isSnackbarVisible = useIsSnackbarVisible();
    const bottom = insets.bottom + spacing.lg + (isSnackbarVisible ? SNACKBAR_CLEARANCE : 0);
    return (
        <View style={[styles.container, { bottom }]}>
            <View style={styles.column}>
                <Button variant="accent" style={[shadows.floating, styles[position]]} {...buttonProps} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
    column: { ...centeredContent, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
    end: { alignSelf: 'flex-end', minHeight: 56, borderRadius: radius.card },
    center: { alignSelf: 'center', paddingHorizontal: 40, borderRadius: radius.pill },
});
