import { act, screen } from '@testing-library/react-native';

import type { Template } from '@/domain/records';
import { selectContactLogs, selectDrafts } from '@/state/records/recordSelectors';
import { ANGELO_STATE, buildTemplate } from '@test/builders';
import { chooseCoach, editBody } from '@test/outreachActions';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

function renderCompose(channel: Template['channel'] = 'email') {
    const template = buildTemplate({ channel, subject: 'A&M 88+ mph', body: 'Hi https://example.com/v' });
    return renderApp({ route: `/compose?programId=${ANGELO_STATE}&templateId=${template.id}`, records: { templates: [template] } });
}

describe('"Log this contact?"', () => {
    it('logs an outbound contact that refers to the sent draft', async () => {
        const { store } = await renderCompose();

        await pressButton('Send');
        await pressButton('Log it');

        const [draft] = selectDrafts(store.getState());
        expect(draft).toMatchObject({ status: 'sent', recipient: 'ssample@example.edu', body: 'Hi https://example.com/v' });
        expect(selectContactLogs(store.getState())).toMatchObject([
            {
                programId: ANGELO_STATE,
                type: 'email',
                direction: 'outbound',
                date: '2027-01-09',
                coachName: 'Sam Sample',
                draftId: draft?.id,
            },
        ]);
    });

    it.each([
        ['unknown', 'Sent, don’t log', 'sent'],
        ['unknown', 'I didn’t send it', 'draft'],
        ['sent', 'I didn’t send it', 'draft'],
    ])('after the result %p, %p leaves the status %p and no log', async (result, answer, expectedStatus) => {
        const { store, services } = await renderCompose();
        services.mail.composeMessage.mockResolvedValue(result);

        await pressButton('Send');
        await pressButton(answer);

        expect(selectDrafts(store.getState())).toMatchObject([{ status: expectedStatus }]);
        expect(selectContactLogs(store.getState())).toEqual([]);
    });

    it('is not offered again after the player says that nothing was sent', async () => {
        await renderCompose();

        await pressButton('Send');
        await pressButton('I didn’t send it');

        expect(screen.queryByText('Did this message go out?')).toBeNull();
    });

    it('leaves a screen open that a notification opened meanwhile', async () => {
        const { services, getPathname } = await renderCompose();
        await pressButton('Send');
        await act(async () => services.notifications.tapNotification({ kind: 'upNext' }));

        await pressButton('Log it');

        expect(getPathname()).toBe('/up-next');
    });

    it('is not asked after the composer reports a cancel', async () => {
        const { services } = await renderCompose();
        services.mail.composeMessage.mockResolvedValue('notSent');

        await pressButton('Send');

        expect(screen.getByText('Not sent. It’s saved as a draft.')).toBeOnTheScreen();
        expect(screen.queryByText('Log this contact?')).toBeNull();
    });

    it('follows "I already sent this" without opening the composer', async () => {
        const { services } = await renderCompose();
        await editBody('My own words');

        await pressButton('More actions');
        await pressButton('I already sent this');

        expect(screen.getByText('Log this contact?')).toBeOnTheScreen();
        expect(services.mail.composeMessage).not.toHaveBeenCalled();
    });
});

describe('sending an email', () => {
    it('ignores a second tap while the composer is opening', async () => {
        const { services } = await renderCompose();
        services.mail.composeMessage.mockReturnValue(new Promise(() => {}));

        await pressButton('Send');
        await pressButton('Send');

        expect(services.mail.composeMessage).toHaveBeenCalledTimes(1);
    });

    it('opens mailto: without a composer, and leaves the draft unsent until it is confirmed', async () => {
        const { store, services } = await renderCompose();
        services.mail.isAvailable.mockResolvedValue(false);

        await pressButton('Send');

        expect(services.links.openUrl).toHaveBeenCalledWith(
            'mailto:ssample@example.edu?subject=A%26M%2088%2B%20mph&body=Hi%20https%3A%2F%2Fexample.com%2Fv'
        );
        expect(selectDrafts(store.getState())).toMatchObject([{ status: 'draft' }]);
    });

    it('copies the body and names the address when no app opens mailto:', async () => {
        const { services } = await renderCompose();
        services.mail.isAvailable.mockResolvedValue(false);
        services.links.openUrl.mockResolvedValue(false);

        await pressButton('Send');

        expect(services.clipboard.copyText).toHaveBeenCalledWith('Hi https://example.com/v');
        expect(screen.getByText(/Paste it into an email to ssample@example\.edu/)).toBeOnTheScreen();
    });
});

describe('sending a DM', () => {
    it('copies the text with a bare URL and opens the social page of the coach', async () => {
        const { services } = await renderCompose('dm');

        await pressButton('Send');

        expect(services.clipboard.copyText).toHaveBeenCalledWith('Hi https://example.com/v');
        expect(services.links.openUrl).toHaveBeenCalledWith('https://x.com/CoachSample');
    });

    it('only copies the text for a coach with no social page', async () => {
        const { services } = await renderCompose('dm');
        await chooseCoach('Lee Placeholder');

        await pressButton('Send');

        expect(screen.getByText(/Paste it into a DM to Lee Placeholder/)).toBeOnTheScreen();
        expect(services.links.openUrl).not.toHaveBeenCalled();
    });

    it('opens no app when the clipboard fails, because an earlier message could be pasted', async () => {
        const { services } = await renderCompose('dm');
        services.clipboard.copyText.mockRejectedValue(new Error('Clipboard unavailable'));

        await pressButton('Send');

        expect(screen.getByText(/could not be opened or copied/)).toBeOnTheScreen();
        expect(services.links.openUrl).not.toHaveBeenCalled();
    });

    it('logs the contact as a DM', async () => {
        const { store } = await renderCompose('dm');

        await pressButton('Send');
        await pressButton('Log it');

        expect(selectContactLogs(store.getState())).toMatchObject([{ type: 'dm' }]);
    });
});
