import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { PROFILE_ID } from '@/domain/recordIds';
import { RECORD_TYPES, type Profile, type RecordsByType, type RecordType } from '@/domain/records';
import type { LocalRecord, RecordTable, RejectedFields } from '@/domain/sync/localRecords';

import type { RootState } from '../types';

function hasSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Enumerating thousands of keys is slow, so the selectors of one table share the result. */
const listRecords = weakMapMemoize(<Type extends RecordType>(table: RecordTable<Type>) => Object.values(table));

/** An acknowledgement replaces a table without changing its values. The selector then returns its previous array. */
function createTableSelector<Type extends RecordType, Item>(type: Type, listItems: (records: LocalRecord<Type>[]) => Item[]) {
    const listMemoizedItems = lruMemoize((table: RecordTable<Type>) => listItems(listRecords(table)), {
        resultEqualityCheck: hasSameItems,
    });
    return (state: RootState): Item[] => listMemoizedItems(state.records[type]);
}

function createValuesSelector<Type extends RecordType>(type: Type): (state: RootState) => RecordsByType[Type][] {
    return createTableSelector(type, (records) => records.map((record) => record.value).filter((value) => value !== null));
}

function createLocalRecordsSelector(isIncluded: (record: LocalRecord) => boolean): (state: RootState) => LocalRecord[] {
    const tableSelectors = RECORD_TYPES.map((type) => createTableSelector(type, (records) => records.filter(isIncluded)));
    return createSelector(tableSelectors, (...recordLists) => recordLists.flat());
}

export const selectPipelineEntries = createValuesSelector('pipelineEntries');
export const selectContactLogs = createValuesSelector('contactLogs');
export const selectOffers = createValuesSelector('offers');
export const selectTemplates = createValuesSelector('templates');
export const selectDrafts = createValuesSelector('drafts');
export const selectCustomStaffMembers = createValuesSelector('customStaffMembers');
export const selectAlertReads = createValuesSelector('alertReads');

export const selectPendingRecords = createLocalRecordsSelector((record) => record.isPending);
export const selectRejectedRecords = createLocalRecordsSelector((record) => record.rejection !== null);

export function selectRecordById<Type extends RecordType>(
    state: RootState,
    type: Type,
    id: string
): RecordsByType[Type] | undefined {
    const table: RecordTable<Type> = state.records[type];
    return table[id]?.value ?? undefined;
}

export function selectProfile(state: RootState): Profile | null {
    return selectRecordById(state, 'profiles', PROFILE_ID) ?? null;
}

/** Returns the postal code of the player's state, or an empty string. */
export function selectHomeState(state: RootState): string {
    return selectProfile(state)?.state ?? '';
}

/** Returns the server's reasons for refusing the record's current version, or null. */
export function selectRejection(state: RootState, type: RecordType, id: string): RejectedFields | null {
    return state.records[type][id]?.rejection ?? null;
}

/** Counts the changes that exist only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
    return selectPendingRecords(state).length + selectRejectedRecords(state).length;
}
