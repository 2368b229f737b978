import type { KeyValueStorage } from '@/services/types';

import { selectAccountId } from '../session/sessionSelectors';
import type { AppThunk } from '../types';

/**
 * Stores a copy of server data for the current account. The session queue keeps the write from landing after a wipe.
 * A failure is ignored, because the server still has the data.
 */
export function enqueueCacheWrite(write: (storage: KeyValueStorage, accountId: string) => Promise<void>): AppThunk {
    return (_dispatch, getState, { services, sessionQueue }) => {
        const accountId = selectAccountId(getState());
        void sessionQueue.enqueue(async () => {
            if (accountId !== null && accountId === selectAccountId(getState())) {
                await write(services.storage, accountId).catch(() => undefined);
            }
        });
    };
}
