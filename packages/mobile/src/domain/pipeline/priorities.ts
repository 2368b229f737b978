import type { PipelineEntry } from '@/domain/records';

const PRIORITY_STEP = 1024;

/** Ties are broken by synced fields only, so every device shows the same order. */
export function compareEntries(first: PipelineEntry, second: PipelineEntry): number {
    return first.priority - second.priority || first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** Returns a priority that sorts after all `entries`. */
export function getNextPriority(entries: readonly PipelineEntry[]): number {
    return entries.reduce((maximum, entry) => Math.max(maximum, entry.priority), 0) + PRIORITY_STEP;
}

function findPriorityBetween(previous: PipelineEntry | undefined, next: PipelineEntry | undefined): number | null {
    if (!previous) {
        return next ? next.priority - PRIORITY_STEP : null;
    }
    if (!next) {
        return previous.priority + PRIORITY_STEP;
    }
    return next.priority - previous.priority > 1 ? Math.floor((previous.priority + next.priority) / 2) : null;
}

/**
 * Returns the updated entries after moving the one at `fromIndex` of `sortedEntries` to `toIndex`: that entry alone, or the
 * renumbered list when no integer is free between its new neighbors. An index out of range updates nothing.
 */
export function calculatePriorityUpdates(
    sortedEntries: readonly PipelineEntry[],
    fromIndex: number,
    toIndex: number
): PipelineEntry[] {
    const movedEntry = sortedEntries[fromIndex];
    if (!movedEntry || !sortedEntries[toIndex] || fromIndex === toIndex) {
        return [];
    }
    const otherEntries = sortedEntries.filter((entry) => entry !== movedEntry);
    const priority = findPriorityBetween(otherEntries[toIndex - 1], otherEntries[toIndex]);
    if (priority !== null) {
        return [{ ...movedEntry, priority }];
    }
    const reorderedEntries = [...otherEntries.slice(0, toIndex), movedEntry, ...otherEntries.slice(toIndex)];
    return reorderedEntries.map((entry, index) => ({ ...entry, priority: (index + 1) * PRIORITY_STEP }));
}
