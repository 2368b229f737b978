import { v5 as createUuidV5 } from 'uuid';

import type { RecordChange } from './records';

// Every device must derive the same id from the same key, so this namespace can never change.
const RECORD_ID_NAMESPACE = '6d1f0a52-3c7e-4b89-9a44-1e5b8c2d7f30';

export const PROFILE_ID = createUuidV5('profile', RECORD_ID_NAMESPACE);

export function getPipelineEntryId(programId: string): string {
    return createUuidV5(`pipelineEntry:${programId}`, RECORD_ID_NAMESPACE);
}

export function getAlertReadId(alertId: string): string {
    return createUuidV5(`alertRead:${alertId}`, RECORD_ID_NAMESPACE);
}

/** Returns the id that the content of a one-per-key record determines, or null for any other change. */
export function getKeyedRecordId({ type, fields }: RecordChange): string | null {
    switch (type) {
        case 'profiles':
            return PROFILE_ID;
        case 'pipelineEntries':
            return fields && getPipelineEntryId(fields.programId);
        case 'alertReads':
            return fields && getAlertReadId(fields.alertId);
        default:
            return null;
    }
}
