import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LoadErrorState } from '@/components/network/LoadErrorState';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectReadAlerts, selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { markAlertsRead } from '@/state/alerts/alertThunks';
import { useListAlertsQuery } from '@/state/alerts/api/alertsApi';
import { selectIsOnline } from '@/state/device/deviceSelectors';
import { selectCanRequestPermission } from '@/state/notifications/notificationSelectors';
import { enableNotifications } from '@/state/notifications/permissionThunks';
import { selectPipelineEntries } from '@/state/records/recordSelectors';

import { AlertList } from './AlertList';

function NoAlertsState({ hasSchools }: { hasSchools: boolean }) {
    const router = useRouter();
    return hasSchools ? (
        <EmptyState title="No coach changes" message="When a coach joins or leaves one of your schools, you’ll see it here." />
    ) : (
        <EmptyState
            title="No schools to watch yet"
            message="Add schools to your pipeline to hear when their coaches change."
            action={{ label: 'Find programs', icon: 'magnify', onPress: () => router.dismissTo('/discover') }}
        />
    );
}

export function AlertsScreen() {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const { data, isError, isFetching, refetch } = useListAlertsQuery();
    const unreadAlerts = useAppSelector(selectUnreadAlerts);
    const readAlerts = useAppSelector(selectReadAlerts);
    const isOnline = useAppSelector(selectIsOnline);
    const hasSchools = useAppSelector((state) => selectPipelineEntries(state).length > 0);
    const canRequestPermission = useAppSelector(selectCanRequestPermission);
    const { isRefreshing, refresh } = usePullToRefresh(refetch);

    const handleMarkAllRead = () => showUndo('All alerts marked as read', dispatch(markAlertsRead(unreadAlerts)));

    const markAllButton = <IconButton icon="check-all" label="Mark all as read" onPress={handleMarkAllRead} />;
    const header = <ScreenHeader title="Alerts" navigation="back" actions={unreadAlerts.length > 0 && markAllButton} />;

    if (!data) {
        return (
            <Screen header={header}>
                {isError && !isFetching ? (
                    <LoadErrorState
                        title="Can’t load alerts"
                        offlineMessage="Connect to see coach changes at your schools."
                        onRetry={refetch}
                    />
                ) : (
                    <LoadingState label="Loading alerts" rowCount={4} />
                )}
            </Screen>
        );
    }

    return (
        <Screen header={header} isRefreshing={isRefreshing} onRefresh={refresh}>
            {!isOnline && <OfflineBanner message="Offline. Showing the alerts saved on this phone." />}
            {isOnline && (data.isCached || isError) && <OfflineBanner message="Can’t check for new alerts." onRetry={refetch} />}
            {hasSchools && canRequestPermission && (
                <Notice
                    icon="bell-ring-outline"
                    message="Get alerts as notifications."
                    action={{ label: 'Turn on', onPress: () => dispatch(enableNotifications()) }}
                />
            )}
            <AlertList title="New" alerts={unreadAlerts} isUnread />
            <AlertList title="Earlier" alerts={readAlerts} isUnread={false} />
            {unreadAlerts.length + readAlerts.length === 0 && <NoAlertsState hasSchools={hasSchools} />}
        </Screen>
    );
}
