import { act, screen, within } from '@testing-library/react-native';

import type { Profile } from '@/domain/records';
import { buildSampleLevel, SAMPLE_ROSTER } from '@dev/fakeApi/sampleStats';
import { ANGELO_STATE, buildProfile } from '@test/builders';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';

const ROUTE = `/program/${ANGELO_STATE}/stats`;
const ENDPOINT = 'GET /programs/{id}/stats';

async function renderStats(positions: Profile['positions'] = ['SS']) {
    const app = await renderApp({ route: ROUTE, records: { profiles: [buildProfile({ positions })] } });
    await screen.findByRole('tab', { name: 'Hitters' });
    return app;
}

function listPlayerLabels() {
    return screen.getAllByText(/^#\d+$/).map((element) => element.props.children);
}

describe('table', () => {
    it('ranks qualified hitters by average, ahead of a 1-for-1 hitter', async () => {
        await renderStats();

        expect(listPlayerLabels()).toEqual(['#7', '#12', '#24', '#3', '#18', '#9', '#2', '#40']);
    });

    it('opens on pitchers for a pitcher, with the lowest ERA first', async () => {
        await renderStats(['RHP']);

        expect(listPlayerLabels()).toEqual(['#31', '#17', '#28', '#35', '#33']);
    });

    it('sorts by a pressed column', async () => {
        const { user } = await renderStats();

        await user.press(screen.getByRole('button', { name: 'Sort by stolen bases' }));

        expect(listPlayerLabels().slice(0, 3)).toEqual(['#3', '#7', '#12']);
    });

    it('keeps a pitcher without an ERA last in reversed order', async () => {
        const { user } = await renderStats(['RHP']);

        await user.press(screen.getByRole('button', { name: 'Sort by earned run average, ascending' }));

        expect(listPlayerLabels()).toEqual(['#28', '#17', '#31', '#35', '#33']);
    });

    it('filters by position', async () => {
        const { user } = await renderStats();

        await user.press(screen.getByRole('radio', { name: 'OF, Outfielders' }));

        expect(listPlayerLabels()).toEqual(['#7', '#40']);
    });

    it('drops the position filter on switching to pitchers', async () => {
        const { user } = await renderStats();
        await user.press(screen.getByRole('radio', { name: 'OF, Outfielders' }));

        await user.press(screen.getByRole('tab', { name: 'Pitchers' }));

        expect(listPlayerLabels()).toHaveLength(5);
    });

    it('shows the level median', async () => {
        await renderStats();

        expect(screen.getByLabelText(/^D2 median: at-bats 135, batting average \.290/)).toBeOnTheScreen();
    });

    it.each([
        ['the sample size', /2,500 hitters with 50\+ at-bats at 250 programs/],
        ['that each level plays itself', /each level plays itself/],
        ['its season and source', '2025 season. Source: Sample data (unofficial totals).'],
    ])('states %s', async (_fact, expectedText) => {
        await renderStats();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('draws the roster median against the level', async () => {
        await renderStats();

        expect(screen.getByLabelText('AVG: .331, D2 median .290')).toBeOnTheScreen();
    });
});

describe('your spot', () => {
    it.each([
        ['Shortstops', '25% of their at-bats went to seniors'],
        ['Right-handed pitchers', '60% of their innings went to seniors'],
    ])('shows a two-way player the senior share of %s', async (groupName, expectedText) => {
        const { user } = await renderStats(['SS', 'RHP']);

        await user.press(screen.getByRole('tab', { name: 'Your spot' }));

        expect(within(screen.getByLabelText(groupName)).getByText(expectedText)).toBeOnTheScreen();
    });

    it('sets the freshman share beside the level’s', async () => {
        const { user } = await renderStats();

        await user.press(screen.getByRole('tab', { name: 'Your spot' }));

        expect(screen.getAllByLabelText(/^Freshman share of innings, (This team: 23%|All D2: 13%)$/)).toHaveLength(2);
    });

    it('sends a player without positions to the profile', async () => {
        const { user, getPathname } = await renderStats([]);
        await user.press(screen.getByRole('tab', { name: 'Your spot' }));

        await user.press(screen.getByRole('button', { name: 'Add your positions' }));

        expect(getPathname()).toBe('/profile/athletic');
    });
});

describe('seasons', () => {
    it('loads a picked season', async () => {
        const { user } = await renderStats();
        await user.press(screen.getByRole('button', { name: 'Season: 2025' }));

        await user.press(screen.getByRole('radio', { name: '2024' }));

        expect(await screen.findByText(/^2024 season\./)).toBeOnTheScreen();
    });

    it('keeps the picker when a season cannot load offline', async () => {
        const { user, services } = await renderStats();
        act(() => services.network.setOnline(false));
        await user.press(screen.getByRole('button', { name: 'Season: 2025' }));

        await user.press(screen.getByRole('radio', { name: '2024' }));
        await screen.findByText('You’re offline');

        expect(screen.getByRole('button', { name: 'Season: 2024' })).toBeOnTheScreen();
    });

    it('says when the school has since changed division', async () => {
        const body = { season: 2024, seasons: [2024], roster: SAMPLE_ROSTER, level: buildSampleLevel('D3', 2024), results: [] };

        await renderApp({ route: ROUTE, beforeLaunch: ({ api }) => api.overrideEndpoint(ENDPOINT, () => ({ status: 200, body })) });

        expect(await screen.findByText('Played in D3 in 2024. Now in D2.')).toBeOnTheScreen();
    });
});

describe('states', () => {
    it('links a program without stats to its athletics site', async () => {
        const { user, services } = await renderApp({ route: '/program/doane-university-ne/stats' });

        await user.press(await screen.findByRole('button', { name: 'Open athletics site' }));

        expect(services.links.openWebPage).toHaveBeenCalledWith(expect.stringContaining('doaneathletics.com'));
    });

    it('opens viewed stats offline after a restart', async () => {
        const { services, unmount } = await renderStats();
        await advanceTime();
        unmount();
        services.network.setOnline(false);

        await launchApp(services, ROUTE);
        await screen.findByText('Offline. Showing saved stats.');

        expect(listPlayerLabels()).toHaveLength(8);
    });

    it('loads on Retry after a server error', async () => {
        const respond = jest.fn((handleNormally) => handleNormally()).mockReturnValueOnce({ status: 500 });
        const { user } = await renderApp({ route: ROUTE, beforeLaunch: ({ api }) => api.overrideEndpoint(ENDPOINT, respond) });

        await user.press(await screen.findByRole('button', { name: 'Retry' }));

        expect(await screen.findByText('#12')).toBeOnTheScreen();
    });
});
