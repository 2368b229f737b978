import type { ProgramQuery } from '@/domain/discover/search';
import type { components } from '@/services/api.generated';
import { baseApi } from '@/state/api/baseApi';
import { createCachedQuery, type CachedResponse } from '@/state/api/cachedQuery';

const FIRST_PAGE = 1;

function isUnfiltered(query: ProgramQuery): boolean {
    return Object.values(query)
        .flat()
        .every((value) => value === undefined);
}

const discoverApi = baseApi.injectEndpoints({
    endpoints: (builder) => ({
        searchPrograms: builder.infiniteQuery<CachedResponse<components['schemas']['ProgramPage']>, ProgramQuery, number>({
            infiniteQueryOptions: { initialPageParam: FIRST_PAGE, getNextPageParam: (lastPage) => lastPage.value.nextPage },
            queryFn: createCachedQuery(({ queryArg, pageParam }) => ({
                url: '/programs',
                params: { ...queryArg, page: pageParam },
                // Discover opens on this page, so it must survive eviction for an offline launch.
                isPinned: pageParam === FIRST_PAGE && isUnfiltered(queryArg),
            })),
        }),
        getProgramFilters: builder.query<CachedResponse<components['schemas']['ProgramFilters']>, void>({
            queryFn: createCachedQuery(() => ({ url: '/programs/filters', isPinned: true })),
        }),
    }),
});

export const { useSearchProgramsInfiniteQuery, useGetProgramFiltersQuery } = discoverApi;
