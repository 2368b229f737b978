import { screen } from '@testing-library/react-native';

import type { Offer, PipelineEntry } from '@/domain/records';
import { selectOfferListing } from '@/state/offers/offerSelectors';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { ANGELO_STATE, buildOffer, buildPipelineEntry, UT_TYLER } from '@test/builders';
import { renderApp } from '@test/renderApp';

const chosenOffer = buildOffer({ amountPerYearUsd: 11_200 });
const otherOffer = buildOffer({ programId: UT_TYLER, amountPerYearUsd: 12_000 });

async function openConfirmation(otherOffers: Offer[] = [otherOffer], pipelineEntries: PipelineEntry[] = []) {
    const app = await renderApp({
        route: `/offer/${chosenOffer.id}`,
        records: { offers: [chosenOffer, ...otherOffers], pipelineEntries },
    });
    await app.user.press(screen.getByRole('button', { name: 'Accept and commit' }));
    const getStatuses = () => [chosenOffer, ...otherOffers].map(({ id }) => selectOfferListing(app.store.getState(), id)?.status);
    return { ...app, getStatuses };
}

async function commitToOffer(otherOffers?: Offer[], pipelineEntries?: PipelineEntry[]) {
    const app = await openConfirmation(otherOffers, pipelineEntries);
    await app.user.press(screen.getByRole('button', { name: 'Commit' }));
    return app;
}

it('names the offers that will be declined', async () => {
    await openConfirmation();

    expect(screen.getByText(/Your offer from UT Tyler \(\$12,000\) will be marked declined/)).toBeOnTheScreen();
});

it('changes nothing when the player cancels', async () => {
    const { user, getStatuses } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(getStatuses()).toEqual(['open', 'open']);
});

it('accepts the chosen offer and declines the other open one', async () => {
    const { getStatuses } = await commitToOffer();

    expect(getStatuses()).toEqual(['accepted', 'declined']);
});

it('leaves an expired offer expired', async () => {
    const { getStatuses } = await commitToOffer([{ ...otherOffer, deadline: '2027-01-01' }]);

    expect(getStatuses()).toEqual(['accepted', 'expired']);
});

it('celebrates the commitment', async () => {
    await commitToOffer();

    expect(screen.getByRole('heading', { name: 'Committed.' })).toBeOnTheScreen();
});

it('reopens every offer on Undo', async () => {
    const { user, getStatuses } = await commitToOffer();

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(getStatuses()).toEqual(['open', 'open']);
});

it('keeps one commitment at a time', async () => {
    const { store } = await commitToOffer(
        [{ ...otherOffer, status: 'accepted' }],
        [buildPipelineEntry({ programId: UT_TYLER, stage: 'committed' })]
    );

    expect(selectPipelineSchools(store.getState())).toMatchObject([
        { programId: ANGELO_STATE, stage: 'committed' },
        { programId: UT_TYLER, stage: 'declined' },
    ]);
});

it('reopens only the accepted offer when the commitment ends', async () => {
    const { user, getStatuses } = await commitToOffer();

    await user.press(screen.getByRole('button', { name: 'Done' }));
    await user.press(screen.getByRole('button', { name: 'End commitment' }));
    await user.press(screen.getByRole('button', { name: 'End commitment' }));

    expect(getStatuses()).toEqual(['open', 'declined']);
});

it('asks which offer to accept when the school has several', async () => {
    const secondOffer = buildOffer({ scholarshipType: 'academic', amountPerYearUsd: 9000 });
    const { user, store } = await renderApp({ route: `/program/${ANGELO_STATE}`, records: { offers: [chosenOffer, secondOffer] } });

    await user.press(screen.getByRole('button', { name: /Offered/ }));
    await user.press(screen.getByRole('radio', { name: /^Committed/ }));
    await user.press(screen.getByRole('button', { name: 'Academic · $9,000' }));
    await user.press(screen.getByRole('button', { name: 'Commit' }));

    expect(selectOfferListing(store.getState(), secondOffer.id)?.status).toBe('accepted');
});
