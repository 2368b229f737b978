import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

interface StatusScreenProps {
    children: ReactNode;
}

/** The frame of the screens that stand between sign-in and the tabs. */
export function StatusScreen({ children }: StatusScreenProps) {
    return <Screen header={<ScreenHeader title="Leadoff" />}>{children}</Screen>;
}
