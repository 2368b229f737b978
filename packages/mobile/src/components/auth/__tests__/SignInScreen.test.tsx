import { act, screen } from '@testing-library/react-native';

import { PROFILE_ID } from '@/domain/recordIds';
import { saveRecord } from '@/state/records/recordThunks';
import { getRecordKeyPrefix } from '@/state/storageKeys';
import { createErrorResponse } from '@dev/fakeApi/responses';
import { buildTemplate } from '@test/builders';
import { getServerAccount } from '@test/fakeServer';
import { advanceTime, launchApp, renderApp, TEST_EMAIL } from '@test/renderApp';
import { getButton } from '@test/screenActions';

type App = Awaited<ReturnType<typeof renderApp>>;

async function submitEmail({ user }: App, email = TEST_EMAIL) {
    await user.paste(screen.getByLabelText('Email'), email);
    await user.press(getButton('Email me a sign-in link'));
}

async function submitCode({ user, api }: App, code = api.database.signInEmails.get(TEST_EMAIL)?.code ?? '') {
    await user.paste(screen.getByLabelText('Code'), code);
    await user.press(getButton('Sign in'));
    await advanceTime();
}

async function openCodeEntry() {
    const app = await renderApp({ isSignedIn: false });
    await submitEmail(app);
    await screen.findByText('Check your email');
    return app;
}

function renderWithApple() {
    return renderApp({ isSignedIn: false, beforeLaunch: ({ services }) => services.appleAuth.isAvailable.mockResolvedValue(true) });
}

describe('requesting an email', () => {
    it('shows an error at a malformed address', async () => {
        await submitEmail(await renderApp({ isSignedIn: false }), 'alex@');

        expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    });

    it('retries from the banner after the server was unreachable', async () => {
        const app = await renderApp({ isSignedIn: false });
        const restoreEndpoint = app.api.overrideEndpoint('POST /auth/email', () => 'networkError');
        await submitEmail(app);
        await screen.findByText('Can’t reach Leadoff. Check your connection.');

        restoreEndpoint();
        await app.user.press(getButton('Retry'));

        expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    });

    it('still offers code entry at the hourly limit', async () => {
        const app = await renderApp({ isSignedIn: false });
        app.api.overrideEndpoint('POST /auth/email', () => createErrorResponse(429, 'sign_in_rate_limited'));

        await submitEmail(app);

        expect(await screen.findByRole('button', { name: 'I already have a code' })).toBeOnTheScreen();
    });

    it('returns to code entry after a restart', async () => {
        const { services, unmount } = await openCodeEntry();
        unmount();
        const { user } = await launchApp(services);

        await user.press(getButton('I already have a code'));

        expect(await screen.findByText(TEST_EMAIL)).toBeOnTheScreen();
    });
});

describe('entering the code', () => {
    it('leads a new player to onboarding', async () => {
        await submitCode(await openCodeEntry());

        expect(await screen.findByText('Welcome to Leadoff')).toBeOnTheScreen();
    });

    it.each([
        ['ABC', 'The code has 8 characters.'],
        ['ZZZZ-ZZZZ', 'That code doesn’t match, or it was already used.'],
    ])('answers %s with "%s"', async (code, expected) => {
        await submitCode(await openCodeEntry(), code);

        expect(await screen.findByText(expected)).toBeOnTheScreen();
    });

    it('says when the code has expired', async () => {
        const app = await openCodeEntry();
        jest.setSystemTime(Date.now() + 16 * 60_000);

        await submitCode(app);

        expect(await screen.findByText('That code has expired. Send a new email.')).toBeOnTheScreen();
    });

    it('sends a new email on request', async () => {
        const { user, api } = await openCodeEntry();

        await user.press(getButton('Send a new email'));

        expect(api.listRequests('POST /auth/email')).toHaveLength(2);
    });

    it('holds onboarding back until the first sync succeeds', async () => {
        const app = await openCodeEntry();
        const restoreEndpoint = app.api.overrideEndpoint('PUT /sync', () => 'networkError');
        await submitCode(app);
        await screen.findByText('Couldn’t load your account');

        restoreEndpoint();
        await app.user.press(getButton('Retry'));

        expect(await screen.findByText('Welcome to Leadoff')).toBeOnTheScreen();
    });
});

describe('Sign in with Apple', () => {
    it('is absent where the phone does not support it', async () => {
        await renderApp({ isSignedIn: false });

        expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
    });

    it('signs in with the credential', async () => {
        const { user, services } = await renderWithApple();
        services.appleAuth.requestCredential.mockResolvedValue({
            identityToken: 'token',
            authorizationCode: 'code',
            nonce: 'nonce',
        });

        await user.press(getButton('Sign in with Apple'));

        expect(await screen.findByText('Welcome to Leadoff')).toBeOnTheScreen();
    });

    it('sends nothing after a cancel', async () => {
        const { user, api } = await renderWithApple();

        await user.press(getButton('Sign in with Apple'));

        expect(api.listRequests('POST /auth/apple')).toEqual([]);
    });

    it('suggests email when the system prompt fails', async () => {
        const { user, services } = await renderWithApple();
        services.appleAuth.requestCredential.mockRejectedValue(new Error('ERR_REQUEST_UNKNOWN'));

        await user.press(getButton('Sign in with Apple'));

        expect(await screen.findByText(/Try again, or use your email/)).toBeOnTheScreen();
    });
});

describe('at launch', () => {
    it('explains the return to sign-in when the session is refused', async () => {
        await renderApp({ route: '/profile', beforeLaunch: ({ api }) => api.database.sessions.clear() });

        expect(await screen.findByText(/Your session expired/)).toBeOnTheScreen();
    });

    it('warns of unsent changes before signing out of an account that must be pulled again', async () => {
        const { api, services, store, unmount } = await renderApp();
        api.overrideEndpoint('PUT /sync', () => 'networkError');
        await act(async () => store.dispatch(saveRecord('templates', buildTemplate())));
        unmount();
        const profileKey = `${getRecordKeyPrefix(getServerAccount(api, TEST_EMAIL).id)}profiles/${PROFILE_ID}`;
        services.storage.values.set(profileKey, 'corrupt');
        const { user } = await launchApp(services);

        await user.press(getButton('Sign out'));

        expect(await screen.findByText('1 change hasn’t synced')).toBeOnTheScreen();
    });

    it('opens the account on Retry after a storage failure', async () => {
        const { user } = await renderApp({
            beforeLaunch: ({ services }) =>
                jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked')),
        });
        await screen.findByText('Couldn’t open your saved data');

        await user.press(getButton('Retry'));

        expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
    });
});
