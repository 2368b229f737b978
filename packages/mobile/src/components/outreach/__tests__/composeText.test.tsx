import { act, fireEvent, screen } from '@testing-library/react-native';

import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { selectDrafts } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildDraft, buildTemplate } from '@test/builders';
import { editBody, getPreviewBody } from '@test/outreachActions';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/screenActions';

function renderCompose(body = 'Hello from {firstName}.') {
    const template = buildTemplate({ body });
    return renderApp({ route: `/compose?programId=${ANGELO_STATE}&templateId=${template.id}`, records: { templates: [template] } });
}

describe('placeholders in Compose', () => {
    it('disable Send and give the reason', async () => {
        await renderCompose('I carry a {gpa} and run a {sixtyYard}.');

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
        expect(screen.getByText('Fill in or remove 2 placeholders to send')).toBeOnTheScreen();
    });

    it('stop blocking Send once they are removed', async () => {
        await renderCompose('I carry a {gpa}.');

        await editBody('I study hard.');

        expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    });

    it('are filled from the profile on return, and every edit stays', async () => {
        await renderCompose();
        await editBody('My edit. I carry a [GPA] and run a [60-yard time].');

        await pressButton('Add GPA');
        await enterText('GPA', '3.8');
        await pressButton(/^Save/);

        expect(getPreviewBody()).toHaveTextContent('My edit. I carry a 3.8 and run a [60-yard time].');
    });

    it('are filled in a sheet when the profile has no such field', async () => {
        await renderCompose('See me at [Event name]. [Event name] starts soon.');

        await pressButton('Fill in event name');
        await enterText('Event name', 'Area Games');
        await pressButton('Add to message');

        expect(getPreviewBody()).toHaveTextContent('See me at Area Games. Area Games starts soon.');
    });
});

describe('the preview', () => {
    it('opens a link', async () => {
        const { services } = await renderCompose('Video: https://example.com/v?id=1&t=5.');

        await pressControl('link', 'https://example.com/v?id=1&t=5');

        expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/v?id=1&t=5');
    });
});

describe('drafts', () => {
    it('are not created by opening a template', async () => {
        const { store } = await renderCompose();

        await pressButton('Close');

        expect(selectDrafts(store.getState())).toEqual([]);
    });

    it('are saved at once when the app leaves the foreground', async () => {
        const { store, services } = await renderCompose();
        await pressControl('tab', 'Edit');

        fireEvent.changeText(screen.getByLabelText('Message'), 'Half a sent');
        act(() => services.appState.setForeground(false));
        await advanceTime();

        expect(selectDrafts(store.getState())).toMatchObject([{ body: 'Half a sent' }]);
    });

    it('keep trailing white space in the input through a save and a sync', async () => {
        await renderCompose();
        await pressControl('tab', 'Edit');

        await enterText('Message', 'Half a ');
        await advanceTime(5_000);

        expect(screen.getByLabelText('Message')).toHaveProp('value', 'Half a ');
    });

    it('continue from History after a restart', async () => {
        const { services, unmount } = await renderCompose();
        await editBody('My own words');
        unmount();
        await launchApp(services, '/outreach');

        await pressControl('tab', 'History');
        await pressButton(/Sam Sample/);

        expect(getPreviewBody()).toHaveTextContent('My own words');
    });

    it('come back when a delete is undone', async () => {
        const { store } = await renderCompose();
        await editBody('My own words');
        await pressButton('More actions');
        await pressButton('Delete draft');
        expect(selectDrafts(store.getState())).toEqual([]);

        await pressButton('Undo');

        expect(selectDrafts(store.getState())).toMatchObject([{ body: 'My own words' }]);
    });

    it('cannot be edited once they are sent', async () => {
        const draft = buildDraft({ status: 'sent', sentAt: Date.UTC(2027, 0, 5, 18) });

        const { getPathname } = await renderApp({ route: `/compose?draftId=${draft.id}`, records: { drafts: [draft] } });

        expect(getPathname()).toBe(`/message/${draft.id}`);
    });

    it('show a way back when they do not exist', async () => {
        await renderApp({ route: '/compose?draftId=unknown' });

        expect(screen.getByText('This message is gone')).toBeOnTheScreen();
    });
});

describe('an AI draft', () => {
    async function renderComposeWithAi() {
        const app = await renderCompose();
        act(() => app.store.dispatch(updatePreferences({ hasAiConsent: true })));
        return app;
    }

    async function generateDraft() {
        await pressButton('AI Generate');
        await pressButton('Generate draft');
        await advanceTime(5_000);
    }

    it('is saved as an unsent draft', async () => {
        const { store } = await renderComposeWithAi();

        await generateDraft();

        expect(selectDrafts(store.getState())).toMatchObject([{ aiGenerated: true, status: 'draft', coachName: 'Sam Sample' }]);
    });

    it('gives the edited text back on Undo, even after a second generation', async () => {
        await renderComposeWithAi();
        await editBody('My own words');
        await generateDraft();
        await generateDraft();

        await pressButton('Undo');
        await pressButton('Undo');

        expect(getPreviewBody()).toHaveTextContent('My own words');
    });

    it('leaves the edited text in History after Undo is no longer offered', async () => {
        const { store } = await renderComposeWithAi();
        await editBody('My own words');

        await generateDraft();
        await editBody('Reworded AI draft');

        expect(selectDrafts(store.getState())).toMatchObject([{ body: 'My own words' }, { body: 'Reworded AI draft' }]);
    });

    it('replaces an AI draft that was not edited', async () => {
        const { store } = await renderComposeWithAi();

        await generateDraft();
        await generateDraft();

        expect(selectDrafts(store.getState())).toHaveLength(1);
    });

    it('leaves no draft after Undo on an unedited template', async () => {
        const { store } = await renderComposeWithAi();
        await generateDraft();

        await pressButton('Undo');

        expect(selectDrafts(store.getState())).toEqual([]);
    });
});
