import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface TabSceneProps {
    children: ReactNode;
}

/** Sets the bottom inset of a tab's screen to 0, because the tab bar already covers that area. */
export function TabScene({ children }: TabSceneProps) {
    const insets = useSafeAreaInsets();
    const sceneInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
    return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}
