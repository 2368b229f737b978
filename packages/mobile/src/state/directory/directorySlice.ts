import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/domain/dates';
import type { ProgramDetail } from '@/domain/programs';

import type { RootState } from '../types';

/** The phone's copy of a program in the player's pipeline. */
export interface SavedProgram {
    program: ProgramDetail;
    /** Null while only the summary is known, with empty `staff` and `events`. */
    fetchedOn: CalendarDate | null;
}

interface DirectoryState {
    isRestored: boolean;
    savedById: Record<string, SavedProgram>;
}

const initialState: DirectoryState = { isRestored: false, savedById: {} };

function indexById(savedPrograms: SavedProgram[]): Record<string, SavedProgram> {
    return Object.fromEntries(savedPrograms.map((saved) => [saved.program.id, saved]));
}

const directorySlice = createSlice({
    name: 'directory',
    initialState,
    reducers: {
        programsRestored: (_state, action: PayloadAction<SavedProgram[]>) => ({
            isRestored: true,
            savedById: indexById(action.payload),
        }),
        programsSaved(state, action: PayloadAction<SavedProgram[]>) {
            Object.assign(state.savedById, indexById(action.payload));
        },
    },
});

export const { programsRestored, programsSaved } = directorySlice.actions;
export const directoryReducer = directorySlice.reducer;

export const selectIsDirectoryRestored = (state: RootState) => state.directory.isRestored;
export const selectSavedProgramsById = (state: RootState) => state.directory.savedById;

export const selectSavedPrograms = createSelector([selectSavedProgramsById], (savedById): Record<string, ProgramDetail> =>
    Object.fromEntries(Object.values(savedById).map(({ program }) => [program.id, program]))
);
