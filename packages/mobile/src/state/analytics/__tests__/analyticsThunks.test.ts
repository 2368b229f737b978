import { selectInstallationId } from '@/state/device/deviceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { deleteAccount, signOut } from '@/state/session/sessionThunks';
import type { AppThunk } from '@/state/types';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp, type TestPhone } from '@test/testPhone';

import { trackEvent } from '../analyticsThunks';

const ENDPOINT = 'POST /analytics/events';
let api: FakeApi;
let phone: TestPhone;

beforeEach(async () => {
    api = startFakeServer();
    phone = await launchSignedInPhone(api);
});

it('sends only the event name and the installation id', async () => {
    phone.dispatch(trackEvent('school_added'));
    await settleApp();

    expect(api.listRequests(ENDPOINT).at(-1)?.body).toEqual({
        installationId: phone.select(selectInstallationId),
        events: [{ name: 'school_added' }],
    });
});

it('sends no session token', async () => {
    phone.dispatch(trackEvent('school_added'));
    await settleApp();

    expect(api.listRequests(ENDPOINT).at(-1)).toMatchObject({ token: null, body: { events: [{ name: 'school_added' }] } });
});

it('sends nothing once switched off, not even at the next launch', async () => {
    phone.dispatch(updatePreferences({ isAnalyticsEnabled: false }));
    const previousCount = api.listRequests(ENDPOINT).length;

    phone.dispatch(trackEvent('school_added'));
    await settleApp();
    await phone.restartApp();

    expect(api.listRequests(ENDPOINT)).toHaveLength(previousCount);
});

it('keeps the installation id through a restart', async () => {
    const previousId = phone.select(selectInstallationId);

    await phone.restartApp();

    expect(phone.select(selectInstallationId)).toBe(previousId);
});

it.each<[string, AppThunk<Promise<unknown>>]>([
    ['sign-out', signOut()],
    ['account deletion', deleteAccount()],
])('renews the installation id at %s', async (_description, action) => {
    const previousId = phone.select(selectInstallationId);

    await phone.dispatch(action);
    await settleApp();
    await phone.restartApp();

    expect(phone.select(selectInstallationId)).not.toBe(previousId);
});
