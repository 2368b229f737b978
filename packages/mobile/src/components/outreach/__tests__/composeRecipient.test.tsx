import { act, screen } from '@testing-library/react-native';

import { selectDrafts } from '@/state/records/recordSelectors';
import {
    ANGELO_STATE,
    buildCustomStaffMember,
    buildDraft,
    buildPipelineEntry,
    buildProfile,
    buildProgram,
    buildStaffMember,
    UT_TYLER,
} from '@test/builders';
import { chooseCoach, editBody, getPreviewBody } from '@test/outreachActions';
import { launchApp, renderApp } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/screenActions';

const FOLLOW_UP_ROUTE = `/compose?programId=${ANGELO_STATE}&templateId=follow-up`;
const pipelineEntries = [buildPipelineEntry(), buildPipelineEntry({ programId: UT_TYLER })];

function renderCompose(route = FOLLOW_UP_ROUTE) {
    return renderApp({ route, records: { pipelineEntries } });
}

function renderComposeForProgram(programFields: Parameters<typeof buildProgram>[0], profile = buildProfile()) {
    return renderApp({
        route: FOLLOW_UP_ROUTE,
        records: { profiles: [profile] },
        beforeLaunch: ({ api }) => Object.assign(api.database, { programs: [buildProgram(programFields)] }),
    });
}

async function chooseSchool(name: string) {
    await pressButton(/^Recipient/);
    await pressButton('Change school');
    await pressButton(name);
}

async function chooseTemplate(name: string) {
    await pressButton(/^Template/);
    await pressControl('radio', name);
}

describe('an unedited message', () => {
    it('follows the coach', async () => {
        await renderCompose();

        await chooseCoach('Pat Example');

        expect(getPreviewBody()).toHaveTextContent(/^Coach Example,/);
    });

    it('follows the school', async () => {
        await renderCompose();

        await chooseSchool('UT Tyler');

        expect(getPreviewBody()).toHaveTextContent(/UT Tyler is still high on my list/);
    });

    it('can be sent to a pipeline school offline after a restart', async () => {
        const { services, unmount } = await renderCompose('/outreach');
        act(() => services.network.setOnline(false));
        unmount();

        await launchApp(services, FOLLOW_UP_ROUTE);

        expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    });
});

