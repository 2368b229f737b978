import type { Stage } from '@/domain/pipeline/stages';
import type { PipelineEntry } from '@/domain/records';
import { buildPipelineEntry } from '@test/builders';

/** Returns one entry for each key of `stagesByProgramId`, prioritized in key order. */
export function buildEntries(stagesByProgramId: Record<string, Stage>): PipelineEntry[] {
    return Object.entries(stagesByProgramId).map(([programId, stage], index) =>
        buildPipelineEntry({ programId, stage, priority: (index + 1) * 1024 })
    );
}
