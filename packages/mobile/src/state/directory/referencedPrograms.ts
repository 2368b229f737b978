import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectDrafts, selectPipelineEntries } from '../records/recordSelectors';

/** The programs that the phone keeps. A log or an offer always has a pipeline entry; a draft may not. */
export const selectReferencedProgramIds = createSelector(
    [selectPipelineEntries, selectDrafts],
    (entries, drafts) => [...new Set([...entries, ...drafts].flatMap((record) => record.programId ?? []))],
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }
);
