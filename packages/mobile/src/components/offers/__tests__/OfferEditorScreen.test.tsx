import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { selectOffers } from '@/state/records/recordSelectors';
import { deleteRecord, updateRecord } from '@/state/records/recordThunks';
import { ANGELO_STATE, buildOffer, buildPipelineEntry, buildProfile, buildProgram, UT_TYLER } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const route = `/offer/new?programId=${ANGELO_STATE}`;

function fillField(label: string, text: string) {
    return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

const getSaveButton = () => getButton('Save offer');

it('saves a typed dollar amount', async () => {
    const { user, store } = await renderApp({ route });

    await fillField('Amount per year', '$20,000');
    await user.press(getSaveButton());

    expect(selectOffers(store.getState())).toMatchObject([{ programId: ANGELO_STATE, amountPerYearUsd: 20_000, status: 'open' }]);
});

it.each([
    ['not in the pipeline', []],
    ['declined', [buildPipelineEntry({ stage: 'declined' })]],
])('moves a school that is %s to Offered', async (_description, pipelineEntries) => {
    const { user, store } = await renderApp({ route, records: { pipelineEntries } });

    await fillField('Amount per year', '5000');
    await user.press(getSaveButton());

    expect(selectPipelineSchool(store.getState(), ANGELO_STATE)?.stage).toBe('offered');
});

it('names the maximum for an amount of 150,000', async () => {
    const { user } = await renderApp({ route });

    await fillField('Amount per year', '150,000');
    await user.press(getSaveButton());

    expect(screen.getByText('The maximum is 100,000.')).toBeOnTheScreen();
});

it('moves "50%" from the dollar input to the percent input', async () => {
    await renderApp({ route });

    await fillField('Amount per year', '50%');

    expect(screen.getByLabelText('Percent')).toHaveDisplayValue('50');
});

it.each([
    ['TX', '22,400'],
    ['OK', '34,000'],
])('fills in the published cost for a player from %s', async (state, expected) => {
    const { user } = await renderApp({
        route,
        records: { profiles: [buildProfile({ state })] },
        beforeLaunch: ({ api }) => (api.database.programs = [buildProgram()]),
    });

    await user.press(getButton(/^Use \$/));

    expect(screen.getByLabelText('Cost of attendance')).toHaveDisplayValue(expected);
});

it('offers both published costs to a player without a home state', async () => {
    await renderApp({ route });

    expect(screen.getAllByRole('button', { name: /^Use \$/ })).toHaveLength(2);
});

describe('choosing another school', () => {
    const records = { pipelineEntries: [buildPipelineEntry({ programId: UT_TYLER })] };

    async function chooseOtherSchool(user: Awaited<ReturnType<typeof renderApp>>['user']) {
        await user.press(getButton('School: Angelo State'));
        await user.press(screen.getByText('UT Tyler'));
    }

    it('clears the published cost of the first school', async () => {
        const { user } = await renderApp({ route, records });
        await user.press(getButton(/out-of-state cost/));

        await chooseOtherSchool(user);

        expect(screen.getByLabelText('Cost of attendance')).toHaveDisplayValue('');
    });

    it('keeps a typed cost', async () => {
        const { user } = await renderApp({ route, records });
        await fillField('Cost of attendance', '28,000');

        await chooseOtherSchool(user);

        expect(screen.getByLabelText('Cost of attendance')).toHaveDisplayValue('28,000');
    });
});

it('shows an offer that was added from School Detail', async () => {
    const { user } = await renderApp({ route: `/program/${ANGELO_STATE}` });
    await user.press(getButton('Add offer'));
    await fillField('Amount per year', '5000');

    await user.press(getSaveButton());

    expect(getButton(/^Angelo State offer, Athletic, \$5,000/)).toBeOnTheScreen();
});

it('saves aid above the cost after a confirmation', async () => {
    const { user, store } = await renderApp({ route });

    await fillField('Amount per year', '30,000');
    await fillField('Cost of attendance', '28,000');
    await user.press(getSaveButton());
    await user.press(getButton('Save anyway'));

    expect(selectOffers(store.getState())).toMatchObject([{ amountPerYearUsd: 30_000, costOfAttendanceUsd: 28_000 }]);
});

it('notes that D3 awards no athletic scholarship', async () => {
    await renderApp({ route: '/offer/new?programId=trinity-university-tx' });

    expect(screen.getByText(/D3 schools award no athletic scholarships/)).toBeOnTheScreen();
});

it('asks before typed input is discarded', async () => {
    const { user } = await renderApp({ route });

    await fillField('Amount per year', '5000');
    await user.press(getButton('Close'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves an edit to an offer that was deleted while the editor was open', async () => {
    const offer = buildOffer();
    const { user, store } = await renderApp({ route: `/offer/${offer.id}/edit`, records: { offers: [offer] } });

    await fillField('Notes', 'Includes books');
    await act(async () => store.dispatch(deleteRecord('offers', offer.id)));
    await user.press(getSaveButton());

    expect(selectOffers(store.getState())).toMatchObject([{ id: offer.id, notes: 'Includes books' }]);
});

it('keeps a field that another phone changed while the editor was open', async () => {
    const offer = buildOffer();
    const { user, store } = await renderApp({ route: `/offer/${offer.id}/edit`, records: { offers: [offer] } });
    await fillField('Notes', 'Includes books');

    await act(async () => store.dispatch(updateRecord('offers', offer.id, { amountPerYearUsd: 15_000 })));
    await user.press(getSaveButton());

    expect(selectOffers(store.getState())).toMatchObject([{ amountPerYearUsd: 15_000, notes: 'Includes books' }]);
});
