import type { components } from '@/services/api.generated';

import { formatConference } from './conferences';
import { joinFacts } from './text';

export type Division = components['schemas']['Division'];
export type ProgramSummary = components['schemas']['ProgramSummary'];
export type ProgramDetail = components['schemas']['ProgramDetail'];
export type StaffMember = components['schemas']['StaffMember'];
export type ProgramEvent = components['schemas']['Event'];

interface PublishedCost {
    amountUsd: number;
    /** "In-state cost", "Out-of-state cost", or "Yearly cost" if residency does not change it. */
    label: string;
    /** The academic year, such as "2024-25". */
    year: string;
}

/** "San Angelo, TX", or whichever part is known. */
export function formatLocation({ city, state }: { city: string; state: string }): string {
    return [city, state].filter(Boolean).join(', ');
}

/** "D2 · Lone Star · San Angelo, TX" */
export function formatProgramFacts(program: ProgramSummary): string {
    return joinFacts([program.division, formatConference(program.conference), formatLocation(program)]);
}

/** Returns the cost that applies to a resident of `homeState`. A blank `homeState` gets the out-of-state cost. */
export function getPublishedCost(program: ProgramSummary, homeState: string): PublishedCost | null {
    const isResident = homeState === program.state;
    const amountUsd = isResident ? program.costInStateUsd : program.costOutOfStateUsd;
    if (amountUsd === null) {
        return null;
    }
    const residencyLabel = isResident ? 'In-state cost' : 'Out-of-state cost';
    const label = program.costInStateUsd === program.costOutOfStateUsd ? 'Yearly cost' : residencyLabel;
    return { amountUsd, label, year: program.costYear };
}

/** Returns the costs that can apply to a resident of `homeState`. For a blank one, that is each distinct cost. */
export function listPublishedCosts(program: ProgramSummary, homeState = ''): PublishedCost[] {
    const hasTwoCandidates = homeState === '' && program.costInStateUsd !== program.costOutOfStateUsd;
    const states = hasTwoCandidates ? [program.state, homeState] : [homeState];
    return states.flatMap((state) => getPublishedCost(program, state) ?? []);
}
