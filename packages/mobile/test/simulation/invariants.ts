import { isDeepStrictEqual } from 'node:util';

import { getPipelineEntryId } from '@/domain/recordIds';
import { getRecordKey, type LocalRecord, type RecordVersion } from '@/domain/sync/localRecords';

import type { PlayerWrite } from './simulatedDevice';

type ServerRows = ReadonlyMap<string, RecordVersion>;

function isSameVersion(first: RecordVersion, second: RecordVersion | undefined): boolean {
    return first.updatedAt === second?.updatedAt && isDeepStrictEqual(first.value, second.value);
}

function isBlankEntry({ value }: RecordVersion): boolean {
    return value !== null && 'stage' in value && value.notes === '';
}

/** A phone has exactly the server's records and tombstones, and nothing left to send. */
export function findDivergences(records: readonly LocalRecord[], serverRows: ServerRows): string[] {
    const localKeys = new Set(records.map(getRecordKey));
    const differingRecords = records.filter(
        (record) => record.isPending || !isSameVersion(record, serverRows.get(getRecordKey(record)))
    );
    return [
        ...differingRecords.map((record) => `${getRecordKey(record)} is pending or differs from the server`),
        ...[...serverRows.keys()].filter((key) => !localKeys.has(key)).map((key) => `${key} is missing on a phone`),
    ];
}

/** A saved write outranks the version that it replaced, and loses only to a write that is not earlier. */
export function findLostWrites(writes: readonly PlayerWrite[], serverRows: ServerRows): string[] {
    return writes
        .filter(({ record, replacedUpdatedAt, isSaved }) => {
            const finalUpdatedAt = serverRows.get(getRecordKey(record))?.updatedAt ?? 0;
            return isSaved && (record.updatedAt <= replacedUpdatedAt || record.updatedAt > finalUpdatedAt);
        })
        .map(({ record }) => `${getRecordKey(record)} lost its write with updatedAt ${record.updatedAt}`);
}

/** Apart from blank entries, every final version is one that a player wrote. */
export function findUnwrittenVersions(writes: readonly PlayerWrite[], serverRows: ServerRows): string[] {
    return [...serverRows]
        .filter(
            ([key, row]) =>
                !isBlankEntry(row) && !writes.some(({ record }) => getRecordKey(record) === key && isSameVersion(record, row))
        )
        .map(([key]) => `${key} has content that no player wrote`);
}

/** Every log and offer has a pipeline entry. */
export function findOrphanedRecords(serverRows: ServerRows): string[] {
    const hasEntry = ({ value }: RecordVersion) =>
        value === null ||
        !('programId' in value) ||
        Boolean(serverRows.get(`pipelineEntries/${getPipelineEntryId(value.programId ?? '')}`)?.value);
    return [...serverRows]
        .filter(([, row]) => (row.type === 'contactLogs' || row.type === 'offers') && !hasEntry(row))
        .map(([key]) => `${key} has no pipeline entry`);
}
