import type { components } from '@/services/api.generated';

import { RECORD_TYPES } from '../records';
import { getRecordKey, type LocalRecord, type RecordTables } from './localRecords';
import { listVersions } from './syncPayload';

export type SyncResponse = components['schemas']['SyncResponse'];

function hasSameValue({ value: first }: LocalRecord, { value: second }: LocalRecord): boolean {
    const fieldNames = Object.keys({ ...first, ...second });
    return JSON.stringify(first, fieldNames) === JSON.stringify(second, fieldNames);
}

function resolveConflict(localRecord: LocalRecord | undefined, serverRecord: LocalRecord): LocalRecord {
    if (!localRecord || localRecord.updatedAt < serverRecord.updatedAt) {
        return serverRecord;
    }
    if (localRecord.updatedAt > serverRecord.updatedAt) {
        return localRecord;
    }
    if (!hasSameValue(localRecord, serverRecord)) {
        return serverRecord;
    }
    // An equal value keeps its identity, so the echo of an edit renders nothing again.
    return localRecord.isPending || localRecord.rejection ? { ...serverRecord, value: localRecord.value } : localRecord;
}

/** Returns the records of `response` that change `tables`. The later `updatedAt` wins, and the server wins a tie. */
export function mergeServerRecords(tables: RecordTables, response: SyncResponse): LocalRecord[] {
    return listVersions(response)
        .map((version) => resolveConflict(tables[version.type][version.id], { ...version, isPending: false, rejection: null }))
        .filter((winner) => winner !== tables[winner.type][winner.id]);
}

/** Marks each of `sentRecords` as accepted or rejected. A record that was edited during the request stays pending. */
export function acknowledgeRecords(
    tables: RecordTables,
    sentRecords: readonly LocalRecord[],
    response: SyncResponse
): LocalRecord[] {
    const rejections = new Map(response.rejections.map((rejection) => [getRecordKey(rejection), rejection.fields]));
    return sentRecords
        .filter((record) => tables[record.type][record.id]?.updatedAt === record.updatedAt)
        .map((record) => ({ ...record, isPending: false, rejection: rejections.get(getRecordKey(record)) ?? null }));
}

/** Returns every accepted record and tombstone as pending, for a server that may have lost them. */
export function requeueRecords(tables: RecordTables): LocalRecord[] {
    return RECORD_TYPES.flatMap((type): LocalRecord[] => Object.values(tables[type]))
        .filter((record) => !record.isPending && !record.rejection)
        .map((record) => ({ ...record, isPending: true }));
}
