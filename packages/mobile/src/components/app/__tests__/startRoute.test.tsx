import { screen } from '@testing-library/react-native';

import { ANGELO_STATE, buildPipelineEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';

import { redirectSystemPath } from '../../../../app/+native-intent';

const DEEP_LINK = `/program/${ANGELO_STATE}`;

it.each([
    ['/sign-in', 'nobody is signed in', { isSignedIn: false }],
    ['/onboarding', 'the account has no profile', { records: { profiles: [] } }],
    ['/discover', 'the pipeline is empty', {}],
    ['/pipeline', 'the pipeline has a school', { records: { pipelineEntries: [buildPipelineEntry()] } }],
    [DEEP_LINK, 'a link launches the app', { route: DEEP_LINK }],
    ['/sign-in', 'a link launches the app while signed out', { route: DEEP_LINK, isSignedIn: false }],
])('opens %s when %s', async (expectedPathname, _description, options) => {
    const { getPathname } = await renderApp(options);

    expect(getPathname()).toBe(expectedPathname);
});

it('goes back from a deep link to the tabs', async () => {
    const { user, getPathname } = await renderApp({ route: DEEP_LINK });

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(getPathname()).toBe('/discover');
});

it('keeps the encoded characters of an address in a sign-in link', async () => {
    const route = redirectSystemPath({ path: 'leadoff://verify?token=abc&email=jo%2Bball%40example.com' });

    await renderApp({ route, isSignedIn: false });

    expect(screen.getByText(/jo\+ball@example\.com/)).toBeOnTheScreen();
});
