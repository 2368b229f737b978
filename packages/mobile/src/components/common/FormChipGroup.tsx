import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipGrid } from './ChipGrid';
import { FieldMessage } from './FieldMessage';
import type { FormFieldBinding } from './formField';
import { SectionHeader } from './SectionHeader';

interface FormChipGroupProps<Values extends FieldValues, Output> extends FormFieldBinding<Values, Output> {
    label: string;
    options: readonly { value: string | number; label: string }[];
    /** Pressing the selected chip sets the value to null. */
    isClearable?: boolean;
}

/** A single choice among a few short options, under a section header. */
export function FormChipGroup<Values extends FieldValues, Output>({
    control,
    name,
    label,
    options,
    isClearable,
}: FormChipGroupProps<Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    return (
        <>
            <SectionHeader title={label} />
            <View>
                <ChipGrid columnCount={3} role="radiogroup" aria-label={label}>
                    {options.map((option) => (
                        <Chip
                            key={option.value}
                            role="radio"
                            isStretched
                            label={option.label}
                            isSelected={option.value === field.value}
                            onPress={() => field.onChange(isClearable && option.value === field.value ? null : option.value)}
                        />
                    ))}
                </ChipGrid>
                <FieldMessage error={fieldState.error?.message} />
            </View>
        </>
    );
}
