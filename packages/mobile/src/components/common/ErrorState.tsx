import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    title?: string;
    /** The cause, in the player's words. */
    message: string;
    isOffline?: boolean;
    onRetry: () => void;
    children?: ReactNode;
}

export function ErrorState({ title = 'Something went wrong', message, isOffline, onRetry, children }: ErrorStateProps) {
    return (
        <EmptyState
            title={title}
            message={message}
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            iconTone={isOffline ? 'neutral' : 'error'}
            action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
        >
            {children}
        </EmptyState>
    );
}
