import { act, screen } from '@testing-library/react-native';

import type { Offer, PipelineEntry } from '@/domain/records';
import { selectOfferListing } from '@/state/offers/offerSelectors';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { requestSync } from '@/state/sync/syncThunks';
import { ANGELO_STATE, buildOffer, buildPipelineEntry, UT_TYLER } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const chosenOffer = buildOffer({ amountPerYearUsd: 11_200 });
const otherOffer = buildOffer({ programId: UT_TYLER, amountPerYearUsd: 12_000 });

async function openConfirmation(otherOffers: Offer[] = [otherOffer], pipelineEntries: PipelineEntry[] = []) {
    const app = await renderApp({
        route: `/offer/${chosenOffer.id}`,
        records: { offers: [chosenOffer, ...otherOffers], pipelineEntries },
    });
    await app.user.press(getButton('Accept and commit'));
    const getStatuses = () => [chosenOffer, ...otherOffers].map(({ id }) => selectOfferListing(app.store.getState(), id)?.status);
    return { ...app, getStatuses };
}

async function commitToOffer(otherOffers?: Offer[], pipelineEntries?: PipelineEntry[]) {
    const app = await openConfirmation(otherOffers, pipelineEntries);
    await app.user.press(getButton('Commit'));
    return app;
}

it('names the offers that will be declined', async () => {
    await openConfirmation();

    expect(screen.getByText(/Your offer from UT Tyler \(\$12,000\) will be marked declined/)).toBeOnTheScreen();
});

it('names no amount for an offer without money', async () => {
    await openConfirmation([{ ...otherOffer, amountPerYearUsd: 0 }]);

    expect(screen.getByText(/Your offer from UT Tyler will be marked declined/)).toBeOnTheScreen();
});

it('changes nothing when the player cancels', async () => {
    const { user, getStatuses } = await openConfirmation();

    await user.press(getButton('Cancel'));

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

it('offers to thank the other schools', async () => {
    const { user, getSearchParams } = await commitToOffer();

    await user.press(screen.getByRole('button', { name: 'Thank the other coaches' }));

    expect(getSearchParams()).toMatchObject({ programIds: UT_TYLER, templateId: 'commitment-thanks' });
});

it('reopens every offer on Undo', async () => {
    const { user, getStatuses } = await commitToOffer();

    await user.press(getButton('Undo'));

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

    await user.press(getButton('Done'));
    await user.press(getButton('End commitment'));
    await user.press(getButton('End commitment'));

    expect(getStatuses()).toEqual(['open', 'declined']);
});

it('asks which offer to accept when the school has several', async () => {
    const secondOffer = buildOffer({ scholarshipType: 'academic', amountPerYearUsd: 9000 });
    const { user, store } = await renderApp({ route: `/program/${ANGELO_STATE}`, records: { offers: [chosenOffer, secondOffer] } });

    await user.press(getButton(/Offered/));
    await user.press(screen.getByRole('radio', { name: /^Committed/ }));
    await user.press(getButton('Academic · $9,000'));
    await user.press(getButton('Commit'));

    expect(selectOfferListing(store.getState(), secondOffer.id)?.status).toBe('accepted');
});

it('closes the confirmation when the session expires', async () => {
    const { api, store } = await openConfirmation();

    api.database.sessions.clear();
    await act(() => store.dispatch(requestSync()));
    await advanceTime();

    expect(screen.queryByText('Commit to Angelo State?')).toBeNull();
});

describe('after two phones committed to different schools', () => {
    const records = {
        pipelineEntries: [
            buildPipelineEntry({ stage: 'committed', priority: 1 }),
            buildPipelineEntry({ programId: UT_TYLER, stage: 'committed', priority: 2 }),
        ],
    };

    it('names both schools on Pipeline', async () => {
        await renderApp({ route: '/pipeline', records });

        expect(screen.getByText(/You committed to Angelo State and UT Tyler on different phones/)).toBeOnTheScreen();
    });

    it('keeps the commitment that the player chooses', async () => {
        const { user, store } = await renderApp({ route: '/pipeline', records });

        await user.press(getButton('Choose one'));
        await user.press(getButton('UT Tyler'));
        await user.press(getButton('Commit'));

        expect(selectPipelineSchools(store.getState())).toMatchObject([
            { programId: UT_TYLER, stage: 'committed' },
            { programId: ANGELO_STATE, stage: 'declined' },
        ]);
    });
});
