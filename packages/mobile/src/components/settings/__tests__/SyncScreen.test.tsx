import { act, screen } from '@testing-library/react-native';

import type { Offer } from '@/domain/records';
import { saveRecord } from '@/state/records/recordThunks';
import { buildOffer, buildPipelineEntry } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const invalidOffer = buildOffer({ amountPerYearUsd: 150_000 });
let app: Awaited<ReturnType<typeof renderApp>>;

async function saveOffers(offers: Offer[]) {
    act(() => offers.forEach((offer) => app.store.dispatch(saveRecord('offers', offer))));
    await advanceTime(500);
}

beforeEach(async () => {
    app = await renderApp({ route: '/settings/sync', records: { pipelineEntries: [buildPipelineEntry()] } });
});

it('shows when the phone last synced', () => {
    expect(screen.getByText('Last synced today at 12:00 PM')).toBeOnTheScreen();
});

it('lists a pending change with its school', async () => {
    act(() => app.services.network.setOnline(false));

    await saveOffers([buildOffer()]);

    expect(getButton(/Offer/)).toHaveTextContent(/Angelo State/);
});

it('counts the pending changes that it does not list', async () => {
    act(() => app.services.network.setOnline(false));

    await saveOffers(Array.from({ length: 32 }, () => buildOffer()));

    expect(screen.getByText('And 2 more')).toBeOnTheScreen();
});

it('names the field of a rejected change', async () => {
    await saveOffers([invalidOffer]);

    expect(screen.getByText('Check “Amount per year”, then save again.')).toBeOnTheScreen();
});

it('opens a rejected offer in its editor', async () => {
    await saveOffers([invalidOffer]);

    await app.user.press(getButton(/Offer/));

    expect(app.getPathname()).toBe(`/offer/${invalidOffer.id}/edit`);
});

it('sends the queue on Sync now', async () => {
    const endFailure = app.api.overrideEndpoint('PUT /sync', () => 'networkError');
    await saveOffers([buildOffer()]);
    endFailure();

    await app.user.press(getButton('Sync now'));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});
