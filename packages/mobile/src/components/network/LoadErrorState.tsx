import { ErrorState } from '@/components/common/ErrorState';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOnline } from '@/state/device/deviceSelectors';

interface LoadErrorStateProps {
    /** Shown while the phone is online. */
    title: string;
    offlineMessage: string;
    onRetry: () => void;
}

/** For a request that failed with no stored response to show instead. */
export function LoadErrorState({ title, offlineMessage, onRetry }: LoadErrorStateProps) {
    const isOnline = useAppSelector(selectIsOnline);
    return isOnline ? (
        <ErrorState title={title} message="Leadoff isn’t answering. Try again in a moment." onRetry={onRetry} />
    ) : (
        <ErrorState isOffline title="You’re offline" message={offlineMessage} onRetry={onRetry} />
    );
}
