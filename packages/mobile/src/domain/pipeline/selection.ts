import { DIVISIONS } from '@/domain/discover/search';

import type { PipelineSchool } from './schools';
import { STAGE_LABELS, STAGES } from './stages';

interface SchoolGroup {
    label: string;
    programIds: string[];
}

/** Returns the sets of schools that one tap selects. No set has a declined school, is empty or repeats "All". */
export function listSchoolGroups(schools: readonly PipelineSchool[]): SchoolGroup[] {
    const candidates = schools.filter((school) => school.stage !== 'declined');
    const createGroup = (label: string, isMember: (school: PipelineSchool) => boolean) => ({
        label,
        programIds: candidates.filter(isMember).map((school) => school.programId),
    });
    const subgroups = [
        ...DIVISIONS.map((division) => createGroup(`All ${division}`, (school) => school.program?.division === division)),
        ...STAGES.map((stage) => createGroup(`All ${STAGE_LABELS[stage].toLowerCase()}`, (school) => school.stage === stage)),
    ].filter(({ programIds }) => programIds.length < candidates.length);
    return [createGroup('All', () => true), ...subgroups].filter(({ programIds }) => programIds.length > 0);
}

/** Removes `programIds` from `selection` if it has all of them, and adds them otherwise. */
export function toggleProgramIds(selection: ReadonlySet<string>, programIds: readonly string[]): Set<string> {
    const hasAll = programIds.every((programId) => selection.has(programId));
    return new Set(hasAll ? [...selection].filter((programId) => !programIds.includes(programId)) : [...selection, ...programIds]);
}
