type BatchItemStatus = 'pending' | 'sent' | 'skipped';

export interface BatchItem {
    programId: string;
    /** The id under which this school's message is saved once edited, or null until the school comes up. */
    draftId: string | null;
    status: BatchItemStatus;
}

/** One template sent to several schools, one message at a time. */
export interface OutreachBatch {
    templateId: string;
    items: BatchItem[];
    /** Text that the player entered once for every school, keyed by placeholder, such as `[Event name]`. */
    sharedReplacements: Record<string, string>;
}

export function createBatch(templateId: string, programIds: readonly string[]): OutreachBatch {
    const items = [...new Set(programIds)].map((programId): BatchItem => ({ programId, draftId: null, status: 'pending' }));
    return { templateId, items, sharedReplacements: {} };
}

export function findCurrentBatchItem(batch: OutreachBatch): BatchItem | null {
    return batch.items.find((item) => item.status === 'pending') ?? null;
}

export function countBatchItems(batch: OutreachBatch, status: BatchItemStatus): number {
    return batch.items.filter((item) => item.status === status).length;
}

/** Returns the one-based position of the current item and the total, as in "7 of 40". */
export function formatBatchProgress(batch: OutreachBatch): string {
    const totalCount = batch.items.length;
    const finishedCount = totalCount - countBatchItems(batch, 'pending');
    return `${Math.min(finishedCount + 1, totalCount)} of ${totalCount}`;
}

export function updateBatchItem(batch: OutreachBatch, programId: string, changes: Partial<BatchItem>): OutreachBatch {
    return { ...batch, items: batch.items.map((item) => (item.programId === programId ? { ...item, ...changes } : item)) };
}

export function replaceBatchStatus(batch: OutreachBatch, oldStatus: BatchItemStatus, newStatus: BatchItemStatus): OutreachBatch {
    return { ...batch, items: batch.items.map((item) => (item.status === oldStatus ? { ...item, status: newStatus } : item)) };
}
