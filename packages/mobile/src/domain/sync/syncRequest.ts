import type { components } from '@/services/api.generated';

import type { LocalRecord } from './localRecords';
import { groupVersions } from './syncPayload';

export type SyncRequest = components['schemas']['SyncRequest'];

/** The phone's position in the account's change history. */
export interface SyncCheckpoint {
    cursor: number;
    epoch: components['schemas']['SyncResponse']['epoch'] | null;
    /** When the latest complete pull ended, or null before the first. */
    lastSyncedAt: number | null;
}

export const INITIAL_CHECKPOINT: SyncCheckpoint = { cursor: 0, epoch: null, lastSyncedAt: null };

const MAX_BATCH_RECORD_COUNT = 500;
// Far below the server's 2 MB body limit, so that a weak connection uploads a batch within the request timeout.
const MAX_BATCH_BYTE_COUNT = 256 * 1024;

function countBytes(record: LocalRecord): number {
    return new TextEncoder().encode(JSON.stringify(record)).length;
}

function isEntryDeletion(record: LocalRecord): boolean {
    return record.type === 'pipelineEntries' && record.value === null;
}

/** Returns the `pendingRecords` that go into the next request: at least one, unless there is none. */
export function takeNextBatch(pendingRecords: readonly LocalRecord[]): LocalRecord[] {
    // A device that pulled an entry's deletion before those of its logs and offers would add the school again.
    const orderedRecords = [
        ...pendingRecords.filter((record) => !isEntryDeletion(record)),
        ...pendingRecords.filter(isEntryDeletion),
    ];
    const batch: LocalRecord[] = [];
    let byteCount = 0;
    for (const record of orderedRecords.slice(0, MAX_BATCH_RECORD_COUNT)) {
        byteCount += countBytes(record);
        if (byteCount > MAX_BATCH_BYTE_COUNT && batch.length > 0) {
            break;
        }
        batch.push(record);
    }
    return batch;
}

export function buildSyncRequest({ cursor, epoch }: SyncCheckpoint, batch: readonly LocalRecord[]): SyncRequest {
    return { cursor, epoch: epoch ?? undefined, ...groupVersions(batch) };
}
