import { act } from '@testing-library/react-native';

import { logContact } from '@/state/contacts/contactThunks';
import { buildContactLog, buildPipelineEntry, buildProgram } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

import { PipelineMonogram } from '../PipelineMonogram';

// Each render of a card renders its monogram once, so the mock records which cards render.
jest.mock('../PipelineMonogram', () => ({ PipelineMonogram: jest.fn(() => null) }));

const monogramMock = jest.mocked(PipelineMonogram);

function listRenderedProgramIds(): string[] {
    return [...new Set(monogramMock.mock.calls.map(([{ school }]) => school.programId))];
}

function renderPipeline(schoolCount: number) {
    const programs = Array.from({ length: schoolCount }, (_, index) => buildProgram({ id: `school-${index}` }));
    return renderApp({
        route: '/pipeline',
        records: {
            pipelineEntries: programs.map(({ id }, priority) => buildPipelineEntry({ programId: id, priority })),
            contactLogs: programs.slice(0, 2).map(({ id }) => buildContactLog({ programId: id })),
        },
        beforeLaunch: ({ api }) => api.database.programs.push(...programs),
    });
}

beforeEach(() => monogramMock.mockClear());

describe('card rendering', () => {
    it.each([
        ['keeps its stage', 'school-1'],
        ['changes stage', 'school-3'],
    ])('re-renders no other card when a logged school %s', async (_, programId) => {
        const { store } = await renderPipeline(6);
        await advanceTime(5000);
        monogramMock.mockClear();

        await act(async () => store.dispatch(logContact({ programId, type: 'phone' })));
        await advanceTime(5000);

        expect(listRenderedProgramIds()).toEqual([programId]);
    });

    it('mounts at most ten cards per stage for 400 schools', async () => {
        await renderPipeline(400);

        expect(listRenderedProgramIds()).toHaveLength(2 + 10);
    });

    it('mounts the next page on request', async () => {
        const { user } = await renderPipeline(15);

        await user.press(getButton('Show 3 more'));

        expect(listRenderedProgramIds()).toHaveLength(15);
    });
});
