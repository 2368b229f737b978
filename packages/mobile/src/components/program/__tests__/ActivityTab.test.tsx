import { act, screen } from '@testing-library/react-native';

import type { ContactLog, Draft } from '@/domain/records';
import { selectContactLogs } from '@/state/records/recordSelectors';
import { deleteRecord, updateRecord } from '@/state/records/recordThunks';
import { ANGELO_STATE, buildContactLog, buildDraft, buildPipelineEntry, buildStaffMember } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

function renderActivity(contactLogs: ContactLog[], drafts: Draft[] = []) {
    const records = { pipelineEntries: [buildPipelineEntry()], contactLogs, drafts };
    return renderApp({ route: `/program/${ANGELO_STATE}?section=activity`, records });
}

describe('Activity', () => {
    it('invites the first log', async () => {
        const { user } = await renderActivity([]);

        await user.press(getButton('Log your first contact'));

        expect(getButton('Save contact')).toBeOnTheScreen();
    });

    it('lists the newest contact first', async () => {
        await renderActivity([
            buildContactLog({ type: 'email', date: '2027-01-02' }),
            buildContactLog({ type: 'visit', date: '2027-01-07' }),
        ]);

        expect(screen.getAllByText(/^You /).map((title) => title.props.children)).toEqual([
            'You visited campus',
            'You emailed a coach',
        ]);
    });

    it('keeps a coach who has left when the log is edited', async () => {
        const log = buildContactLog({ staffId: buildStaffMember().id, coachName: 'Lee Former' });
        const { user, store } = await renderActivity([log]);

        await user.press(getButton(/^Options for/));
        await user.press(getButton('Edit contact'));
        await user.paste(screen.getByLabelText('Notes'), 'Sent video');
        await user.press(getButton('Save contact'));

        expect(selectContactLogs(store.getState())).toEqual([{ ...log, notes: 'Sent video', updatedAt: expect.any(Number) }]);
    });

    it('saves an edit of a log that was deleted while the sheet was open', async () => {
        const log = buildContactLog();
        const { user, store } = await renderActivity([log]);
        await user.press(getButton(/^Options for/));
        await user.press(getButton('Edit contact'));
        await user.paste(screen.getByLabelText('Notes'), 'Sent video');

        await act(async () => store.dispatch(deleteRecord('contactLogs', log.id)));
        await user.press(getButton('Save contact'));

        expect(selectContactLogs(store.getState())).toMatchObject([{ id: log.id, notes: 'Sent video' }]);
    });

    it('keeps a field that another phone changed while the sheet was open', async () => {
        const log = buildContactLog();
        const { user, store } = await renderActivity([log]);
        await user.press(getButton(/^Options for/));
        await user.press(getButton('Edit contact'));
        await user.press(screen.getByRole('radio', { name: 'Visit' }));

        await act(async () => store.dispatch(updateRecord('contactLogs', log.id, { notes: 'Toured the field' })));
        await user.press(getButton('Save contact'));

        expect(selectContactLogs(store.getState())).toMatchObject([{ type: 'visit', notes: 'Toured the field' }]);
    });

    it('returns the school to researching when its only log is deleted', async () => {
        const { user } = await renderActivity([buildContactLog()]);

        await user.press(getButton(/^Options for/));
        await user.press(getButton('Delete contact'));

        expect(getButton('Stage: Researching')).toBeOnTheScreen();
    });

    it('restores a deleted log on Undo', async () => {
        const { user } = await renderActivity([buildContactLog({ notes: 'Sent video' })]);
        await user.press(getButton(/^Options for/));
        await user.press(getButton('Delete contact'));

        await user.press(getButton('Undo'));

        expect(screen.getByText('Sent video')).toBeOnTheScreen();
    });

    it('links to the sent message', async () => {
        const draft = buildDraft({ status: 'sent', sentAt: Date.UTC(2027, 0, 5) });
        const { user, getPathname } = await renderActivity([buildContactLog({ draftId: draft.id })], [draft]);

        await user.press(screen.getByRole('link', { name: 'View message' }));

        expect(getPathname()).toBe(`/message/${draft.id}`);
    });

    it('has no link when the message was deleted', async () => {
        await renderActivity([buildContactLog({ draftId: buildDraft().id })]);

        expect(screen.queryByRole('link', { name: 'View message' })).toBeNull();
    });
});
