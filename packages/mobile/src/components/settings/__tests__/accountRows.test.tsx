import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '@/state/records/recordThunks';
import { buildTemplate } from '@test/builders';
import { listServerRecords } from '@test/fakeServer';
import { advanceTime, renderApp, TEST_EMAIL } from '@test/renderApp';

let app: Awaited<ReturnType<typeof renderApp>>;

async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
    await advanceTime();
}

function saveTemplate(template = buildTemplate()) {
    act(() => void app.store.dispatch(saveRecord('templates', template)));
}

beforeEach(async () => {
    app = await renderApp({ route: '/settings' });
});

describe('Sign out', () => {
    it('returns to sign-in after a confirmation', async () => {
        await pressButton(/Sign out/);
        await pressButton('Sign out');

        expect(app.getPathname()).toBe('/sign-in');
    });

    it('sends a pending change first', async () => {
        saveTemplate();

        await pressButton(/Sign out/);

        expect(listServerRecords(app.api, 'templates', TEST_EMAIL)).toHaveLength(1);
    });

    it('warns of a change that the server rejected', async () => {
        saveTemplate(buildTemplate({ name: 'a'.repeat(201) }));

        await pressButton(/Sign out/);

        expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
    });
});

describe('Sign out with a change made offline', () => {
    beforeEach(async () => {
        act(() => app.services.network.setOnline(false));
        saveTemplate(buildTemplate({ name: 'Written offline' }));
        await pressButton(/Sign out/);
    });

    it('warns of the change', () => {
        expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
    });

    it('offers an export that includes the change', async () => {
        await pressButton('Export my data first');

        expect(app.services.sharing.shareJson.mock.lastCall[0].json).toContain('Written offline');
    });

    it.each([
        ['Stay signed in', '/settings'],
        ['Export my data first', '/settings'],
        ['Sign out anyway', '/sign-in'],
    ])('after "%s" shows %s', async (choice, expectedPathname) => {
        await pressButton(choice);

        expect(app.getPathname()).toBe(expectedPathname);
    });
});

describe('Delete account', () => {
    it('deletes the account after a confirmation', async () => {
        await pressButton(/Delete account/);
        await pressButton('Delete forever');

        expect(await screen.findByText(/Your account was deleted/)).toBeOnTheScreen();
    });

    it('sends nothing if the player keeps the account', async () => {
        await pressButton(/Delete account/);
        await pressButton('Keep my account');

        expect(app.api.listRequests('DELETE /account')).toEqual([]);
    });

    it('asks for a connection while offline', async () => {
        act(() => app.services.network.setOnline(false));

        await pressButton(/Delete account/);

        expect(screen.getByText('Connect to the internet to delete your account.')).toBeOnTheScreen();
    });

    it('reports a deletion that the server did not confirm', async () => {
        app.api.overrideEndpoint('DELETE /account', () => 'timeout');

        await pressButton(/Delete account/);
        await pressButton('Delete forever');

        expect(screen.getByText(/Couldn’t confirm that your account was deleted/)).toBeOnTheScreen();
    });
});
