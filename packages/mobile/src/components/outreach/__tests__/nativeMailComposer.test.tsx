import { screen } from '@testing-library/react-native';
import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

import { nativeMail } from '@/services/native/mail';
import { selectDrafts } from '@/state/records/recordSelectors';
import { buildTemplate, WEST_TEXAS_AM } from '@test/builders';
import { FULL_PROFILE } from '@test/fullProfile';
import { editBody } from '@test/outreachActions';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

jest.mock('expo-mail-composer', () => ({
    ...jest.requireActual('expo-mail-composer'),
    isAvailableAsync: jest.fn(),
    composeAsync: jest.fn(),
}));

const composeAsync = jest.mocked(MailComposer.composeAsync);
const template = buildTemplate({ subject: '{lastName} to {schoolName}', body: '{lastName} to {schoolName}\nVideo: {videoUrl}.' });

function renderCompose() {
    return renderApp({
        route: `/compose?programId=${WEST_TEXAS_AM}&templateId=${template.id}`,
        records: { profiles: [{ ...FULL_PROFILE, lastName: "O'Neil" }], templates: [template] },
        beforeLaunch: ({ services }) => Object.assign(services, { mail: nativeMail }),
    });
}

beforeEach(() => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);
    composeAsync.mockReset().mockResolvedValue({ status: MailComposer.MailComposerStatus.SENT });
});

describe('sending through expo-mail-composer', () => {
    it('acceptance 6: the composer gets exactly the edited text', async () => {
        await renderCompose();

        await editBody('Coach Sample,\n\nThese are my  own words.');
        await pressButton('Send');

        expect(composeAsync).toHaveBeenCalledWith({
            recipients: ['ssample@example.edu'],
            subject: "O'Neil to West Texas A&M",
            body: '<div style="white-space: pre-wrap">Coach Sample,<br><br>These are my  own words.</div>',
            isHtml: true,
        });
    });

    it('acceptance 7: the composer gets the video as a link', async () => {
        await renderCompose();

        await pressButton('Send');

        const anchor = '<a href="https://example.com/v?id=1&amp;t=5">https://example.com/v?id=1&amp;t=5</a>';
        expect(composeAsync).toHaveBeenCalledWith(
            expect.objectContaining({ isHtml: true, body: expect.stringContaining(`Video: ${anchor}.`) })
        );
    });

    it('passes a literal subject and a body that is escaped once', async () => {
        await renderCompose();

        await pressButton('Send');

        expect(composeAsync).toHaveBeenCalledWith(
            expect.objectContaining({
                subject: "O'Neil to West Texas A&M",
                body: expect.stringContaining('>O&#39;Neil to West Texas A&amp;M<'),
            })
        );
    });

    it('trusts the status "sent" only on iOS', async () => {
        const { store } = await renderCompose();

        await pressButton('Send');

        expect(screen.getByText('Log this contact?')).toBeOnTheScreen();
        expect(selectDrafts(store.getState())).toMatchObject([{ status: Platform.select({ ios: 'sent', android: 'draft' }) }]);
    });

    it('opens mailto: when the composer throws', async () => {
        composeAsync.mockRejectedValue(new Error('Mail services are not available'));
        const { services } = await renderCompose();

        await pressButton('Send');

        expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:ssample@example\.edu\?/));
    });
});
