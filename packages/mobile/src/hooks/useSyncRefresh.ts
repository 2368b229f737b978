import { requestSync } from '@/state/sync/syncThunks';

import { useAppDispatch } from './useAppStore';
import { usePullToRefresh } from './usePullToRefresh';

/** A sync that the player asks for. */
export function useSyncRefresh() {
    const dispatch = useAppDispatch();
    return usePullToRefresh(() => dispatch(requestSync()));
}
