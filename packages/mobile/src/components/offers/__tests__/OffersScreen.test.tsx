import { act, screen } from '@testing-library/react-native';

import { updateRecord } from '@/state/records/recordThunks';
import { buildOffer, UT_TYLER } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

it('shows the empty state to a new account', async () => {
    await renderApp({ route: '/offers' });

    expect(screen.getByText('No offers yet')).toBeOnTheScreen();
});

it('lists the nearest deadline first', async () => {
    const offers = [buildOffer(), buildOffer({ programId: UT_TYLER, deadline: '2027-02-01' })];
    await renderApp({ route: '/offers', records: { offers } });

    expect(screen.getAllByRole('button', { name: /offer, Athletic/ })[0]).toHaveTextContent(/UT Tyler/);
});

it('keeps an offer open on the evening of its deadline', async () => {
    await renderApp({
        route: '/offers',
        now: '2027-06-15T21:30:00-05:00',
        records: { offers: [buildOffer({ deadline: '2027-06-15' })] },
    });

    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeOnTheScreen();
});

it('expires an offer when the app returns to the foreground after the deadline', async () => {
    const { services } = await renderApp({ route: '/offers', records: { offers: [buildOffer({ deadline: '2027-01-09' })] } });

    await act(async () => services.appState.setForeground(false));
    jest.setSystemTime(new Date('2027-01-10T08:00:00-06:00'));
    await act(async () => services.appState.setForeground(true));

    expect(screen.getByRole('radio', { name: 'Expired 1' })).toBeOnTheScreen();
});

it('opens Compare with the selected offers', async () => {
    const offers = [buildOffer({ createdAt: 1 }), buildOffer({ programId: UT_TYLER, createdAt: 2 })];
    const { user, getSearchParams } = await renderApp({ route: '/offers', records: { offers } });

    await user.press(getButton('Select all'));
    await user.press(getButton('Compare 2 offers'));

    expect(getSearchParams()).toEqual({ offerIds: offers.map(({ id }) => id).join(',') });
});

it('returns from Compare without a selection', async () => {
    const { user } = await renderApp({
        route: '/offers',
        records: { offers: [buildOffer(), buildOffer({ programId: UT_TYLER })] },
    });
    await user.press(getButton('Select all'));
    await user.press(getButton('Compare 2 offers'));

    await user.press(getButton('Back'));

    expect(getButton('Add offer')).toBeOnTheScreen();
});

it('drops an offer from the selection when its status changes', async () => {
    const offer = buildOffer();
    const { user, store } = await renderApp({
        route: '/offers',
        records: { offers: [offer, buildOffer({ programId: UT_TYLER })] },
    });
    await user.press(getButton('Select all'));

    await act(async () => store.dispatch(updateRecord('offers', offer.id, { status: 'declined' })));

    expect(getButton('Select one more')).toBeOnTheScreen();
});

it('offers no selection for a single offer', async () => {
    await renderApp({ route: '/offers', records: { offers: [buildOffer()] } });

    expect(screen.queryByRole('checkbox')).toBeNull();
});

it('refuses a fifth offer for Compare', async () => {
    const offers = [1, 2, 3, 4, 5].map((amountPerYearUsd) => buildOffer({ amountPerYearUsd }));
    const { user } = await renderApp({ route: '/offers', records: { offers } });

    await user.press(screen.getByRole('checkbox', { name: /\$1 / }));
    await user.press(screen.getByRole('checkbox', { name: /\$2 / }));
    await user.press(screen.getByRole('checkbox', { name: /\$3 / }));
    await user.press(screen.getByRole('checkbox', { name: /\$4 / }));
    await user.press(screen.getByRole('checkbox', { name: /\$5 / }));

    expect(screen.getByText('You can compare up to 4 offers at a time.')).toBeOnTheScreen();
});
