import { screen } from '@testing-library/react-native';

import { ANGELO_STATE, buildPipelineEntry, LUBBOCK_CHRISTIAN, UT_TYLER, WEST_TEXAS_AM } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const D2_PROGRAM_IDS = [ANGELO_STATE, UT_TYLER, WEST_TEXAS_AM, LUBBOCK_CHRISTIAN];
const pipelineEntries = [...D2_PROGRAM_IDS, 'cisco-college-tx'].map((programId, priority) =>
    buildPipelineEntry({ programId, priority })
);

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

async function openSelection() {
    const app = await renderApp({ route: '/pipeline', records: { pipelineEntries } });
    await app.user.press(getButton(/^Select schools/));
    return app;
}

describe('Select schools', () => {
    it('compares the selected schools in pipeline order', async () => {
        const { user, getPathname, getSearchParams } = await openSelection();

        await user.press(getCheckbox('UT Tyler'));
        await user.press(getCheckbox('Angelo State'));
        await user.press(getButton('Compare'));

        expect([getPathname(), getSearchParams()]).toEqual(['/compare', { programIds: `${ANGELO_STATE},${UT_TYLER}` }]);
    });

    it.each(['UT Tyler', 'All'])('cannot compare after selecting only %s', async (name) => {
        const { user } = await openSelection();

        await user.press(getCheckbox(name));

        expect(getButton('Compare')).toBeDisabled();
    });

    it('writes to a whole division', async () => {
        const { user, getPathname, getSearchParams } = await openSelection();

        await user.press(getCheckbox('All D2'));
        await user.press(getButton('Write to 4'));

        expect([getPathname(), getSearchParams()]).toEqual(['/batch', { programIds: D2_PROGRAM_IDS.join(',') }]);
    });
});
