import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { useSignOutFlow } from '@/components/settings/useSignOutFlow';
import { SYNC_FAILURE_TEXT } from '@/components/sync/syncText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectIsOnline } from '@/state/device/deviceSelectors';
import { selectSyncFailure } from '@/state/sync/syncSelectors';

import { StatusScreen } from './StatusScreen';
import { WaitingState } from './WaitingState';

export function FirstSyncScreen() {
    const { isSending, startSignOut } = useSignOutFlow();
    const failure = useAppSelector((state) => (selectIsOnline(state) ? selectSyncFailure(state) : 'unreachable'));
    const { isRefreshing, refresh } = useSyncRefresh();

    return (
        <StatusScreen>
            {failure && !isRefreshing ? (
                <ErrorState
                    title="Couldn’t load your account"
                    message={`${SYNC_FAILURE_TEXT[failure]} Once your account has loaded, the app works offline.`}
                    isOffline={failure === 'unreachable'}
                    onRetry={refresh}
                >
                    <Button label="Sign out" variant="text" isLoading={isSending} onPress={startSignOut} />
                </ErrorState>
            ) : (
                <WaitingState title="Loading your account" message="Checking for schools, offers and messages you’ve saved." />
            )}
        </StatusScreen>
    );
}
