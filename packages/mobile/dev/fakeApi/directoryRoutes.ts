import type { ProgramDetail, ProgramSummary } from '@/domain/programs';

import { searchPrograms } from './programSearch';
import { createErrorResponse, createJsonResponse } from './responses';
import type { FakeResponse, FakeRoute, RouteContext, Schemas } from './types';

const PAGE_SIZE = 50;

function listDistinct<Value extends string>(values: Value[]): Value[] {
    return [...new Set(values)].filter(Boolean).sort();
}

function toSummary({ staff, events, ...summary }: ProgramDetail): ProgramSummary {
    return summary;
}

function listPrograms({ query, database }: RouteContext): FakeResponse {
    const page = Number(query.get('page') ?? 1);
    const programs = searchPrograms(database.programs.map(toSummary), query);
    return createJsonResponse<Schemas['ProgramPage']>({
        count: programs.length,
        nextPage: page * PAGE_SIZE < programs.length ? page + 1 : null,
        results: programs.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    });
}

function getFilters({ database: { programs } }: RouteContext): FakeResponse {
    const conferences = listDistinct(programs.map((program) => program.conference)).map((name) => {
        const members = programs.filter((program) => program.conference === name);
        return {
            name,
            divisions: listDistinct(members.map((member) => member.division)),
            states: listDistinct(members.map((member) => member.state)),
        };
    });
    return createJsonResponse<Schemas['ProgramFilters']>({
        conferences,
        states: listDistinct(programs.map((program) => program.state)),
    });
}

function listProgramDetails({ query, database }: RouteContext): FakeResponse {
    const results = database.programs.filter(({ id }) => query.getAll('id').includes(id));
    return createJsonResponse<Schemas['ProgramDetailList']>({ results });
}

function getProgram({ pathId, database }: RouteContext): FakeResponse {
    const program = database.programs.find(({ id }) => id === pathId);
    return program ? createJsonResponse(program) : createErrorResponse(404, 'not_found');
}

export const directoryRoutes: FakeRoute[] = [
    { endpoint: 'GET /programs', handleRequest: listPrograms },
    { endpoint: 'GET /programs/filters', handleRequest: getFilters },
    { endpoint: 'GET /programs/details', handleRequest: listProgramDetails },
    { endpoint: 'GET /programs/{id}', handleRequest: getProgram },
];
