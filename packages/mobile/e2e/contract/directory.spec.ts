import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import type { ProgramSummary } from '@/domain/programs';
import programRows from '@dev/fakeApi/programs.json';
import { ANGELO_STATE } from '@test/builders';

import { describeContract, test } from './backend';

async function searchPrograms(client: AxiosInstance, params: object): Promise<ProgramSummary[]> {
    return (await client.get('/programs', { params })).data.results;
}

describeContract('the directory', () => {
    test('finds a program with the facts of the shipped directory', async ({ ownerClient }) => {
        const programs = await searchPrograms(ownerClient, { q: 'angelo state' });

        expect(programs).toEqual(programRows.filter(({ id }) => id === ANGELO_STATE));
    });

    test('ignores punctuation and the spelling of Saint', async ({ ownerClient }) => {
        const programs = await searchPrograms(ownerClient, { q: 'Saint Mary’s' });

        expect(programs.map(({ id }) => id)).toEqual(
            expect.arrayContaining(['saint-marys-college-of-california-ca', 'st-marys-university-tx'])
        );
    });

    test('combines a repeated filter with another filter', async ({ ownerClient }) => {
        const programs = await searchPrograms(ownerClient, { division: ['D2', 'D3'], state: 'TX' });

        expect(new Set(programs.map(({ division, state }) => `${division} ${state}`))).toEqual(new Set(['D2 TX', 'D3 TX']));
    });

    test('sorts by descending enrollment', async ({ ownerClient }) => {
        const programs = await searchPrograms(ownerClient, { division: 'D2', state: 'TX', sort: '-enrollment' });

        const enrollments = programs.map(({ enrollment }) => Number(enrollment));
        expect(enrollments).toEqual([...enrollments].sort((first, second) => second - first));
    });

    test('lists each conference with its divisions and states', async ({ ownerClient }) => {
        const response = await ownerClient.get('/programs/filters');

        expect(response.data.conferences).toContainEqual({ name: 'Sunshine State Conference', divisions: ['D2'], states: ['FL'] });
    });

    test('lists the head coach first', async ({ ownerClient }) => {
        const response = await ownerClient.get(`/programs/${ANGELO_STATE}`);

        expect(response.data.staff[0]).toMatchObject({ programId: ANGELO_STATE, role: 'head' });
    });

    test('omits an unknown id from a list of details', async ({ ownerClient }) => {
        const response = await ownerClient.get('/programs/details', { params: { id: [ANGELO_STATE, 'unknown'] } });

        expect(response.data.results).toMatchObject([{ id: ANGELO_STATE }]);
    });

    test('answers 404 for an unknown program', async ({ ownerClient }) => {
        const response = await ownerClient.get('/programs/unknown');

        expect([response.status, response.data.code]).toEqual([404, 'not_found']);
    });
});
