import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOnline } from '@/state/device/deviceSelectors';

interface SavedStatsBannerProps {
    isCached: boolean;
    onRetry: () => void;
}

export function SavedStatsBanner({ isCached, onRetry }: SavedStatsBannerProps) {
    const isOnline = useAppSelector(selectIsOnline);
    if (!isOnline) {
        return <OfflineBanner message="Offline. Showing saved stats." />;
    }
    return isCached ? <OfflineBanner message="Can’t reach Leadoff. Showing saved stats." onRetry={onRetry} /> : null;
}
