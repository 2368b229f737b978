import { createBatch, findCurrentBatchItem, formatBatchProgress, replaceBatchStatus, updateBatchItem } from '../batch';

const newBatch = createBatch('follow-up', ['a', 'b', 'a']);
const startedBatch = updateBatchItem(newBatch, 'a', { status: 'skipped' });
const finishedBatch = updateBatchItem(startedBatch, 'b', { status: 'sent' });

describe('outreach batch', () => {
    it('has one item per distinct program', () => {
        expect(newBatch.items.map(({ programId }) => programId)).toEqual(['a', 'b']);
    });

    it('moves past a skipped item', () => {
        expect(findCurrentBatchItem(startedBatch)?.programId).toBe('b');
    });

    it('has no current item when none is pending', () => {
        expect(findCurrentBatchItem(finishedBatch)).toBeNull();
    });

    it.each([
        ['1 of 2', newBatch],
        ['2 of 2', startedBatch],
        ['2 of 2', finishedBatch],
    ])('formats the progress as %s', (expected, batch) => {
        expect(formatBatchProgress(batch)).toBe(expected);
    });

    it('requeues skipped items and no sent item', () => {
        expect(replaceBatchStatus(finishedBatch, 'skipped', 'pending').items.map(({ status }) => status)).toEqual([
            'pending',
            'sent',
        ]);
    });
});
