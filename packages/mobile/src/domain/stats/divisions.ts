import type { Division } from '../programs';

interface DivisionFacts {
    name: string;
    note?: string;
    /** The host of the governing body's site. */
    websiteHost: string;
}

export const DIVISION_FACTS: Record<Division, DivisionFacts> = {
    D1: { name: 'NCAA Division I', websiteHost: 'ncaa.com' },
    D2: { name: 'NCAA Division II', websiteHost: 'ncaa.com' },
    D3: { name: 'NCAA Division III', note: 'No athletic scholarships', websiteHost: 'ncaa.com' },
    NAIA: { name: 'NAIA', websiteHost: 'naia.org' },
    JUCO: { name: 'Junior college', note: 'Two years', websiteHost: 'njcaa.org' },
};
