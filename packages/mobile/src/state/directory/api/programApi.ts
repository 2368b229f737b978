import type { ProgramDetail } from '@/domain/programs';
import { baseApi } from '@/state/api/baseApi';
import { createCachedQuery, type CachedResponse } from '@/state/api/cachedQuery';
import type { AppThunk, RootState } from '@/state/types';

import { selectSavedProgramsById } from '../directorySlice';
import { saveFetchedPrograms } from '../directoryThunks';

const programApi = baseApi.injectEndpoints({
    endpoints: (builder) => ({
        getProgram: builder.query<CachedResponse<ProgramDetail>, string>({
            queryFn: createCachedQuery((programId) => ({ url: `/programs/${encodeURIComponent(programId)}` })),
            async onQueryStarted(programId, { dispatch, getState, queryFulfilled }) {
                const result = await queryFulfilled.catch(() => null);
                const isSaved = programId in selectSavedProgramsById(getState() as RootState);
                if (result && !result.data.isCached && isSaved) {
                    dispatch(saveFetchedPrograms([result.data.value]));
                }
            },
        }),
    }),
});

export const { useGetProgramQuery } = programApi;

export function refreshProgram(programId: string): AppThunk {
    return programApi.util.prefetch('getProgram', programId, { force: true });
}
