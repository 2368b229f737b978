import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StorageNotice } from '@/components/sync/StorageNotice';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectPendingRecords, selectRejectedRecords } from '@/state/records/recordSelectors';
import { spacing } from '@/styles/tokens';

import { RecordCounts } from './RecordCounts';
import { selectLastSyncedText, selectSyncStatus } from './syncStatus';
import { UnsyncedRecordList } from './UnsyncedRecordList';

export function SyncScreen() {
    const { icon, tone, title, explanation } = useAppSelector(selectSyncStatus);
    const lastSyncedText = useAppSelector(selectLastSyncedText);
    const rejectedRecords = useAppSelector(selectRejectedRecords);
    const pendingRecords = useAppSelector(selectPendingRecords);
    const { isRefreshing, refresh } = useSyncRefresh();

    return (
        <Screen
            header={<ScreenHeader title="Sync" navigation="back" />}
            footer={<Button label="Sync now" icon="sync" isLoading={isRefreshing} onPress={refresh} />}
        >
            <StorageNotice />
            <Card>
                <View role="status" aria-live="polite" style={styles.status}>
                    <IconCircle icon={icon} tone={tone} size={64} />
                    <AppText role="heading" variant="title" align="center">
                        {title}
                    </AppText>
                    <AppText color="muted" align="center">
                        {explanation}
                    </AppText>
                    <AppText variant="captionStrong" color="muted" align="center">
                        {lastSyncedText}
                    </AppText>
                </View>
            </Card>
            <UnsyncedRecordList title="Needs a fix" records={rejectedRecords} />
            <UnsyncedRecordList title="Waiting to sync" records={pendingRecords} />
            <RecordCounts />
        </Screen>
    );
}

const styles = StyleSheet.create({
    status: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
