import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/notificationService';
import { selectPipelineEntries } from '@/state/records/recordSelectors';
import { ensurePipelineEntry } from '@/state/records/recordThunks';
import type { AppStore } from '@/state/store';
import { createErrorResponse } from '@dev/fakeApi/responses';
import { ANGELO_STATE, buildPipelineEntry, UT_TYLER } from '@test/builders';
import { advanceTime, renderApp, TEST_EMAIL } from '@test/renderApp';
import { PUSH_TOKEN } from '@test/testNotifications';

const PROMPT_BUTTON = { name: 'Turn on notifications' };
const ENABLED_SUBTITLE = 'Coach changes, deadlines and follow-ups';

function renderSettings(permission: NotificationPermission) {
    return renderApp({ route: '/settings', beforeLaunch: ({ services }) => (services.notifications.permission = permission) });
}

async function addSchool(store: AppStore, programId = ANGELO_STATE) {
    act(() => void store.dispatch(ensurePipelineEntry(programId)));
    await advanceTime(300);
}

async function switchNotifications(isEnabled: boolean) {
    // The testing library does not find Android's switch by role.
    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', isEnabled);
    await advanceTime();
}

describe('the prompt', () => {
    it('registers the push token when accepted after the first school', async () => {
        const { api, store, user } = await renderSettings('undetermined');
        await addSchool(store);

        await user.press(screen.getByRole('button', PROMPT_BUTTON));
        await advanceTime();

        expect(api.listRequests('PUT /devices/current')).toMatchObject([{ body: { pushToken: PUSH_TOKEN } }]);
    });

    it('registers nothing when the system prompt is refused', async () => {
        const { api, services, store, user } = await renderSettings('undetermined');
        services.notifications.promptAnswer = 'denied';
        await addSchool(store);

        await user.press(screen.getByRole('button', PROMPT_BUTTON));
        await advanceTime();

        expect(api.listRequests('PUT /devices/current')).toEqual([]);
    });

    it('does not return after Not now', async () => {
        const { store, user } = await renderSettings('undetermined');
        await addSchool(store);
        await user.press(screen.getByRole('button', { name: 'Not now' }));

        await addSchool(store, UT_TYLER);

        expect(screen.queryByRole('button', PROMPT_BUTTON)).toBeNull();
    });

    it.each(['granted', 'denied'] as const)('does not appear when permission is %s', async (permission) => {
        const { store } = await renderSettings(permission);

        await addSchool(store);

        expect(screen.queryByRole('button', PROMPT_BUTTON)).toBeNull();
    });

    it('does not appear for a school that arrives by sync', async () => {
        const { api, store } = await renderSettings('undetermined');
        const { token } = api.createSession(TEST_EMAIL);
        const body = { cursor: 0, changes: { pipelineEntries: [buildPipelineEntry()] } };

        void api.handleRequest({ method: 'PUT', path: '/sync', token, query: new URLSearchParams(), body });
        await advanceTime(300);

        expect(selectPipelineEntries(store.getState())).toHaveLength(1);
        expect(screen.queryByRole('button', PROMPT_BUTTON)).toBeNull();
    });
});

describe('the Settings switch', () => {
    it('requests permission when switched on', async () => {
        await renderSettings('undetermined');

        await switchNotifications(true);

        expect(screen.getByText(ENABLED_SUBTITLE)).toBeOnTheScreen();
    });

    it('unregisters the device when switched off', async () => {
        const { api } = await renderSettings('granted');

        await switchNotifications(false);

        expect(api.listRequests('DELETE /devices/current')).toHaveLength(1);
    });

    it('unregisters on reconnect when switched off offline', async () => {
        const { api, services } = await renderSettings('granted');
        act(() => services.network.setOnline(false));
        await switchNotifications(false);

        act(() => services.network.setOnline(true));
        await advanceTime();

        expect(api.listRequests('DELETE /devices/current')).toHaveLength(1);
    });

    it('retries a failed request', async () => {
        const { api } = await renderSettings('granted');
        const restoreEndpoint = api.overrideEndpoint('DELETE /devices/current', () => createErrorResponse(500, 'server_error'));
        await switchNotifications(false);
        restoreEndpoint();

        await advanceTime(10_000);

        expect(api.listRequests('DELETE /devices/current')).toHaveLength(2);
    });

    it('stays on when the build has no push token', async () => {
        await renderApp({
            route: '/settings',
            beforeLaunch: ({ services }) => services.notifications.getPushToken.mockResolvedValue(null),
        });

        expect(screen.getByText(ENABLED_SUBTITLE)).toBeOnTheScreen();
    });
});

describe('after a refusal', () => {
    it('leads to the system settings', async () => {
        const { services, user } = await renderSettings('denied');

        await user.press(screen.getByRole('button', { name: /Open phone settings/ }));

        expect(services.links.openSystemSettings).toHaveBeenCalled();
    });

    it('opens the system settings from the switch', async () => {
        const { services } = await renderSettings('denied');

        await switchNotifications(true);

        expect(services.links.openSystemSettings).toHaveBeenCalled();
    });

    it('registers on return from allowing notifications in the system settings', async () => {
        const { api, services } = await renderSettings('denied');
        act(() => services.appState.setForeground(false));
        services.notifications.permission = 'granted';

        act(() => services.appState.setForeground(true));
        await advanceTime();

        expect(api.listRequests('PUT /devices/current').at(-1)?.body).toEqual({ pushToken: PUSH_TOKEN });
    });
});
