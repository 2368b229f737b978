import { Notice } from '@/components/common/Notice';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectHasWriteFailed } from '@/state/device/deviceSelectors';
import { selectCorruptRecordCount } from '@/state/sync/syncSelectors';
import { corruptionDismissed } from '@/state/sync/syncSlice';
import { requestSync } from '@/state/sync/syncThunks';

/** Renders nothing while the phone's storage works. */
export function StorageNotice() {
    const dispatch = useAppDispatch();
    const hasWriteFailed = useAppSelector(selectHasWriteFailed);
    const corruptRecordCount = useAppSelector(selectCorruptRecordCount);

    if (hasWriteFailed) {
        return (
            <Notice
                tone="error"
                title="Couldn’t save to this phone"
                message="Its storage may be full. Free up some space, and don’t close Leadoff until your changes have synced."
                action={{ label: 'Retry', onPress: () => void dispatch(requestSync()) }}
            />
        );
    }
    if (corruptRecordCount > 0) {
        return (
            <Notice
                tone="warning"
                title={`${formatCount(corruptRecordCount, 'saved item')} couldn’t be read`}
                message="Whatever had synced comes back from your account. Check your latest changes."
                action={{ label: 'Dismiss', onPress: () => dispatch(corruptionDismissed()) }}
            />
        );
    }
    return null;
}
