import { LoadingState } from '@/components/common/LoadingState';
import { LoadErrorState } from '@/components/network/LoadErrorState';

interface StatsPlaceholderProps {
    isLoading: boolean;
    onRetry: () => void;
}

export function StatsPlaceholder({ isLoading, onRetry }: StatsPlaceholderProps) {
    if (isLoading) {
        return <LoadingState label="Loading stats" />;
    }
    return (
        <LoadErrorState
            title="Can’t load stats"
            offlineMessage="Connect to load these stats. Ones you’ve opened before still work."
            onRetry={onRetry}
        />
    );
}
