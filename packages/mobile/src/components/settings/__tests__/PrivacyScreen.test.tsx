import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { renderApp } from '@test/renderApp';

it('switches analytics off', async () => {
    const { store } = await renderApp({ route: '/settings/privacy' });

    fireEvent(screen.getByLabelText('Share anonymous usage'), 'valueChange', false);

    expect(selectPreferences(store.getState()).isAnalyticsEnabled).toBe(false);
});

it('withdraws the consent to AI drafts', async () => {
    const { store } = await renderApp({ route: '/settings/privacy' });
    act(() => store.dispatch(updatePreferences({ hasAiConsent: true })));

    fireEvent(screen.getByLabelText('Use my profile for AI drafts'), 'valueChange', false);

    expect(screen.getByText('You’ll be asked before your next draft')).toBeOnTheScreen();
});
