import { act, screen, within } from '@testing-library/react-native';

import { buildAlert } from '@test/alerts';
import {
    ANGELO_STATE,
    buildContactLog,
    buildOffer,
    buildPipelineEntry,
    buildProfile,
    UT_TYLER,
    WEST_TEXAS_AM,
} from '@test/builders';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const route = '/pipeline';
const pipelineEntries = [ANGELO_STATE, UT_TYLER, WEST_TEXAS_AM].map((programId, index) =>
    buildPipelineEntry({ programId, priority: (index + 1) * 1024 })
);

function listCardNames(stageLabel: string): string[] {
    const menuButtons = within(screen.getByLabelText(stageLabel)).queryAllByRole('button', { name: /^Options for / });
    return menuButtons.map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

describe('Pipeline', () => {
    it('leads from the empty state to Discover', async () => {
        const { user, getPathname } = await renderApp({ route });

        await user.press(getButton('Find programs'));

        expect(getPathname()).toBe('/discover');
    });

    it('groups the schools by derived stage', async () => {
        const records = { pipelineEntries, contactLogs: [buildContactLog()], offers: [buildOffer({ programId: UT_TYLER })] };

        await renderApp({ route, records });

        expect(['Offered', 'Contacted', 'Researching'].map(listCardNames)).toEqual([
            ['UT Tyler'],
            ['Angelo State'],
            ['West Texas A&M'],
        ]);
    });

    it.each(['Schools: 3', 'Offer: 1', 'Researching: 2, Offered: 1'])('sums up "%s" in the header', async (label) => {
        await renderApp({ route, records: { pipelineEntries, offers: [buildOffer()] } });

        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    });

    it('shows the last contact, offer deadline and coach change on the card', async () => {
        await renderApp({
            route,
            records: {
                pipelineEntries,
                contactLogs: [buildContactLog({ date: '2027-01-07' })],
                offers: [buildOffer({ deadline: '2027-01-12' })],
            },
            beforeLaunch: ({ api }) => api.database.alerts.push(buildAlert()),
        });

        expect(getButton(/^Angelo State, D2/)).toHaveTextContent(/Last contact Jan 7.*Offer ends in 3 days.*Coach change/u);
    });

    it('marks a school that stays in Offered after its offer was declined', async () => {
        await renderApp({ route, records: { pipelineEntries, offers: [buildOffer({ status: 'declined' })] } });

        expect(getButton(/^Angelo State, D2/)).toHaveTextContent(/No open offer/);
    });

    it('opens School Detail from a card', async () => {
        const { user, getPathname } = await renderApp({ route, records: { pipelineEntries } });

        await user.press(getButton(/^UT Tyler, D2/));

        expect(getPathname()).toBe(`/program/${UT_TYLER}`);
    });

    it('keeps a stage collapsed after a restart', async () => {
        const { user, services, unmount } = await renderApp({ route, records: { pipelineEntries } });
        await user.press(getButton('Researching, 3 schools'));
        await advanceTime();
        unmount();

        await launchApp(services, route);

        expect(listCardNames('Researching')).toEqual([]);
    });

    it('shows a banner while offline', async () => {
        const { services } = await renderApp({ route, records: { pipelineEntries } });

        await act(async () => services.network.setOnline(false));

        expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
    });

    it('shows the commitment', async () => {
        await renderApp({ route, records: { pipelineEntries: [buildPipelineEntry({ stage: 'committed' })] } });

        expect(screen.getByLabelText('Committed to Angelo State')).toBeOnTheScreen();
    });
});

describe('card menu', () => {
    async function openMenu(schoolName: string) {
        const { user } = await renderApp({ route, records: { pipelineEntries } });
        await user.press(getButton(`Options for ${schoolName}`));
        return user;
    }

    it.each([
        ['Move up', ['UT Tyler', 'Angelo State', 'West Texas A&M']],
        ['Move down', ['Angelo State', 'West Texas A&M', 'UT Tyler']],
    ])('reorders with %s', async (action, expectedNames) => {
        const user = await openMenu('UT Tyler');

        await user.press(getButton(action));

        expect(listCardNames('Researching')).toEqual(expectedNames);
    });

    it.each([
        ['Move up', 'Angelo State'],
        ['Move down', 'West Texas A&M'],
    ])('disables %s for %s', async (action, schoolName) => {
        await openMenu(schoolName);

        expect(getButton(action)).toBeDisabled();
    });

    it('moves a school to another stage', async () => {
        const user = await openMenu('UT Tyler');

        await user.press(getButton('Change stage'));
        await user.press(screen.getByRole('radio', { name: 'Declined' }));

        expect(listCardNames('Declined')).toEqual(['UT Tyler']);
    });

    it('restores the stage on Undo', async () => {
        const user = await openMenu('UT Tyler');
        await user.press(getButton('Change stage'));
        await user.press(screen.getByRole('radio', { name: 'Declined' }));

        await user.press(getButton('Undo'));

        expect(listCardNames('Researching')).toEqual(['Angelo State', 'UT Tyler', 'West Texas A&M']);
    });

    it('logs a contact', async () => {
        const user = await openMenu('UT Tyler');

        await user.press(getButton('Log contact'));
        await user.press(getButton('Save contact'));

        expect(listCardNames('Contacted')).toEqual(['UT Tyler']);
    });

    it('removes a school', async () => {
        const user = await openMenu('UT Tyler');

        await user.press(getButton('Remove from pipeline'));
        await user.press(getButton('Remove'));

        expect(listCardNames('Researching')).toEqual(['Angelo State', 'West Texas A&M']);
    });
});

describe('portal mode', () => {
    const profiles = [buildProfile({ mode: 'portal', portalEntryDate: '2027-01-01', portalWindowClose: '2027-01-21' })];

    it('counts down to the end of the window', async () => {
        await renderApp({ route, records: { profiles } });

        expect(getButton('12 days until your window closes. Thursday, January 21')).toBeOnTheScreen();
    });

    it('updates the countdown when the app returns on a later day', async () => {
        const { services } = await renderApp({ route, records: { profiles } });

        await act(async () => services.appState.setForeground(false));
        jest.setSystemTime(new Date('2027-01-21T23:30:00-06:00'));
        await act(async () => services.appState.setForeground(true));

        expect(getButton(/^Today your window closes/)).toBeOnTheScreen();
    });

    it('leads to the portal dates when there are none', async () => {
        const { user, getPathname } = await renderApp({ route, records: { profiles: [buildProfile({ mode: 'portal' })] } });

        await user.press(getButton(/^Start your portal countdown/));

        expect(getPathname()).toBe('/profile/portal');
    });

    it('ends the countdown after a commitment', async () => {
        await renderApp({ route, records: { profiles, pipelineEntries: [buildPipelineEntry({ stage: 'committed' })] } });

        expect(screen.queryByText(/window closes/)).toBeNull();
    });
});
