import type { components } from '@/services/api.generated';

import type { RecordChange, RecordsByType, RecordType } from '../records';

/** The server's messages, by field name. */
export type RejectedFields = components['schemas']['Rejection']['fields'];

export interface RecordVersion<Type extends RecordType = RecordType> {
    type: Type;
    id: string;
    updatedAt: number;
    /** Null in a tombstone. */
    value: RecordsByType[Type] | null;
}

/** The phone's copy of one record. The pending ones are the sync queue. */
export interface LocalRecord<Type extends RecordType = RecordType> extends RecordVersion<Type> {
    isPending: boolean;
    rejection: RejectedFields | null;
}

export type RecordTable<Type extends RecordType = RecordType> = Record<string, LocalRecord<Type>>;

export type RecordTables = { [Type in RecordType]: RecordTable<Type> };

export function getRecordKey({ type, id }: { type: string; id: string }): string {
    return `${type}/${id}`;
}

/** Returns the records of `table` that are not deleted, in no defined order. */
export function listValues<Type extends RecordType>(table: RecordTable<Type>): RecordsByType[Type][] {
    return Object.values(table)
        .map((record) => record.value)
        .filter((value) => value !== null);
}

export function createPendingRecord({ type, id, fields }: RecordChange, updatedAt: number): LocalRecord {
    return { type, id, updatedAt, value: fields && { ...fields, id, updatedAt }, isPending: true, rejection: null };
}
