import { fireEvent, screen } from '@testing-library/react-native';

import { selectProfile } from '@/state/records/recordSelectors';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

async function chooseMode(modeLabel: string) {
    const app = await renderApp({ records: { profiles: [] } });
    await app.user.press(screen.getByRole('radio', { name: modeLabel }));
    await app.user.press(getButton('Continue'));
    return app;
}

async function fillIdentity(modeLabel: string) {
    const app = await chooseMode(modeLabel);
    await app.user.paste(screen.getByLabelText('First name'), ' Alex ');
    await app.user.paste(screen.getByLabelText('Last name'), 'Demo');
    await app.user.press(screen.getByRole('radio', { name: '2028' }));
    await app.user.press(screen.getByRole('checkbox', { name: 'I’m 13 or older' }));
    return app;
}

describe('a high-school player', () => {
    it('gets a profile with his answers', async () => {
        const { user, store } = await fillIdentity('High school');

        await user.press(getButton('Find programs'));

        expect(selectProfile(store.getState())).toMatchObject({
            mode: 'highSchool',
            firstName: 'Alex',
            lastName: 'Demo',
            gradYear: 2028,
        });
    });

    it('ends on Discover', async () => {
        const { user, getPathname } = await fillIdentity('High school');

        await user.press(getButton('Find programs'));

        expect(getPathname()).toBe('/discover');
    });

    it('sees an error at each missing answer', async () => {
        const { user } = await chooseMode('High school');

        await user.press(getButton('Find programs'));

        expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
            'Enter your first name.',
            'Enter your last name.',
            'Choose a year.',
            'You must be 13 or older to use Leadoff.',
        ]);
    });

    it('keeps his answers after going back a step', async () => {
        const { user } = await fillIdentity('High school');

        await user.press(getButton('Back'));
        await user.press(getButton('Continue'));

        expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Demo');
    });
});

describe('a transfer', () => {
    it('is asked for his college graduation', async () => {
        await chooseMode('Transfer portal');

        expect(screen.getByText('Expected college graduation')).toBeOnTheScreen();
    });

    it('gets a profile with his college, eligibility and dates', async () => {
        const { user, store } = await fillIdentity('Transfer portal');
        await user.press(getButton('Continue'));

        await user.paste(screen.getByLabelText('Current college'), 'Cisco College');
        await user.press(screen.getByRole('radio', { name: '2' }));
        await user.press(getButton(/^Window close date/));
        fireEvent.changeText(screen.getByLabelText('Calendar'), '2027-06-30');
        await user.press(getButton('Done'));
        await user.press(getButton('Find programs'));

        expect(selectProfile(store.getState())).toMatchObject({
            mode: 'portal',
            firstName: 'Alex',
            currentCollege: 'Cisco College',
            eligibilityYears: 2,
            portalWindowClose: '2027-06-30',
        });
    });

    it('can skip the transfer details', async () => {
        const { user, getPathname } = await fillIdentity('Transfer portal');
        await user.press(getButton('Continue'));

        await user.press(getButton('Skip for now'));

        expect(getPathname()).toBe('/discover');
    });
});
