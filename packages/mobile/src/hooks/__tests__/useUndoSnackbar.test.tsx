import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectOffers, selectPipelineEntries } from '@/state/records/recordSelectors';
import { deleteRecord } from '@/state/records/recordThunks';
import { startSession } from '@/state/session/sessionLifecycle';
import { ANGELO_STATE, buildOffer, buildPipelineEntry } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const programRoute = `/program/${ANGELO_STATE}`;
const offer = buildOffer({ status: 'declined' });
const offerOptions = { route: `/offer/${offer.id}`, records: { offers: [offer] } };

async function typeNotes(text: string) {
    fireEvent.changeText(screen.getByLabelText('Your notes'), text);
    await advanceTime(1000);
}

it('keeps notes typed after the change that it undoes', async () => {
    const { user, store } = await renderApp({ route: programRoute, records: { pipelineEntries: [buildPipelineEntry()] } });
    await user.press(getButton('Stage: Researching'));
    await user.press(screen.getByRole('radio', { name: 'Committed' }));
    await user.press(getButton('Commit'));
    await user.press(getButton('Done'));
    await typeNotes('Call Coach back');

    await user.press(getButton('Undo'));

    expect(selectPipelineEntries(store.getState())).toMatchObject([{ stage: 'researching', notes: 'Call Coach back' }]);
});

describe('after an added school has been given notes', () => {
    async function addSchoolWithNotes() {
        const app = await renderApp({ route: programRoute });
        await app.user.press(getButton('Add to pipeline'));
        await typeNotes('Great field');
        return app;
    }

    it('keeps the school', async () => {
        const { user, store } = await addSchoolWithNotes();

        await user.press(getButton('Undo'));

        expect(selectPipelineEntries(store.getState())).toMatchObject([{ notes: 'Great field' }]);
    });

    it('says why nothing was undone', async () => {
        const { user } = await addSchoolWithNotes();

        await user.press(getButton('Undo'));

        expect(screen.getByText('Couldn’t undo that, because it has changed since.')).toBeOnTheScreen();
    });
});

it('does not bring back a record that was deleted after the change', async () => {
    const { user, store } = await renderApp(offerOptions);
    await user.press(getButton('Reopen offer'));
    await act(async () => store.dispatch(deleteRecord('offers', offer.id)));

    await user.press(getButton('Undo'));

    expect(selectOffers(store.getState())).toEqual([]);
});

it('puts no record into the next account', async () => {
    const { api, user, store } = await renderApp(offerOptions);
    await user.press(getButton('Delete offer'));
    await act(() => store.dispatch(startSession(api.createSession('sam@example.com'))));

    await user.press(getButton('Undo'));

    expect(selectOffers(store.getState())).toEqual([]);
});
