import { useRouter } from 'expo-router';

import { Notice } from '@/components/common/Notice';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectHasWriteFailed, selectIsOnline } from '@/state/device/deviceSelectors';
import { selectPendingRecords, selectRejectedRecords } from '@/state/records/recordSelectors';
import { selectCorruptRecordCount, selectSyncFailure } from '@/state/sync/syncSelectors';

import { StorageNotice } from './StorageNotice';
import { describePendingChanges, SYNC_FAILURE_TEXT } from './syncText';

/** Shows the most serious storage or sync problem, or nothing. */
export function SyncBanner() {
    const router = useRouter();
    const { isRefreshing, refresh } = useSyncRefresh();
    const hasStorageProblem = useAppSelector((state) => selectHasWriteFailed(state) || selectCorruptRecordCount(state) > 0);
    const isOnline = useAppSelector(selectIsOnline);
    const failure = useAppSelector(selectSyncFailure);
    const pendingCount = useAppSelector((state) => selectPendingRecords(state).length);
    const rejectedCount = useAppSelector((state) => selectRejectedRecords(state).length);

    if (hasStorageProblem) {
        return <StorageNotice />;
    }
    if (!isOnline) {
        return <OfflineBanner message={`Offline. ${describePendingChanges(pendingCount)}`} />;
    }
    if (failure) {
        const status = isRefreshing ? 'Trying again…' : SYNC_FAILURE_TEXT[failure];
        return <OfflineBanner message={`${status} ${describePendingChanges(pendingCount)}`} onRetry={refresh} />;
    }
    if (rejectedCount > 0) {
        return (
            <Notice
                tone="warning"
                message={`${formatCount(rejectedCount, 'change needs', 'changes need')} a fix to sync.`}
                action={{ label: 'Review', onPress: () => router.push('/settings/sync') }}
            />
        );
    }
    return null;
}
