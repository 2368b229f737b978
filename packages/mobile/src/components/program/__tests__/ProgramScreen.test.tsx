import { act, screen } from '@testing-library/react-native';

import { selectContactLogs, selectOffers, selectPipelineEntries } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildContactLog, buildOffer, buildPipelineEntry, buildProfile } from '@test/builders';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const route = `/program/${ANGELO_STATE}`;
const pipelineEntries = [buildPipelineEntry()];
const recordsWithOffer = { pipelineEntries, contactLogs: [buildContactLog()], offers: [buildOffer()] };

describe('School Detail', () => {
    it.each([
        ['TX', 'In-state cost: $25.8k'],
        ['OK', 'Out-of-state cost: $35.6k'],
    ])('shows the cost for a player from %s', async (state, expectedLabel) => {
        await renderApp({ route, records: { profiles: [buildProfile({ state })] } });

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it('adds the school to the pipeline', async () => {
        const { user } = await renderApp({ route });

        await user.press(getButton('Add to pipeline'));

        expect(getButton('Stage: Researching')).toBeOnTheScreen();
    });

    it.each([
        ['Write to coach', '/compose'],
        ['Add offer', '/offer/new'],
        ['Stats', `${route}/stats`],
    ])('opens %s', async (name, expectedPathname) => {
        const { user, getPathname } = await renderApp({ route });

        await user.press(getButton(name));

        expect(getPathname()).toBe(expectedPathname);
    });

    it("opens a camp's sign-up page", async () => {
        const { user, services } = await renderApp({ route });

        await user.press(screen.getByRole('link', { name: /Prospect Camp/ }));

        expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.edu/camps');
    });

    it('offers to copy a link that does not open', async () => {
        const { user, services } = await renderApp({ route });
        services.links.openWebPage.mockResolvedValue(false);

        await user.press(screen.getByRole('link', { name: 'Athletics site' }));
        await user.press(getButton('Copy link'));

        expect(services.clipboard.copyText).toHaveBeenCalledWith('https://angelosports.com');
    });

    it.each([
        ['activity', 'Activity 1'],
        ['offers', 'Offers 1'],
        ['unknown', 'Overview'],
    ])('opens section=%s on the tab %s', async (section, name) => {
        await renderApp({ route: `${route}?section=${section}`, records: recordsWithOffer });

        expect(screen.getByRole('tab', { name })).toBeSelected();
    });
});

describe('stage picker', () => {
    it('changes the stage', async () => {
        const { user } = await renderApp({ route, records: { pipelineEntries } });

        await user.press(getButton('Stage: Researching'));
        await user.press(screen.getByRole('radio', { name: 'Visited' }));

        expect(getButton('Stage: Visited')).toBeOnTheScreen();
    });

    it('disables the stages before an offer', async () => {
        const { user } = await renderApp({ route, records: recordsWithOffer });

        await user.press(getButton('Stage: Offered'));

        expect(screen.getByRole('radio', { name: 'Visited', disabled: true })).toHaveTextContent(/You already have an offer here/);
    });

    it('declines the open offers of a declined school', async () => {
        const { user, store } = await renderApp({ route, records: recordsWithOffer });

        await user.press(getButton('Stage: Offered'));
        await user.press(screen.getByRole('radio', { name: 'Declined' }));

        expect(selectOffers(store.getState())).toMatchObject([{ status: 'declined' }]);
    });

    it('reopens those offers on Undo', async () => {
        const { user, store } = await renderApp({ route, records: recordsWithOffer });
        await user.press(getButton('Stage: Offered'));
        await user.press(screen.getByRole('radio', { name: 'Declined' }));

        await user.press(getButton('Undo'));

        expect(selectOffers(store.getState())).toMatchObject([{ status: 'open' }]);
    });

    it('asks before committing', async () => {
        const { user } = await renderApp({ route, records: recordsWithOffer });

        await user.press(getButton('Stage: Offered'));
        await user.press(screen.getByRole('radio', { name: 'Committed' }));

        expect(screen.getByText('Commit to Angelo State?')).toBeOnTheScreen();
    });
});

describe('removing a school', () => {
    async function requestRemoval() {
        const app = await renderApp({ route, records: recordsWithOffer });
        await app.user.press(getButton('More options'));
        await app.user.press(getButton('Remove from pipeline'));
        const countRecords = () =>
            [selectPipelineEntries, selectContactLogs, selectOffers].map((select) => select(app.store.getState()).length);
        return { user: app.user, countRecords };
    }

    it('names what goes with it', async () => {
        await requestRemoval();

        expect(screen.getByText('This also deletes 1 logged contact and 1 offer.')).toBeOnTheScreen();
    });

    it('deletes the entry, its logs and its offers', async () => {
        const { user, countRecords } = await requestRemoval();

        await user.press(getButton('Remove'));

        expect(countRecords()).toEqual([0, 0, 0]);
    });

    it('deletes nothing on Cancel', async () => {
        const { user, countRecords } = await requestRemoval();

        await user.press(getButton('Cancel'));

        expect(countRecords()).toEqual([1, 1, 1]);
    });

    it('restores everything on Undo', async () => {
        const { user, countRecords } = await requestRemoval();

        await user.press(getButton('Remove'));
        await user.press(getButton('Undo'));

        expect(countRecords()).toEqual([1, 1, 1]);
    });
});

describe('School Detail states', () => {
    it('shows a skeleton while the program loads', async () => {
        await renderApp({
            route,
            beforeLaunch: ({ api }) => api.overrideEndpoint('GET /programs/{id}', () => new Promise(() => {})),
        });

        expect(screen.getByRole('progressbar', { name: 'Loading school' })).toBeOnTheScreen();
    });

    it('reports an unknown school', async () => {
        await renderApp({ route: '/program/no-such-school' });

        expect(screen.getByText('We can’t find this school')).toBeOnTheScreen();
    });

    it('loads the school on Retry after a failure', async () => {
        let restoreEndpoint = () => {};
        const { user } = await renderApp({
            route,
            beforeLaunch: ({ api }) => (restoreEndpoint = api.overrideEndpoint('GET /programs/{id}', () => 'networkError')),
        });
        restoreEndpoint();

        await user.press(getButton('Retry'));

        expect(await screen.findByRole('heading', { name: 'Angelo State' })).toBeOnTheScreen();
    });

    it('explains that an unsaved school needs a connection', async () => {
        await renderApp({
            route,
            beforeLaunch: ({ api, services }) => {
                api.overrideEndpoint('GET /programs/{id}', () => 'networkError');
                services.network.setOnline(false);
            },
        });

        expect(screen.getByText(/This school isn’t saved on your phone yet/)).toBeOnTheScreen();
    });

    it('shows the staff of a pipeline school offline, after a restart', async () => {
        const { api, services, unmount } = await renderApp({ route: '/pipeline', records: { pipelineEntries } });
        await advanceTime(1000);
        api.overrideEndpoint('GET /programs/{id}', () => 'networkError');
        act(() => services.network.setOnline(false));
        unmount();

        await launchApp(services, route);

        expect(screen.getByText('Pat Example')).toBeOnTheScreen();
    });
});
