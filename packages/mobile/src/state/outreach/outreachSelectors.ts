import { createSelector } from '@reduxjs/toolkit';

import { findCurrentBatchItem, type OutreachBatch } from '@/domain/outreach/batch';
import { buildHistoryItems } from '@/domain/outreach/history';
import { buildMergeValues, EXAMPLE_RECIPIENT_VALUES } from '@/domain/outreach/mergeValues';
import { listBuiltInTemplates } from '@/domain/outreach/templateCatalog';

import { selectToday } from '../device/deviceSelectors';
import { selectPreferences } from '../preferences/preferenceSelectors';
import { selectDrafts, selectProfile, selectTemplates } from '../records/recordSelectors';
import type { RootState } from '../types';

export const selectOwnTemplates = createSelector([selectTemplates], (templates) =>
    [...templates].sort((first, second) => first.name.localeCompare(second.name))
);

export const selectBuiltInTemplates = createSelector([selectProfile], listBuiltInTemplates);

/** The player's own values, with an example in place of the coach and the school. */
export const selectPreviewValues = createSelector([selectProfile, selectToday], (profile, today) => ({
    ...buildMergeValues({ profile, program: null, coach: null, today }),
    ...EXAMPLE_RECIPIENT_VALUES,
}));

export const selectHistoryItems = createSelector([selectDrafts], buildHistoryItems);

export const selectOutreachBatch = (state: RootState) => selectPreferences(state).outreachBatch;

export function selectUnfinishedBatch(state: RootState): OutreachBatch | null {
    const batch = selectOutreachBatch(state);
    return batch && findCurrentBatchItem(batch) ? batch : null;
}
