import { act, screen } from '@testing-library/react-native';

import type { Alert } from '@/domain/alerts/alerts';
import { selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { selectSavedPrograms } from '@/state/directory/directorySlice';
import { ensurePipelineEntry } from '@/state/records/recordThunks';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { createErrorResponse } from '@dev/fakeApi/responses';
import { buildSampleAlerts } from '@dev/fakeApi/sampleAlerts';
import { buildAlert } from '@test/alerts';
import { ANGELO_STATE, buildPipelineEntry, buildProgram, buildStaffMember, UT_TYLER } from '@test/builders';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';

const records = { pipelineEntries: [buildPipelineEntry()] };

function renderWithAlerts(alerts: Alert[], route = '/alerts') {
    return renderApp({ route, records, beforeLaunch: ({ api }) => api.database.alerts.push(...alerts) });
}

async function publishAlert({ database }: FakeApi, alert: Alert) {
    database.alerts.push(alert);
    database.accounts.forEach((account) => database.socketServer.notifyAccount(account.id, 'alertsChanged'));
    await advanceTime(100);
    await advanceTime(100);
}

describe('the bell', () => {
    it('opens Alerts and names the unread count', async () => {
        const { user, getPathname } = await renderWithAlerts([buildAlert(), buildAlert()], '/outreach');

        await user.press(await screen.findByRole('button', { name: 'Alerts, 2 unread' }));

        expect(getPathname()).toBe('/alerts');
    });
});

describe('an alert', () => {
    it('opens the staff section with Review staff', async () => {
        const { user, getSearchParams } = await renderWithAlerts([buildAlert()]);

        await user.press(await screen.findByRole('button', { name: 'Review staff at Angelo State' }));

        expect(getSearchParams()).toEqual({ id: ANGELO_STATE, section: 'staff' });
    });

    it('is read after Review staff', async () => {
        const { user, store } = await renderWithAlerts([buildAlert()]);

        await user.press(await screen.findByRole('button', { name: 'Review staff at Angelo State' }));

        expect(selectUnreadAlerts(store.getState())).toEqual([]);
    });

    it('opens Compose for the new coach', async () => {
        const { api, user, getSearchParams } = await renderApp({
            route: '/alerts',
            records,
            beforeLaunch: ({ api: { database } }) => database.alerts.push(...buildSampleAlerts(database)),
        });

        await user.press(await screen.findByRole('button', { name: 'Write to coach Sam Sample' }));

        expect(getSearchParams()).toEqual({ programId: ANGELO_STATE, coachId: api.database.alerts[0]?.newStaffId });
    });
});

describe('Mark all as read', () => {
    it('moves the alerts under Earlier', async () => {
        const { user } = await renderWithAlerts([buildAlert(), buildAlert()]);

        await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

        expect(screen.getByRole('heading', { name: /^(New|Earlier)$/ })).toHaveTextContent('Earlier');
    });

    it('can be undone', async () => {
        const { user, store } = await renderWithAlerts([buildAlert(), buildAlert()]);
        await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

        await user.press(screen.getByRole('button', { name: 'Undo' }));

        expect(selectUnreadAlerts(store.getState())).toHaveLength(2);
    });
});

describe('updates', () => {
    it('shows an alert published while the app is open', async () => {
        const { api } = await renderWithAlerts([]);
        await screen.findByText('No coach changes');

        await publishAlert(api, buildAlert());

        expect(screen.getByText('2 hours ago')).toBeOnTheScreen();
    });

    it('refreshes the saved staff of the school', async () => {
        const { api, store } = await renderWithAlerts([]);
        const staff = [buildStaffMember({ name: 'New Coach' })];
        api.database.programs = [buildProgram({ staff })];

        await publishAlert(api, buildAlert());

        expect(selectSavedPrograms(store.getState())[ANGELO_STATE]?.staff).toEqual(staff);
    });

    it('fetches the alert of a school that was added offline', async () => {
        const { api, services, store } = await renderWithAlerts([]);
        act(() => services.network.setOnline(false));
        act(() => void store.dispatch(ensurePipelineEntry(UT_TYLER)));
        api.database.alerts.push(buildAlert({ programId: UT_TYLER, programName: 'UT Tyler', publishedAt: Date.now() }));
        api.overrideEndpoint(
            'PUT /sync',
            (handleNormally) => new Promise((resolve) => setTimeout(() => resolve(handleNormally()), 500))
        );

        act(() => services.network.setOnline(true));
        await advanceTime(600);

        expect(await screen.findByText('UT Tyler')).toBeOnTheScreen();
    });
});

describe('states', () => {
    it('leads to Discover when the pipeline is empty', async () => {
        const { user, getPathname } = await renderApp({ route: '/alerts' });

        await user.press(await screen.findByRole('button', { name: 'Find programs' }));

        expect(getPathname()).toBe('/discover');
    });

    it('shows older alerts on request', async () => {
        const { user } = await renderWithAlerts(Array.from({ length: 21 }, () => buildAlert()));

        await user.press(await screen.findByText('Show more'));

        expect(screen.getAllByText('Review staff')).toHaveLength(21);
    });

    it('shows saved alerts after an offline restart', async () => {
        const { services, unmount } = await renderWithAlerts([buildAlert()]);
        await screen.findByText('2 hours ago');
        unmount();
        services.network.setOnline(false);

        await launchApp(services, '/alerts');

        expect(await screen.findByText('2 hours ago')).toBeOnTheScreen();
    });

    it('recovers from a failed load with Retry', async () => {
        const { api, user } = await renderApp({
            route: '/alerts',
            records,
            beforeLaunch: (environment) =>
                environment.api.overrideEndpoint('GET /alerts', () => createErrorResponse(500, 'server_error')),
        });
        await advanceTime(100);
        api.overrideEndpoint('GET /alerts', (handleNormally) => handleNormally());

        await user.press(screen.getByRole('button', { name: 'Retry' }));

        expect(await screen.findByText('No coach changes')).toBeOnTheScreen();
    });
});
