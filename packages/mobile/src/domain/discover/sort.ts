import { formatUsd } from '@/domain/money';
import { getPublishedCost, type ProgramSummary } from '@/domain/programs';
import { formatCount } from '@/domain/text';

import type { ProgramSearch, ProgramSort } from './search';

export const SORT_LABELS: Record<ProgramSort, string> = {
    relevance: 'Best match',
    name: 'Name',
    cost: 'Lowest cost',
    '-cost': 'Highest cost',
    enrollment: 'Smallest school',
    '-enrollment': 'Largest school',
};

const SORTS: readonly ProgramSort[] = ['relevance', 'name', 'cost', '-cost', 'enrollment', '-enrollment'];

/** Without search text, relevance order is name order. */
export function getEffectiveSort({ text, sort }: ProgramSearch): ProgramSort {
    return sort === 'relevance' && text.trim() === '' ? 'name' : sort;
}

export function listSortOptions(text: string): { value: ProgramSort; label: string }[] {
    return SORTS.filter((sort) => sort !== 'relevance' || text.trim() !== '').map((value) => ({
        value,
        label: SORT_LABELS[value],
    }));
}

/** Describes the value by which `sort` orders `program`, or returns null if a row shows that value anyway. */
export function formatSortValue(program: ProgramSummary, sort: ProgramSort, homeState: string): string | null {
    if (sort.endsWith('cost')) {
        const cost = getPublishedCost(program, homeState);
        return cost ? `${formatUsd(cost.amountUsd)} ${cost.label.toLowerCase()}` : 'Cost not published';
    }
    if (sort.endsWith('enrollment')) {
        return program.enrollment === null ? 'Enrollment not published' : formatCount(program.enrollment, 'student');
    }
    return null;
}
