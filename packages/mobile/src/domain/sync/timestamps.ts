import type { RecordChange } from '../records';
import type { LocalRecord } from './localRecords';

const MIN_TIMESTAMP = 1;

/** Returns the lowest timestamp that replaces `tombstone`, so that a blank entry loses to any entry that a player edited. */
export function getBlankEntryTimestamp(tombstone: LocalRecord | undefined): number {
    return tombstone ? tombstone.updatedAt + 1 : MIN_TIMESTAMP;
}

/** Returns a timestamp with which `change` wins over `previous`, even if `now` comes from a slow clock. */
export function getEditTimestamp(change: RecordChange, previous: LocalRecord | undefined, now: number): number {
    if (!previous) {
        // The profile from onboarding must lose to one that another phone has created since this phone's last pull.
        return change.type === 'profiles' ? MIN_TIMESTAMP : now;
    }
    // A restored entry must also win over the blank entry that another device may derive from the same tombstone.
    if (previous.type === 'pipelineEntries' && previous.value === null) {
        return Math.max(now, getBlankEntryTimestamp(previous) + 1);
    }
    // Undoing an offline "Add to pipeline" must not delete an entry that this phone has not pulled yet.
    const isUnsentBlankEntry = previous.isPending && previous.updatedAt === MIN_TIMESTAMP;
    return isUnsentBlankEntry && change.fields === null ? previous.updatedAt + 1 : Math.max(now, previous.updatedAt + 1);
}
