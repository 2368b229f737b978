import { getRecordKey, type LocalRecord } from '@/domain/sync/localRecords';

import { selectAccountId } from '../session/sessionSelectors';
import { flushStorage } from '../storage/flushStorage';
import { getRecordKeyPrefix } from '../storageKeys';
import type { AppThunk } from '../types';
import { recordsWritten } from './recordsSlice';

/** Puts `records` into the state and into storage. A write after the session has ended has no account and is ignored. */
export function writeRecords(records: LocalRecord[]): AppThunk {
    return (dispatch, getState, { storageWriter }) => {
        const accountId = selectAccountId(getState());
        if (accountId === null || records.length === 0) {
            return;
        }
        const keyPrefix = getRecordKeyPrefix(accountId);
        records.forEach((record) => storageWriter.setValue(keyPrefix + getRecordKey(record), record));
        dispatch(recordsWritten(records));
        void dispatch(flushStorage());
    };
}
