import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormChipGroup } from '@/components/common/FormChipGroup';
import { FormDateField } from '@/components/common/FormDateField';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ELIGIBILITY_YEAR_CHOICES } from '@/domain/profile/choices';
import type { ProfileField } from '@/domain/profile/fields';
import type { PortalDetails } from '@/domain/profile/formSchemas';
import { getPortalDateWarning } from '@/domain/profile/portalDates';

import { createFieldBinder } from './editorProps';

const ELIGIBILITY_OPTIONS = ELIGIBILITY_YEAR_CHOICES.map((yearCount) => ({ value: yearCount, label: String(yearCount) }));

interface PortalFieldsProps {
    form: UseFormReturn<PortalDetails, unknown, PortalDetails>;
    focusedField?: ProfileField;
}

export function PortalFields({ form, focusedField }: PortalFieldsProps) {
    const bindField = createFieldBinder(form, focusedField);
    const warning = getPortalDateWarning(useWatch({ control: form.control }));
    return (
        <>
            <FormTextField {...bindField('currentCollege')} {...inputPresets.name} />
            <FormChipGroup {...bindField('eligibilityYears')} options={ELIGIBILITY_OPTIONS} isClearable />
            <SectionHeader title="Your timeline" />
            <FormDateField {...bindField('portalEntryDate')} helperText="The day you entered the portal, or plan to." />
            <FormDateField {...bindField('portalWindowClose')} helperText="The last day to enter. Your compliance office has it." />
            <FormDateField {...bindField('commitmentDeadline')} helperText="The day you need to decide by." />
            {warning && <Notice tone="warning" message={warning} />}
        </>
    );
}
