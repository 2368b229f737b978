import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';
import { selectIsOnline } from '@/state/device/deviceSelectors';

interface SearchBannerProps {
    result: ProgramSearchResult;
}

/** Says why the listed programs may be out of date. Renders nothing for a fresh response. */
export function SearchBanner({ result }: SearchBannerProps) {
    const isOnline = useAppSelector(selectIsOnline);
    if (isOnline && !result.isCached && !result.hasFailed) {
        return null;
    }
    const cause = isOnline ? 'Can’t reach Leadoff.' : 'Offline.';
    const consequence =
        result.hasFailed && !result.isCurrent ? 'These are your last results, not this search.' : 'Showing saved results.';
    return <OfflineBanner message={`${cause} ${consequence}`} onRetry={isOnline ? result.refetch : undefined} />;
}
