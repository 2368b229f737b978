import { pickChangedFields } from '@/domain/changedFields';
import { getKeyedRecordId } from '@/domain/recordIds';
import { createRecordChange, type RecordChange, type RecordFields, type RecordType } from '@/domain/records';
import { createMissingEntries } from '@/domain/sync/blankEntries';
import { createPendingRecord } from '@/domain/sync/localRecords';
import { getEditTimestamp } from '@/domain/sync/timestamps';

import type { AppThunk } from '../types';
import { selectRecordById } from './recordSelectors';
import { pipelineEntryAdded } from './recordsSlice';
import { writeRecords } from './writeRecords';

/** Applies `changes` in one state update, and returns the changes that undo them. */
export function applyRecordChanges(changes: readonly RecordChange[]): AppThunk<RecordChange[]> {
    return (dispatch, getState, { services }) => {
        const previousState = getState();
        const now = services.clock.getTime();
        const records = changes.map((change) =>
            createPendingRecord(change, getEditTimestamp(change, previousState.records[change.type][change.id], now))
        );
        dispatch(writeRecords(records));
        return changes.map(({ type, id }) => createRecordChange(type, id, selectRecordById(previousState, type, id) ?? null));
    };
}

/** Creates or replaces a record. A one-per-key record gets the id of its key; any other gets `fields.id` or a random id. */
export function saveRecord<Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type> & { id?: string }
): AppThunk<RecordChange[]> {
    return (dispatch, _getState, { services }) => {
        const change = createRecordChange(type, fields.id ?? services.createUuid(), fields);
        return dispatch(applyRecordChanges([{ ...change, id: getKeyedRecordId(change) ?? change.id }]));
    };
}

/** Changes some fields of a record. Does nothing if the record is absent or deleted. */
export function updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordFields<Type>>
): AppThunk<RecordChange[]> {
    return (dispatch, getState) => {
        const record = selectRecordById(getState(), type, id);
        return record ? dispatch(applyRecordChanges([createRecordChange(type, id, { ...record, ...fields })])) : [];
    };
}

/**
 * Saves a form that was opened on `openedRecord`. Fields that the player left alone keep any value that has synced since,
 * and a record that was deleted meanwhile is restored.
 */
export function saveEdits<Type extends RecordType>(
    type: Type,
    openedRecord: RecordFields<Type> & { id: string },
    formFields: Partial<RecordFields<Type>>
): AppThunk<RecordChange[]> {
    return (dispatch, getState) => {
        const currentRecord = selectRecordById(getState(), type, openedRecord.id) ?? openedRecord;
        const changedFields = pickChangedFields<RecordFields<Type>>(openedRecord, formFields);
        return dispatch(saveRecord(type, { ...currentRecord, ...changedFields }));
    };
}

export function deleteRecord(type: RecordType, id: string): AppThunk<RecordChange[]> {
    return (dispatch, getState) =>
        selectRecordById(getState(), type, id) ? dispatch(applyRecordChanges([{ type, id, fields: null }])) : [];
}

/** Adds a blank entry for `programId` if it has none, and returns the changes that undo that. */
export function ensurePipelineEntry(programId: string): AppThunk<RecordChange[]> {
    return (dispatch, getState, { services }) => {
        const blankRecords = createMissingEntries(getState().records, [programId], services.clock.getTime());
        if (blankRecords.length > 0) {
            dispatch(writeRecords(blankRecords));
            dispatch(pipelineEntryAdded(programId));
        }
        return blankRecords.map(({ type, id }) => ({ type, id, fields: null }));
    };
}
