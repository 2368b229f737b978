import { screen } from '@testing-library/react-native';

import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { selectOffers } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildOffer } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

function renderOffer(offer = buildOffer()) {
    return renderApp({ route: `/offer/${offer.id}`, records: { offers: [offer] } });
}

it('restores a deleted offer on Undo', async () => {
    const { user, store } = await renderOffer(buildOffer({ notes: 'Includes books' }));

    await user.press(getButton('Delete offer'));
    await user.press(getButton('Undo'));

    expect(selectOffers(store.getState())).toMatchObject([{ notes: 'Includes books' }]);
});

it.each([
    ['Decline offer and school', 'declined'],
    ['Decline only this offer', 'offered'],
])('after "%s" leaves the school %s', async (choice, expectedStage) => {
    const { user, store } = await renderOffer();

    await user.press(getButton('Decline'));
    await user.press(getButton(choice));

    expect(selectPipelineSchool(store.getState(), ANGELO_STATE)?.stage).toBe(expectedStage);
});

it('reopens a declined offer', async () => {
    const { user, store } = await renderOffer(buildOffer({ status: 'declined' }));

    await user.press(getButton('Reopen offer'));

    expect(selectOffers(store.getState())).toMatchObject([{ status: 'open' }]);
});

it('says so when the offer does not exist', async () => {
    await renderApp({ route: '/offer/unknown' });

    expect(screen.getByText('This offer is gone')).toBeOnTheScreen();
});
