import type { ProgramDetail, ProgramSummary } from '@/domain/programs';
import type { components } from '@/services/api.generated';

import { enqueueCacheWrite } from '../api/cacheWrites';
import { selectIsOnline, selectToday } from '../device/deviceSelectors';
import { selectAccountId } from '../session/sessionSelectors';
import type { AppThunk } from '../types';
import {
    programsRestored,
    programsSaved,
    selectIsDirectoryRestored,
    selectSavedProgramsById,
    type SavedProgram,
} from './directorySlice';
import { pruneSavedPrograms, readSavedPrograms, writeSavedPrograms } from './programStorage';
import { selectReferencedProgramIds } from './referencedPrograms';

type ProgramDetailList = components['schemas']['ProgramDetailList'];

const MAX_PROGRAMS_PER_REQUEST = 50;

function savePrograms(savedPrograms: SavedProgram[]): AppThunk {
    return (dispatch) => {
        if (savedPrograms.length > 0) {
            dispatch(programsSaved(savedPrograms));
            dispatch(enqueueCacheWrite((storage, accountId) => writeSavedPrograms(storage, accountId, savedPrograms)));
        }
    };
}

export function saveFetchedPrograms(programs: ProgramDetail[]): AppThunk {
    return (dispatch, getState) =>
        dispatch(savePrograms(programs.map((program) => ({ program, fetchedOn: selectToday(getState()) }))));
}

/** Keeps `program` on the phone from the moment that the player adds the school, even offline. A saved copy is left as it is. */
export function rememberProgram(program: ProgramSummary | ProgramDetail): AppThunk {
    return (dispatch, getState) => {
        if (program.id in selectSavedProgramsById(getState())) {
            return;
        }
        if ('staff' in program) {
            dispatch(saveFetchedPrograms([program]));
        } else {
            dispatch(savePrograms([{ program: { ...program, staff: [], events: [] }, fetchedOn: null }]));
        }
    };
}

export function restoreSavedPrograms(accountId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        // Programs that cannot be read are fetched again.
        const savedPrograms = await readSavedPrograms(services.storage, accountId, selectReferencedProgramIds(getState())).catch(
            () => []
        );
        if (selectAccountId(getState()) === accountId) {
            dispatch(programsRestored(savedPrograms));
            dispatch(
                enqueueCacheWrite((storage) => pruneSavedPrograms(storage, accountId, selectReferencedProgramIds(getState())))
            );
        }
    };
}

/** Fetches each of the player's programs that has not been fetched today. After a failure, the next trigger tries again. */
export function refreshSavedPrograms(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { httpClient }) => {
        const state = getState();
        if (!selectIsOnline(state) || !selectIsDirectoryRestored(state)) {
            return;
        }
        const today = selectToday(state);
        const savedById = selectSavedProgramsById(state);
        const staleIds = selectReferencedProgramIds(state).filter((programId) => savedById[programId]?.fetchedOn !== today);
        while (staleIds.length > 0) {
            const params = { id: staleIds.splice(0, MAX_PROGRAMS_PER_REQUEST) };
            const response = await httpClient.get<ProgramDetailList>('/programs/details', { params }).catch(() => null);
            if (!response) {
                return;
            }
            dispatch(saveFetchedPrograms(response.data.results));
        }
    };
}
