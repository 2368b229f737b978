import { z } from 'zod';

import { isUsername } from '@/domain/outreach/links';

import { POSITIONS } from './choices';
import type { ProfileFields } from './fields';
import { INCHES_PER_FOOT } from './format';
import {
    createNumberSchema,
    emailSchema,
    formatNumberInput,
    phoneSchema,
    requireValue,
    textSchema,
    urlSchema,
} from '../validation/fieldSchemas';

const firstNameSchema = requireValue(textSchema, 'Enter your first name.');
const lastNameSchema = requireValue(textSchema, 'Enter your last name.');
const gradYearSchema = requireValue(z.number().nullable(), 'Choose a year.');
const dateSchema = z.string().nullable();
// urlSchema alone would turn the username "alex.demo" into the dead link https://alex.demo.
const linkSchema = z
    .string()
    .trim()
    .refine((text) => !isUsername(text), 'Paste the whole link, not only a username.')
    .pipe(urlSchema);

export const athleticSchema = z
    .object({
        positions: z.array(z.enum(POSITIONS)),
        bats: z.enum(['R', 'L', 'S']).nullable(),
        throws: z.enum(['R', 'L']).nullable(),
        heightFeet: createNumberSchema({ min: 4, max: 7 }),
        heightInches: createNumberSchema({ min: 0, max: INCHES_PER_FOOT - 1 }),
        weightLb: createNumberSchema({ min: 60, max: 400 }),
        fastballMph: createNumberSchema({ min: 40, max: 110 }),
        exitVelo: createNumberSchema({ min: 40, max: 125 }),
        sixtyYard: createNumberSchema({ min: 5.5, max: 10, decimalPlaces: 2 }),
        popTime: createNumberSchema({ min: 1.5, max: 3.5, decimalPlaces: 2 }),
    })
    .refine(({ heightFeet, heightInches }) => heightFeet !== null || heightInches === null, {
        path: ['heightFeet'],
        message: 'Enter the feet too.',
    })
    .transform(({ heightFeet, heightInches, ...fields }) => ({
        ...fields,
        heightIn: heightFeet === null ? null : heightFeet * INCHES_PER_FOOT + (heightInches ?? 0),
    }));

export const academicSchema = z.object({
    highSchool: textSchema,
    gradYear: gradYearSchema,
    gpa: createNumberSchema({ min: 0, max: 5, decimalPlaces: 2 }),
    satScore: createNumberSchema({ min: 400, max: 1600 }),
    actScore: createNumberSchema({ min: 1, max: 36 }),
    intendedMajor: textSchema,
});

export const contactSchema = z.object({
    firstName: firstNameSchema,
    lastName: lastNameSchema,
    phone: phoneSchema,
    contactEmail: emailSchema,
    city: textSchema,
    state: textSchema,
});

export const linksSchema = z.object({
    videoUrl: linkSchema,
    socialUrls: z
        .array(z.object({ url: linkSchema }))
        .transform((rows) => [...new Set(rows.map(({ url }) => url).filter(Boolean))]),
});

export const coachesSchema = z.object({
    hsCoachName: textSchema,
    hsCoachPhone: phoneSchema,
    hsCoachEmail: emailSchema,
    travelTeam: textSchema,
    travelCoachName: textSchema,
    travelCoachPhone: phoneSchema,
    travelCoachEmail: emailSchema,
});

export const portalSchema = z.object({
    currentCollege: textSchema,
    eligibilityYears: z.number().nullable(),
    portalEntryDate: dateSchema,
    portalWindowClose: dateSchema,
    commitmentDeadline: dateSchema,
});

export type PortalDetails = z.output<typeof portalSchema>;

export const onboardingSchema = z
    .object({
        firstName: firstNameSchema,
        lastName: lastNameSchema,
        gradYear: gradYearSchema,
        hasConfirmedAge: z.boolean().refine(Boolean, 'You must be 13 or older to use Leadoff.'),
    })
    .transform(({ firstName, lastName, gradYear }) => ({ firstName, lastName, gradYear }));

/** Returns the initial values of every section's form. Each schema keeps only its own keys. */
export function toProfileFormValues(profile: ProfileFields) {
    const { heightIn, socialUrls } = profile;
    return {
        ...profile,
        heightFeet: formatNumberInput(heightIn && Math.floor(heightIn / INCHES_PER_FOOT)),
        heightInches: formatNumberInput(heightIn && heightIn % INCHES_PER_FOOT),
        weightLb: formatNumberInput(profile.weightLb),
        fastballMph: formatNumberInput(profile.fastballMph),
        exitVelo: formatNumberInput(profile.exitVelo),
        sixtyYard: formatNumberInput(profile.sixtyYard),
        popTime: formatNumberInput(profile.popTime),
        gpa: formatNumberInput(profile.gpa),
        satScore: formatNumberInput(profile.satScore),
        actScore: formatNumberInput(profile.actScore),
        socialUrls: socialUrls.length > 0 ? socialUrls.map((url) => ({ url })) : [{ url: '' }],
    };
}
