import { isOpenOrAccepted } from '@/domain/offers/status';
import { calculatePriorityUpdates } from '@/domain/pipeline/priorities';
import type { Stage } from '@/domain/pipeline/stages';
import type { ProgramSummary } from '@/domain/programs';
import { getPipelineEntryId } from '@/domain/recordIds';
import type { PipelineEntry, RecordChange } from '@/domain/records';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { rememberProgram } from '@/state/directory/directoryThunks';
import { selectOfferListings } from '@/state/offers/offerSelectors';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { selectContactLogs, selectOffers } from '@/state/records/recordSelectors';
import { applyRecordChanges, ensurePipelineEntry, updateRecord } from '@/state/records/recordThunks';
import type { AppThunk } from '@/state/types';

import { selectPipelineSchool, selectPipelineSchools } from './pipelineSelectors';

export function addSchool(program: ProgramSummary): AppThunk<RecordChange[]> {
    return (dispatch) => {
        dispatch(trackEvent('school_added'));
        dispatch(rememberProgram(program));
        return dispatch(ensurePipelineEntry(program.id));
    };
}

export function updateSchool(
    programId: string,
    fields: Partial<Pick<PipelineEntry, 'stage' | 'notes' | 'followUpDate'>>
): AppThunk<RecordChange[]> {
    return updateRecord('pipelineEntries', getPipelineEntryId(programId), fields);
}

/** Keeps the school's offers consistent with `stage`: they are declined with the school, and otherwise an accepted one reopens. */
export function changeStage(programId: string, stage: Exclude<Stage, 'committed'>): AppThunk<RecordChange[]> {
    return (dispatch, getState) => {
        const nextStatus = stage === 'declined' ? 'declined' : 'open';
        const affectedListings = selectOfferListings(getState()).filter(
            ({ offer, status }) => offer.programId === programId && isOpenOrAccepted(status) && status !== nextStatus
        );
        return [
            ...affectedListings.flatMap(({ offer }) => dispatch(updateRecord('offers', offer.id, { status: nextStatus }))),
            ...dispatch(updateSchool(programId, { stage })),
        ];
    };
}

/** Deletes the entry with its logs and offers. Drafts and custom coaches are kept. */
export function removeSchool(programId: string): AppThunk<RecordChange[]> {
    return (dispatch, getState) => {
        const logs = selectContactLogs(getState()).filter((log) => log.programId === programId);
        const offers = selectOffers(getState()).filter((offer) => offer.programId === programId);
        return dispatch(
            applyRecordChanges([
                ...logs.map(({ id }): RecordChange => ({ type: 'contactLogs', id, fields: null })),
                ...offers.map(({ id }): RecordChange => ({ type: 'offers', id, fields: null })),
                { type: 'pipelineEntries', id: getPipelineEntryId(programId), fields: null },
            ])
        );
    };
}

/** Moves the school to `toIndex` within its stage. */
export function moveSchool(programId: string, toIndex: number): AppThunk {
    return (dispatch, getState) => {
        const stage = selectPipelineSchool(getState(), programId)?.stage;
        const entries = selectPipelineSchools(getState()).flatMap((school) => (school.stage === stage ? school.entry : []));
        const fromIndex = entries.findIndex((entry) => entry.programId === programId);
        const updatedEntries = calculatePriorityUpdates(entries, fromIndex, toIndex);
        dispatch(applyRecordChanges(updatedEntries.map((entry) => ({ type: 'pipelineEntries', id: entry.id, fields: entry }))));
    };
}

export function toggleStageCollapsed(stage: Stage): AppThunk {
    return (dispatch, getState) => {
        const { collapsedStages } = selectPreferences(getState());
        const otherStages = collapsedStages.filter((collapsedStage) => collapsedStage !== stage);
        dispatch(updatePreferences({ collapsedStages: collapsedStages.includes(stage) ? otherStages : [...otherStages, stage] }));
    };
}
