import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOnline } from '@/state/device/deviceSelectors';

interface StatsPlaceholderProps {
    isLoading: boolean;
    onRetry: () => void;
}

export function StatsPlaceholder({ isLoading, onRetry }: StatsPlaceholderProps) {
    const isOnline = useAppSelector(selectIsOnline);
    if (isLoading) {
        return <LoadingState label="Loading stats" />;
    }
    return isOnline ? (
        <ErrorState title="Can’t load stats" message="Leadoff isn’t answering. Try again in a moment." onRetry={onRetry} />
    ) : (
        <ErrorState
            isOffline
            title="You’re offline"
            message="Connect to load these stats. Ones you’ve opened before still work."
            onRetry={onRetry}
        />
    );
}
