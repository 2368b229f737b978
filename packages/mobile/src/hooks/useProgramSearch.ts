import { useMemo } from 'react';

import { buildProgramQuery, type ProgramSearch } from '@/domain/discover/search';
import type { ProgramSummary } from '@/domain/programs';
import { useSearchProgramsInfiniteQuery } from '@/state/discover/api/discoverApi';
import { selectHomeState } from '@/state/records/recordSelectors';

import { useAppSelector } from './useAppStore';
import { useDebouncedValue } from './useDebouncedValue';

const TYPING_DEBOUNCE_MS = 250;

export interface ProgramSearchResult {
    /** The loaded pages. While `isCurrent` is false they belong to the last search that had a response. */
    programs: ProgramSummary[];
    /** The number of matches on all pages, or null before the first response. */
    count: number | null;
    isCurrent: boolean;
    /** True if a page is the phone's stored copy, because the API did not answer. */
    isCached: boolean;
    isFetching: boolean;
    /** True if the last request failed and the phone had no stored copy. */
    hasFailed: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => void;
    refetch: () => Promise<unknown>;
}

export function useProgramSearch(search: ProgramSearch): ProgramSearchResult {
    const homeState = useAppSelector(selectHomeState);
    const debouncedText = useDebouncedValue(search.text, TYPING_DEBOUNCE_MS);
    const text = search.text === '' ? '' : debouncedText;
    const isTyping = text !== search.text;
    const query = useSearchProgramsInfiniteQuery(buildProgramQuery({ ...search, text }, homeState));
    const pages = query.data?.pages;

    const programs = useMemo(() => {
        // A program can repeat across pages if the directory changed between two requests.
        const results = pages?.flatMap((page) => page.value.results) ?? [];
        return [...new Map(results.map((program) => [program.id, program])).values()];
    }, [pages]);

    return {
        programs,
        count: pages?.[0]?.value.count ?? null,
        isCurrent: query.currentData !== undefined && !isTyping,
        isCached: pages?.some((page) => page.isCached) ?? false,
        isFetching: query.isFetching || isTyping,
        hasFailed: query.isError,
        hasNextPage: query.hasNextPage,
        fetchNextPage: query.fetchNextPage,
        refetch: query.refetch,
    };
}
