import { DIVISIONS } from '@/domain/discover/search';
import type { Division } from '@/domain/programs';
import type { LevelComparison, ProgramStats } from '@/domain/stats/types';

import { createErrorResponse, createJsonResponse } from './responses';
import { buildSampleLevel, SAMPLE_PLAYERS, SAMPLE_ROSTER } from './sampleStats';
import type { FakeResponse, FakeRoute, RouteContext } from './types';

const SEASONS_BY_DIVISION: Record<Division, number[]> = { D1: [2025, 2024], D2: [2025, 2024], D3: [2025], NAIA: [], JUCO: [] };
const IN_STATE_COST_USD: Record<Division, number> = { D1: 34_000, D2: 38_000, D3: 60_000, NAIA: 48_000, JUCO: 19_000 };
const OUT_OF_STATE_SURCHARGE_USD = 8000;

function getSeason(query: URLSearchParams, seasons: number[]): number | null {
    return query.has('season') ? Number(query.get('season')) : (seasons[0] ?? null);
}

function findLevel(division: Division, season: number | null) {
    return season !== null && SEASONS_BY_DIVISION[division].includes(season) ? buildSampleLevel(division, season) : null;
}

/** Every NCAA program has the same sample roster. */
function getProgramStats({ pathId, query, database }: RouteContext): FakeResponse {
    const program = database.programs.find(({ id }) => id === pathId);
    if (!program) {
        return createErrorResponse(404, 'not_found');
    }
    const seasons = SEASONS_BY_DIVISION[program.division];
    const season = getSeason(query, seasons);
    const level = findLevel(program.division, season);
    const results = level ? SAMPLE_PLAYERS.map((player) => ({ ...player, programId: program.id, season: level.season })) : [];
    return createJsonResponse<ProgramStats>({ season, seasons, level, roster: level && SAMPLE_ROSTER, results });
}

function getLevels({ query, database }: RouteContext): FakeResponse {
    const seasons = SEASONS_BY_DIVISION.D1;
    const season = getSeason(query, seasons);
    const results = DIVISIONS.map((division) => ({
        division,
        programCount: database.programs.filter((program) => program.division === division).length,
        medianCostInStateUsd: IN_STATE_COST_USD[division],
        medianCostOutOfStateUsd: IN_STATE_COST_USD[division] + OUT_OF_STATE_SURCHARGE_USD,
        costYear: '2024-25',
        stats: findLevel(division, season),
    }));
    return createJsonResponse<LevelComparison>({ season, seasons, results });
}

export const statsRoutes: FakeRoute[] = [
    { endpoint: 'GET /programs/{id}/stats', handleRequest: getProgramStats },
    { endpoint: 'GET /stats/levels', handleRequest: getLevels },
];
