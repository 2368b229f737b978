import { screen } from '@testing-library/react-native';

import { ANGELO_STATE, buildPipelineEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';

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
