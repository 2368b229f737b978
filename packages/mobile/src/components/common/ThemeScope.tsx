import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { themes, useAppTheme } from '@/styles/theme';

interface ThemeScopeProps {
    /** `header` recolours every descendant for a navy background; `content` restores the normal colours. */
    scope: 'header' | 'content';
    children: ReactNode;
}

export function ThemeScope({ scope, children }: ThemeScopeProps) {
    const { colorScheme } = useAppTheme();
    return <ThemeProvider theme={themes[colorScheme][scope]}>{children}</ThemeProvider>;
}
