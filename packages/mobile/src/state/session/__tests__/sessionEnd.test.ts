import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { selectContactLogs } from '@/state/records/recordSelectors';
import { saveRecord } from '@/state/records/recordThunks';
import { getAccountKeyPrefix } from '@/state/storageKeys';
import { requestSync } from '@/state/sync/syncThunks';
import type { FakeOutcome } from '@dev/fakeApi/axiosAdapter';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { buildContactLog } from '@test/builders';
import { CAPTIVE_PORTAL_RESPONSE, delayResponses, listServerRecords, startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, OTHER_EMAIL, settleApp } from '@test/testPhone';

import { selectSessionEndReason, selectSessionPhase } from '../sessionSelectors';
import { deleteAccount, signOut } from '../sessionThunks';

let api: FakeApi;
let phone: Awaited<ReturnType<typeof launchSignedInPhone>>;

function listOwnerKeys() {
    return [...phone.services.storage.values.keys()].filter((key) => key.startsWith(getAccountKeyPrefix(phone.session.accountId)));
}

async function saveLog() {
    phone.dispatch(saveRecord('contactLogs', buildContactLog()));
    await settleApp();
}

beforeEach(async () => {
    api = startFakeServer();
    phone = await launchSignedInPhone(api);
});

describe('a session that expires with an unsent log', () => {
    beforeEach(async () => {
        await phone.setOnline(false);
        phone.dispatch(updatePreferences({ hasAiConsent: true }));
        await saveLog();
        api.database.sessions.clear();
        await phone.setOnline(true);
    });

    it('returns to sign-in', () => {
        expect([phone.select(selectSessionPhase), phone.select(selectSessionEndReason)]).toEqual(['signedOut', 'expired']);
    });

    it('shows none of its records to the next account', async () => {
        await phone.signIn(OTHER_EMAIL);

        expect(phone.select(selectContactLogs)).toEqual([]);
    });

    it('sends none of its records to the next account', async () => {
        await phone.signIn(OTHER_EMAIL);

        expect(listServerRecords(api, 'contactLogs', OTHER_EMAIL)).toEqual([]);
    });

    it('does not pass its consent to the next account', async () => {
        await phone.signIn(OTHER_EMAIL);

        expect(phone.select(selectPreferences).hasAiConsent).toBe(false);
    });

    it('sends the log when its owner returns after another account has signed out', async () => {
        await phone.signIn(OTHER_EMAIL);
        await phone.dispatch(signOut());
        await phone.restartApp();

        await phone.signIn();

        expect(listServerRecords(api, 'contactLogs')).toHaveLength(1);
    });
});

describe('signing in to another account while signed in', () => {
    it('keeps the first account’s unsent log for its next sign-in', async () => {
        phone.dispatch(saveRecord('contactLogs', buildContactLog()));
        await phone.signIn(OTHER_EMAIL);

        await phone.signIn();

        expect([listServerRecords(api, 'contactLogs').length, listServerRecords(api, 'contactLogs', OTHER_EMAIL).length]).toEqual([
            1, 0,
        ]);
    });

    it('revokes the first session', async () => {
        await phone.signIn(OTHER_EMAIL);

        expect(api.database.sessions.has(phone.session.token)).toBe(false);
    });
});

describe('signOut', () => {
    beforeEach(saveLog);

    it('removes every key of the account', async () => {
        await phone.dispatch(signOut());

        expect(listOwnerKeys()).toEqual([]);
    });

    it('removes an edit that was still being written', async () => {
        phone.dispatch(saveRecord('contactLogs', buildContactLog()));

        await phone.dispatch(signOut());
        await settleApp();

        expect(listOwnerKeys()).toEqual([]);
    });

    it('cancels the local reminders', async () => {
        const replaceReminders = jest.spyOn(phone.services.notifications, 'replaceReminders').mockClear();

        await phone.dispatch(signOut());

        expect(replaceReminders).toHaveBeenLastCalledWith([]);
    });

    it('deletes the exported files', async () => {
        await phone.dispatch(signOut());

        expect(phone.services.sharing.deleteExports).toHaveBeenCalled();
    });

    it('revokes the session after a restart and a reconnect if it was offline', async () => {
        await phone.setOnline(false);
        await phone.dispatch(signOut());
        await phone.restartApp();

        await phone.setOnline(true);

        expect(api.database.sessions.size).toBe(0);
    });

    it('removes the token from secure storage once it is revoked', async () => {
        await phone.dispatch(signOut());
        await settleApp();

        expect([...phone.services.secureStorage.values.values()].join()).not.toContain(phone.session.token);
    });

    it('reports a wipe that fails', async () => {
        jest.spyOn(phone.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

        await phone.dispatch(signOut());

        expect(phone.select(selectSessionPhase)).toBe('storageFailed');
    });

    it('finishes a failed wipe at the next launch', async () => {
        jest.spyOn(phone.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
        await phone.dispatch(signOut());

        await phone.restartApp();

        expect(listOwnerKeys()).toEqual([]);
    });
});

describe('a response that arrives after sign-out', () => {
    it('puts no record into the next account or back on the phone', async () => {
        const releaseResponses = delayResponses(api, 'PUT /sync');
        await saveLog();
        await phone.dispatch(signOut());
        await phone.signIn(OTHER_EMAIL);

        await releaseResponses();

        expect([phone.select(selectContactLogs), listOwnerKeys()]).toEqual([[], []]);
    });

    it('does not end the next session with its status 401', async () => {
        api.database.sessions.clear();
        const releaseResponses = delayResponses(api, 'PUT /sync');
        await saveLog();
        await phone.dispatch(signOut());
        await phone.signIn(OTHER_EMAIL);

        await releaseResponses();

        expect(phone.select(selectSessionPhase)).toBe('onboarding');
    });
});

describe('deleteAccount', () => {
    beforeEach(saveLog);

    it('wipes the phone', async () => {
        await phone.dispatch(deleteAccount());
        await settleApp();

        expect(listOwnerKeys()).toEqual([]);
    });

    it.each<[string, FakeOutcome]>([
        ['the request fails', 'networkError'],
        ['a captive portal answers', CAPTIVE_PORTAL_RESPONSE],
    ])('keeps the records if %s', async (_description, outcome) => {
        api.overrideEndpoint('DELETE /account', () => outcome);

        await phone.dispatch(deleteAccount());

        expect(phone.select(selectContactLogs)).toHaveLength(1);
    });

    it('succeeds if a sync reports the deletion before its own response arrives', async () => {
        const releaseResponses = delayResponses(api, 'DELETE /account');
        const result = phone.dispatch(deleteAccount());
        await phone.dispatch(requestSync());

        await releaseResponses();

        expect(await result).toBeNull();
    });

    it('wipes another phone on which the app is open', async () => {
        const otherPhone = await launchSignedInPhone(api);

        await otherPhone.dispatch(deleteAccount());
        await settleApp();

        expect(listOwnerKeys()).toEqual([]);
    });

    it('keeps an old offline phone from bringing records into a new account at the same address', async () => {
        await phone.setOnline(false);
        await saveLog();
        const otherPhone = await launchSignedInPhone(api);
        await otherPhone.dispatch(deleteAccount());
        await otherPhone.signIn();

        await phone.setOnline(true);
        await phone.signIn();

        expect(listServerRecords(api, 'contactLogs')).toEqual([]);
    });
});
