import { createSelector } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';

import type { IconName } from '@/components/common/Icon';
import { SYNC_FAILURE_TEXT } from '@/components/sync/syncText';
import { formatRelativeDay, toCalendarDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { selectIsOnline, selectToday } from '@/state/device/deviceSelectors';
import { selectPendingRecords, selectRejectedRecords } from '@/state/records/recordSelectors';
import { selectLastSyncedAt, selectSyncFailure } from '@/state/sync/syncSelectors';
import type { Tone } from '@/styles/palettes';

interface SyncStatus {
    icon: IconName;
    tone: Tone;
    title: string;
    explanation: string;
}

export const selectSyncStatus = createSelector(
    [selectIsOnline, selectSyncFailure, selectPendingRecords, selectRejectedRecords],
    (isOnline, failure, pendingRecords, rejectedRecords): SyncStatus => {
        const pendingTitle = pendingRecords.length > 0 ? `${formatCount(pendingRecords.length, 'change')} waiting` : null;
        if (!isOnline) {
            const explanation = 'Changes are saved on this phone and will sync when you’re back online.';
            return { icon: 'cloud-off-outline', tone: 'neutral', title: pendingTitle ?? 'Offline', explanation };
        }
        if (failure) {
            const explanation = `${SYNC_FAILURE_TEXT[failure]} Nothing is lost, and this phone keeps trying.`;
            return { icon: 'cloud-alert-outline', tone: 'warning', title: pendingTitle ?? 'Can’t sync right now', explanation };
        }
        if (pendingTitle) {
            return {
                icon: 'cloud-upload-outline',
                tone: 'neutral',
                title: pendingTitle,
                explanation: 'Sending to your account now.',
            };
        }
        if (rejectedRecords.length > 0) {
            const title = `${formatCount(rejectedRecords.length, 'change needs', 'changes need')} a fix`;
            return { icon: 'alert-circle-outline', tone: 'error', title, explanation: 'Everything else is saved to your account.' };
        }
        const explanation = 'Everything is saved to your account. Sign in on any phone and it will be there.';
        return { icon: 'cloud-check-outline', tone: 'success', title: 'Up to date', explanation };
    }
);

export const selectLastSyncedText = createSelector([selectLastSyncedAt, selectToday], (lastSyncedAt, today) =>
    lastSyncedAt === null
        ? 'Not synced on this phone yet'
        : `Last synced ${formatRelativeDay(toCalendarDate(lastSyncedAt), today)} at ${format(lastSyncedAt, 'h:mm a')}`
);
