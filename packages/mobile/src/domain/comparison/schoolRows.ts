import { formatShortDate } from '../dates';
import { formatUsd } from '../money';
import type { PipelineSchool } from '../pipeline/schools';
import { STAGE_LABELS } from '../pipeline/stages';
import { formatLocation, getPublishedCost } from '../programs';
import { formatInteger, joinFacts } from '../text';
import { buildCells } from './cells';
import type { ComparisonContext, ComparisonRow } from './types';

export function buildSchoolRows(schools: PipelineSchool[], { profile, today }: ComparisonContext): ComparisonRow[] {
    const programs = schools.map((school) => school.program);
    const publishedCosts = programs.map((program) => program && getPublishedCost(program, profile?.state ?? ''));
    const enrollments = programs.map((program) => program?.enrollment ?? null);
    return [
        {
            label: 'Published cost, before aid',
            cells: buildCells(publishedCosts, (cost) => ({ text: formatUsd(cost.amountUsd), detail: cost.label })),
        },
        { label: 'Division', cells: buildCells(programs, (program) => program.division) },
        { label: 'School type', cells: buildCells(programs, (program) => (program.public ? 'Public' : 'Private')) },
        { label: 'Students', cells: buildCells(enrollments, formatInteger) },
        { label: 'Location', kind: 'prose', cells: buildCells(programs, formatLocation) },
        { label: 'Conference', kind: 'prose', cells: buildCells(programs, (program) => program.conference) },
        {
            label: 'Where things stand',
            kind: 'prose',
            cells: buildCells(schools, ({ stage, latestLog }) =>
                joinFacts([STAGE_LABELS[stage], latestLog && `Last contact ${formatShortDate(latestLog.date, today)}`])
            ),
        },
    ];
}
