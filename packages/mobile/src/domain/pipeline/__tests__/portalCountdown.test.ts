import { setTimeZone } from '@test/timeZone';

import { getPortalCountdown, getPortalTimeline } from '../portalCountdown';

const DATES = { portalEntryDate: '2027-06-01', portalWindowClose: '2027-06-30', commitmentDeadline: '2027-07-10' };
const NO_DATES = { portalEntryDate: null, portalWindowClose: null, commitmentDeadline: null };

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('getPortalCountdown in %s', (zone) => {
    beforeEach(() => setTimeZone(zone));

    it.each([
        ['before entry', '2027-05-31', 30, 'days until your window closes', 'Wednesday, June 30'],
        ['in the window', '2027-06-18', 12, 'days until your window closes', 'Wednesday, June 30'],
        ['the day before the window closes', '2027-06-29', 1, 'day until your window closes', 'Wednesday, June 30'],
        ['on the last day of the window', '2027-06-30', 0, 'your window closes', 'Wednesday, June 30'],
        ['after the window', '2027-07-01', 9, 'days left to commit', 'Saturday, July 10'],
        ['on the commitment deadline', '2027-07-10', 0, 'is your last day to commit', 'Saturday, July 10'],
        ['after the commitment deadline', '2027-07-11', null, 'Your commitment date has passed', 'Still deciding? Set a new date.'],
    ])('counts down %s', (_, today, dayCount, title, detail) => {
        expect(getPortalCountdown(DATES, today)).toEqual({ dayCount, title, detail });
    });

    it('counts whole days across a daylight-saving change', () => {
        expect(getPortalCountdown({ ...NO_DATES, portalWindowClose: '2027-04-10' }, '2027-03-10').dayCount).toBe(31);
    });

    it('reports a closed window when there is no commitment deadline', () => {
        expect(getPortalCountdown({ ...DATES, commitmentDeadline: null }, '2027-07-01').title).toBe('Your window has closed');
    });

    it('counts to the commitment deadline when there is no window date', () => {
        expect(getPortalCountdown({ ...DATES, portalWindowClose: null }, '2027-06-18').dayCount).toBe(22);
    });

    it('asks for dates when there are none', () => {
        expect(getPortalCountdown(NO_DATES, '2027-06-18').title).toBe('Start your portal countdown');
    });
});

describe('getPortalTimeline', () => {
    it.each([
        ['2027-05-20', ['Enter Jun 1', 'Closes Jun 30', 'Commit by Jul 10'], 0],
        ['2027-06-14', ['Entered Jun 1', 'Closes Jun 30', 'Commit by Jul 10'], 1 / 3],
        ['2027-08-01', ['Entered Jun 1', 'Closed Jun 30', 'Commit by Jul 10'], 1],
    ])('shows the milestones as of %s', (today, labels, progress) => {
        expect(getPortalTimeline(DATES, today)).toEqual({ labels, progress });
    });

    it('has no progress with a single date', () => {
        expect(getPortalTimeline({ ...NO_DATES, portalWindowClose: '2027-06-30' }, '2027-06-18').progress).toBeNull();
    });

    it('is empty without dates', () => {
        expect(getPortalTimeline(NO_DATES, '2027-06-18')).toEqual({ labels: [], progress: null });
    });
});
