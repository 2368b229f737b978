import { createMissingEntries } from '@/domain/sync/blankEntries';
import type { LocalRecord } from '@/domain/sync/localRecords';
import { buildSyncRequest, takeNextBatch, type SyncCheckpoint } from '@/domain/sync/syncRequest';
import { acknowledgeRecords, mergeServerRecords, requeueRecords, type SyncResponse } from '@/domain/sync/syncResponse';

import { selectIsOnline } from '../device/deviceSelectors';
import { selectContactLogs, selectOffers, selectPendingRecords, selectUnsyncedCount } from '../records/recordSelectors';
import { writeRecords } from '../records/writeRecords';
import type { Session } from '../session/credentials';
import { selectSession } from '../session/sessionSelectors';
import { flushStorage } from '../storage/flushStorage';
import { getCheckpointKey } from '../storageKeys';
import type { AppThunk } from '../types';
import { getRetryAfterMs, putSync, toSyncFailure } from './api/syncApi';
import { selectCheckpoint } from './syncSelectors';
import { checkpointChanged, syncFailed, syncSucceeded } from './syncSlice';

function writeCheckpoint(session: Session, checkpoint: SyncCheckpoint): AppThunk {
    return (dispatch, _getState, { storageWriter }) => {
        storageWriter.setCheckpoint(getCheckpointKey(session.accountId), checkpoint);
        dispatch(checkpointChanged(checkpoint));
        void dispatch(flushStorage());
    };
}

/** Returns whether the pull is complete. */
function applyResponse(session: Session, batch: LocalRecord[], response: SyncResponse): AppThunk<boolean> {
    return (dispatch, getState, { services }) => {
        const { epoch, cursor, lastSyncedAt } = selectCheckpoint(getState());
        // A cursor that moves back reveals a restored backup whose epoch the operator did not change.
        const isNewHistory = response.epoch !== epoch || response.cursor < cursor;
        const tables = getState().records;
        dispatch(writeRecords(isNewHistory ? requeueRecords(tables) : acknowledgeRecords(tables, batch, response)));
        dispatch(writeRecords(mergeServerRecords(getState().records, response)));
        const isCursorStale = isNewHistory && cursor > 0;
        const isPullComplete = !isCursorStale && !response.hasMore;
        dispatch(
            writeCheckpoint(session, {
                epoch: response.epoch,
                cursor: isCursorStale ? 0 : response.cursor,
                lastSyncedAt: isPullComplete ? services.clock.getTime() : lastSyncedAt,
            })
        );
        return isPullComplete;
    };
}

/** One device can log a contact while another removes that school, which leaves the log without an entry. */
function addMissingEntries(): AppThunk {
    return (dispatch, getState, { services }) => {
        const state = getState();
        const programIds = [...selectContactLogs(state), ...selectOffers(state)].map((record) => record.programId);
        dispatch(writeRecords(createMissingEntries(state.records, programIds, services.clock.getTime())));
    };
}

function syncAccount(session: Session): AppThunk<Promise<void>> {
    return async (dispatch, getState, { httpClient }) => {
        const hasSessionEnded = () => selectSession(getState()) !== session;
        try {
            let isPullComplete = false;
            while (!isPullComplete || selectPendingRecords(getState()).length > 0) {
                const batch = takeNextBatch(selectPendingRecords(getState()));
                const response = await putSync(httpClient, buildSyncRequest(selectCheckpoint(getState()), batch));
                if (hasSessionEnded()) {
                    return;
                }
                isPullComplete = dispatch(applyResponse(session, batch, response));
                if (isPullComplete) {
                    dispatch(addMissingEntries());
                }
            }
            dispatch(syncSucceeded());
        } catch (error) {
            if (!hasSessionEnded()) {
                dispatch(syncFailed({ failure: toSyncFailure(error), retryAfterMs: getRetryAfterMs(error) }));
            }
        }
    };
}

/** Retries failed storage writes, sends the queue and pulls. Resolves when done; a failure is reported in the state. */
export function requestSync(): AppThunk<Promise<void>> {
    return (dispatch, getState, { syncQueue }) =>
        syncQueue.enqueueCoalesced(async () => {
            await dispatch(flushStorage());
            const session = selectSession(getState());
            if (session) {
                await dispatch(syncAccount(session));
            }
        });
}

/** Tries once to send the queue, and resolves to the number of changes that still exist only on this phone. */
export function sendPendingChanges(): AppThunk<Promise<number>> {
    return async (dispatch, getState) => {
        if (selectIsOnline(getState()) && selectPendingRecords(getState()).length > 0) {
            await dispatch(requestSync());
        }
        return selectUnsyncedCount(getState());
    };
}
