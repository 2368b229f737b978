import { z } from 'zod';

import { formatUsd } from '../money';
import type { Offer } from '../records';
import { formatInteger } from '../text';
import { calculateAmountFromPercent } from './amounts';
import { isWalkOn, SCHOLARSHIP_TYPES } from './scholarshipTypes';
import { createDollarSchema, createNumberSchema, formatNumberInput, notesSchema, requireValue } from '../validation/fieldSchemas';

const MAX_AMOUNT_USD = 100_000;
const MAX_COST_USD = 999_999_999;
const MAX_GUARANTEED_YEARS = 10;

/** What the editor sets. The store keeps the rest of an offer. */
export type OfferTerms = Omit<Offer, 'id' | 'updatedAt' | 'createdAt' | 'status'>;

const costSchema = createDollarSchema({ max: MAX_COST_USD });
const percentSchema = z
    .string()
    .overwrite((text) => text.replace('%', ''))
    .pipe(requireValue(createNumberSchema({ min: 0, max: 100, decimalPlaces: 2 }), 'Enter the percent.'));

// Each mode validates only the inputs that it shows.
const amountInputsSchema = z.object({ amount: z.string(), percent: z.string(), tuition: z.string(), cost: costSchema });

/** Parses the money inputs. `amountPerYearUsd` is null if the dollar amount is blank. */
export const offerAmountsSchema = z
    .discriminatedUnion('amountMode', [
        amountInputsSchema.extend({ amountMode: z.literal('dollars'), amount: createDollarSchema({ max: MAX_AMOUNT_USD }) }),
        amountInputsSchema.extend({
            amountMode: z.literal('percentOfCost'),
            percent: percentSchema,
            cost: requireValue(costSchema, 'Enter the cost that the percent applies to.'),
        }),
        amountInputsSchema.extend({
            amountMode: z.literal('percentOfTuition'),
            percent: percentSchema,
            tuition: requireValue(costSchema, 'Enter the tuition that the percent applies to.'),
        }),
    ])
    .transform((inputs, context) => {
        if (inputs.amountMode === 'dollars') {
            return { amountPerYearUsd: inputs.amount, costOfAttendanceUsd: inputs.cost };
        }
        const amountPerYearUsd = calculateAmountFromPercent(
            inputs.percent,
            inputs.amountMode === 'percentOfCost' ? inputs.cost : inputs.tuition
        );
        if (amountPerYearUsd > MAX_AMOUNT_USD) {
            const message = `That is ${formatUsd(amountPerYearUsd)} a year. The maximum is ${formatInteger(MAX_AMOUNT_USD)}.`;
            context.addIssue({ code: 'custom', path: ['percent'], message });
        }
        return { amountPerYearUsd, costOfAttendanceUsd: inputs.cost };
    });

export const offerFormSchema = z
    .object({
        programId: z.string().min(1, 'Choose the school that made the offer.'),
        scholarshipType: z.enum(SCHOLARSHIP_TYPES),
        amounts: offerAmountsSchema,
        deadline: z.string().nullable(),
        guaranteedYears: createNumberSchema({ min: 0, max: MAX_GUARANTEED_YEARS }),
        rosterGuarantee: z.boolean(),
        isWritten: z.boolean(),
        nil: z.boolean(),
        nilNotes: notesSchema,
        notes: notesSchema,
    })
    .transform(({ amounts, ...terms }, context): OfferTerms => {
        if (amounts.amountPerYearUsd === null && !isWalkOn(terms.scholarshipType)) {
            context.addIssue({
                code: 'custom',
                path: ['amounts', 'amount'],
                message: 'Enter the amount, or 0 if you don’t know it yet.',
            });
        }
        return { ...terms, ...amounts, amountPerYearUsd: amounts.amountPerYearUsd ?? 0 };
    });

export type OfferFormValues = z.input<typeof offerFormSchema>;
export type AmountMode = OfferFormValues['amounts']['amountMode'];

export function formatDollarInput(amountUsd: number | null | undefined): string {
    return typeof amountUsd === 'number' ? formatUsd(amountUsd).replace('$', '') : '';
}

/** Returns the inputs for `offer`, or blank ones for a new offer from `programId`. */
export function createOfferFormValues(offer: Offer | undefined, programId = ''): OfferFormValues {
    return {
        programId: offer?.programId ?? programId,
        scholarshipType: offer?.scholarshipType ?? 'athletic',
        amounts: {
            amountMode: 'dollars',
            amount: formatDollarInput(offer?.amountPerYearUsd),
            percent: '',
            tuition: '',
            cost: formatDollarInput(offer?.costOfAttendanceUsd),
        },
        deadline: offer?.deadline ?? null,
        guaranteedYears: formatNumberInput(offer?.guaranteedYears ?? null),
        rosterGuarantee: offer?.rosterGuarantee ?? false,
        isWritten: offer?.isWritten ?? false,
        nil: offer?.nil ?? false,
        nilNotes: offer?.nilNotes ?? '',
        notes: offer?.notes ?? '',
    };
}
