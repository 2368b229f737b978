import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, renderApp } from '@test/renderApp';

async function renderLevels() {
    const app = await renderApp({ route: '/levels' });
    await screen.findByText('Each level plays itself');
    return app;
}

it('lists a typical hitter for each level with stats', async () => {
    await renderLevels();

    expect(screen.getAllByLabelText(/^D[123]: at-bats 135, batting average \.290/)).toHaveLength(3);
});

it('charts a pressed column', async () => {
    const { user } = await renderLevels();

    await user.press(screen.getByRole('button', { name: 'Chart home runs' }));

    expect(screen.getByLabelText('D1: 2, middle half 1–5')).toBeOnTheScreen();
});

it('shows the freshman share of innings for pitchers', async () => {
    const { user } = await renderLevels();

    await user.press(screen.getByRole('tab', { name: 'Pitchers' }));

    expect(screen.getByLabelText('Freshman share of innings, D3: 13%')).toBeOnTheScreen();
});

it('switches to out-of-state costs', async () => {
    const { user } = await renderLevels();

    await user.press(screen.getByRole('radio', { name: 'Out-of-state' }));

    expect(screen.getByLabelText('Typical yearly cost, JUCO: $27k')).toBeOnTheScreen();
});

it('links a level without stats to its association', async () => {
    const { user, services } = await renderLevels();

    await user.press(screen.getByRole('link', { name: /No NAIA stats for 2025/ }));

    expect(services.links.openWebPage).toHaveBeenCalledWith('https://www.naia.org');
});

it('names a level that is missing from a picked season', async () => {
    const { user } = await renderLevels();
    await user.press(screen.getByRole('button', { name: 'Season: 2025' }));

    await user.press(screen.getByRole('radio', { name: '2024' }));

    expect(await screen.findByText('No D3 stats for 2024')).toBeOnTheScreen();
});

it('says so when the server has no season at all', async () => {
    const costs = { medianCostInStateUsd: null, medianCostOutOfStateUsd: null, costYear: null };
    const body = { season: null, seasons: [], results: [{ division: 'D1', programCount: 0, ...costs, stats: null }] };

    await renderApp({
        route: '/levels',
        beforeLaunch: ({ api }) => api.overrideEndpoint('GET /stats/levels', () => ({ status: 200, body })),
    });

    expect(await screen.findByText('No D1 stats yet')).toBeOnTheScreen();
});

it('opens offline after a restart', async () => {
    const { services, unmount } = await renderLevels();
    await advanceTime();
    unmount();
    services.network.setOnline(false);

    await launchApp(services, '/levels');

    expect(await screen.findByText('Offline. Showing saved stats.')).toBeOnTheScreen();
});
