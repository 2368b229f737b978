import { signOut } from '@/state/session/sessionThunks';
import { startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, OTHER_EMAIL, settleApp, type TestPhone } from '@test/testPhone';

import { selectPreferences } from '../preferenceSelectors';
import { updatePreferences } from '../preferenceThunks';

let phone: TestPhone;

beforeEach(async () => {
    phone = await launchSignedInPhone(startFakeServer());
    phone.dispatch(updatePreferences({ themeMode: 'dark', hasAiConsent: true }));
    await settleApp();
});

it('keeps device and account preferences through a restart', async () => {
    await phone.restartApp();

    expect(phone.select(selectPreferences)).toMatchObject({ themeMode: 'dark', hasAiConsent: true });
});

it('keeps only the device preferences after sign-out', async () => {
    await phone.dispatch(signOut());
    await phone.signIn();

    expect(phone.select(selectPreferences)).toMatchObject({ themeMode: 'dark', hasAiConsent: false });
});

it('ignores an account preference that is set after sign-out', async () => {
    await phone.dispatch(signOut());

    phone.dispatch(updatePreferences({ hasAiConsent: true }));
    await phone.signIn(OTHER_EMAIL);

    expect(phone.select(selectPreferences).hasAiConsent).toBe(false);
});
