import { act, screen } from '@testing-library/react-native';

import { selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { selectContactLogs, selectCustomStaffMembers } from '@/state/records/recordSelectors';
import { updateRecord } from '@/state/records/recordThunks';
import { buildAlert } from '@test/alerts';
import {
    ANGELO_STATE,
    buildAlertRead,
    buildCustomStaffMember,
    buildPipelineEntry,
    buildProgram,
    buildStaffMember,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';
import type { TestServices } from '@test/testServices';

const route = `/program/${ANGELO_STATE}`;
const customCoach = buildCustomStaffMember({ name: 'Jordan Custom' });
const records = { pipelineEntries: [buildPipelineEntry()], customStaffMembers: [customCoach] };

async function leaveAndReturn({ appState }: TestServices) {
    await act(async () => appState.setForeground(false));
    await act(async () => appState.setForeground(true));
}

describe('reaching a coach', () => {
    it('opens Compose for that coach', async () => {
        const { user, getSearchParams } = await renderApp({ route, records });

        await user.press(getButton('Write to Jordan Custom'));

        expect(getSearchParams()).toMatchObject({ programId: ANGELO_STATE, coachId: customCoach.id });
    });

    it('opens Compose for a DM', async () => {
        const { user, getSearchParams } = await renderApp({ route });

        await user.press(screen.getByText('Sam Sample'));
        await user.press(getButton('Write a DM'));

        expect(getSearchParams()).toMatchObject({ programId: ANGELO_STATE, channel: 'dm' });
    });

    it('starts a call', async () => {
        const { user, services } = await renderApp({ route });

        await user.press(getButton('Call Sam Sample'));

        expect(services.links.openUrl).toHaveBeenCalledWith('tel:3255550102');
    });

    it('opens the social profile', async () => {
        const { user, services } = await renderApp({ route });

        await user.press(screen.getByText('Sam Sample'));
        await user.press(getButton('Open social profile'));

        expect(services.links.openUrl).toHaveBeenCalledWith('https://x.com/CoachSample');
    });

    it.each([
        ['Call', 'phone'],
        ['Text', 'text'],
    ])('offers a filled-in log on returning from %s', async (action, type) => {
        const { user, services, store } = await renderApp({ route, records });
        await user.press(screen.getByText('Sam Sample'));
        await user.press(getButton(action));

        await leaveAndReturn(services);
        await user.press(getButton('Save contact'));

        expect(selectContactLogs(store.getState())).toMatchObject([{ type, direction: 'outbound', coachName: 'Sam Sample' }]);
    });

    it('offers the log only once', async () => {
        const { user, services } = await renderApp({ route });
        await user.press(getButton('Call Sam Sample'));
        await leaveAndReturn(services);
        await user.press(getButton('Dismiss'));

        await leaveAndReturn(services);

        expect(screen.queryByText('Log this call?')).toBeNull();
    });

    it('offers no log when the call did not start', async () => {
        const { user, services } = await renderApp({ route });
        services.links.openUrl.mockResolvedValue(false);
        await user.press(getButton('Call Sam Sample'));

        await leaveAndReturn(services);

        expect(screen.queryByText('Log this call?')).toBeNull();
    });
});

describe("the player's own coaches", () => {
    it('adds a coach to a school without directory staff', async () => {
        const { user } = await renderApp({ route: '/program/cisco-college-tx' });

        await user.press(screen.getByText('No coaches listed yet'));
        await user.paste(screen.getByLabelText('Name'), 'Kim Added');
        await user.paste(screen.getByLabelText('Phone'), '(512) 555-0100');
        await user.press(getButton('Save coach'));

        expect(getButton('Call Kim Added')).toBeOnTheScreen();
    });

    it.each([
        ['Name', ' ', 'Enter the coach’s name.'],
        ['Email', 'coach@', 'Enter an email address like name@example.com.'],
        ['Phone', '12', 'Enter a phone number like (512) 555-0100.'],
        ['X handle or profile link', 'Coach Kim', 'Enter an X handle like @coachsmith, or a link to the profile.'],
    ])('rejects the %s "%s"', async (label, text, expectedError) => {
        const { user } = await renderApp({ route });

        await user.press(getButton('Add a coach'));
        await user.paste(screen.getByLabelText(label), text);
        await user.press(getButton('Save coach'));

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
    });

    it('links a school without directory staff to its athletics site', async () => {
        const program = buildProgram({ athleticsUrl: 'https://example.edu/athletics' });
        const { user, services } = await renderApp({ route, beforeLaunch: ({ api }) => (api.database.programs = [program]) });

        await user.press(screen.getByText('Open the team’s site'));

        expect(services.links.openWebPage).toHaveBeenCalledWith(program.athleticsUrl);
    });

    it('edits a coach', async () => {
        const { user, store } = await renderApp({ route, records });

        await user.press(screen.getByText('Jordan Custom'));
        await user.press(getButton('Edit coach'));
        await user.paste(screen.getByLabelText('Title'), 'Hitting Coach');
        await user.press(getButton('Save coach'));

        expect(selectCustomStaffMembers(store.getState())).toMatchObject([
            { id: customCoach.id, name: 'Jordan Custom', title: 'Hitting Coach' },
        ]);
    });

    it('keeps a field that another phone changed while the sheet was open', async () => {
        const { user, store } = await renderApp({ route, records });
        await user.press(screen.getByText('Jordan Custom'));
        await user.press(getButton('Edit coach'));
        await user.paste(screen.getByLabelText('Title'), 'Hitting Coach');

        await act(async () => store.dispatch(updateRecord('customStaffMembers', customCoach.id, { phone: '512-555-0100' })));
        await user.press(getButton('Save coach'));

        expect(selectCustomStaffMembers(store.getState())).toMatchObject([{ title: 'Hitting Coach', phone: '512-555-0100' }]);
    });

    it('deletes a coach', async () => {
        const { user, store } = await renderApp({ route, records });

        await user.press(screen.getByText('Jordan Custom'));
        await user.press(getButton('Delete coach'));

        expect(selectCustomStaffMembers(store.getState())).toEqual([]);
    });

    it('cannot delete directory staff', async () => {
        const { user } = await renderApp({ route });

        await user.press(screen.getByText('Pat Example'));

        expect(screen.queryByRole('button', { name: 'Delete coach' })).toBeNull();
    });
});

describe('coach changes', () => {
    const alert = buildAlert();

    it('marks a coach who started recently as new', async () => {
        const staff = [buildStaffMember({ startedAt: '2027-01-04' })];

        await renderApp({ route, beforeLaunch: ({ api }) => (api.database.programs = [buildProgram({ staff })]) });

        expect(screen.getByText('New')).toBeOnTheScreen();
    });

    it('marks the coach that an alert introduces as new, without a start date', async () => {
        const coach = buildStaffMember({ startedAt: null });

        await renderApp({
            route,
            records,
            beforeLaunch: ({ api }) => {
                api.database.programs = [buildProgram({ staff: [coach] })];
                api.database.alerts.push(buildAlert({ newStaffId: coach.id }));
            },
        });

        expect(screen.getByText('New')).toBeOnTheScreen();
    });

    it('still says what changed after the alert is read', async () => {
        const alertReads = [buildAlertRead(alert.id)];

        await renderApp({ route, records: { ...records, alertReads }, beforeLaunch: ({ api }) => api.database.alerts.push(alert) });

        expect(screen.getByText('New recruiting coordinator. Sam Sample has joined the staff.')).toBeOnTheScreen();
    });

    it('marks the alert read on Got it', async () => {
        const { user, store } = await renderApp({ route, records, beforeLaunch: ({ api }) => api.database.alerts.push(alert) });

        await user.press(getButton('Got it'));

        expect(selectUnreadAlerts(store.getState())).toEqual([]);
    });
});
