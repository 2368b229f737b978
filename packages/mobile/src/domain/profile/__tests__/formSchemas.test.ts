import { buildProfile } from '@test/builders';

import { listGradYearChoices } from '../choices';
import { PROFILE_FIELDS } from '../fields';
import {
    academicSchema,
    athleticSchema,
    coachesSchema,
    contactSchema,
    linksSchema,
    portalSchema,
    toProfileFormValues,
} from '../formSchemas';
import { getPortalDateWarning } from '../portalDates';

const BLANK_VALUES = toProfileFormValues(buildProfile());

it.each([
    ['portal', portalSchema],
    ['athletic', athleticSchema],
    ['academic', academicSchema],
    ['contact', contactSchema],
    ['links', linksSchema],
    ['coaches', coachesSchema],
])('the %s form saves exactly the fields that link to it', (section, schema) => {
    const expected = Object.entries(PROFILE_FIELDS)
        .filter(([, field]) => field.section === section)
        .map(([name]) => name);

    expect(Object.keys(schema.parse(BLANK_VALUES)).sort()).toEqual(expected.sort());
});

describe('height', () => {
    it.each([
        ['6', '1', 73],
        ['6', '', 72],
        ['', '', null],
    ])('converts "%s" feet and "%s" inches to %s', (heightFeet, heightInches, expected) => {
        expect(athleticSchema.parse({ ...BLANK_VALUES, heightFeet, heightInches }).heightIn).toBe(expected);
    });

    it('rejects inches without feet', () => {
        expect(athleticSchema.safeParse({ ...BLANK_VALUES, heightInches: '5' }).error?.issues).toMatchObject([
            { path: ['heightFeet'] },
        ]);
    });

    it('splits a stored height into feet and inches', () => {
        expect(toProfileFormValues(buildProfile({ heightIn: 72 }))).toMatchObject({ heightFeet: '6', heightInches: '0' });
    });
});

it('drops blank and repeated social links', () => {
    const socialUrls = [{ url: 'x.com/alex' }, { url: ' ' }, { url: 'https://x.com/alex' }];

    expect(linksSchema.parse({ videoUrl: '', socialUrls }).socialUrls).toEqual(['https://x.com/alex']);
});

it('offers this year and the next five as graduation years', () => {
    expect(listGradYearChoices('2027-12-31', 2028)).toEqual([2027, 2028, 2029, 2030, 2031, 2032]);
});

describe('getPortalDateWarning', () => {
    it('accepts an entry on the last day of the window', () => {
        expect(getPortalDateWarning({ portalEntryDate: '2027-06-30', portalWindowClose: '2027-06-30' })).toBeNull();
    });

    it.each(['portalWindowClose', 'commitmentDeadline'])('warns when %s is before the entry date', (field) => {
        expect(getPortalDateWarning({ portalEntryDate: '2027-06-30', [field]: '2027-06-29' })).toMatch(/Double-check/);
    });
});
