import { RECORD_TYPES, type RecordChange, type RecordType } from '@/domain/records';
import { deleteRecord, ensurePipelineEntry, saveRecord } from '@/state/records/recordThunks';
import type { AppThunk } from '@/state/types';

import {
    ANGELO_STATE,
    buildAlertRead,
    buildContactLog,
    buildCustomStaffMember,
    buildDraft,
    buildOffer,
    buildPipelineEntry,
    buildProfile,
    buildTemplate,
    ST_EDWARDS,
    UT_TYLER,
} from '../builders';
import type { Random } from './random';

const PROGRAM_IDS = [ANGELO_STATE, UT_TYLER, ST_EDWARDS];
// Few ids, so that the phones often write the same record.
const SHARED_IDS = ['first', 'second', 'third'];

/** Returns the changes that undo it. */
type PlayerAction = AppThunk<RecordChange[]>;

const SAVE_ACTIONS: Record<RecordType, (content: { id: string; programId: string; marker: number }) => PlayerAction> = {
    profiles: ({ marker }) => saveRecord('profiles', buildProfile({ city: `City ${marker}` })),
    pipelineEntries: ({ programId, marker }) =>
        saveRecord('pipelineEntries', buildPipelineEntry({ programId, notes: `Note ${marker}` })),
    contactLogs: ({ marker, ...fields }) => saveRecord('contactLogs', buildContactLog({ ...fields, notes: `Note ${marker}` })),
    offers: ({ marker, ...fields }) => saveRecord('offers', buildOffer({ ...fields, notes: `Note ${marker}` })),
    templates: ({ id, marker }) => saveRecord('templates', buildTemplate({ id, body: `Body ${marker}` })),
    drafts: ({ marker, ...fields }) => saveRecord('drafts', buildDraft({ ...fields, body: `Body ${marker}` })),
    customStaffMembers: ({ marker, ...fields }) =>
        saveRecord('customStaffMembers', buildCustomStaffMember({ ...fields, name: `Coach ${marker}` })),
    alertReads: ({ id, marker }) => saveRecord('alertReads', { ...buildAlertRead(id), readAt: marker }),
};

export function saveRandomRecord(random: Random): PlayerAction {
    const marker = random.getInteger(1_000_000_000);
    const id = random.pickItem([...SHARED_IDS, `unique-${marker}`]);
    return SAVE_ACTIONS[random.pickItem(RECORD_TYPES)]({ id, marker, programId: random.pickItem(PROGRAM_IDS) });
}

export function deleteRandomRecord(random: Random): PlayerAction {
    return (dispatch, getState) => {
        const type = random.pickItem(RECORD_TYPES);
        const ids = Object.keys(getState().records[type]);
        return ids.length > 0 ? dispatch(deleteRecord(type, random.pickItem(ids))) : [];
    };
}

export function addRandomSchool(random: Random): PlayerAction {
    return ensurePipelineEntry(random.pickItem(PROGRAM_IDS));
}
