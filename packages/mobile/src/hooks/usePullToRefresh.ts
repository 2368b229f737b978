import { useState } from 'react';

/** `isRefreshing` is true only while a `reload` that the player asked for runs, so a background refetch shows no spinner. */
export function usePullToRefresh(reload: () => Promise<unknown>): { isRefreshing: boolean; refresh: () => void } {
    const [isRefreshing, setIsRefreshing] = useState(false);

    const refresh = () => {
        setIsRefreshing(true);
        void reload().finally(() => setIsRefreshing(false));
    };

    return { isRefreshing, refresh };
}
