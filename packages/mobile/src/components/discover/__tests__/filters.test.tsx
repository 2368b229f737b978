import { screen } from '@testing-library/react-native';

import { listProgramNames, renderDiscover } from '@test/discoverScreen';
import { enterText, pressControl } from '@test/screenActions';

async function openFilterSheet() {
    const app = await renderDiscover();
    await pressControl('button', 'Filters');
    return app;
}

it('updates the count as divisions are picked', async () => {
    await openFilterSheet();

    await pressControl('checkbox', 'D1');
    await pressControl('checkbox', 'NAIA');

    expect(screen.getByRole('button', { name: 'Show 4 programs' })).toBeOnTheScreen();
});

it('combines a division, a state and a school type', async () => {
    await openFilterSheet();

    await pressControl('checkbox', 'D2');
    await pressControl('radio', 'Private');
    await pressControl('button', 'State: Any');
    await pressControl('checkbox', 'Texas');
    await pressControl('button', 'Done');
    await pressControl('button', 'Show 3 programs');

    expect(listProgramNames()).toEqual(['Lubbock Christian', "St. Edward's", "St. Mary's (TX)"]);
});

it('filters by enrollment from its chip', async () => {
    await renderDiscover();

    await pressControl('button', 'Size');
    await pressControl('checkbox', '15,000+');
    await pressControl('button', 'Show 2 programs');

    expect(listProgramNames()).toEqual(['LSU', 'Texas A&M']);
});

it('says in the sheet that no program matches', async () => {
    await openFilterSheet();

    await pressControl('checkbox', 'JUCO');
    await pressControl('radio', 'Private');

    expect(screen.getByRole('button', { name: 'No programs match' })).toBeOnTheScreen();
});

it('restores the full count on Reset', async () => {
    await openFilterSheet();
    await pressControl('checkbox', 'D1');

    await pressControl('button', 'Reset');

    expect(screen.getByRole('button', { name: 'Show 15 programs' })).toBeOnTheScreen();
});

it('removes a filter from its chip', async () => {
    await renderDiscover({ route: '/discover?division=D1' });

    await pressControl('button', 'Remove filter D1');

    expect(screen.getByText('15 programs')).toBeOnTheScreen();
});

it.each([
    ['State', 'Search states', 'tx', 'Texas'],
    ['Conference', 'Search conferences', 'sec', 'Southeastern Conference'],
])('searches the %s list by abbreviation', async (chipName, fieldLabel, text, expectedName) => {
    await renderDiscover();
    await pressControl('button', chipName);

    await enterText(fieldLabel, text);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(expectedName);
});

it('offers Retry when the list of states cannot be loaded', async () => {
    await renderDiscover({
        beforeLaunch: ({ api }) => api.overrideEndpoint('GET /programs/filters', () => 'networkError'),
    });

    await pressControl('button', 'State');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
