import { LoadErrorState } from '@/components/network/LoadErrorState';

interface DirectoryErrorStateProps {
    onRetry: () => void;
}

export function DirectoryErrorState({ onRetry }: DirectoryErrorStateProps) {
    return (
        <LoadErrorState
            title="Can’t load programs"
            offlineMessage="Connect to search programs. Your pipeline still works."
            onRetry={onRetry}
        />
    );
}
