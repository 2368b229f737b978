import { ErrorState } from '@/components/common/ErrorState';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOnline } from '@/state/device/deviceSelectors';

interface DirectoryErrorStateProps {
    onRetry: () => void;
}

export function DirectoryErrorState({ onRetry }: DirectoryErrorStateProps) {
    const isOnline = useAppSelector(selectIsOnline);
    return isOnline ? (
        <ErrorState title="Can't load programs" message="Leadoff isn't answering. Try again in a moment." onRetry={onRetry} />
    ) : (
        <ErrorState
            isOffline
            title="You're offline"
            message="Connect to search programs. Your pipeline still works."
            onRetry={onRetry}
        />
    );
}
