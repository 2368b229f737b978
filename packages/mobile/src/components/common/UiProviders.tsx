import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';

import { themes, type ColorScheme } from '@/styles/theme';

import { ConfirmProvider } from './ConfirmProvider';
import { SnackbarProvider } from './SnackbarProvider';

interface UiProvidersProps {
    colorScheme: ColorScheme;
    children: ReactNode;
}

/** The nesting sets the stacking order: screens, then sheets (in Portal.Host), the dialog and the snackbar. */
export function UiProviders({ colorScheme, children }: UiProvidersProps) {
    const theme = themes[colorScheme].content;
    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <KeyboardProvider>
                <PaperProvider theme={theme}>
                    <SnackbarProvider>
                        <ConfirmProvider>
                            <Portal.Host>{children}</Portal.Host>
                        </ConfirmProvider>
                    </SnackbarProvider>
                </PaperProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
