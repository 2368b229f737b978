import { screen } from '@testing-library/react-native';

import { buildAlert } from '@test/alerts';
import {
    buildAlertRead,
    buildContactLog,
    buildCustomStaffMember,
    buildDraft,
    buildOffer,
    buildPipelineEntry,
    buildProfile,
    buildTemplate,
} from '@test/builders';
import { renderApp, TEST_EMAIL } from '@test/renderApp';
import { getButton } from '@test/screenActions';

async function exportFromSettings(options: Parameters<typeof renderApp>[0]) {
    const { user, services } = await renderApp({ ...options, route: '/settings' });
    await user.press(getButton(/Export my data/));
    const [{ fileName, json }] = services.sharing.shareJson.mock.lastCall;
    return { fileName, content: JSON.parse(json) };
}

it('shows the address of the account', async () => {
    await renderApp({ route: '/settings' });

    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
});

it('switches the appearance', async () => {
    const { user } = await renderApp({ route: '/settings' });

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('credits the data sources under About', async () => {
    const { user } = await renderApp({ route: '/settings' });

    await user.press(getButton(/About Leadoff/));

    expect(screen.getByText(/NCAA statistics, compiled by Joseph Armstrong/)).toBeOnTheScreen();
});

describe('export', () => {
    it('shares a dated file with a format version while offline', async () => {
        const file = await exportFromSettings({ beforeLaunch: ({ services }) => services.network.setOnline(false) });

        expect(file).toMatchObject({
            fileName: 'leadoff-2027-01-09.json',
            content: { format: 'leadoff-export', formatVersion: 1 },
        });
    });

    it('contains the records of every type', async () => {
        const records = {
            pipelineEntries: [buildPipelineEntry({ stage: 'offered' })],
            contactLogs: [buildContactLog()],
            offers: [buildOffer()],
            templates: [buildTemplate()],
            drafts: [buildDraft()],
            customStaffMembers: [buildCustomStaffMember()],
            alertReads: [buildAlertRead('alert')],
        };

        const { content } = await exportFromSettings({ records });

        expect(content).toMatchObject({ ...records, profile: buildProfile() });
    });

    it('adds the derived fields to a pipeline entry', async () => {
        const { content } = await exportFromSettings({
            records: { pipelineEntries: [buildPipelineEntry()], contactLogs: [buildContactLog({ date: '2027-01-05' })] },
            beforeLaunch: ({ api }) => api.database.alerts.push(buildAlert()),
        });

        expect(content.pipelineEntries).toMatchObject([
            {
                programName: 'Angelo State',
                stage: 'contacted',
                chosenStage: 'researching',
                lastContactAt: '2027-01-05',
                coachChangeFlag: true,
            },
        ]);
    });

    it('marks an open offer past its deadline as expired', async () => {
        const { content } = await exportFromSettings({ records: { offers: [buildOffer({ deadline: '2027-01-08' })] } });

        expect(content.offers).toMatchObject([{ status: 'expired' }]);
    });

    it('tells the player when the file cannot be shared', async () => {
        const { user, services } = await renderApp({ route: '/settings' });
        services.sharing.shareJson.mockRejectedValue(new Error('No space left on device'));

        await user.press(getButton(/Export my data/));

        expect(await screen.findByText(/Couldn’t export your data/)).toBeOnTheScreen();
    });
});
