import type { Division } from '@/domain/programs';
import type { operations } from '@/services/api.generated';

export type ProgramQuery = Omit<NonNullable<operations['searchPrograms']['parameters']['query']>, 'page'>;
export type EnrollmentBand = NonNullable<ProgramQuery['enrollment']>[number];
export type ProgramSort = NonNullable<ProgramQuery['sort']>;

export interface ProgramFilters {
    division: Division[];
    state: string[];
    conference: string[];
    enrollment: EnrollmentBand[];
    /** Null matches public and private schools. */
    public: boolean | null;
}

/** A filter that matches any of several values. An empty list matches every program. */
export type ListFilterName = Exclude<keyof ProgramFilters, 'public'>;

export interface ProgramSearch {
    text: string;
    filters: ProgramFilters;
    sort: ProgramSort;
}

export const DIVISIONS: readonly Division[] = ['D1', 'D2', 'D3', 'NAIA', 'JUCO'];
export const LIST_FILTER_NAMES: readonly ListFilterName[] = ['division', 'state', 'conference', 'enrollment'];
export const EMPTY_FILTERS: ProgramFilters = { division: [], state: [], conference: [], enrollment: [], public: null };
export const DEFAULT_SEARCH: ProgramSearch = { text: '', filters: EMPTY_FILTERS, sort: 'relevance' };

export function hasFilters(filters: ProgramFilters): boolean {
    return filters.public !== null || LIST_FILTER_NAMES.some((name) => filters[name].length > 0);
}

export function hasCriteria({ text, filters }: ProgramSearch): boolean {
    return text.trim() !== '' || hasFilters(filters);
}

export function toggleFilterValue(filters: ProgramFilters, name: ListFilterName, value: string): ProgramFilters {
    const values: string[] = filters[name];
    return { ...filters, [name]: values.includes(value) ? values.filter((other) => other !== value) : [...values, value] };
}

/** Omits default values and orders each list, so that equal searches have one URL and share one cached response. */
export function buildProgramQuery({ text, filters, sort }: ProgramSearch, homeState: string): ProgramQuery {
    return {
        q: text.trim().toLowerCase() || undefined,
        division: [...filters.division].sort(),
        state: [...filters.state].sort(),
        conference: [...filters.conference].sort(),
        enrollment: [...filters.enrollment].sort(),
        public: filters.public ?? undefined,
        sort: sort === DEFAULT_SEARCH.sort ? undefined : sort,
        homeState: sort.endsWith('cost') && homeState ? homeState : undefined,
    };
}
