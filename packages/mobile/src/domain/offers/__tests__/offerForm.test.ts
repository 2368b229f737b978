import { ANGELO_STATE, buildOffer } from '@test/builders';

import { createOfferFormValues, offerFormSchema } from '../offerForm';

function parseForm(amounts: object, fields: object = {}) {
    const blankValues = createOfferFormValues(undefined, ANGELO_STATE);
    return offerFormSchema.safeParse({ ...blankValues, ...fields, amounts: { ...blankValues.amounts, ...amounts } });
}

it.each([
    [{ amount: '$20,000' }, 20_000],
    [{ amount: ' 100000 ' }, 100_000],
    [{ amountMode: 'percentOfCost', percent: '50%', cost: '$48,000' }, 24_000],
    [{ amountMode: 'percentOfTuition', percent: '25', tuition: '30,000', cost: '50,000' }, 7500],
])('reads %j as %d dollars', (amounts, expected) => {
    expect(parseForm(amounts).data?.amountPerYearUsd).toBe(expected);
});

it.each([
    [{ amount: '150,000' }, 'amount', 'The maximum is 100,000.'],
    [{ amount: '-1' }, 'amount', 'The minimum is 0.'],
    [{ amount: '' }, 'amount', 'Enter the amount, or 0 if you don’t know it yet.'],
    [{ amountMode: 'percentOfCost', percent: '101', cost: '1' }, 'percent', 'The maximum is 100.'],
    [
        { amountMode: 'percentOfCost', percent: '100', cost: '104,000' },
        'percent',
        'That is $104,000 a year. The maximum is 100,000.',
    ],
    [{ amountMode: 'percentOfCost', percent: '50' }, 'cost', 'Enter the cost that the percent applies to.'],
    [{ amountMode: 'percentOfTuition', percent: '50' }, 'tuition', 'Enter the tuition that the percent applies to.'],
])('rejects %j at the %s field', (amounts, field, message) => {
    expect(parseForm(amounts).error?.issues).toMatchObject([{ path: ['amounts', field], message }]);
});

it('accepts a cost above the limit on the amount', () => {
    expect(parseForm({ amount: '1', cost: '104,000' }).data?.costOfAttendanceUsd).toBe(104_000);
});

it('reads a blank amount as zero for a walk-on offer', () => {
    expect(parseForm({}, { scholarshipType: 'preferredWalkOn' }).data?.amountPerYearUsd).toBe(0);
});

it('returns the stored terms when nothing is edited', () => {
    const offer = buildOffer({
        amountPerYearUsd: 12_345.67,
        costOfAttendanceUsd: 45_000,
        guaranteedYears: 2,
        deadline: '2027-02-01',
        notes: 'Books too',
    });

    expect(offer).toMatchObject(offerFormSchema.parse(createOfferFormValues(offer)));
});
