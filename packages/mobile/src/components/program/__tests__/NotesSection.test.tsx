import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectPipelineEntries } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildContactLog, buildPipelineEntry, buildProfile } from '@test/builders';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const route = `/program/${ANGELO_STATE}`;
const pipelineEntries = [buildPipelineEntry()];

async function typeNotes(text: string) {
    const app = await renderApp({ route, records: { pipelineEntries } });
    fireEvent.changeText(screen.getByLabelText('Your notes'), text);
    return { ...app, getStoredNotes: () => selectPipelineEntries(app.store.getState())[0]?.notes };
}

describe('school notes', () => {
    it('survive a restart after a pause in typing', async () => {
        const { services, unmount } = await typeNotes('Great field ');
        await advanceTime(5000);
        unmount();

        await launchApp(services, route);

        expect(screen.getByLabelText('Your notes')).toHaveProp('value', 'Great field ');
    });

    it('are saved at once when the player switches tabs', async () => {
        const { getStoredNotes } = await typeNotes('Great field');

        await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Activity' })));

        expect(getStoredNotes()).toBe('Great field');
    });

    it('are saved at once when the app leaves the foreground', async () => {
        const { services, getStoredNotes } = await typeNotes('Great field');

        await act(async () => services.appState.setForeground(false));

        expect(getStoredNotes()).toBe('Great field');
    });

    it('name the limit when they are too long', async () => {
        await typeNotes('a'.repeat(10_001));

        expect(screen.getByText('The maximum is 10,000 characters.')).toBeOnTheScreen();
    });

    it('stay on the phone when they are too long', async () => {
        const { getStoredNotes } = await typeNotes('a'.repeat(10_001));

        await advanceTime(5000);

        expect(getStoredNotes()).toHaveLength(10_001);
    });
});

describe('follow-up date', () => {
    it('is saved when picked', async () => {
        const { user, store } = await renderApp({ route, records: { pipelineEntries } });

        await user.press(getButton(/^Follow-up date/));
        fireEvent.changeText(screen.getByLabelText('Calendar'), '2027-02-01');
        await user.press(getButton('Done'));

        expect(selectPipelineEntries(store.getState())).toMatchObject([{ followUpDate: '2027-02-01' }]);
    });

    it('names the suggested day', async () => {
        await renderApp({ route, records: { pipelineEntries, contactLogs: [buildContactLog({ date: '2027-01-05' })] } });

        expect(screen.getByText('Up next reminds you on Jan 19.')).toBeOnTheScreen();
    });

    it('explains when D1 coaches may reply', async () => {
        const programId = 'texas-am-university-tx';
        const records = { profiles: [buildProfile({ gradYear: 2030 })], pipelineEntries: [buildPipelineEntry({ programId })] };

        await renderApp({ route: `/program/${programId}`, records });

        expect(screen.getByText(/D1 coaches may not reply to you before August 1, 2028/)).toBeOnTheScreen();
    });
});
