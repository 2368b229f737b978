import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { AppStack } from '@/components/app/AppStack';
import { useAppColorScheme } from '@/components/app/useAppColorScheme';
import { useLaunch } from '@/components/app/useLaunch';
import { UiProviders } from '@/components/common/UiProviders';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAccountId, selectSessionPhase } from '@/state/session/sessionSelectors';

export { AppErrorBoundary as ErrorBoundary } from '@/components/common/AppErrorBoundary';

export default function RootLayout() {
    const hasLaunched = useLaunch();
    const colorScheme = useAppColorScheme();
    const phase = useAppSelector(selectSessionPhase);
    const accountId = useAppSelector(selectAccountId);

    // Mounting the guards before the session is known would redirect a deep link.
    if (!hasLaunched) {
        return null;
    }
    return (
        <UiProviders colorScheme={colorScheme} accountId={accountId}>
            <StatusBar style="light" />
            <AppStack>
                <Stack.Screen name="index" />
                <Stack.Protected guard={phase === 'signedOut'}>
                    <Stack.Screen name="(auth)/sign-in" options={{ animation: 'fade' }} />
                </Stack.Protected>
                <Stack.Protected guard={phase === 'onboarding'}>
                    <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
                </Stack.Protected>
                <Stack.Protected guard={phase === 'ready'}>
                    <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
                </Stack.Protected>
            </AppStack>
        </UiProviders>
    );
}
