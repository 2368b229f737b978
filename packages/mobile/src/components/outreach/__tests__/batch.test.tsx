import { act, screen } from '@testing-library/react-native';

import { removeSchool } from '@/state/pipeline/pipelineThunks';
import { selectDrafts } from '@/state/records/recordSelectors';
import { deleteRecord } from '@/state/records/recordThunks';
import { ANGELO_STATE, buildPipelineEntry, buildTemplate, UT_TYLER } from '@test/builders';
import { editBody, getPreviewBody } from '@test/outreachActions';
import { advanceTime, launchApp, renderApp } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/screenActions';

const SCHOOL_WITHOUT_STAFF = 'cisco-college-tx';
const TEMPLATE_ID = buildTemplate().id;

function renderSetup({ programIds = [ANGELO_STATE, UT_TYLER], body = 'I like {schoolName}.' } = {}) {
    const template = buildTemplate({ id: TEMPLATE_ID, body });
    const pipelineEntries = programIds.map((programId, priority) => buildPipelineEntry({ programId, priority }));
    return renderApp({
        route: `/batch?programIds=${programIds.join(',')}&templateId=${template.id}`,
        records: { pipelineEntries, templates: [template] },
    });
}

async function renderStartedBatch(options?: Parameters<typeof renderSetup>[0]) {
    const app = await renderSetup(options);
    await pressButton('Start writing');
    return app;
}

async function sendAndLog() {
    await pressButton('Send');
    await pressButton('Log it');
}

describe('setting up a batch', () => {
    it('starts by selecting schools', async () => {
        const { getPathname } = await renderApp({ route: '/outreach' });

        await pressButton(/Write to several schools/);

        expect(getPathname()).toBe('/select-schools');
    });

    it('marks only the school that has no coach address', async () => {
        await renderSetup({ programIds: [ANGELO_STATE, SCHOOL_WITHOUT_STAFF] });

        expect(screen.getAllByText('No address')).toHaveLength(1);
    });

    it('uses the chosen template', async () => {
        await renderSetup();

        await pressButton('Change template');
        await pressControl('radio', 'Camp interest');
        await pressButton('Start writing');

        expect(getPreviewBody()).toHaveTextContent(/Angelo State staff at your next camp/);
    });
});

describe('a batch', () => {
    it('opens no composer without a tap on Send', async () => {
        const { services } = await renderStartedBatch();

        await sendAndLog();

        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
        expect(services.mail.composeMessage).toHaveBeenCalledTimes(1);
    });

    it.each(['sent', 'unknown'])('takes two taps for each school when the composer reports %p', async (result) => {
        const { services, store } = await renderStartedBatch();
        services.mail.composeMessage.mockResolvedValue(result);

        await sendAndLog();
        await sendAndLog();

        expect(selectDrafts(store.getState())).toMatchObject([
            { programId: ANGELO_STATE, body: 'I like Angelo State.', status: 'sent' },
            { programId: UT_TYLER, body: 'I like UT Tyler.', status: 'sent' },
        ]);
    });

    it.each(['sent', 'unknown'])('stays on the school after the result %p and "I didn’t send it"', async (result) => {
        const { services } = await renderStartedBatch();
        services.mail.composeMessage.mockResolvedValue(result);
        await editBody('My own words');

        await pressButton('Send');
        await pressButton('I didn’t send it');

        expect(getPreviewBody()).toHaveTextContent('My own words');
    });

    it('does not carry an edit to the next school', async () => {
        await renderStartedBatch();
        await editBody('Go Rams');

        await sendAndLog();

        expect(getPreviewBody()).toHaveTextContent('I like UT Tyler.');
    });

    it.each([
        ['Use for every school', 'See me at Area Games.'],
        ['Use for this school', 'See me at [Event name].'],
    ])('after %p shows the next school %p', async (buttonName, expectedBody) => {
        await renderStartedBatch({ body: 'See me at [Event name].' });
        await pressButton('Fill in event name');
        await enterText('Event name', 'Area Games');
        await pressButton(buttonName);

        await sendAndLog();

        expect(getPreviewBody()).toHaveTextContent(expectedBody);
    });

    it('asks again for text that was shared with every school and then cleared', async () => {
        await renderStartedBatch({ body: 'See me at [Event name].' });
        await pressButton('Fill in event name');
        await enterText('Event name', 'Aera Games');
        await pressButton('Use for every school');

        await pressButton('Clear');

        expect(getPreviewBody()).toHaveTextContent('See me at [Event name].');
    });

    it('drops a school that was removed from the pipeline', async () => {
        const { store } = await renderStartedBatch();

        await act(async () => store.dispatch(removeSchool(ANGELO_STATE)));
        await advanceTime();

        expect(getPreviewBody()).toHaveTextContent('I like UT Tyler.');
    });

    it('says so when its template was deleted', async () => {
        const { store } = await renderStartedBatch();

        await act(async () => store.dispatch(deleteRecord('templates', TEMPLATE_ID)));

        expect(screen.getByText('That template was deleted')).toBeOnTheScreen();
    });

    it('asks about a message that was in the mail app when this app was closed', async () => {
        const { services, unmount } = await renderStartedBatch();
        await pressButton('Send');
        unmount();
        await launchApp(services, '/batch');

        await pressButton('Answer');
        await pressButton('Log it');

        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    });

    it('resumes with its edits after a restart', async () => {
        const { services, unmount } = await renderStartedBatch();
        await sendAndLog();
        await editBody('Go Patriots');
        unmount();
        await launchApp(services, '/outreach');

        await pressButton(/Resume writing to schools/);

        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
        expect(getPreviewBody()).toHaveTextContent('Go Patriots');
    });

    it('returns to a skipped school from the summary', async () => {
        await renderStartedBatch();
        await pressButton('Skip');
        await sendAndLog();

        await pressButton('Go back to 1 skipped school');

        expect(getPreviewBody()).toHaveTextContent('I like Angelo State.');
    });

    it('can be ended early', async () => {
        await renderStartedBatch();

        await pressButton('More actions');
        await pressButton('Skip the rest');

        expect(screen.getByText('Nothing was sent')).toBeOnTheScreen();
    });

    it('asks for a coach at a school that has none', async () => {
        await renderStartedBatch({ programIds: [SCHOOL_WITHOUT_STAFF] });

        expect(screen.getByRole('button', { name: 'Add a coach' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });
});
