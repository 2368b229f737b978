import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { PROFILE_ID } from '@/domain/recordIds';
import { RECORD_TYPES, type Profile, type RecordsByType, type RecordType } from '@/domain/records';
import { listValues, type LocalRecord, type RecordTable, type RejectedFields } from '@/domain/sync/localRecords';

import type { RootState } from '../types';

function hasSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** An acknowledgement replaces a table without changing its values. The selector then returns its previous array. */
function createTableSelector<Type extends RecordType, Item>(type: Type, listItems: (table: RecordTable<Type>) => Item[]) {
    const listMemoizedItems = lruMemoize(listItems, { resultEqualityCheck: hasSameItems });
    return (state: RootState): Item[] => listMemoizedItems(state.records[type]);
}

function createLocalRecordsSelector(isIncluded: (record: LocalRecord) => boolean): (state: RootState) => LocalRecord[] {
    const tableSelectors = RECORD_TYPES.map((type) =>
        createTableSelector(type, (table) => Object.values(table).filter(isIncluded))
    );
    return createSelector(tableSelectors, (...recordLists) => recordLists.flat());
}

export const selectPipelineEntries = createTableSelector('pipelineEntries', listValues);
export const selectContactLogs = createTableSelector('contactLogs', listValues);
export const selectOffers = createTableSelector('offers', listValues);
export const selectTemplates = createTableSelector('templates', listValues);
export const selectDrafts = createTableSelector('drafts', listValues);
export const selectCustomStaffMembers = createTableSelector('customStaffMembers', listValues);
export const selectAlertReads = createTableSelector('alertReads', listValues);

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
