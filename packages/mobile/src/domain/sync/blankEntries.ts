import { getNextPriority } from '../pipeline/priorities';
import { getPipelineEntryId } from '../recordIds';
import type { PipelineEntry } from '../records';
import { createPendingRecord, listValues, type LocalRecord, type RecordTables } from './localRecords';
import { getBlankEntryTimestamp } from './timestamps';

/** Returns a pending blank entry, sorted last, for each of `programIds` that has no entry. */
export function createMissingEntries(tables: RecordTables, programIds: readonly string[], now: number): LocalRecord[] {
    const entries = listValues(tables.pipelineEntries);
    const existingProgramIds = new Set(entries.map((entry) => entry.programId));
    const missingProgramIds = new Set(programIds.filter((programId) => !existingProgramIds.has(programId)));
    const blankRecords: LocalRecord[] = [];
    for (const programId of missingProgramIds) {
        const id = getPipelineEntryId(programId);
        const entry: PipelineEntry = {
            id,
            updatedAt: getBlankEntryTimestamp(tables.pipelineEntries[id]),
            programId,
            stage: 'researching',
            priority: getNextPriority(entries),
            notes: '',
            followUpDate: null,
            createdAt: now,
        };
        entries.push(entry);
        blankRecords.push(createPendingRecord({ type: 'pipelineEntries', id, fields: entry }, entry.updatedAt));
    }
    return blankRecords;
}
