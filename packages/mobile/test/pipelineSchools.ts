import { buildPipelineSchools, type PipelineSchool, type PipelineSources } from '@/domain/pipeline/schools';

import { buildPipelineEntry, buildProgram } from './builders';

/** Derives pipeline schools from `sources`. By default there is one entry, for the builders' default program. */
export function buildSchools(sources: Partial<PipelineSources> = {}, program = buildProgram()): PipelineSchool[] {
    return buildPipelineSchools({
        entries: [buildPipelineEntry()],
        logs: [],
        offers: [],
        unreadAlerts: [],
        programsById: { [program.id]: program },
        today: '2027-01-09',
        ...sources,
    });
}
