import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerField } from '@/components/common/PickerField';
import { SchoolPickerSheet } from '@/components/discover/SchoolPickerSheet';
import type { ProgramSummary } from '@/domain/programs';
import { useAppDispatch } from '@/hooks/useAppStore';
import { rememberProgram } from '@/state/directory/directoryThunks';

import type { OfferForm } from './offerFormType';

interface OfferSchoolFieldProps {
    form: OfferForm;
    program: ProgramSummary | null;
}

export function OfferSchoolField({ form, program }: OfferSchoolFieldProps) {
    const dispatch = useAppDispatch();
    const { field, fieldState } = useController({ control: form.control, name: 'programId' });
    const [isPickerVisible, setIsPickerVisible] = useState(field.value === '');

    const handleSelect = (selectedProgram: ProgramSummary) => {
        dispatch(rememberProgram(selectedProgram));
        field.onChange(selectedProgram.id);
    };

    return (
        <>
            <PickerField
                label="School"
                placeholder="Choose a school"
                valueText={program?.shortName}
                error={fieldState.error?.message}
                onPress={() => setIsPickerVisible(true)}
            />
            <SchoolPickerSheet isVisible={isPickerVisible} onSelect={handleSelect} onDismiss={() => setIsPickerVisible(false)} />
        </>
    );
}
