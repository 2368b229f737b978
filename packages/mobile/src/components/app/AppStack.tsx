import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppTheme } from '@/styles/theme';

interface AppStackProps {
    children?: ReactNode;
}

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: AppStackProps) {
    const { colors } = useAppTheme();
    return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>{children}</Stack>;
}
