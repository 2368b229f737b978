import type { Offer } from '@/domain/records';
import { buildOffer, buildProfile, buildProgram } from '@test/builders';

import { buildOfferRows } from '../offerRows';

const halfScholarship = buildOffer({ amountPerYearUsd: 11_200, costOfAttendanceUsd: 22_400 });
const walkOn = buildOffer({ amountPerYearUsd: 0, costOfAttendanceUsd: 21_000 });

function getCells(label: string, offers: (Offer | null)[], profile = buildProfile(), program = buildProgram()) {
    const columns = offers.map((offer) => ({ offer, school: { program } }));
    return buildOfferRows(columns, { profile, today: '2027-01-09' }).find((row) => row.label === label)?.cells;
}

it('sets each net cost against the lowest', () => {
    expect(getCells('Net cost per year', [walkOn, halfScholarship])).toEqual([
        { text: '$21,000', detail: '+$9,800' },
        { text: '$11,200', detail: 'Lowest', emphasis: 'best' },
    ]);
});

it('names no lowest when the net costs are equal', () => {
    expect(getCells('Net cost per year', [walkOn, walkOn])).toEqual([{ text: '$21,000' }, { text: '$21,000' }]);
});

it('shows a net cost of zero for a full scholarship', () => {
    const fullScholarship = buildOffer({ amountPerYearUsd: 21_000, costOfAttendanceUsd: 21_000 });

    expect(getCells('Net cost per year', [fullScholarship, walkOn])?.[0]).toMatchObject({ text: '$0', detail: 'Lowest' });
});

it.each(['Net cost per year', 'Percent of cost covered'])('shows a dash for "%s" when the cost is missing', (label) => {
    expect(getCells(label, [buildOffer({ costOfAttendanceUsd: null }), walkOn])?.[0]?.text).toBe('—');
});

it('totals four years for a high-school player', () => {
    expect(getCells('4 years at this rate', [walkOn, halfScholarship])).toEqual([{ text: '$84,000' }, { text: '$44,800' }]);
});

it('totals the remaining eligibility for a portal player', () => {
    const profile = buildProfile({ mode: 'portal', eligibilityYears: 2 });

    expect(getCells('2 years at this rate', [walkOn, halfScholarship], profile)).toEqual([
        { text: '$42,000' },
        { text: '$22,400' },
    ]);
});

it('totals only two years at a junior college', () => {
    const juniorCollege = buildProgram({ division: 'JUCO' });

    expect(getCells('4 years at this rate', [walkOn], buildProfile(), juniorCollege)).toEqual([
        { text: '$42,000', detail: '2 years only' },
    ]);
});
