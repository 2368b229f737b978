import type { LevelComparison, ProgramStats } from '@/domain/stats/types';
import { baseApi } from '@/state/api/baseApi';
import { createCachedQuery, type CachedResponse } from '@/state/api/cachedQuery';

const statsApi = baseApi.injectEndpoints({
    endpoints: (builder) => ({
        getProgramStats: builder.query<CachedResponse<ProgramStats>, { programId: string; season?: number }>({
            queryFn: createCachedQuery(({ programId, season }) => ({
                url: `/programs/${encodeURIComponent(programId)}/stats`,
                params: { season },
            })),
        }),
        getLevels: builder.query<CachedResponse<LevelComparison>, { season?: number }>({
            queryFn: createCachedQuery(({ season }) => ({ url: '/stats/levels', params: { season } })),
        }),
    }),
});

export const { useGetProgramStatsQuery, useGetLevelsQuery } = statsApi;
