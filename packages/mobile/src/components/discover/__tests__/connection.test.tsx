import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/services/httpClient';
import { buildProgram } from '@test/builders';
import { renderDiscover } from '@test/discoverScreen';
import { advanceTime, launchApp } from '@test/renderApp';
import { enterText, pressControl } from '@test/screenActions';

function simulateTimeout() {
    return new Promise<'timeout'>((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS, 'timeout'));
}

it('shows skeleton rows until the first response', async () => {
    await renderDiscover({ beforeLaunch: ({ api }) => api.overrideEndpoint('GET /programs', simulateTimeout) });

    expect(screen.getByRole('progressbar', { name: 'Loading programs' })).toBeOnTheScreen();
});

it('loads the programs on Retry after a failure', async () => {
    const handleRequest = jest.fn((handleNormally) => handleNormally()).mockReturnValueOnce('networkError');
    await renderDiscover({
        beforeLaunch: ({ api }) => api.overrideEndpoint('GET /programs', handleRequest),
    });

    await pressControl('button', 'Retry');

    expect(screen.getByText('15 programs')).toBeOnTheScreen();
});

it('asks for a connection when offline with nothing saved', async () => {
    await renderDiscover({ beforeLaunch: ({ services }) => services.network.setOnline(false) });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('loads the programs when the connection returns', async () => {
    const { services } = await renderDiscover({ beforeLaunch: ({ services }) => services.network.setOnline(false) });

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('15 programs')).toBeOnTheScreen();
});

it('shows the saved results with a banner after an offline restart', async () => {
    const { services, unmount } = await renderDiscover();
    unmount();
    services.network.setOnline(false);

    await launchApp(services, '/discover');

    expect(await screen.findByText('Offline. Showing saved results.')).toBeOnTheScreen();
    expect(screen.getByText('Angelo State')).toBeOnTheScreen();
});

it('shows the saved results when a request times out', async () => {
    const { api, services, unmount } = await renderDiscover();
    unmount();
    api.overrideEndpoint('GET /programs', simulateTimeout);
    await launchApp(services, '/discover');

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText('Can’t reach Leadoff. Showing saved results.')).toBeOnTheScreen();
});

it('keeps the last results, and says so, for a new search while offline', async () => {
    const { services } = await renderDiscover();
    act(() => services.network.setOnline(false));

    await enterText('Search programs', 'tampa');

    expect(screen.getByText('Offline. These are your last results, not this search.')).toBeOnTheScreen();
});

it('offers Retry under the loaded rows when the next page fails', async () => {
    const programs = Array.from({ length: 40 }, (_, index) => buildProgram({ id: `program-${index}` }));
    const handleRequest = jest
        .fn()
        .mockImplementationOnce((handleNormally) => handleNormally())
        .mockReturnValue('networkError');
    await renderDiscover({
        beforeLaunch: ({ api }) => {
            api.database.programs.push(...programs);
            api.overrideEndpoint('GET /programs', handleRequest);
        },
    });

    fireEvent(screen.getByTestId('program-list'), 'endReached');

    expect(await screen.findByText('Can’t load more programs.')).toBeOnTheScreen();
});
