import { createSelector } from '@reduxjs/toolkit';

import { buildPipelineSchools, type PipelineSchool } from '@/domain/pipeline/schools';
import type { Stage } from '@/domain/pipeline/stages';
import { buildUpNextItems } from '@/domain/pipeline/upNext';
import { selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectSavedPrograms } from '@/state/directory/directorySlice';
import { selectContactLogs, selectOffers, selectPipelineEntries, selectProfile } from '@/state/records/recordSelectors';
import type { RootState } from '@/state/types';

export const selectPipelineSchools = createSelector(
    [selectPipelineEntries, selectContactLogs, selectOffers, selectUnreadAlerts, selectSavedPrograms, selectToday],
    (entries, logs, offers, unreadAlerts, programsById, today) =>
        buildPipelineSchools({ entries, logs, offers, unreadAlerts, programsById, today })
);

const selectSchoolsByProgramId = createSelector(
    [selectPipelineSchools],
    (schools) => new Map(schools.map((school) => [school.programId, school]))
);

export function selectPipelineSchool(state: RootState, programId: string): PipelineSchool | undefined {
    return selectSchoolsByProgramId(state).get(programId);
}

/** Returns a new array on each call: compare it with `shallowEqual`. */
export function selectStageProgramIds(state: RootState, stage: Stage): string[] {
    return selectPipelineSchools(state)
        .filter((school) => school.stage === stage)
        .map((school) => school.programId);
}

export const selectUpNextItems = createSelector([selectPipelineSchools, selectProfile, selectToday], buildUpNextItems);
