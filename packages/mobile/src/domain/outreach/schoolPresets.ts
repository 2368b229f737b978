import type { PipelineSchool } from '@/domain/pipeline/schools';

interface SchoolPreset {
    label: string;
    programIds: string[];
}

/** Lists the non-empty groups of schools that one tap selects for a batch. No group has a declined school. */
export function listSchoolPresets(schools: readonly PipelineSchool[]): SchoolPreset[] {
    const activeSchools = schools.filter(({ stage }) => stage !== 'declined');
    const divisions = [...new Set(activeSchools.flatMap(({ program }) => program?.division ?? []))].sort();
    const createPreset = (label: string, isIncluded: (school: PipelineSchool) => boolean): SchoolPreset => ({
        label,
        programIds: activeSchools.filter(isIncluded).map(({ programId }) => programId),
    });

    return [
        createPreset('All active', () => true),
        createPreset('Not contacted', ({ stage }) => stage === 'researching'),
        ...divisions.map((division) => createPreset(division, ({ program }) => program?.division === division)),
    ].filter(({ programIds }) => programIds.length > 0);
}