describe('an edited message', () => {
    it.each([
        ['coach', () => chooseCoach('Pat Example')],
        ['school', () => chooseSchool('UT Tyler')],
        ['template', () => chooseTemplate('Camp interest')],
    ])('stays a saved draft when the %s changes', async (_choice, changeChoice) => {
        const { store } = await renderCompose();
        await editBody('Only for Coach Sample');

        await changeChoice();
        await pressButton('Start new message');
        await pressButton('Send');

        expect(selectDrafts(store.getState())).toMatchObject([
            { programId: ANGELO_STATE, coachName: 'Sam Sample', body: 'Only for Coach Sample' },
            { body: expect.not.stringContaining('Only for') },
        ]);
    });

    it('keeps its coach when the change is cancelled', async () => {
        await renderCompose();
        await editBody('Only for Coach Sample');

        await chooseCoach('Pat Example');
        await pressButton('Keep editing');

        expect(screen.getByText('To ssample@example.edu')).toBeOnTheScreen();
    });

    it('keeps its text when the first school is chosen', async () => {
        await renderCompose('/compose');
        await editBody('Coach [Coach last name], I like [School].');

        await pressButton('Add school');
        await pressButton('UT Tyler');

        expect(getPreviewBody()).toHaveTextContent('Coach Sample, I like UT Tyler.');
    });

    it('is saved with a coach who was chosen after the edit', async () => {
        const { store } = await renderCompose('/compose');
        await editBody('Thanks for your call yesterday.');
        await pressButton('Add school');
        await pressButton('Angelo State');

        await chooseCoach('Pat Example');

        expect(selectDrafts(store.getState())).toMatchObject([{ coachName: 'Pat Example' }]);
    });

    it('keeps its text when an address is added for its coach', async () => {
        await renderComposeForProgram({ staff: [buildStaffMember({ email: '' })] });
        await editBody('My own words');

        await pressButton('Add the coach’s email');
        await enterText('Email', 'pat@example.edu');
        await pressButton('Save coach');

        expect(screen.getByText('To pat@example.edu')).toBeOnTheScreen();
        expect(getPreviewBody()).toHaveTextContent('My own words');
    });

    it('does not go to another coach after its own has left', async () => {
        const draft = buildDraft({ staffId: buildStaffMember().id, coachName: 'Dana Departed', recipient: 'dana@example.edu' });

        await renderApp({ route: `/compose?draftId=${draft.id}`, records: { drafts: [draft] } });

        expect(screen.getByText('Dana Departed is no longer listed')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it.each(['UT Tyler', 'University of Texas at Tyler', 'Go Patriots'])(
        'needs confirmation when it says %p to another school',
        async (phrase) => {
            const { services } = await renderCompose();
            await editBody(`${phrase}!`);

            await pressButton('Send');

            expect(screen.getByText(`It mentions ${phrase}, but it’s going to Angelo State.`)).toBeOnTheScreen();
            expect(services.mail.composeMessage).not.toHaveBeenCalled();
        }
    );
});

describe('the recipient', () => {
    it('is the coach named in the route', async () => {
        const coaches = [buildCustomStaffMember({ name: 'Ann First' }), buildCustomStaffMember({ name: 'Zed Last' })];

        await renderApp({ route: `${FOLLOW_UP_ROUTE}&coachId=${coaches[1]?.id}`, records: { customStaffMembers: coaches } });

        expect(getPreviewBody()).toHaveTextContent(/^Coach Last,/);
    });

    it('is not replaced by another coach when the coach named in the route has left', async () => {
        await renderCompose(`${FOLLOW_UP_ROUTE}&coachId=${buildStaffMember().id}`);

        expect(screen.getByText('That coach is no longer listed')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('is the default coach again after the school changes', async () => {
        await renderCompose();
        await chooseCoach('Pat Example');

        await chooseSchool('UT Tyler');

        expect(getPreviewBody()).toHaveTextContent(/^Coach Sample,/);
    });

    it('loads on Retry after the staff list failed to load', async () => {
        const handleRequest = jest.fn().mockReturnValue('networkError');
        await renderApp({
            route: FOLLOW_UP_ROUTE,
            beforeLaunch: ({ api }) => api.overrideEndpoint('GET /programs/{id}', handleRequest),
        });
        handleRequest.mockImplementation((handleNormally) => handleNormally());

        await pressButton('Retry');

        expect(screen.getByText('To ssample@example.edu')).toBeOnTheScreen();
    });

    it('can be added on the spot at a school with no staff', async () => {
        await renderComposeForProgram({ staff: [] });

        await pressButton('Add a coach');
        await enterText('Name', 'Jo Van Sample Jr.');
        await enterText('Email', 'jo@example.edu');
        await pressButton('Save coach');

        expect(getPreviewBody()).toHaveTextContent(/^Coach Van Sample,/);
    });
});

describe('portal mode', () => {
    it('shows the portal fields', async () => {
        await renderComposeForProgram({}, buildProfile({ mode: 'portal', currentCollege: 'Example College', eligibilityYears: 0 }));

        expect(screen.getByText('Example College · 0 years left')).toBeOnTheScreen();
    });
});

describe('recruiting rules', () => {
    it.each([
        [/D1 coaches may not reply to you before August 1, 2028/, buildProfile({ gradYear: 2030 })],
        [/may not talk to you until you’re in the portal/, buildProfile({ mode: 'portal', portalEntryDate: '2027-06-01' })],
    ])('advise %p without blocking Send', async (notice, profile) => {
        await renderComposeForProgram({ division: 'D1', staff: [buildStaffMember()] }, profile);

        expect(screen.getByText(notice)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    });
});
