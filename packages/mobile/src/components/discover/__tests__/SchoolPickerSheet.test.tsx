import { act, screen, within } from '@testing-library/react-native';

import { buildPipelineEntry, WEST_TEXAS_AM } from '@test/builders';
import { renderDiscover } from '@test/discoverScreen';
import { enterText, pressControl } from '@test/screenActions';

/** The offer editor starts with the picker open. */
function openSchoolPicker(pipelineEntries = [buildPipelineEntry({ programId: WEST_TEXAS_AM })]) {
    return renderDiscover({ route: '/offer/new', records: { pipelineEntries } });
}

function getOnlySchool(groupName: string) {
    return within(screen.getByLabelText(groupName)).getByRole('button');
}

it('lists the pipeline before anything is typed', async () => {
    await openSchoolPicker();

    expect(getOnlySchool('Your pipeline')).toHaveAccessibleName('West Texas A&M');
});

it('asks for a search when the pipeline is empty', async () => {
    await openSchoolPicker([]);

    expect(screen.getByText('Search for a school')).toBeOnTheScreen();
});

it('does not repeat a pipeline school among the directory matches', async () => {
    await openSchoolPicker();

    await enterText('Search schools', 'texas a&m');

    expect(getOnlySchool('All programs')).toHaveAccessibleName('Texas A&M');
});

it('finds a pipeline school while offline', async () => {
    const { services } = await openSchoolPicker();
    act(() => services.network.setOnline(false));

    await enterText('Search schools', 'canyon');

    expect(getOnlySchool('Your pipeline')).toHaveAccessibleName('West Texas A&M');
});

it('says that no program matches', async () => {
    await openSchoolPicker();

    await enterText('Search schools', 'hogwarts');

    expect(screen.getByText('No programs match')).toBeOnTheScreen();
});

it('hands the picked school to its form', async () => {
    await openSchoolPicker();
    await enterText('Search schools', 'tampa');

    await pressControl('button', 'Tampa');

    expect(screen.getByRole('button', { name: 'School: Tampa' })).toBeOnTheScreen();
});
