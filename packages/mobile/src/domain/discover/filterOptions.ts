import { getConferenceAbbreviation } from '@/domain/conferences';
import type { Division } from '@/domain/programs';
import { joinFacts } from '@/domain/text';
import { getStateName } from '@/domain/usStates';
import type { components } from '@/services/api.generated';

import { DIVISIONS, type EnrollmentBand, type ListFilterName, type ProgramFilters } from './search';

type DirectoryValues = components['schemas']['ProgramFilters'];
type Conference = components['schemas']['Conference'];

export interface FilterOption {
    value: string;
    label: string;
    description?: string;
    /** Searched in addition to `label`. */
    abbreviation: string;
}

export const FILTER_LABELS: Record<ListFilterName, string> = {
    division: 'Division',
    state: 'State',
    conference: 'Conference',
    enrollment: 'Size',
};

const ENROLLMENT_LABELS: Record<string, string> = {
    under2000: 'Under 2,000',
    '2000to4999': '2,000–4,999',
    '5000to14999': '5,000–14,999',
    '15000plus': '15,000+',
} satisfies Record<EnrollmentBand, string>;

const DIVISION_DESCRIPTIONS: Record<Division, string> = {
    D1: 'NCAA Division I',
    D2: 'NCAA Division II',
    D3: 'NCAA Division III',
    NAIA: 'Four-year schools outside the NCAA',
    JUCO: 'Two-year junior colleges',
};

const MAX_LISTED_STATE_COUNT = 5;

export function formatFilterValue(name: ListFilterName, value: string): string {
    if (name === 'enrollment') {
        return ENROLLMENT_LABELS[value] ?? value;
    }
    return name === 'state' ? getStateName(value) : value;
}

function matchesSelection(values: readonly string[], selectedValues: readonly string[]): boolean {
    return selectedValues.length === 0 || values.some((value) => selectedValues.includes(value));
}

function isConferenceRelevant({ name, divisions, states }: Conference, filters: ProgramFilters): boolean {
    return (
        filters.conference.includes(name) ||
        (matchesSelection(divisions, filters.division) && matchesSelection(states, filters.state))
    );
}

function buildConferenceOption({ name, divisions, states }: Conference): FilterOption {
    return {
        value: name,
        label: name,
        description: joinFacts([
            divisions.join(', '),
            states.length > MAX_LISTED_STATE_COUNT ? `${states.length} states` : states.join(', '),
        ]),
        abbreviation: getConferenceAbbreviation(name),
    };
}

/** States and conferences come from `directory`. Conferences are limited to the selected divisions and states. */
export function listFilterOptions(name: ListFilterName, filters: ProgramFilters, directory?: DirectoryValues): FilterOption[] {
    const buildOption = (value: string) => ({ value, label: formatFilterValue(name, value), abbreviation: value });
    switch (name) {
        case 'division':
            return DIVISIONS.map((division) => ({ ...buildOption(division), description: DIVISION_DESCRIPTIONS[division] }));
        case 'enrollment':
            return Object.keys(ENROLLMENT_LABELS).map(buildOption);
        case 'state':
            return (directory?.states ?? []).map(buildOption).sort((first, second) => first.label.localeCompare(second.label));
        case 'conference':
            return (directory?.conferences ?? [])
                .filter((conference) => isConferenceRelevant(conference, filters))
                .map(buildConferenceOption);
    }
}
