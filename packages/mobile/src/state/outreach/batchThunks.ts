import { createBatch, replaceBatchStatus, updateBatchItem, type BatchItem, type OutreachBatch } from '@/domain/outreach/batch';

import { updatePreferences } from '../preferences/preferenceThunks';
import type { AppThunk } from '../types';
import { selectOutreachBatch } from './outreachSelectors';

export function startBatch(templateId: string, programIds: readonly string[]): AppThunk {
    return updatePreferences({ outreachBatch: createBatch(templateId, programIds) });
}

export function changeBatchItem(programId: string, changes: Partial<BatchItem>): AppThunk {
    return changeBatch((batch) => updateBatchItem(batch, programId, changes));
}

export function removeBatchItem(programId: string): AppThunk {
    return changeBatch((batch) => ({ ...batch, items: batch.items.filter((item) => item.programId !== programId) }));
}

/** Does nothing when `draftId` belongs to no batch item. */
export function setBatchDraftStatus(draftId: string, status: BatchItem['status']): AppThunk {
    return changeBatch((batch) => {
        const item = batch.items.find((candidate) => candidate.draftId === draftId);
        return item ? updateBatchItem(batch, item.programId, { status }) : batch;
    });
}

export function retrySkippedSchools(): AppThunk {
    return changeBatch((batch) => replaceBatchStatus(batch, 'skipped', 'pending'));
}

export function skipRemainingSchools(): AppThunk {
    return changeBatch((batch) => replaceBatchStatus(batch, 'pending', 'skipped'));
}

export function shareBatchReplacement(placeholderText: string, replacement: string): AppThunk {
    return changeBatch((batch) => ({
        ...batch,
        sharedReplacements: { ...batch.sharedReplacements, [placeholderText]: replacement },
    }));
}

export function clearBatchReplacements(): AppThunk {
    return changeBatch((batch) => ({ ...batch, sharedReplacements: {} }));
}

function changeBatch(transform: (batch: OutreachBatch) => OutreachBatch): AppThunk {
    return (dispatch, getState) => {
        const batch = selectOutreachBatch(getState());
        if (batch) dispatch(updatePreferences({ outreachBatch: transform(batch) }));
    };
}
