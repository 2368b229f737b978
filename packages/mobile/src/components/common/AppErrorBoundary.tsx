import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { themes } from '@/styles/theme';

import { ErrorState } from './ErrorState';

/** Replaces the root layout after a render error, so it cannot depend on the providers in that layout. */
export function AppErrorBoundary({ retry }: ErrorBoundaryProps) {
    const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'].content;
    return (
        <ThemeProvider theme={theme}>
            <StatusBar style="auto" />
            <View style={[styles.screen, { backgroundColor: theme.colors.background }]}>
                <ErrorState message="Leadoff couldn’t show this screen. Everything you saved is still here." onRetry={retry} />
            </View>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
