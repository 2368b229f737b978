import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerField } from '@/components/common/PickerField';
import { SchoolPickerSheet } from '@/components/discover/SchoolPickerSheet';
import { formatDollarInput } from '@/domain/offers/offerForm';
import { listPublishedCosts, type ProgramSummary } from '@/domain/programs';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { rememberProgram } from '@/state/directory/directoryThunks';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';

import type { OfferForm } from './offerFormType';

interface OfferSchoolFieldProps {
    form: OfferForm;
    program: ProgramSummary | null;
}

export function OfferSchoolField({ form, program }: OfferSchoolFieldProps) {
    const dispatch = useAppDispatch();
    const { field, fieldState } = useController({ control: form.control, name: 'programId' });
    const schoolName = useAppSelector((state) => program?.shortName ?? selectPipelineSchool(state, field.value)?.name);
    const [isPickerVisible, setIsPickerVisible] = useState(field.value === '');

    const handleSelect = (selectedProgram: ProgramSummary) => {
        const previousCosts = program && program.id !== selectedProgram.id ? listPublishedCosts(program) : [];
        if (previousCosts.some(({ amountUsd }) => formatDollarInput(amountUsd) === form.getValues('amounts.cost'))) {
            form.setValue('amounts.cost', '');
        }
        dispatch(rememberProgram(selectedProgram));
        field.onChange(selectedProgram.id);
    };

    return (
        <>
            <PickerField
                label="School"
                placeholder="Choose a school"
                valueText={schoolName}
                error={fieldState.error?.message}
                onPress={() => setIsPickerVisible(true)}
            />
            <SchoolPickerSheet isVisible={isPickerVisible} onSelect={handleSelect} onDismiss={() => setIsPickerVisible(false)} />
        </>
    );
}
