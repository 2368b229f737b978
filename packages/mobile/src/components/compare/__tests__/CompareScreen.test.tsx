import { screen, within } from '@testing-library/react-native';

import { ANGELO_STATE, buildOffer, buildPipelineEntry, UT_TYLER, WEST_TEXAS_AM } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const offers = [
    buildOffer({ amountPerYearUsd: 20_000, costOfAttendanceUsd: 50_000, notes: '<img src=x> books & meals' }),
    buildOffer({ programId: WEST_TEXAS_AM, amountPerYearUsd: 0, costOfAttendanceUsd: 30_000 }),
];
const offersRoute = `/compare?offerIds=${offers.map(({ id }) => id)}`;
const schoolsRoute = `/compare?programIds=${ANGELO_STATE},${UT_TYLER}`;
const records = { offers, pipelineEntries: [buildPipelineEntry({ programId: UT_TYLER })] };

function getCellLabels(rowLabel: string) {
    return within(screen.getByLabelText(rowLabel))
        .getAllByRole('cell')
        .map((cell) => cell.props['aria-label']);
}

it.each([
    ['Net cost per year', ['Angelo State: $30,000', 'West Texas A&M: $30,000']],
    ['Percent of cost covered', ['Angelo State: 40.0%', 'West Texas A&M: 0.0%']],
])('shows "%s" for each offer', async (rowLabel, expected) => {
    await renderApp({ route: offersRoute, records });

    expect(getCellLabels(rowLabel)).toEqual(expected);
});

it('shows a dash for a school without an offer', async () => {
    await renderApp({ route: schoolsRoute, records });

    expect(getCellLabels('Amount per year')).toEqual(['Angelo State: $20,000', 'UT Tyler: —']);
});

it('says why a school without an offer has no net cost', async () => {
    await renderApp({ route: schoolsRoute, records });

    expect(getCellLabels('Net cost per year')).toContain('UT Tyler: —, No open offer');
});

it('adds the program facts when schools are compared', async () => {
    await renderApp({ route: schoolsRoute, records });

    expect(getCellLabels('Location')).toEqual(['Angelo State: San Angelo, TX', 'UT Tyler: Tyler, TX']);
});

it('leads to the editor of an offer without a cost', async () => {
    const offer = buildOffer({ programId: UT_TYLER });
    const { user, getPathname } = await renderApp({ route: schoolsRoute, records: { offers: [...offers, offer] } });

    await user.press(getButton('Add cost'));

    expect(getPathname()).toBe(`/offer/${offer.id}/edit`);
});

it('says so when fewer than two offers exist', async () => {
    await renderApp({ route: offersRoute, records: { offers: offers.slice(1) } });

    expect(screen.getByText('Nothing to compare')).toBeOnTheScreen();
});

it("escapes the player's text in the PDF", async () => {
    const { user, services } = await renderApp({ route: offersRoute, records });

    await user.press(getButton('Share with family'));

    expect(services.sharing.sharePdf.mock.lastCall[0].html).toContain('&lt;img src=x&gt; books &amp; meals');
});

it('reports a failed share', async () => {
    const { user, services } = await renderApp({ route: offersRoute, records });
    services.sharing.sharePdf.mockRejectedValue(new Error('No space left on device'));

    await user.press(getButton('Share with family'));

    expect(screen.getByText('Couldn’t share the PDF. Try again.')).toBeOnTheScreen();
});
