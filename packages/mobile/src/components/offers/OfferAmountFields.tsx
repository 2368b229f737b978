import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { offerAmountsSchema, type AmountMode } from '@/domain/offers/offerForm';
import { type ProgramSummary } from '@/domain/programs';

import { OfferFigures } from './OfferFigures';
import type { OfferForm } from './offerFormType';
import { PublishedCostChips } from './PublishedCostChips';

const AMOUNT_MODE_OPTIONS: { value: AmountMode; label: string }[] = [
    { value: 'dollars', label: 'Dollars' },
    { value: 'percentOfCost', label: '% of cost' },
    { value: 'percentOfTuition', label: '% of tuition' },
];

const AMOUNT_HELP = 'Scholarships and grants only. Leave out loans and NIL.';
const DOLLAR_INPUT_PROPS = { ...inputPresets.decimal, prefix: '$' };

interface OfferAmountFieldsProps {
    form: OfferForm;
    program: ProgramSummary | null;
}

export function OfferAmountFields({ form, program }: OfferAmountFieldsProps) {
    const { control, setValue, clearErrors } = form;
    const inputs = useWatch({ control, name: 'amounts' });
    const { amountPerYearUsd = null, costOfAttendanceUsd = null } = offerAmountsSchema.safeParse(inputs).data ?? {};

    // "50%" in the dollar input is a percent offer.
    useEffect(() => {
        if (inputs.amount.includes('%')) {
            setValue('amounts.percent', inputs.amount.replace('%', '').trim());
            setValue('amounts.amount', '');
            setValue('amounts.amountMode', 'percentOfCost');
            clearErrors('amounts');
        }
    }, [inputs.amount, setValue, clearErrors]);

    const handleModeChange = (amountMode: AmountMode) => {
        setValue('amounts.amountMode', amountMode);
        clearErrors('amounts');
    };

    return (
        <>
            <SegmentedControl
                role="radio"
                label="How the offer was quoted"
                options={AMOUNT_MODE_OPTIONS}
                value={inputs.amountMode}
                onChange={handleModeChange}
            />
            {inputs.amountMode === 'dollars' && (
                <FormTextField
                    control={control}
                    name="amounts.amount"
                    label="Amount per year"
                    helperText={AMOUNT_HELP}
                    {...DOLLAR_INPUT_PROPS}
                />
            )}
            {inputs.amountMode !== 'dollars' && (
                <FormTextField
                    control={control}
                    name="amounts.percent"
                    label="Percent"
                    suffix="%"
                    {...inputPresets.decimal}
                    helperText={AMOUNT_HELP}
                />
            )}
            {inputs.amountMode === 'percentOfTuition' && (
                <FormTextField control={control} name="amounts.tuition" label="Tuition per year" {...DOLLAR_INPUT_PROPS} />
            )}
            <FormTextField
                control={control}
                name="amounts.cost"
                label="Cost of attendance"
                helperText="One year of tuition, fees, housing and meals, before aid."
                {...DOLLAR_INPUT_PROPS}
            />
            {program && <PublishedCostChips form={form} program={program} />}
            {amountPerYearUsd !== null && (
                <Card>
                    <OfferFigures offer={{ amountPerYearUsd, costOfAttendanceUsd }} />
                </Card>
            )}
        </>
    );
}
