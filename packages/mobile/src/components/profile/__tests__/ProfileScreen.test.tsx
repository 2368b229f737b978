import { screen } from '@testing-library/react-native';

import type { Profile } from '@/domain/records';
import { selectProfile } from '@/state/records/recordSelectors';
import { buildProfile } from '@test/builders';
import { syncFromOtherDevice } from '@test/otherDevice';
import { renderApp } from '@test/renderApp';

async function renderProfile(fields: Partial<Profile> = {}) {
    const app = await renderApp({ route: '/profile', records: { profiles: [buildProfile(fields)] } });
    return { ...app, getProfile: () => selectProfile(app.store.getState()) };
}

async function openEditor(sectionTitle: string, fields: Partial<Profile> = {}) {
    const app = await renderProfile(fields);
    await app.user.press(screen.getByRole('button', { name: sectionTitle }));
    return { ...app, pressSave: () => app.user.press(screen.getByRole('button', { name: 'Save' })) };
}

describe('the Profile tab', () => {
    it('shows a missing detail on the player card once it is added', async () => {
        const { user } = await renderProfile();

        await user.press(screen.getByRole('button', { name: 'Add GPA' }));
        await user.paste(screen.getByLabelText('GPA'), ' 3.80 ');
        await user.press(screen.getByRole('button', { name: 'Save' }));

        expect(screen.getByLabelText('GPA: 3.8')).toBeOnTheScreen();
    });

    it('reveals the remaining missing details on request', async () => {
        const { user } = await renderProfile();

        await user.press(screen.getByRole('button', { name: /more$/ }));

        expect(screen.getByRole('button', { name: 'Add Phone' })).toBeOnTheScreen();
    });

    it('hides the portal fields in high-school mode', async () => {
        await renderProfile({ currentCollege: 'Cisco College' });

        expect(screen.queryByText('Cisco College')).toBeNull();
    });

    it('shows the stored portal fields after a switch to portal mode', async () => {
        const { user } = await renderProfile({ currentCollege: 'Cisco College' });

        await user.press(screen.getByRole('button', { name: 'Mode' }));
        await user.press(screen.getByRole('radio', { name: 'Transfer portal' }));

        expect(screen.getByText('Cisco College')).toBeOnTheScreen();
    });
});

describe('a section editor', () => {
    it('stores positions in the order of selection', async () => {
        const { user, pressSave, getProfile } = await openEditor('Athletic');

        await user.press(screen.getByRole('checkbox', { name: 'SS' }));
        await user.press(screen.getByRole('checkbox', { name: 'RHP' }));
        await pressSave();

        expect(getProfile()?.positions).toEqual(['SS', 'RHP']);
    });

    it.each([
        [null, 'L'],
        ['R', 'R'],
    ] as const)('turns the throwing arm %p into %p when LHP is chosen', async (throws, expected) => {
        const { user, pressSave, getProfile } = await openEditor('Athletic', { throws });

        await user.press(screen.getByRole('checkbox', { name: 'LHP' }));
        await pressSave();

        expect(getProfile()?.throws).toBe(expected);
    });

    it('names the limit at a field that is out of range', async () => {
        const { user, pressSave } = await openEditor('Athletic');

        await user.paste(screen.getByLabelText('60-yard time'), '4.4');
        await pressSave();

        expect(screen.getByRole('alert')).toHaveTextContent('The minimum is 5.5.');
    });

    it('leaves the fields of other sections unchanged', async () => {
        const { user, pressSave, getProfile } = await openEditor('My coaches', { gpa: 3.8, heightIn: 73 });

        await user.paste(screen.getByLabelText('Travel coach phone'), '(512) 555-0100');
        await pressSave();

        expect(getProfile()).toEqual(
            buildProfile({ gpa: 3.8, heightIn: 73, travelCoachPhone: '(512) 555-0100', updatedAt: expect.any(Number) })
        );
    });

    it('keeps a field that another device changed while it was open', async () => {
        const { api, user, pressSave, getProfile } = await openEditor('Academic');
        await user.paste(screen.getByLabelText('ACT score'), '27');
        await syncFromOtherDevice(api, { profiles: [buildProfile({ gpa: 3.9, updatedAt: Date.now() })] });

        await pressSave();

        expect(getProfile()).toMatchObject({ gpa: 3.9, actScore: 27 });
    });

    it('replaces one social link with another', async () => {
        const { user, pressSave, getProfile } = await openEditor('Video and social', { socialUrls: ['https://x.com/old'] });

        await user.press(screen.getByRole('button', { name: 'Add a link' }));
        await user.paste(screen.getByLabelText('Social link 2'), 'instagram.com/alex');
        await user.press(screen.getByRole('button', { name: 'Remove social link 1' }));
        await pressSave();

        expect(getProfile()?.socialUrls).toEqual(['https://instagram.com/alex']);
    });

    it('saves when the stored graduation year has passed', async () => {
        const { user, pressSave, getProfile } = await openEditor('Academic', { gradYear: 2026 });

        await user.paste(screen.getByLabelText('ACT score'), '27');
        await pressSave();

        expect(getProfile()).toMatchObject({ gradYear: 2026, actScore: 27 });
    });

    it('clears a date', async () => {
        const { user, store } = await renderApp({
            route: '/profile/portal',
            records: { profiles: [buildProfile({ portalEntryDate: '2027-06-01' })] },
        });

        await user.press(screen.getByRole('button', { name: 'Clear Portal entry date' }));
        await user.press(screen.getByRole('button', { name: 'Save' }));

        expect(selectProfile(store.getState())?.portalEntryDate).toBeNull();
    });

    it('opens the picker of the date that the link names', async () => {
        await renderApp({ route: '/profile/portal?field=portalEntryDate' });

        expect(await screen.findByRole('heading', { name: 'Portal entry date' })).toBeOnTheScreen();
    });

    it('writes nothing when nothing changed', async () => {
        const { pressSave, getProfile } = await openEditor('Athletic');

        await pressSave();

        expect(getProfile()).toEqual(buildProfile());
    });

    it.each([
        ['Keep editing', '/profile/academic'],
        ['Discard', '/profile'],
    ])('asks before leaving with unsaved text, and "%s" ends on %s', async (answer, expected) => {
        const { user, getPathname } = await openEditor('Academic');
        await user.paste(screen.getByLabelText('High school'), 'Lakeview');

        await user.press(screen.getByRole('button', { name: 'Back' }));
        await user.press(await screen.findByRole('button', { name: answer }));

        expect(getPathname()).toBe(expected);
    });

    it('is not found for an unknown section', async () => {
        await renderApp({ route: '/profile/constructor' });

        expect(screen.getByText('Page not found')).toBeOnTheScreen();
    });
});
