import { screen } from '@testing-library/react-native';

import { selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { buildAlert } from '@test/alerts';
import { ANGELO_STATE, buildContactLog, buildCustomStaffMember, buildOffer, buildPipelineEntry, UT_TYLER } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton } from '@test/screenActions';

const route = '/pipeline';
const coach = buildCustomStaffMember({ email: 'last.coach@example.edu' });
const records = { pipelineEntries: [buildPipelineEntry()], customStaffMembers: [coach] };
const unansweredLog = buildContactLog({ direction: 'outbound', date: '2026-12-25', customStaffId: coach.id });
const inboundLog = buildContactLog({ direction: 'inbound', date: '2027-01-08', customStaffId: coach.id });

describe('Up next on Pipeline', () => {
    it('takes a follow-up to the mail composer in two taps', async () => {
        const { user, services } = await renderApp({ route, records: { ...records, contactLogs: [unansweredLog] } });

        await user.press(getButton('Follow up with Angelo State. No reply in 15 days'));
        await user.press(getButton('Send'));

        expect(services.mail.composeMessage).toHaveBeenCalledWith(expect.objectContaining({ recipient: 'last.coach@example.edu' }));
    });

    it('drops a snoozed follow-up', async () => {
        const { user } = await renderApp({ route, records: { ...records, contactLogs: [unansweredLog] } });

        await user.press(getButton('Snooze Angelo State'));
        await user.press(getButton('In 3 days'));

        expect(screen.queryByText('Follow up with Angelo State')).toBeNull();
    });

    it('opens a reply to the coach who reached out', async () => {
        const { user, getSearchParams } = await renderApp({ route, records: { ...records, contactLogs: [inboundLog] } });

        await user.press(getButton(/^Reply to Angelo State/));

        expect(getSearchParams()).toEqual({ programId: ANGELO_STATE, coachId: coach.id, templateId: 'reply' });
    });

    it('drops a reply that the player logs', async () => {
        const { user } = await renderApp({ route, records: { ...records, contactLogs: [inboundLog] } });

        await user.press(getButton('Log your reply to Angelo State'));
        await user.press(getButton('Save contact'));

        expect(screen.queryByText('Reply to Angelo State')).toBeNull();
    });

    it('opens the offer whose deadline is near', async () => {
        const offer = buildOffer({ deadline: '2027-01-15' });
        const { user, getPathname } = await renderApp({ route, records: { ...records, offers: [offer] } });

        await user.press(getButton('Angelo State offer ends Friday. 6 days left'));

        expect(getPathname()).toBe(`/offer/${offer.id}`);
    });

    it.each([
        [/^Review Angelo State staff/, 'staff'],
        [/^Angelo State camp/, 'events'],
    ])('opens %s at the section %s', async (name, section) => {
        const { user, getSearchParams } = await renderApp({
            route,
            records,
            beforeLaunch: ({ api }) => api.database.alerts.push(buildAlert()),
        });

        await user.press(getButton(name));

        expect(getSearchParams()).toEqual({ id: ANGELO_STATE, section });
    });

    it('marks a coach change read when it is opened', async () => {
        const { user, store } = await renderApp({
            route,
            records,
            beforeLaunch: ({ api }) => api.database.alerts.push(buildAlert()),
        });

        await user.press(getButton(/^Review Angelo State staff/));

        expect(selectUnreadAlerts(store.getState())).toEqual([]);
    });

    it('is hidden after a commitment', async () => {
        const pipelineEntries = [buildPipelineEntry(), buildPipelineEntry({ programId: UT_TYLER, stage: 'committed' })];

        await renderApp({ route, records: { pipelineEntries, contactLogs: [unansweredLog] } });

        expect(screen.queryByText('Up next')).toBeNull();
    });
});

describe('the Up next screen', () => {
    const twoFollowUps = {
        pipelineEntries: [buildPipelineEntry({ priority: 1 }), buildPipelineEntry({ programId: UT_TYLER, priority: 2 })],
        contactLogs: [unansweredLog, buildContactLog({ programId: UT_TYLER, date: '2026-12-26' })],
    };

    it('lists what does not fit on Pipeline', async () => {
        const { user } = await renderApp({ route, records: twoFollowUps });

        await user.press(getButton('See all 4'));

        expect(getButton(/^UT Tyler camp/)).toBeOnTheScreen();
    });

    it('starts one batch for all follow-ups', async () => {
        const { user, getSearchParams } = await renderApp({ route: '/up-next', records: twoFollowUps });

        await user.press(getButton('Write 2 follow-ups'));

        expect(getSearchParams()).toEqual({ programIds: `${ANGELO_STATE},${UT_TYLER}`, templateId: 'follow-up' });
    });

    it('says when nothing is due', async () => {
        await renderApp({ route: '/up-next' });

        expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
    });
});
