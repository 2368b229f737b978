import { describeDeadline } from '../deadline';
import { getOfferStatus } from '../status';

it.each([
    ['open', '2027-06-15', 'open'],
    ['open', '2027-06-14', 'expired'],
    ['open', null, 'open'],
    ['accepted', '2027-06-14', 'accepted'],
    ['declined', '2027-06-14', 'declined'],
] as const)('reports a stored %s offer due %s as %s on June 15', (status, deadline, expected) => {
    expect(getOfferStatus({ status, deadline }, '2027-06-15')).toBe(expected);
});

it.each([
    [null, 'No deadline'],
    ['2027-06-15', 'Due today'],
    ['2027-06-16', '1 day left'],
    ['2027-06-23', 'Due Jun 23'],
])('describes the deadline %s as "%s" on June 15', (deadline, expected) => {
    expect(describeDeadline(deadline, '2027-06-15')).toBe(expected);
});
