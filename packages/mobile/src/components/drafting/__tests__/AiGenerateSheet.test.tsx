import { act, screen } from '@testing-library/react-native';

import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { selectDrafts } from '@/state/records/recordSelectors';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { createErrorResponse, createJsonResponse } from '@dev/fakeApi/responses';
import { buildDraft, buildPipelineEntry, buildProfile } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';

const SAVED_DRAFT = buildDraft({ body: 'My own words.' });
const STATUS = { limit: 30, remaining: 27, resetsAt: Date.parse('2027-01-10T00:00Z'), isModelConfigured: true };
const GENERATION_DURATION_MS = 3000;

async function renderCompose({ hasAiConsent = true } = {}) {
    const profile = buildProfile({ fastballMph: 87, phone: '(512) 555-0100' });
    const app = await renderApp({
        route: `/compose?draftId=${SAVED_DRAFT.id}`,
        records: { profiles: [profile], pipelineEntries: [buildPipelineEntry()], drafts: [SAVED_DRAFT] },
    });
    act(() => app.store.dispatch(updatePreferences({ hasAiConsent })));

    async function pressButton(name: string) {
        await app.user.press(screen.getByRole('button', { name }));
        await advanceTime(300);
    }
    return { ...app, pressButton, listDrafts: () => selectDrafts(app.store.getState()) };
}

function delayGeneration(api: FakeApi) {
    api.overrideEndpoint(
        'POST /ai/draft',
        (handleNormally) => new Promise((resolve) => setTimeout(() => resolve(handleNormally()), GENERATION_DURATION_MS))
    );
}

describe('consent', () => {
    it('shows the shared values before the first draft', async () => {
        const { pressButton } = await renderCompose({ hasAiConsent: false });
        await pressButton('AI Generate');

        await pressButton('Generate draft');

        expect(screen.getByText('87 mph')).toBeOnTheScreen();
    });

    it('sends nothing when the player declines', async () => {
        const { api, pressButton } = await renderCompose({ hasAiConsent: false });
        await pressButton('AI Generate');
        await pressButton('Generate draft');

        await pressButton('Not now');

        expect(api.listRequests('POST /ai/draft')).toEqual([]);
    });

    it('is asked once', async () => {
        const { api, pressButton } = await renderCompose({ hasAiConsent: false });
        await pressButton('AI Generate');
        await pressButton('Generate draft');
        await pressButton('Agree and generate');

        await pressButton('AI Generate');
        await pressButton('Generate draft');

        expect(api.listRequests('POST /ai/draft')).toHaveLength(2);
    });
});

describe('generating', () => {
    it('sends the chosen channel and tone', async () => {
        const { api, user, pressButton } = await renderCompose();
        await pressButton('AI Generate');
        await user.press(screen.getByRole('radio', { name: 'DM' }));
        await user.press(screen.getByRole('radio', { name: 'Confident' }));

        await pressButton('Generate draft');

        expect(api.listRequests('POST /ai/draft')).toMatchObject([{ body: { channel: 'dm', tone: 'confident' } }]);
    });

    it('does not send the phone number', async () => {
        const { api, pressButton } = await renderCompose();
        await pressButton('AI Generate');

        await pressButton('Generate draft');

        expect(JSON.stringify(api.listRequests('POST /ai/draft')[0]?.body)).not.toContain('555-0100');
    });

    it('lowers the remaining count', async () => {
        const { pressButton } = await renderCompose();
        await pressButton('AI Generate');
        await pressButton('Generate draft');

        await pressButton('AI Generate');

        expect(screen.getByText('29 of 30 left today')).toBeOnTheScreen();
    });

    it('saves a slow draft when it arrives', async () => {
        const { api, pressButton, listDrafts } = await renderCompose();
        delayGeneration(api);
        await pressButton('AI Generate');
        await pressButton('Generate draft');

        await advanceTime(GENERATION_DURATION_MS * 2);

        expect(listDrafts()).toContainEqual(expect.objectContaining({ aiGenerated: true, status: 'draft' }));
    });

    it.each(['Cancel', 'Dismiss'])('discards a draft that arrives after %s', async (buttonName) => {
        const { api, pressButton, listDrafts } = await renderCompose();
        delayGeneration(api);
        await pressButton('AI Generate');
        await pressButton('Generate draft');

        await pressButton(buttonName);
        await advanceTime(GENERATION_DURATION_MS * 2);

        expect(listDrafts()).toEqual([SAVED_DRAFT]);
    });

    it('does not report a cancellation as a failure', async () => {
        const { api, pressButton } = await renderCompose();
        delayGeneration(api);
        await pressButton('AI Generate');
        await pressButton('Generate draft');

        await pressButton('Cancel');

        expect(screen.getByRole('button', { name: 'Generate draft' })).toBeEnabled();
    });
});

describe('when no draft can be generated', () => {
    it('asks for a connection while offline', async () => {
        const { services, pressButton } = await renderCompose();
        act(() => services.network.setOnline(false));

        await pressButton('AI Generate');

        expect(screen.getByText('Connect to generate a draft')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Generate draft' })).toBeDisabled();
    });

    it.each([
        [{ remaining: 0 }, /You get 30 more today at 6:00 PM/],
        [{ isModelConfigured: false }, /AI drafts aren’t set up yet/],
    ])('explains the status %j', async (status, expectedText) => {
        const { api, pressButton } = await renderCompose();
        api.overrideEndpoint('GET /ai/status', () => createJsonResponse({ ...STATUS, ...status }));

        await pressButton('AI Generate');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Generate draft' })).toBeDisabled();
    });

    it('shows the limit when another device used the last draft', async () => {
        const { api, pressButton } = await renderCompose();
        await pressButton('AI Generate');
        api.overrideEndpoint('GET /ai/status', () => createJsonResponse({ ...STATUS, remaining: 0 }));
        api.overrideEndpoint('POST /ai/draft', () => createErrorResponse(429, 'draft_limit_reached'));

        await pressButton('Generate draft');

        expect(screen.getByText('You’ve used all 30 drafts')).toBeOnTheScreen();
    });

    it.each([
        ['That took too long', 'timeout'],
        ['That took too long', createErrorResponse(504, 'draft_model_timeout')],
        ['The AI writer is busy', createErrorResponse(503, 'draft_model_unavailable')],
        ['No draft this time', createErrorResponse(502, 'draft_model_invalid_response')],
        ['Can’t reach Leadoff', 'networkError'],
    ] as const)('shows "%s" and keeps the draft after %j', async (expectedTitle, outcome) => {
        const { api, pressButton, listDrafts } = await renderCompose();
        api.overrideEndpoint('POST /ai/draft', () => outcome);
        await pressButton('AI Generate');

        await pressButton('Generate draft');

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
        expect(listDrafts()).toEqual([SAVED_DRAFT]);
    });
});
