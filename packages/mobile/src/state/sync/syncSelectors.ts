import type { RootState } from '../types';

export const selectCheckpoint = (state: RootState) => state.sync.checkpoint;
export const selectLastSyncedAt = (state: RootState) => state.sync.checkpoint.lastSyncedAt;
export const selectSyncFailure = (state: RootState) => state.sync.failure;
export const selectCorruptRecordCount = (state: RootState) => state.sync.corruptRecordCount;
