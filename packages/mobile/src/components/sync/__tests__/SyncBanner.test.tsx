import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '@/state/records/recordThunks';
import type { FakeOutcome } from '@dev/fakeApi/axiosAdapter';
import { createErrorResponse } from '@dev/fakeApi/responses';
import { buildTemplate } from '@test/builders';
import { CAPTIVE_PORTAL_RESPONSE } from '@test/fakeServer';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

let app: Awaited<ReturnType<typeof renderApp>>;

async function saveTemplate(template = buildTemplate()) {
    act(() => void app.store.dispatch(saveRecord('templates', template)));
    await advanceTime(500);
}

function refuseWrites() {
    return jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('No space left on device'));
}

beforeEach(async () => {
    app = await renderApp({ route: '/pipeline' });
});

it('counts the changes saved while offline', async () => {
    act(() => app.services.network.setOnline(false));

    await saveTemplate();
    await saveTemplate();

    expect(screen.getByText('Offline. 2 changes are saved on this phone.')).toBeOnTheScreen();
});

it.each<[string, FakeOutcome, string]>([
    ['a timeout', 'timeout', 'Can’t reach Leadoff.'],
    ['status 500', createErrorResponse(500, 'server_error'), 'Leadoff is having trouble syncing.'],
    ['status 429', createErrorResponse(429, 'throttled'), 'Leadoff is busy and will sync again shortly.'],
    ['a captive portal', CAPTIVE_PORTAL_RESPONSE, 'This network is blocking Leadoff. It may need a Wi-Fi sign-in.'],
])('explains %s', async (_description, outcome, expectedCause) => {
    app.api.overrideEndpoint('PUT /sync', () => outcome);

    await saveTemplate();

    expect(screen.getByText(`${expectedCause} 1 change is saved on this phone.`)).toBeOnTheScreen();
});

it('reports a failed storage write', async () => {
    refuseWrites();

    await saveTemplate();

    expect(screen.getByText('Couldn’t save to this phone')).toBeOnTheScreen();
});

it('clears the storage error after a successful retry', async () => {
    const multiSet = refuseWrites();
    await saveTemplate();
    multiSet.mockRestore();

    await app.user.press(getButton('Retry'));
    await advanceTime();

    expect(screen.queryByText('Couldn’t save to this phone')).not.toBeOnTheScreen();
});

it('leads from a rejected change to the sync screen', async () => {
    await saveTemplate(buildTemplate({ name: 'a'.repeat(201) }));

    await app.user.press(getButton('Review'));

    expect(app.getPathname()).toBe('/settings/sync');
});
