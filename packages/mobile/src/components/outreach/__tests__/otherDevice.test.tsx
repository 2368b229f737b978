import { act, screen } from '@testing-library/react-native';

import { saveDraft } from '@/state/outreach/draftThunks';
import { selectDrafts, selectTemplates } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildDraft, buildPipelineEntry, buildTemplate, UT_TYLER } from '@test/builders';
import { syncFromOtherDevice } from '@test/otherDevice';
import { editBody, getPreviewBody } from '@test/outreachActions';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

const draft = buildDraft({ body: 'First version' });

function renderDraft() {
    return renderApp({ route: `/compose?draftId=${draft.id}`, records: { drafts: [draft] } });
}

function buildSentFields() {
    return { status: 'sent', sentAt: Date.now(), updatedAt: Date.now() } as const;
}

describe('an open draft', () => {
    it('shows an edit from another device', async () => {
        const { api } = await renderDraft();

        await syncFromOtherDevice(api, { drafts: [{ ...draft, body: 'Second version', updatedAt: Date.now() }] });

        expect(getPreviewBody()).toHaveTextContent('Second version');
    });

    it('cannot be sent again after another device sent it', async () => {
        const { api } = await renderDraft();

        await syncFromOtherDevice(api, { drafts: [{ ...draft, ...buildSentFields() }] });

        expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
    });

    it('keeps an edit from another device when an AI draft is undone', async () => {
        const { api } = await renderDraft();
        await pressButton('AI Generate');
        await pressButton('Generate draft');
        await pressButton('Agree and generate');
        await syncFromOtherDevice(api, { drafts: [{ ...draft, body: 'Second version', updatedAt: Date.now() }] });

        await pressButton('Undo');

        expect(getPreviewBody()).toHaveTextContent('Second version');
    });

    it('saves a late edit beside the message that another device sent', async () => {
        const { api, store } = await renderDraft();
        await syncFromOtherDevice(api, { drafts: [{ ...draft, ...buildSentFields() }] });

        await act(async () => store.dispatch(saveDraft({ ...draft, body: 'Late edit' })));

        expect(selectDrafts(store.getState())).toMatchObject([
            { status: 'sent', body: 'First version' },
            { status: 'draft', body: 'Late edit' },
        ]);
    });
});

describe('a batch', () => {
    it('moves on when another device sent the current message', async () => {
        const { api, store } = await renderApp({
            route: `/batch?programIds=${ANGELO_STATE},${UT_TYLER}&templateId=follow-up`,
            records: { pipelineEntries: [buildPipelineEntry(), buildPipelineEntry({ programId: UT_TYLER })] },
        });
        await pressButton('Start writing');
        await editBody('My own words');

        const drafts = selectDrafts(store.getState()).map((savedDraft) => ({ ...savedDraft, ...buildSentFields() }));
        await syncFromOtherDevice(api, { drafts });

        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    });
});

describe('the template editor', () => {
    it('keeps an edit from another device when it is saved unchanged', async () => {
        const template = buildTemplate();
        const { api, store } = await renderApp({ route: `/template/${template.id}`, records: { templates: [template] } });
        await syncFromOtherDevice(api, { templates: [{ ...template, body: 'Second version', updatedAt: Date.now() }] });

        await pressButton('Save template');

        expect(selectTemplates(store.getState())).toMatchObject([{ body: 'Second version' }]);
    });
});
