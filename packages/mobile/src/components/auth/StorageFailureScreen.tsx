import { ErrorState } from '@/components/common/ErrorState';
import { useAppDispatch } from '@/hooks/useAppStore';
import { restoreSession } from '@/state/session/sessionLifecycle';

import { StatusScreen } from './StatusScreen';

export function StorageFailureScreen() {
    const dispatch = useAppDispatch();
    return (
        <StatusScreen>
            <ErrorState
                title="Couldn’t open your saved data"
                message="Nothing was erased. If this phone is low on storage, free up some space and try again."
                onRetry={() => dispatch(restoreSession())}
            />
        </StatusScreen>
    );
}
