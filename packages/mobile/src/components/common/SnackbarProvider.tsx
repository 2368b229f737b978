import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarContext, SnackbarVisibilityContext, type SnackbarAction } from '@/hooks/useSnackbar';
import { centeredContent, radius, spacing } from '@/styles/tokens';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

/** The height of the tab bar, or of a footer with one button. */
const BOTTOM_BAR_CLEARANCE = 72;

interface SnackbarProviderProps {
    isSheetOpen: boolean;
    children: ReactNode;
}

export function SnackbarProvider({ isSheetOpen, children }: SnackbarProviderProps) {
    const [content, setContent] = useState<{ id: number; message: string; action?: SnackbarAction }>({ id: 0, message: '' });
    // Dismissal is by id, so that it does not hide a message that the previous message's action shows.
    const [dismissedId, setDismissedId] = useState(0);
    const isVisible = content.id > dismissedId;

    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    // At the bottom, the snackbar would be behind the keyboard or on top of a sheet's buttons.
    const isAtTop = isKeyboardVisible || isSheetOpen;

    const showSnackbar = useCallback((message: string, action?: SnackbarAction) => {
        setContent((previous) => ({ id: previous.id + 1, message, action }));
        // The Snackbar is a live region, which only Android announces.
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, []);

    return (
        <SnackbarContext value={showSnackbar}>
            <SnackbarVisibilityContext value={isVisible}>{children}</SnackbarVisibilityContext>
            <Snackbar
                key={content.id}
                visible={isVisible}
                action={content.action}
                duration={content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
                onDismiss={() => setDismissedId(content.id)}
                wrapperStyle={[styles.wrapper, isAtTop && { top: insets.top }]}
                style={styles.snackbar}
            >
                {content.message}
            </Snackbar>
        </SnackbarContext>
    );
}

const styles = StyleSheet.create({
    wrapper: { bottom: BOTTOM_BAR_CLEARANCE, paddingHorizontal: spacing.lg },
    snackbar: { ...centeredContent, marginHorizontal: 0, borderRadius: radius.button },
});
