import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectPipelineEntries } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildOffer, buildPipelineEntry, buildProfile, buildProgram } from '@test/builders';
import { listProgramNames, renderDiscover } from '@test/discoverScreen';
import { advanceTime } from '@test/renderApp';
import { enterText, pressControl } from '@test/screenActions';

describe('list', () => {
    it('shows the division, conference and location of a program', async () => {
        await renderDiscover();

        expect(await screen.findByText('D2 · Lone Star · San Angelo, TX')).toBeOnTheScreen();
    });

    it('opens School Detail from a row', async () => {
        const { getPathname } = await renderDiscover();

        await pressControl('button', /^Angelo State, D2/);

        expect(getPathname()).toBe(`/program/${ANGELO_STATE}`);
    });

    it('requests the next page at the end of the list', async () => {
        const programs = Array.from({ length: 40 }, (_, index) => buildProgram({ id: `program-${index}` }));
        const { api } = await renderDiscover({ beforeLaunch: ({ api }) => api.database.programs.push(...programs) });

        fireEvent(screen.getByTestId('program-list'), 'endReached');
        await advanceTime();

        expect(api.listRequests('GET /programs').map(({ query }) => query.get('page'))).toEqual(['1', '2']);
    });
});

describe('pipeline', () => {
    it('adds a school from its row', async () => {
        await renderDiscover();

        await pressControl('button', 'Add Angelo State to pipeline');

        expect(screen.getByRole('button', { name: /^Angelo State, .*in your pipeline: Researching$/ })).toBeOnTheScreen();
    });

    it('removes the added school on Undo', async () => {
        const { store } = await renderDiscover();
        await pressControl('button', 'Add Angelo State to pipeline');

        await pressControl('button', 'Undo');

        expect(selectPipelineEntries(store.getState())).toEqual([]);
    });

    it('shows the derived stage in place of the add button', async () => {
        await renderDiscover({ records: { pipelineEntries: [buildPipelineEntry()], offers: [buildOffer()] } });

        expect(await screen.findByRole('button', { name: /^Angelo State, .*: Offered$/ })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Add Angelo State to pipeline' })).toBeNull();
    });
});

describe('search', () => {
    it('lists the programs that match the text', async () => {
        await renderDiscover();

        await enterText('Search programs', 'lsu');

        expect(listProgramNames()).toEqual(['LSU', 'LSU Eunice']);
    });

    it('sends one request for a word that is typed without a pause', async () => {
        const { user, api } = await renderDiscover();

        await user.type(screen.getByLabelText('Search programs'), 'tampa');
        await screen.findByText('1 program');

        expect(api.listRequests('GET /programs').map(({ query }) => query.get('q'))).toEqual([null, 'tampa']);
    });

    it('offers a reset when no program matches', async () => {
        await renderDiscover();
        await enterText('Search programs', 'hogwarts');
        await screen.findByText('No programs match');

        await pressControl('button', 'Reset search');

        expect(screen.getByText('15 programs')).toBeOnTheScreen();
    });

    it('offers to keep the text and drop the filters that hide a match', async () => {
        await renderDiscover({ route: '/discover?division=D1' });
        await enterText('Search programs', 'tampa');

        await pressControl('button', 'Search without filters');

        expect(listProgramNames()).toEqual(['Tampa']);
    });
});

describe('sort', () => {
    it("asks for the cost order that applies to the player's state", async () => {
        const { api } = await renderDiscover({ records: { profiles: [buildProfile({ state: 'LA' })] } });
        await pressControl('button', 'Sort: Name');

        await pressControl('radio', 'Lowest cost');

        expect(String(api.listRequests('GET /programs').at(-1)?.query)).toBe('sort=cost&homeState=LA&page=1');
    });

    it('lists the best match first after Name was picked without search text', async () => {
        await renderDiscover();
        await pressControl('button', 'Sort: Name');
        await pressControl('radio', 'Name');

        await enterText('Search programs', 'texas');

        expect(screen.getByRole('button', { name: 'Sort: Best match' })).toBeOnTheScreen();
    });
});

describe('levels', () => {
    it('opens Levels', async () => {
        const { getPathname } = await renderDiscover();

        await pressControl('button', /Compare levels/);

        expect(getPathname()).toBe('/levels');
    });

    it('filters by the division of a link', async () => {
        await renderDiscover({ route: '/discover?division=D1' });

        expect(listProgramNames()).toEqual(['LSU', "Saint Mary's (CA)", 'Texas A&M']);
    });

    it('applies the same link again after its filter was removed', async () => {
        await renderDiscover({ route: '/discover?division=D1' });
        await pressControl('button', 'Remove filter D1');

        act(() => router.navigate('/discover?division=D1'));

        expect(await screen.findByRole('button', { name: 'Remove filter D1' })).toBeOnTheScreen();
    });

    it('ignores an unknown division', async () => {
        await renderDiscover({ route: '/discover?division=D9' });

        expect(await screen.findByText('15 programs')).toBeOnTheScreen();
    });
});
