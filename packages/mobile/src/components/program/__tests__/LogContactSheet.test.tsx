import { fireEvent, screen } from '@testing-library/react-native';

import { selectContactLogs } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildContactLog, buildCustomStaffMember, buildPipelineEntry } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';
import { setTimeZone } from '@test/timeZone';

const getRadio = (name: string) => screen.getByRole('radio', { name });

async function openSheet(options: Parameters<typeof renderApp>[0] = {}) {
    const { user, store } = await renderApp({
        route: `/program/${ANGELO_STATE}`,
        records: { pipelineEntries: [buildPipelineEntry()] },
        ...options,
    });
    await user.press(getButton('Log contact'));
    return { user, saveContact: () => user.press(getButton('Save contact')), getLogs: () => selectContactLogs(store.getState()) };
}

describe('Log contact', () => {
    it("logs today's call to the head coach in two taps", async () => {
        const { saveContact, getLogs } = await openSheet();

        await saveContact();

        expect(getLogs()).toMatchObject([{ type: 'phone', direction: 'outbound', date: '2027-01-09', coachName: 'Pat Example' }]);
    });

    it('adds a school that is not in the pipeline as contacted', async () => {
        const { saveContact } = await openSheet({ records: {} });

        await saveContact();

        expect(getButton('Stage: Contacted')).toBeOnTheScreen();
    });

    it('saves the chosen type, direction, date, coach and notes', async () => {
        const { user, saveContact, getLogs } = await openSheet();

        await user.press(getRadio('Text'));
        await user.press(getRadio('Coach reached out'));
        await user.press(getRadio('Yesterday'));
        await user.press(getRadio('Sam Sample'));
        await user.paste(screen.getByLabelText('Notes'), 'Send the schedule');
        await saveContact();

        expect(getLogs()).toMatchObject([
            { type: 'text', direction: 'inbound', date: '2027-01-08', coachName: 'Sam Sample', notes: 'Send the schedule' },
        ]);
    });

    it('saves a picked date', async () => {
        const { user, saveContact, getLogs } = await openSheet();

        await user.press(getRadio('Pick a date'));
        fireEvent.changeText(screen.getByLabelText('Calendar'), '2026-12-19');
        await user.press(getButton('Done'));
        await saveContact();

        expect(getLogs()).toMatchObject([{ date: '2026-12-19' }]);
    });

    it('saves the typed name of an unlisted coach', async () => {
        const { user, saveContact, getLogs } = await openSheet();

        await user.press(getRadio('Other'));
        await user.paste(screen.getByLabelText('Coach’s name'), ' Kim Volunteer ');
        await saveContact();

        expect(getLogs()).toMatchObject([{ staffId: null, customStaffId: null, coachName: 'Kim Volunteer' }]);
    });

    it('preselects the coach of the latest contact', async () => {
        const coach = buildCustomStaffMember({ name: 'Jordan Custom' });
        const contactLogs = [buildContactLog({ customStaffId: coach.id })];

        await openSheet({ records: { pipelineEntries: [buildPipelineEntry()], customStaffMembers: [coach], contactLogs } });

        expect(getRadio('Jordan Custom')).toBeChecked();
    });

    it.each([
        ['America/Chicago', '2027-06-15T21:30:00-05:00'],
        ['Pacific/Auckland', '2027-06-15T07:30:00+12:00'],
    ])('dates the log by the local day in %s', async (zone, now) => {
        setTimeZone(zone);
        const { saveContact, getLogs } = await openSheet({ now });

        await saveContact();

        expect(getLogs()).toMatchObject([{ date: '2027-06-15' }]);
    });

    it('names the limit of notes that are too long', async () => {
        const { user, saveContact } = await openSheet();

        await user.paste(screen.getByLabelText('Notes'), 'a'.repeat(10_001));
        await saveContact();

        expect(screen.getByText('The maximum is 10,000 characters.')).toBeOnTheScreen();
    });

    it('asks before discarding typed notes', async () => {
        const { user } = await openSheet();

        await user.paste(screen.getByLabelText('Notes'), 'Call back');
        await user.press(getButton('Dismiss'));

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('starts from the defaults each time it opens', async () => {
        const { user, saveContact } = await openSheet();
        await user.paste(screen.getByLabelText('Notes'), 'Call back');
        await saveContact();
        await advanceTime(1000);

        await user.press(getButton('Log contact'));

        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    });

    it('offers to move the school to Visited after a visit', async () => {
        const { user, saveContact } = await openSheet();
        await user.press(getRadio('Visit'));
        await saveContact();

        await user.press(getButton('Move'));

        expect(getButton('Stage: Visited')).toBeOnTheScreen();
    });

    it('deletes the new log on Undo', async () => {
        const { user, saveContact, getLogs } = await openSheet();
        await saveContact();

        await user.press(getButton('Undo'));

        expect(getLogs()).toEqual([]);
    });
});
