import { act, screen } from '@testing-library/react-native';

import { selectReadAlerts } from '@/state/alerts/alertSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { deleteRecord, updateRecord } from '@/state/records/recordThunks';
import { signOut } from '@/state/session/sessionThunks';
import type { AppThunk } from '@/state/types';
import { buildAlert } from '@test/alerts';
import { ANGELO_STATE, buildOffer, buildPipelineEntry } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';

const COACH_CHANGE = { kind: 'coachChange', programId: ANGELO_STATE };
const offer = buildOffer({ deadline: '2027-01-11' });
const records = { pipelineEntries: [buildPipelineEntry()], offers: [offer] };

describe('a tap on a notification', () => {
    it.each([
        [COACH_CHANGE, `/program/${ANGELO_STATE}`, { section: 'staff' }],
        [{ kind: 'offerDeadline', programId: ANGELO_STATE }, `/program/${ANGELO_STATE}`, { section: 'offers' }],
        [{ kind: 'followUp', programId: ANGELO_STATE }, '/compose', { programId: ANGELO_STATE, templateId: 'follow-up' }],
        [{ kind: 'upNext' }, '/up-next', {}],
        [{ kind: 'portalDeadline' }, '/pipeline', {}],
        [{ kind: 'unknown' }, '/settings', {}],
    ])('with data %j leads to %s', async (data, expectedPathname, expectedParams) => {
        const { services, getPathname, getSearchParams } = await renderApp({ route: '/settings', records });

        act(() => services.notifications.tapNotification(data));
        await advanceTime();

        expect([getPathname(), getSearchParams()]).toMatchObject([expectedPathname, expectedParams]);
    });

    it('opens the staff section from a cold start', async () => {
        const { getSearchParams } = await renderApp({
            records,
            beforeLaunch: ({ services }) => services.notifications.tapNotification(COACH_CHANGE),
        });

        await advanceTime(100);

        expect(getSearchParams()).toEqual({ id: ANGELO_STATE, section: 'staff' });
    });

    it('leaves Pipeline behind the screen that a cold start opens', async () => {
        const { user, getPathname } = await renderApp({
            records,
            beforeLaunch: ({ services }) => services.notifications.tapNotification(COACH_CHANGE),
        });

        await user.press(await screen.findByRole('button', { name: 'Back' }));

        expect(getPathname()).toBe('/pipeline');
    });

    it('marks an alert read that the app had not fetched', async () => {
        const { api, services, store } = await renderApp({ route: '/settings', records });
        await advanceTime(100);
        api.database.alerts.push(buildAlert());

        act(() => services.notifications.tapNotification(COACH_CHANGE));
        await advanceTime(100);

        expect(selectReadAlerts(store.getState())).toHaveLength(1);
    });
});

describe('reminders', () => {
    it('are scheduled at launch', async () => {
        const { services } = await renderApp({ route: '/settings', records });

        expect(services.notifications.scheduledReminders).toMatchObject([{ title: 'Angelo State offer ends today' }]);
    });

    it('follow an edited deadline', async () => {
        const { services, store } = await renderApp({ route: '/settings', records });

        await act(async () => store.dispatch(updateRecord('offers', offer.id, { deadline: '2027-01-10' })));

        expect(services.notifications.scheduledReminders).toMatchObject([{ triggerAt: Date.parse('2027-01-10T09:00-06:00') }]);
    });

    it('are not rescheduled by an unrelated edit', async () => {
        const { services, store } = await renderApp({ route: '/settings', records });
        const { scheduledReminders } = services.notifications;

        await act(async () => store.dispatch(updateRecord('offers', offer.id, { notes: 'Call Dad' })));

        expect(services.notifications.scheduledReminders).toBe(scheduledReminders);
    });

    it.each<[string, AppThunk<unknown>]>([
        ['deleting the offer', deleteRecord('offers', offer.id)],
        ['switching notifications off', updatePreferences({ areNotificationsEnabled: false })],
        ['signing out', signOut()],
    ])('are cancelled by %s', async (_description, thunk) => {
        const { services, store } = await renderApp({ route: '/settings', records });

        await act(async () => store.dispatch(thunk));

        expect(services.notifications.scheduledReminders).toEqual([]);
    });
});
