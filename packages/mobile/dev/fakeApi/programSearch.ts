import { getPublishedCost, type ProgramSummary } from '@/domain/programs';

const ENROLLMENT_RANGES: Record<string, [minimum: number, maximum: number]> = {
    under2000: [0, 1_999],
    '2000to4999': [2_000, 4_999],
    '5000to14999': [5_000, 14_999],
    '15000plus': [15_000, Infinity],
};

function splitKeywords(text: string): string[] {
    const words =
        text
            .toLowerCase()
            .replace(/['’.&]/g, '')
            .match(/[a-z0-9]+/g) ?? [];
    return words.map((word) => (word === 'saint' ? 'st' : word));
}

function matchesText(program: ProgramSummary, text: string): boolean {
    const terms = splitKeywords([program.name, program.shortName, program.nickname, program.city].join(' '));
    return splitKeywords(text).every((keyword) => terms.some((term) => term.startsWith(keyword)));
}

function findEnrollmentBand({ enrollment }: ProgramSummary): string | undefined {
    const ranges = Object.entries(ENROLLMENT_RANGES);
    return ranges.find(([, [minimum, maximum]]) => enrollment !== null && enrollment >= minimum && enrollment <= maximum)?.[0];
}

function matchesFilters(program: ProgramSummary, query: URLSearchParams): boolean {
    const { division, conference, state } = program;
    const values = { division, conference, state, public: program.public, enrollment: findEnrollmentBand(program) };
    return Object.entries(values).every(([name, value]) => !query.has(name) || query.getAll(name).includes(String(value)));
}

/** Unknown values sort last. Name and relevance order give every program the same value. */
function getSortValue(program: ProgramSummary, query: URLSearchParams): number {
    const sort = query.get('sort') ?? '';
    const values: Record<string, number | null | undefined> = {
        cost: getPublishedCost(program, query.get('homeState') ?? '')?.amountUsd,
        enrollment: program.enrollment,
    };
    const value = values[sort.replace('-', '')];
    return typeof value === 'number' ? value * (sort.startsWith('-') ? -1 : 1) : Number.MAX_SAFE_INTEGER;
}

export function searchPrograms(programs: readonly ProgramSummary[], query: URLSearchParams): ProgramSummary[] {
    return programs
        .filter((program) => matchesText(program, query.get('q') ?? '') && matchesFilters(program, query))
        .sort(
            (first, second) =>
                getSortValue(first, query) - getSortValue(second, query) || first.shortName.localeCompare(second.shortName)
        );
}
