import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectSession } from '@/state/session/sessionSelectors';
import { requestSignInEmail } from '@/state/session/sessionThunks';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { advanceTime, renderApp, TEST_EMAIL } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const OTHER_EMAIL = 'sam@example.com';
const TOKEN = 'link-token';

async function openLink(api: FakeApi, email: string, lifetimeMs = 60_000) {
    api.database.signInEmails.set(email, { token: TOKEN, code: 'ABCD2345', expiresAt: Date.now() + lifetimeMs });
    act(() => router.push({ pathname: '/verify', params: { email, token: TOKEN } }));
    await advanceTime();
}

describe('while signed out', () => {
    it('signs in at once with a link that this phone requested', async () => {
        const { api, store } = await renderApp({ isSignedIn: false });
        await act(() => store.dispatch(requestSignInEmail(TEST_EMAIL)));

        await openLink(api, TEST_EMAIL);

        expect(await screen.findByText('Welcome to Leadoff')).toBeOnTheScreen();
    });

    it('does not use any other link before confirmation', async () => {
        const { api } = await renderApp({ isSignedIn: false });

        await openLink(api, OTHER_EMAIL);
        await screen.findByText(/This link signs in as sam@example.com/);

        expect(api.listRequests('POST /auth/email/verify')).toEqual([]);
    });

    it('does not offer the link while storage cannot be read', async () => {
        const { api } = await renderApp({
            isSignedIn: false,
            beforeLaunch: ({ services }) => jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error')),
        });

        await openLink(api, OTHER_EMAIL);

        expect(screen.getByText('Couldn’t open your saved data')).toBeOnTheScreen();
    });

    it('says when the link has expired', async () => {
        const { api, user } = await renderApp({ isSignedIn: false });
        await openLink(api, OTHER_EMAIL, 0);

        await user.press(getButton('Yes, sign me in'));

        expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
    });

    it('retries after the server was unreachable', async () => {
        const { api, user } = await renderApp({ isSignedIn: false });
        const restoreEndpoint = api.overrideEndpoint('POST /auth/email/verify', () => 'networkError');
        await openLink(api, OTHER_EMAIL);
        await user.press(getButton('Yes, sign me in'));

        restoreEndpoint();
        await user.press(await screen.findByRole('button', { name: 'Retry' }));

        expect(await screen.findByText('Welcome to Leadoff')).toBeOnTheScreen();
    });

    it('leads from a link without a token to sign-in', async () => {
        const { user, getPathname } = await renderApp({ isSignedIn: false, route: `/verify?email=${OTHER_EMAIL}` });

        await user.press(getButton('Back to Leadoff'));

        expect(getPathname()).toBe('/sign-in');
    });
});

describe('while signed in', () => {
    it('returns to the open screen when the link is for the current account', async () => {
        const { api, getPathname } = await renderApp({ route: '/profile' });

        await openLink(api, TEST_EMAIL);

        expect(getPathname()).toBe('/profile');
    });

    it('opens the app from a cold start when the link is for the current account', async () => {
        const { getPathname } = await renderApp({ route: `/verify?email=${TEST_EMAIL}&token=${TOKEN}` });

        expect(getPathname()).toBe('/discover');
    });

    it('names the account that would be signed out', async () => {
        const { api } = await renderApp({ route: '/profile' });

        await openLink(api, OTHER_EMAIL);

        expect(screen.getByText(/signed out of alex@example.com/)).toBeOnTheScreen();
    });

    it('keeps the account when the player declines', async () => {
        const { api, user, store } = await renderApp({ route: '/profile' });
        await openLink(api, OTHER_EMAIL);

        await user.press(getButton('That’s not me'));

        expect(selectSession(store.getState())?.email).toBe(TEST_EMAIL);
    });

    it('switches accounts when the player confirms', async () => {
        const { api, user } = await renderApp({ route: '/profile' });
        await openLink(api, OTHER_EMAIL);

        await user.press(getButton('Yes, sign me in'));
        await screen.findByText('Welcome to Leadoff');

        expect(screen.getByText(OTHER_EMAIL)).toBeOnTheScreen();
    });
});
