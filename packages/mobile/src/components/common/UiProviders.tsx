import { useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';

import { OpenSheetContext } from '@/hooks/useOpenSheetRegistration';
import { themes, type ColorScheme } from '@/styles/theme';

import { ConfirmProvider } from './ConfirmProvider';
import { SnackbarProvider } from './SnackbarProvider';

interface UiProvidersProps {
    colorScheme: ColorScheme;
    accountId?: string | null;
    children: ReactNode;
}

/** The nesting sets the stacking order: screens, then sheets (in Portal.Host), the dialog and the snackbar. */
export function UiProviders({ colorScheme, accountId, children }: UiProvidersProps) {
    const theme = themes[colorScheme].content;
    const [openSheetCount, changeOpenSheetCount] = useReducer((count: number, delta: number) => count + delta, 0);
    const isSheetOpen = openSheetCount > 0;
    return (
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
            <KeyboardProvider>
                <PaperProvider theme={theme}>
                    <SnackbarProvider isSheetOpen={isSheetOpen}>
                        <ConfirmProvider accountId={accountId}>
                            <OpenSheetContext value={changeOpenSheetCount}>
                                <Portal.Host>
                                    <View
                                        accessibilityElementsHidden={isSheetOpen}
                                        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
                                        collapsable={false}
                                        style={styles.fill}
                                    >
                                        {children}
                                    </View>
                                </Portal.Host>
                            </OpenSheetContext>
                        </ConfirmProvider>
                    </SnackbarProvider>
                </PaperProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
