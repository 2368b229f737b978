import { useCallback, useState } from 'react';

import { requestSync } from '@/state/sync/syncThunks';

import { useAppDispatch } from './useAppStore';

/** A sync that the player asks for. `isRefreshing` stays false during background syncs. */
export function useSyncRefresh(): { isRefreshing: boolean; refresh: () => void } {
    const dispatch = useAppDispatch();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const refresh = useCallback(() => {
        setIsRefreshing(true);
        void dispatch(requestSync()).finally(() => setIsRefreshing(false));
    }, [dispatch]);

    return { isRefreshing, refresh };
}
