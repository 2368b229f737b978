import * as fc from 'fast-check';

import type { PipelineEntry } from '@/domain/records';
import { buildPipelineEntry } from '@test/builders';

import { calculatePriorityUpdates, compareEntries } from '../priorities';

function buildEntries(priorities: number[]): PipelineEntry[] {
    return priorities.map((priority, index) => buildPipelineEntry({ programId: `school-${index}`, priority })).sort(compareEntries);
}

describe('calculatePriorityUpdates', () => {
    it.each([
        ['first', 2, 0, 0],
        ['between two others', 0, 1, 2560],
        ['last', 0, 2, 4096],
    ])('updates one entry to move it %s', (_, fromIndex, toIndex, expectedPriority) => {
        const entries = buildEntries([1024, 2048, 3072]);

        expect(calculatePriorityUpdates(entries, fromIndex, toIndex)).toEqual([
            { ...entries[fromIndex], priority: expectedPriority },
        ]);
    });

    it('renumbers the list when no integer is free', () => {
        const updates = calculatePriorityUpdates(buildEntries([1, 2, 3]), 2, 1);

        expect(updates.map((entry) => [entry.programId, entry.priority])).toEqual([
            ['school-0', 1024],
            ['school-2', 2048],
            ['school-1', 3072],
        ]);
    });

    it.each([
        [1, 1],
        [0, -1],
        [1, 2],
        [-1, 0],
    ])('updates nothing for a move from %d to %d among two entries', (fromIndex, toIndex) => {
        expect(calculatePriorityUpdates(buildEntries([1, 2]), fromIndex, toIndex)).toEqual([]);
    });

    it('gives the requested order for any priorities, including ties', () => {
        const priorities = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 6, maxLength: 6 });
        const property = fc.property(priorities, fc.nat(5), fc.nat(5), (values, fromIndex, toIndex) => {
            const entries = buildEntries(values);
            const expectedIds = entries.map((entry) => entry.id);
            expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

            const updates = calculatePriorityUpdates(entries, fromIndex, toIndex);

            const entriesById = new Map([...entries, ...updates].map((entry) => [entry.id, entry]));
            expect([...entriesById.values()].sort(compareEntries).map((entry) => entry.id)).toEqual(expectedIds);
        });

        fc.assert(property, { seed: 1 });
    });
});
