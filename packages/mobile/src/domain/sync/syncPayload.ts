import type { components } from '@/services/api.generated';

import { RECORD_TYPES } from '../records';
import type { RecordVersion } from './localRecords';

/** The part that a sync request and a sync response have in common. */
type SyncPayload = Pick<components['schemas']['SyncResponse'], 'changes' | 'deletions'>;

type PartialSyncPayload = Pick<components['schemas']['SyncRequest'], 'changes' | 'deletions'>;

export function groupVersions(versions: readonly RecordVersion[]): SyncPayload {
    const edits = versions.filter((version) => version.value !== null);
    const tombstones = versions.filter((version) => version.value === null);
    const changes = RECORD_TYPES.map((type) => [type, edits.filter((edit) => edit.type === type).map((edit) => edit.value)]);
    return {
        changes: Object.fromEntries(changes),
        deletions: tombstones.map(({ type, id, updatedAt }) => ({ type, id, updatedAt })),
    };
}

/** Ignores the record types that a later server release has added. */
export function listVersions({ changes = {}, deletions = [] }: PartialSyncPayload): RecordVersion[] {
    return RECORD_TYPES.flatMap((type) => [
        ...(changes[type] ?? []).map((value) => ({ type, id: value.id, updatedAt: value.updatedAt, value })),
        ...deletions.filter((deletion) => deletion.type === type).map((deletion) => ({ ...deletion, value: null })),
    ]);
}
