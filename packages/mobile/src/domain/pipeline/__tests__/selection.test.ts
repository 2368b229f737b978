import { buildPipelineEntry, buildProgram } from '@test/builders';
import { buildSchools } from '@test/pipelineSchools';

import { listSchoolGroups, toggleProgramIds } from '../selection';

describe('listSchoolGroups', () => {
    const programsById = { a: buildProgram({ id: 'a', division: 'D1' }), b: buildProgram({ id: 'b', division: 'D2' }) };

    it('offers each division or stage that narrows the list', () => {
        const entries = [buildPipelineEntry({ programId: 'a', priority: 1 }), buildPipelineEntry({ programId: 'b', priority: 2 })];

        expect(listSchoolGroups(buildSchools({ entries, programsById }))).toEqual([
            { label: 'All', programIds: ['a', 'b'] },
            { label: 'All D1', programIds: ['a'] },
            { label: 'All D2', programIds: ['b'] },
        ]);
    });

    it('leaves out declined schools', () => {
        const entries = [buildPipelineEntry({ programId: 'a' }), buildPipelineEntry({ programId: 'b', stage: 'declined' })];

        expect(listSchoolGroups(buildSchools({ entries, programsById }))).toEqual([{ label: 'All', programIds: ['a'] }]);
    });
});

describe('toggleProgramIds', () => {
    it('adds a group that is partly selected', () => {
        expect(toggleProgramIds(new Set(['a', 'c']), ['a', 'b'])).toEqual(new Set(['a', 'b', 'c']));
    });

    it('removes a group that is fully selected', () => {
        expect(toggleProgramIds(new Set(['a', 'b', 'c']), ['a', 'b'])).toEqual(new Set(['c']));
    });
});
