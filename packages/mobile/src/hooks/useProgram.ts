import { skipToken } from '@reduxjs/toolkit/query/react';

import type { ProgramDetail } from '@/domain/programs';
import { useGetProgramQuery } from '@/state/directory/api/programApi';
import { selectSavedProgramsById } from '@/state/directory/directorySlice';

import { useAppSelector } from './useAppStore';

export interface ProgramResult {
    /** Null while loading, or after a failure with no copy on the phone. */
    program: ProgramDetail | null;
    /** False if only the summary is known, so that empty `staff` and `events` mean "not loaded". */
    hasDetail: boolean;
    isFetching: boolean;
    /** True if `program` is the phone's copy, because the API did not answer. */
    isCached: boolean;
    isNotFound: boolean;
    refetch: () => void;
}

// A screen and its sheets mount together and share one request.
const MAX_AGE_SECONDS = 2;

/** Returns the phone's copy of the program at once, and then the API's. */
export function useProgram(programId: string | null): ProgramResult {
    const saved = useAppSelector((state) => (programId ? selectSavedProgramsById(state)[programId] : undefined));
    const { currentData, error, isFetching, refetch } = useGetProgramQuery(programId ?? skipToken, {
        refetchOnMountOrArgChange: MAX_AGE_SECONDS,
    });

    const savedDetail = saved?.fetchedOn ? saved.program : undefined;
    const detail = savedDetail ?? currentData?.value;
    const program = detail ?? saved?.program ?? null;
    const isNotFound = error !== undefined && 'status' in error && error.status === 404;
    const hasRequestFailed = currentData?.isCached === true || (error !== undefined && !isNotFound);
    return {
        program,
        hasDetail: detail !== undefined,
        isFetching,
        isCached: program !== null && hasRequestFailed,
        isNotFound,
        refetch,
    };
}
