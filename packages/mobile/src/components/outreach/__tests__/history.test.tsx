import { act, screen } from '@testing-library/react-native';

import type { Draft } from '@/domain/records';
import { selectContactLogs, selectDrafts } from '@/state/records/recordSelectors';
import { applyRecordChanges } from '@/state/records/recordThunks';
import { buildDraft } from '@test/builders';
import { getPreviewBody } from '@test/outreachActions';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/screenActions';

const sentDraft = buildDraft({
    subject: 'Subject sent',
    body: 'What I sent',
    status: 'sent',
    sentAt: Date.parse('2027-01-05T21:30:00-06:00'),
});

async function renderHistory(drafts: Draft[]) {
    const app = await renderApp({ route: '/outreach', records: { drafts } });
    await pressControl('tab', 'History');
    return app;
}

describe('History', () => {
    it('offers to write the first message', async () => {
        await renderHistory([]);

        expect(screen.getByRole('button', { name: 'Write to a coach' })).toBeOnTheScreen();
    });

    it('lists unsent drafts above sent ones, each newest first', async () => {
        await renderHistory([
            buildDraft({ subject: 'Subject sent earlier', status: 'sent', sentAt: 3 }),
            sentDraft,
            buildDraft({ subject: 'Subject older', updatedAt: 1 }),
            buildDraft({ subject: 'Subject newer', updatedAt: 2 }),
        ]);

        expect(screen.getAllByText(/^Subject/).map((element) => element.props.children)).toEqual([
            'Subject newer',
            'Subject older',
            'Subject sent',
            'Subject sent earlier',
        ]);
    });

    it('mounts only a few of 1,000 rows', async () => {
        const { store } = await renderHistory([]);
        const drafts = Array.from({ length: 1_000 }, () => buildDraft({ subject: 'Subject' }));

        await act(async () =>
            store.dispatch(applyRecordChanges(drafts.map((draft) => ({ type: 'drafts', id: draft.id, fields: draft }))))
        );

        expect(screen.getAllByText('Subject').length).toBeLessThan(50);
    });
});

describe('a sent message', () => {
    async function renderSentMessage() {
        const app = await renderHistory([sentDraft]);
        await pressButton(/Subject sent/);
        return app;
    }

    it('shows the text that was sent', async () => {
        await renderSentMessage();

        expect(getPreviewBody()).toHaveTextContent('What I sent');
    });

    it('can be logged later, on the local day it was sent', async () => {
        const { store } = await renderSentMessage();

        await pressButton('Log it');

        expect(selectContactLogs(store.getState())).toMatchObject([{ draftId: sentDraft.id, date: '2027-01-05' }]);
    });

    it('comes back when a delete is undone', async () => {
        const { store } = await renderSentMessage();
        await pressButton('Delete message');
        expect(selectDrafts(store.getState())).toEqual([]);

        await pressButton('Undo');

        expect(screen.getByText('Subject sent')).toBeOnTheScreen();
    });
});
