import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';

interface FootnoteProps {
    children: ReactNode;
}

export function Footnote({ children }: FootnoteProps) {
    return (
        <AppText variant="caption" color="muted">
            {children}
        </AppText>
    );
}
