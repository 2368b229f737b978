import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectSavedProgramsById } from '@/state/directory/directorySlice';
import { addSchool } from '@/state/pipeline/pipelineThunks';
import { selectContactLogs } from '@/state/records/recordSelectors';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { ANGELO_STATE, buildContactLog, buildPipelineEntry, buildProgram } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const route = `/program/${ANGELO_STATE}`;
const RESPONSE_DELAY_MS = 100;

function failProgramRequests({ api }: { api: FakeApi }) {
    api.overrideEndpoint('GET /programs/details', () => 'networkError');
    api.overrideEndpoint(
        'GET /programs/{id}',
        () => new Promise((resolve) => setTimeout(() => resolve('networkError'), RESPONSE_DELAY_MS))
    );
}

describe('a school whose staff has not been downloaded', () => {
    async function openSchool() {
        const { staff, events, ...summary } = buildProgram();
        const app = await renderApp({ route: '/pipeline', beforeLaunch: failProgramRequests });
        await act(async () => app.store.dispatch(addSchool(summary)));
        await act(async () => router.push(route));
        await advanceTime(RESPONSE_DELAY_MS);
        return app;
    }

    it('is requested once while the server is unreachable', async () => {
        const { api } = await openSchool();

        await advanceTime(RESPONSE_DELAY_MS);

        expect(api.listRequests(`GET /programs/${ANGELO_STATE}`)).toHaveLength(1);
    });

    it('keeps a coach that is being typed when the connection returns', async () => {
        const { user, services } = await openSchool();
        await act(async () => services.network.setOnline(false));
        await user.press(getButton('Add a coach'));
        await user.paste(screen.getByLabelText('Name'), 'Kim Added');

        await act(async () => services.network.setOnline(true));

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kim Added');
    });

    it('is still due for download after a contact is logged', async () => {
        const { user, store } = await openSchool();

        await user.press(getButton('Log contact'));
        await user.press(getButton('Save contact'));

        expect(selectSavedProgramsById(store.getState())[ANGELO_STATE]?.fetchedOn).toBeNull();
    });
});

describe('a pipeline school of which the phone has no copy', () => {
    const records = {
        pipelineEntries: [buildPipelineEntry({ notes: 'Great field' })],
        contactLogs: [buildContactLog({ notes: 'Sent video' })],
    };

    async function openSchool() {
        const app = await renderApp({ route, records, beforeLaunch: failProgramRequests });
        await advanceTime(1000);
        return app;
    }

    it('shows the notes', async () => {
        await openSchool();

        expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('Great field');
    });

    it('logs a contact', async () => {
        const { user, store } = await openSchool();

        await user.press(getButton('Log contact'));
        await user.press(getButton('Save contact'));

        expect(selectContactLogs(store.getState())).toHaveLength(2);
    });
});
