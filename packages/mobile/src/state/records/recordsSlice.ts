import { createAction, freeze, type UnknownAction } from '@reduxjs/toolkit';

import type { RecordType } from '@/domain/records';
import type { LocalRecord, RecordTable, RecordTables } from '@/domain/sync/localRecords';

import { accountOpened } from '../session/sessionActions';

const EMPTY_TABLES: RecordTables = {
    profiles: {},
    pipelineEntries: {},
    contactLogs: {},
    offers: {},
    templates: {},
    drafts: {},
    customStaffMembers: {},
    alertReads: {},
};

export const recordsWritten = createAction<LocalRecord[]>('records/written');

/** The player, not a sync, added the school whose program id is the payload. */
export const pipelineEntryAdded = createAction<string>('records/pipelineEntryAdded');

function upsertRecords(tables: RecordTables, records: readonly LocalRecord[]): RecordTables {
    const changedTables = new Map<RecordType, RecordTable>();
    for (const record of records) {
        const table: RecordTable = changedTables.get(record.type) ?? { ...tables[record.type] };
        table[record.id] = freeze(record, true);
        changedTables.set(record.type, table);
    }
    return { ...tables, ...Object.fromEntries(changedTables) };
}

// A plain reducer, because Immer would traverse a table of thousands of records after each edit.
export function recordsReducer(tables = EMPTY_TABLES, action: UnknownAction): RecordTables {
    if (accountOpened.match(action)) {
        return upsertRecords(EMPTY_TABLES, action.payload.records);
    }
    return recordsWritten.match(action) ? upsertRecords(tables, action.payload) : tables;
}
