import { selectProfile } from '@/state/records/recordSelectors';
import { saveRecord } from '@/state/records/recordThunks';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { buildProfile } from '@test/builders';
import { startFakeServer } from '@test/fakeServer';
import { launchPhone, launchSignedInPhone, OTHER_EMAIL, OWNER_EMAIL, settleApp, type TestPhone } from '@test/testPhone';

import { restoreSession, startSession } from '../sessionLifecycle';
import { selectAccountEmail, selectSessionPhase } from '../sessionSelectors';
import { requestSignInEmail, signInWithCode } from '../sessionThunks';

let api: FakeApi;
let phone: TestPhone;

async function createProfileOnAnotherPhone() {
    const otherPhone = await launchSignedInPhone(api);
    otherPhone.dispatch(saveRecord('profiles', buildProfile()));
    await settleApp();
}

beforeEach(async () => {
    api = startFakeServer();
    phone = await launchPhone(api);
});

describe('signing in', () => {
    it('starts a session with the emailed code', async () => {
        await phone.dispatch(requestSignInEmail(OWNER_EMAIL));
        const code = api.database.signInEmails.get(OWNER_EMAIL)?.code ?? '';

        await phone.dispatch(signInWithCode({ email: OWNER_EMAIL, code }));

        expect(phone.select(selectAccountEmail)).toBe(OWNER_EMAIL);
    });

    it('returns the error of a wrong code', async () => {
        const error = await phone.dispatch(signInWithCode({ email: OWNER_EMAIL, code: 'WRONG234' }));

        expect(error).toMatchObject({ status: 400, code: 'sign_in_token_invalid' });
    });

    it('keeps the token out of unencrypted storage', async () => {
        const { token } = await phone.signIn();

        expect([...phone.services.storage.values].join()).not.toContain(token);
    });

    it('leaves one valid session after two concurrent sign-ins', async () => {
        void phone.dispatch(startSession(api.createSession(OTHER_EMAIL)));

        await phone.signIn();

        expect([...api.database.sessions.values()]).toMatchObject([{ email: phone.select(selectAccountEmail) }]);
    });

    it('leads a new account to onboarding', async () => {
        await phone.signIn();

        expect(phone.select(selectSessionPhase)).toBe('onboarding');
    });

    it('skips onboarding for a returning player', async () => {
        await createProfileOnAnotherPhone();

        await phone.signIn();

        expect(phone.select(selectSessionPhase)).toBe('ready');
    });

    it('never replaces a profile that another phone created while this one was in onboarding', async () => {
        await phone.signIn();
        await phone.setOnline(false);
        await createProfileOnAnotherPhone();

        phone.dispatch(saveRecord('profiles', buildProfile({ firstName: 'Second' })));
        await phone.setOnline(true);

        expect(phone.select(selectProfile)?.firstName).toBe('Alex');
    });

    it('withholds onboarding until a pull has succeeded, also after a restart', async () => {
        await createProfileOnAnotherPhone();
        api.overrideEndpoint('PUT /sync', () => 'timeout');

        await phone.signIn();
        await phone.restartApp();

        expect(phone.select(selectSessionPhase)).toBe('firstSync');
    });
});

describe('launching', () => {
    beforeEach(async () => {
        await createProfileOnAnotherPhone();
        await phone.signIn();
    });

    it('restores the session without a network', async () => {
        await phone.setOnline(false);

        await phone.restartApp();

        expect(phone.select(selectSessionPhase)).toBe('ready');
    });

    it('keeps an open account when a repeated restore cannot read storage', async () => {
        jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));

        await phone.dispatch(restoreSession());

        expect(phone.select(selectSessionPhase)).toBe('ready');
    });

    it('drops a token that outlived a reinstall', async () => {
        phone.services.storage.values.clear();

        await phone.restartApp();

        expect(phone.select(selectSessionPhase)).toBe('signedOut');
    });

    it.each(['storage', 'secureStorage'] as const)('does not sign out after a failed read of %s', async (storageName) => {
        const getItem = jest.spyOn(phone.services[storageName], 'getItem').mockRejectedValue(new Error('I/O error'));
        await phone.restartApp();
        getItem.mockRestore();

        await phone.dispatch(restoreSession());

        expect(phone.select(selectSessionPhase)).toBe('ready');
    });
});
